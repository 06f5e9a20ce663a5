import { createContext, useContext, useEffect } from "react";

/**
 * The cards of the script's page by id, for whatever leads to them. Each offers `show()`, and a
 * section also `select(start, end)` and `review(passage)`. A card that is not drawn yet, as one just
 * added, is visited when it is.
 */
export const createPlaces = () => {
    const cards = new Map();
    let awaited = null;
    const visit = (id, act = (card) => card.show()) => {
        awaited = cards.has(id) ? null : { id, act };
        if (!awaited) act(cards.get(id));
    };
    return {
        visit,
        /** Shows a card that has been moved, once it is laid out in its new place. */
        follow: (id) => requestAnimationFrame(() => visit(id)),
        enter: (id, card) => {
            cards.set(id, card);
            if (awaited?.id === id) {
                awaited.act(card);
                awaited = null;
            }
            return () => void cards.delete(id);
        },
    };
};

export const PlacesContext = createContext(null);

export const usePlaces = () => useContext(PlacesContext);

export const usePlace = (id, card) => {
    const places = usePlaces();
    useEffect(() => places?.enter(id, card));
};
