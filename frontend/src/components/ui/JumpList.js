import { useStrings } from "../../hooks/useStrings";
import IconButton from "./IconButton";
import { useSheet } from "./Sheet";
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
    const showSheet = useSheet();

    const renderPlace = (place) => {
        const { id, title, number, icon, detail, isCurrent } = place;
        const row = { title, number, icon, detail, isCurrent };
        return <SheetRow key={id} {...row} onPress={() => onJump(place)} />;
    };
    const open = () => showSheet({ title: list.jump, content: getPlaces().map(renderPlace) });

    return <IconButton icon="list" label={list.jump} onPress={open} {...button} />;
};

export default JumpList;
