import { getReadingOrder } from "../../hooks/useReadingOrder";
import { useStrings } from "../../hooks/useStrings";
import { placeOf } from "../../rules/readingOrder";
import { standingPassages } from "../../rules/review";
import JumpList from "../ui/JumpList";

/** Leads to the verdict, to each part, and to the actions under the last one. */
const ScriptJumpList = ({ episodeId, places }) => {
    const strings = useStrings();
    const { review, script } = strings;

    const rowOf = (part) => {
        const count = part.fixed ? 0 : standingPassages(part).length;
        const place = placeOf(part, strings);
        return count ? { ...place, detail: review.passages(count) } : place;
    };
    const getPlaces = () => [
        { id: "summary", icon: "arrow-up", title: script.toSummary },
        ...getReadingOrder(episodeId).map(rowOf),
        { id: "actions", icon: "arrow-down", title: script.toActions },
    ];

    return <JumpList getPlaces={getPlaces} onJump={({ id }) => places.visit(id)} />;
};

export default ScriptJumpList;
