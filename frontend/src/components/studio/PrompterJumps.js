import { useStrings } from "../../hooks/useStrings";
import { placeOfBookmark } from "../../rules/prompter";
import { placeOf } from "../../rules/readingOrder";
import Button from "../ui/Button";
import JumpList from "../ui/JumpList";

/** The header's ways through the script: to its start, and to any section. */
const PrompterJumps = ({ parts, paragraphs, teleprompter }) => {
    const strings = useStrings();

    const getPlaces = () => {
        const { sectionId } = teleprompter.current.getBookmark();
        return parts.map((part) => ({
            ...placeOf(part, strings),
            isCurrent: part.id === sectionId,
        }));
    };

    const jumpToPart = ({ id }) =>
        teleprompter.current.jumpTo(placeOfBookmark(paragraphs, { sectionId: id, share: 0 }));

    return (
        <>
            <Button
                variant="quiet"
                icon="arrow-up"
                label={strings.studio.toStart}
                onPress={() => teleprompter.current.jumpTo(0)}
            />
            <JumpList getPlaces={getPlaces} onJump={jumpToPart} />
        </>
    );
};

export default PrompterJumps;
