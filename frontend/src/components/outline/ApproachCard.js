import { MODES } from "@youliao/contract";
import { useRelayStore } from "../../context/useRelayStore";
import { useRecord } from "../../hooks/useEpisode";
import { generate, useJob } from "../../hooks/useJob";
import { useStrings } from "../../hooks/useStrings";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Segments from "../ui/Segments";

/** The outline's first line, depth or breadth and why, with the toggle that changes it. */
const ApproachCard = ({ episodeId }) => {
    const { modes, outline: text } = useStrings();
    const mode = useRecord(episodeId, "outline", (outline) => outline?.mode);
    const source = useRecord(episodeId, "outline", (outline) => outline?.modeSource);
    const reason = useRecord(episodeId, "outline", (outline) => outline?.modeReason);
    const task = useJob(episodeId, (job) => job.task);
    const isOnline = useRelayStore((state) => state.isOnline);

    return (
        <Card className="gap-3">
            <AppText tone="soft">
                <AppText variant="strong">{text.approachLine(modes[mode])}</AppText>
                {reason}
            </AppText>
            <Segments
                label={text.approach}
                options={MODES.map((value) => ({ value, label: modes[value] }))}
                value={task?.mode ?? mode}
                disabled={!isOnline || Boolean(task)}
                onChange={(chosen) => generate({ episodeId, kind: "outline", mode: chosen })}
            />
            <AppText variant="caption" tone="muted" className="text-center">
                {text.modeSources[source]}
            </AppText>
        </Card>
    );
};

export default ApproachCard;
