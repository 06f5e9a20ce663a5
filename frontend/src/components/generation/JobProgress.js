import { countSpoken, CHARS_PER_MINUTE } from "@youliao/contract";
import { useEffect, useState } from "react";
import { ActivityIndicator, View } from "react-native";
import { cancelJob } from "../../actions/jobs";
import { COLORS } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useJob } from "../../hooks/useJob";
import { useStrings } from "../../hooks/useStrings";
import { formatClock } from "../../rules/formatting";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Icon from "../ui/Icon";

/** A script's steps, and how full the bar is when each begins. */
const STEP_STARTS = { write: 0.04, check: 0.6, rewrite: 0.75, recheck: 0.9 };
const STEPS = Object.keys(STEP_STARTS);
const CHECK_STEPS = STEPS.slice(1);

const STEP_LOOKS = {
    done: { icon: "checkmark-circle", tone: "success" },
    active: { icon: "radio-button-on", tone: "danger" },
    waiting: { icon: "ellipse-outline", tone: "muted" },
};

const Elapsed = ({ since }) => {
    const [now, setNow] = useState(Date.now);
    useEffect(() => {
        const timer = setInterval(() => setNow(Date.now()), 1000);
        return () => clearInterval(timer);
    }, []);
    return (
        <AppText variant="caption" tone="muted" style={{ fontVariant: ["tabular-nums"] }}>
            {formatClock(now - since)}
        </AppText>
    );
};

const ScriptSteps = ({ job: { step, request, liveText } }) => {
    const { generation } = useStrings();
    const target = request.background.targetMinutes * CHARS_PER_MINUTE;
    const written = step === "write" ? countSpoken(Object.values(liveText).join("")) : 0;
    const percent = Math.round(100 * (STEP_STARTS[step] + 0.5 * Math.min(1, written / target)));
    const at = STEPS.indexOf(step);

    return (
        <>
            <View className="flex-row flex-wrap justify-between gap-x-2">
                {STEPS.map((name, index) => {
                    const state = index < at ? "done" : index === at ? "active" : "waiting";
                    const { icon, tone } = STEP_LOOKS[state];
                    return (
                        <View key={name} className="flex-row items-center gap-1">
                            <Icon name={icon} tone={tone} size={14} />
                            <AppText variant={index === at ? "label" : "caption"} tone={tone}>
                                {generation.steps[name]}
                            </AppText>
                        </View>
                    );
                })}
            </View>
            <View
                role="progressbar"
                aria-label={generation.progress}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={percent}
                className="h-1 overflow-hidden rounded-full bg-divider"
            >
                <View className="h-1 rounded-full bg-accent" style={{ width: `${percent}%` }} />
            </View>
        </>
    );
};

/** What an episode's job is doing and for how long, with Cancel. */
const JobProgress = ({ episodeId }) => {
    const { common, generation } = useStrings();
    const job = useJob(episodeId, (running) => running);
    const doing = job?.isWaiting ? generation.waiting : generation.doing[job?.step];
    useAnnouncement(doing);
    if (!job) return null;

    // A check that is only a check has one step. One that finishes a script shows them all.
    const isDrafting = STEPS.includes(job.step) && job.generationId && !job.task.sectionId;
    const stopLabel = job.step === "lineEdits" ? generation.stop : generation.skipCheck;
    const keepsText =
        job.step === "lineEdits" || (job.generationId && CHECK_STEPS.includes(job.step));

    return (
        <View className="gap-2">
            {isDrafting && <ScriptSteps job={job} />}
            <View className="flex-row items-center gap-3">
                <ActivityIndicator color={COLORS.generation} aria-hidden />
                <View className="flex-1">
                    <AppText variant="label" aria-live="polite">
                        {doing}
                    </AppText>
                    <Elapsed since={job.startedAt} />
                </View>
                <Button
                    variant="compact"
                    label={keepsText ? stopLabel : common.cancel}
                    onPress={() => cancelJob(episodeId)}
                />
            </View>
        </View>
    );
};

export default JobProgress;
