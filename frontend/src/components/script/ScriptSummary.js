import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useRecord } from "../../hooks/useEpisode";
import { useJob } from "../../hooks/useJob";
import { useStrings } from "../../hooks/useStrings";
import { formatCount, formatMinutes } from "../../rules/formatting";
import { hasOutlineChanged } from "../../rules/outline";
import { standingPassages } from "../../rules/review";
import { totalCount } from "../../rules/script";
import { verdictOf } from "../../rules/verdict";
import GenerateButton from "../generation/GenerateButton";
import AppText from "../ui/AppText";
import Card from "../ui/Card";
import Notice from "../ui/Notice";
import VerdictChip from "./VerdictChip";

const Length = ({ episodeId }) => {
    const { script: text } = useStrings();
    const count = useRecord(episodeId, "script", (script) => (script ? totalCount(script) : 0));
    const target = useRecord(episodeId, "background", (background) => background?.targetMinutes);
    return (
        <View>
            <AppText variant="title">{text.minutes(formatMinutes(count))}</AppText>
            <AppText variant="caption" tone="muted">
                {text.count(formatCount(count)) + (target ? ` · ${text.target(target)}` : "")}
            </AppText>
        </View>
    );
};

const pickVerdict = (script) => ({
    verdict: script && verdictOf(script),
    attempts: script?.attempts,
    writtenFrom: script?.outline,
    passageCount: script?.sections.flatMap(standingPassages).length,
});

/** The script's length and verdict, and what to do about the verdict. */
const ScriptSummary = ({ episodeId, onOpenPassages }) => {
    const { generation, review, script: text, verdicts } = useStrings();
    const { verdict, attempts, writtenFrom, passageCount } = useRecord(
        episodeId,
        "script",
        useShallow(pickVerdict),
    );
    const outline = useRecord(episodeId, "outline");
    const isChecking = useJob(episodeId, ({ task }) => ["script", "check"].includes(task.kind));
    const status =
        isChecking && ["unchecked", "stale"].includes(verdict)
            ? "checking"
            : (verdict ?? "unchecked");
    const explanation = status === "failed" && attempts === 1 ? "failedUnrewritten" : status;
    useAnnouncement(verdicts[verdict]);

    return (
        <>
            <Card className="gap-3">
                <View className="flex-row flex-wrap items-center justify-between gap-2">
                    <Length episodeId={episodeId} />
                    <VerdictChip
                        status={status}
                        onPress={passageCount ? onOpenPassages : undefined}
                    />
                </View>
                <AppText variant="caption" tone="soft" aria-live="polite">
                    {review.explanations[explanation]}
                    {passageCount ? review.passagesLeft(passageCount) : ""}
                </AppText>
                {status === "failed" && (
                    <GenerateButton
                        variant="compact"
                        task={{ episodeId, kind: "script" }}
                        label={generation.regenerate}
                    />
                )}
                {["unchecked", "stale"].includes(status) && (
                    <GenerateButton
                        variant="compact"
                        icon="search"
                        task={{ episodeId, kind: "check" }}
                        label={status === "stale" ? review.checkAgain : review.finishCheck}
                    />
                )}
            </Card>
            {hasOutlineChanged(outline, writtenFrom) && <Notice message={text.outlineChanged} />}
        </>
    );
};

export default ScriptSummary;
