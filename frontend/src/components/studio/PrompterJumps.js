import { useStrings } from "../../hooks/useStrings";
import { sectionStarts } from "../../rules/prompter";
import Button from "../ui/Button";
import JumpList from "../ui/JumpList";

/** The header's ways through the script: to its start, and to any section. */
const PrompterJumps = ({ paragraphs, teleprompter }) => {
    const { studio } = useStrings();

    const getPlaces = () => {
        const current = teleprompter.current.getBookmark().sectionId;
        return sectionStarts(paragraphs).map(({ sectionId, heading, text, place }, index) => ({
            id: sectionId,
            number: index + 1,
            title: heading || text,
            isCurrent: sectionId === current,
            place,
        }));
    };

    return (
        <>
            <Button
                variant="quiet"
                icon="arrow-up"
                label={studio.toStart}
                onPress={() => teleprompter.current.jumpTo(0)}
            />
            <JumpList
                getPlaces={getPlaces}
                onJump={({ place }) => teleprompter.current.jumpTo(place)}
            />
        </>
    );
};

export default PrompterJumps;
