import { memo, useEffect } from "react";
import { dropUndoOffers } from "../../context/useUndoStore";
import { useRecord } from "../../hooks/useEpisode";
import { OPENING_LINES } from "../../rules/outline";
import Card from "../ui/Card";
import { usePage } from "../ui/ScrollingPage";
import ApproachCard from "./ApproachCard";
import OutlineLine from "./OutlineLine";
import OutlineSections from "./OutlineSections";

/** One `version` of the outline. The next is read from its top, and has nothing to undo. */
const OutlineEditor = ({ episodeId, version }) => {
    const hasThread = useRecord(episodeId, "outline", (outline) => outline?.thread !== undefined);
    const page = usePage();
    useEffect(() => {
        page.toTop();
        return dropUndoOffers;
    }, [version, page]);

    return (
        <>
            <ApproachCard episodeId={episodeId} />
            <Card className="gap-4">
                {OPENING_LINES.map((name) => (
                    <OutlineLine key={name} episodeId={episodeId} name={name} />
                ))}
                {hasThread && <OutlineLine episodeId={episodeId} name="thread" isOptional />}
            </Card>
            <OutlineSections episodeId={episodeId} />
        </>
    );
};

export default memo(OutlineEditor);
