import { useState } from "react";
import { useStrings } from "../../hooks/useStrings";
import IconButton from "./IconButton";
import Sheet from "./Sheet";
import SheetRow from "./SheetRow";

/**
 * A button that opens a list of places, so that any of them is two taps away. `getPlaces` is asked
 * as the list opens, and `onJump` gets the place that was chosen.
 *
 * @param {{getPlaces: () => {id: string, title: string, number?: number, icon?: string,
 *     detail?: string, isCurrent?: boolean}[]}} props
 */
const JumpList = ({ getPlaces, onJump, ...button }) => {
    const { list } = useStrings();
    const [places, setPlaces] = useState(null);
    const close = () => setPlaces(null);

    const renderPlace = (place) => {
        const { id, title, number, icon, detail, isCurrent } = place;
        return (
            <SheetRow
                key={id}
                {...{ title, number, icon, detail, isCurrent }}
                onPress={() => {
                    close();
                    onJump(place);
                }}
            />
        );
    };

    return (
        <>
            <IconButton
                icon="list"
                label={list.jump}
                onPress={() => setPlaces(getPlaces())}
                {...button}
            />
            {places && (
                <Sheet title={list.jump} onClose={close}>
                    {places.map(renderPlace)}
                </Sheet>
            )}
        </>
    );
};

export default JumpList;
