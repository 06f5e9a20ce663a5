import { useState } from "react";
import { useRecord } from "../../hooks/useEpisode";
import { useJob } from "../../hooks/useJob";
import NothingYet from "../generation/NothingYet";
import WorkScreen from "../generation/WorkScreen";
import LiveOutline from "./LiveOutline";
import OutlineEditor from "./OutlineEditor";
import OutlineFooter from "./OutlineFooter";
import Questions from "./Questions";

const Outline = ({ episodeId }) => {
    // A new or restored outline gets a new history, and an edit keeps the one that is there.
    const version = useRecord(episodeId, "outline", (outline) => outline?.history);
    const isArriving = useJob(episodeId, (job) => Boolean(job.liveOutline));
    const [soughtIn, setSoughtIn] = useState(null);

    if (isArriving) {
        return (
            <WorkScreen episodeId={episodeId} group="outline">
                <LiveOutline episodeId={episodeId} />
            </WorkScreen>
        );
    }
    if (!version) return <NothingYet episodeId={episodeId} group="outline" source="background" />;

    const isSought = soughtIn === version;
    const footer = (
        <OutlineFooter
            episodeId={episodeId}
            isSought={isSought}
            onSeek={() => setSoughtIn(version)}
        />
    );
    return (
        <WorkScreen episodeId={episodeId} group="outline" footer={footer}>
            <OutlineEditor episodeId={episodeId} version={version} />
            <Questions episodeId={episodeId} isSought={isSought} />
        </WorkScreen>
    );
};

export default Outline;
