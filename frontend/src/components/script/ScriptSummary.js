import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { applyAllEdits } from "../../actions/lineEdits";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useRecord } from "../../hooks/useEpisode";
import { useJob } from "../../hooks/useJob";
import { getReadingOrder } from "../../hooks/useReadingOrder";
import { useStrings } from "../../hooks/useStrings";
import { useWatched } from "../../hooks/useWatched";
import { formatCount } from "../../rules/formatting";
import { openEdits } from "../../rules/lineEdits";
import { totalCount } from "../../rules/readingOrder";
import { formatReadingTime } from "../../rules/readingTime";
import { standingPassages } from "../../rules/review";
import { verdictOf } from "../../rules/verdict";
import GenerateButton from "../generation/GenerateButton";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import { useShowPassages } from "./useShowPassages";
import VerdictChip from "./VerdictChip";

const TotalLength = ({ episodeId }) => {
    const strings = useStrings();
    const { script: text } = strings;
    const count = useWatched(() => totalCount(getReadingOrder(episodeId)));
    const target = useRecord(episodeId, "background", (background) => background?.targetMinutes);
    return (
        <View>
            <AppText variant="title">{text.about(formatReadingTime(count, strings))}</AppText>
            <AppText variant="caption" tone="muted">
                {text.count(formatCount(count)) + (target ? ` · ${text.target(target)}` : "")}
            </AppText>
        </View>
    );
};

const pickVerdict = (script) => ({
    verdict: script ? verdictOf(script) : "unchecked",
    wasRewritten: script?.attempts === 2,
    isDraft: Boolean(script?.drafting),
    isGenerated: Boolean(script?.outline),
    passageCount: script?.sections.flatMap(standingPassages).length,
    editCount: script?.sections.flatMap(openEdits).length,
});

/** The script's length and verdict, and what to do about the verdict. */
const ScriptSummary = ({ episodeId }) => {
    const { generation, review, verdicts } = useStrings();
    const { verdict, wasRewritten, isDraft, isGenerated, passageCount, editCount } = useRecord(
        episodeId,
        "script",
        useShallow(pickVerdict),
    );
    const hasOutline = useRecord(episodeId, "outline", Boolean);
    const isChecking = useJob(
        episodeId,
        ({ task }) => ["script", "check"].includes(task.kind) && !task.sectionId,
    );
    const showPassages = useShowPassages(episodeId);
    const needsCheck = ["unchecked", "stale"].includes(verdict);
    const status = isChecking && needsCheck ? "checking" : verdict;
    useAnnouncement(verdicts[status]);

    const explain = () => {
        if (status === "failed" && !wasRewritten) return review.explanations.failedUnrewritten;
        return review.explanations[status === "unchecked" && isDraft ? "draft" : status];
    };
    const generateButton = (kind, props) => (
        <GenerateButton variant="compact" hidesAllowance task={{ episodeId, kind }} {...props} />
    );

    return (
        <Card className="gap-3">
            <View className="flex-row flex-wrap items-center justify-between gap-2">
                <TotalLength episodeId={episodeId} />
                <VerdictChip status={status} onPress={passageCount ? showPassages : undefined} />
            </View>
            <AppText variant="caption" tone="soft" aria-live="polite">
                {explain()}
            </AppText>
            {status === "failed" &&
                hasOutline &&
                isGenerated &&
                generateButton("script", { label: generation.regenerate })}
            {needsCheck &&
                !isChecking &&
                generateButton("check", {
                    icon: "search",
                    label:
                        status === "stale"
                            ? review.checkAgain
                            : isDraft
                              ? review.finishCheck
                              : review.check,
                })}
            {passageCount > 0 && (
                <View className="flex-row flex-wrap items-center justify-between gap-x-2 border-t border-divider pt-3">
                    <Button
                        variant="quiet"
                        tone="generation"
                        icon="color-wand-outline"
                        label={review.seeAll(passageCount)}
                        onPress={showPassages}
                        className="-ml-2"
                    />
                    {editCount > 0 && (
                        <Button
                            variant="compact"
                            icon="checkmark-done"
                            label={review.applyAll(editCount)}
                            onPress={() => applyAllEdits(episodeId)}
                        />
                    )}
                </View>
            )}
        </Card>
    );
};

export default ScriptSummary;
