import { LIMITS } from "@youliao/contract";
import {
    addSection,
    askToRenameSection,
    moveSection,
    removeSection,
} from "../../actions/scriptSections";
import { getRecord } from "../../context/useRecordsStore";
import { useStrings } from "../../hooks/useStrings";
import IconButton from "../ui/IconButton";
import { useSheet } from "../ui/Sheet";
import SheetRow from "../ui/SheetRow";
import { usePlaces } from "./places";

/** Renames, moves or removes a section, or adds one under it. */
const SectionMenu = ({ episodeId, sectionId, order }) => {
    const { outline, script: text } = useStrings();
    const showSheet = useSheet();
    const places = usePlaces();
    const name = outline.section(order + 1);

    const move = (step) => () => {
        moveSection(episodeId, sectionId, step);
        places.follow(sectionId);
    };
    const add = () => places.visit(addSection(episodeId, order + 1), (card) => card.select(0, 0));

    const open = () => {
        const count = getRecord(episodeId, "script").sections.length;
        const rows = [
            {
                icon: "pencil-outline",
                title: text.rename,
                onPress: () => askToRenameSection(episodeId, sectionId),
            },
            { icon: "arrow-up", title: text.moveUp, disabled: order === 0, onPress: move(-1) },
            {
                icon: "arrow-down",
                title: text.moveDown,
                disabled: order === count - 1,
                onPress: move(1),
            },
            {
                icon: "add",
                title: text.addBelow,
                disabled: count >= LIMITS.scriptSections,
                onPress: add,
            },
            {
                icon: "trash-outline",
                title: text.remove,
                tone: "danger",
                disabled: count === 1,
                onPress: () => removeSection(episodeId, sectionId),
            },
        ];
        showSheet({
            title: name,
            content: rows.map((row) => <SheetRow key={row.icon} {...row} />),
        });
    };

    return <IconButton icon="ellipsis-horizontal" label={text.menu(name)} onPress={open} />;
};

export default SectionMenu;
