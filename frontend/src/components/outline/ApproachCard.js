import { MODES } from "@youliao/contract";
import { View } from "react-native";
import { useRelayStore } from "../../context/useRelayStore";
import { useRecord } from "../../hooks/useEpisode";
import { generate, useJob } from "../../hooks/useJob";
import { useStrings } from "../../hooks/useStrings";
import GenerateButton from "../generation/GenerateButton";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Segments from "../ui/Segments";
import ApproachLine from "./ApproachLine";

/** The outline's first line, with the toggle that changes the approach, and Regenerate. */
const ApproachCard = ({ episodeId }) => {
    const { modes, outline: text } = useStrings();
    const mode = useRecord(episodeId, "outline", (outline) => outline?.mode);
    const source = useRecord(episodeId, "outline", (outline) => outline?.modeSource);
    const reason = useRecord(episodeId, "outline", (outline) => outline?.modeReason);
    const chosen = useRecord(episodeId, "background", (background) => background?.approach);
    const hasScript = useRecord(episodeId, "script", Boolean);
    const task = useJob(episodeId, (job) => job.task);
    const isOnline = useRelayStore((state) => state.isOnline);

    return (
        <Card className="gap-3">
            <ApproachLine mode={mode} reason={reason} />
            <Segments
                label={text.approach}
                options={MODES.map((value) => ({ value, label: modes[value] }))}
                value={task?.mode ?? mode}
                disabled={!isOnline || Boolean(task)}
                onChange={(other) => generate({ episodeId, kind: "outline", mode: other })}
            />
            {!task && MODES.includes(chosen) && chosen !== mode && (
                <AppText variant="caption" tone="warning">
                    {text.otherChosen(modes[chosen], modes[mode])}
                </AppText>
            )}
            <View className="flex-row flex-wrap items-center justify-between gap-2">
                <AppText variant="caption" tone="muted">
                    {text.modeSources[source]}
                </AppText>
                <GenerateButton
                    variant="compact"
                    icon="refresh"
                    task={{ episodeId, kind: "outline" }}
                    label={text.regenerate}
                    hidesAllowance={!hasScript}
                />
            </View>
        </Card>
    );
};

export default ApproachCard;
