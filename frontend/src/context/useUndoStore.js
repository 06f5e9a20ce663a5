import { create } from "zustand";

/**
 * What the undo bar offers, newest last. An offer stands until the host closes the bar or leaves
 * the screen, so its `undo` must start from the data as it is by then.
 *
 *     offerUndo(strings.list.removed(name), () => changePoints((all) => insertAt(all, at, point)));
 */
export const useUndoStore = create(() => ({ offers: [] }));

/** `onward`, as `{label, onPress}`, is a second button for where to go from there. */
export const offerUndo = (message, undo, onward) =>
    useUndoStore.setState(({ offers }) => ({ offers: [...offers, { message, undo, onward }] }));

export const undoLast = () => {
    const { offers } = useUndoStore.getState();
    useUndoStore.setState({ offers: offers.slice(0, -1) });
    offers[offers.length - 1]?.undo();
};

export const dropUndoOffers = () => useUndoStore.setState({ offers: [] });
