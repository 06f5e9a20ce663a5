import { getRecord } from "../../context/useRecordsStore";
import { useCopy } from "../../hooks/useCopy";
import { useRecord } from "../../hooks/useEpisode";
import { useJob } from "../../hooks/useJob";
import { scriptAsText } from "../../rules/script";
import NothingYet from "../generation/NothingYet";
import WorkScreen from "../generation/WorkScreen";
import OpenStudioButton from "../OpenStudioButton";
import Button from "../ui/Button";
import ScriptEditor from "./ScriptEditor";
import LiveDraft from "./LiveDraft";

const CopyScript = ({ episodeId }) => (
    <Button variant="quiet" {...useCopy(() => scriptAsText(getRecord(episodeId, "script")))} />
);

const Script = ({ episodeId }) => {
    const exists = useRecord(episodeId, "script", Boolean);
    const isWriting = useJob(episodeId, ({ step }) => step === "write");
    if (!exists && !isWriting) {
        return <NothingYet episodeId={episodeId} group="script" source="outline" />;
    }

    return (
        <WorkScreen
            episodeId={episodeId}
            group="script"
            actions={<CopyScript episodeId={episodeId} />}
            footer={<OpenStudioButton episodeId={episodeId} />}
        >
            {isWriting ? (
                <LiveDraft episodeId={episodeId} />
            ) : (
                <ScriptEditor episodeId={episodeId} />
            )}
        </WorkScreen>
    );
};

export default Script;
