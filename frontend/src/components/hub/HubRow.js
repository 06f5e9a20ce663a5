import { selectIsUnreadable, useRecordsStore } from "../../context/useRecordsStore";
import { GROUP_SCREENS, openEpisodeScreen } from "../../hooks/navigation";
import { useRecord } from "../../hooks/useEpisode";
import { groupOf, useFailure, useJob } from "../../hooks/useJob";
import { useStrings } from "../../hooks/useStrings";
import { BACKGROUND_FIELD_COUNT, countFilledFields } from "../../rules/background";
import { formatClock } from "../../rules/formatting";
import { GROUP_ICONS } from "../groupIcons";
import AppText from "../ui/AppText";
import ListCard from "../ui/ListCard";

// None of these changes with a keystroke in the script, which the hub lies behind.
const SUMMARIES = {
    background: (background, { hub }) => {
        const filled = countFilledFields(background);
        return filled > 0 && hub.fields(filled, BACKGROUND_FIELD_COUNT);
    },
    outline: ({ mode, sections }, { hub, modes }) =>
        `${modes[mode]} · ${hub.sections(sections.length)}`,
    script: ({ sections, blandStatus = "unchecked" }, { hub, verdicts }) =>
        `${hub.sections(sections.length)} · ${verdicts[blandStatus]}`,
    showNotes: (_notes, { hub }) => hub.written,
    recordings: (takes, { hub }) => {
        const total = takes.reduce((sum, { durationMs }) => sum + durationMs, 0);
        return `${hub.takes(takes.length)} · ${formatClock(total)}`;
    },
};

/** One part of an episode, with its status, leading to its screen. */
const HubRow = ({ episodeId, group }) => {
    const strings = useStrings();
    const { common, groups, hub } = strings;
    const summary = useRecord(episodeId, group, (data) => data && SUMMARIES[group](data, strings));
    const isUnreadable = useRecordsStore(selectIsUnreadable(episodeId, group));
    const isRunning = useJob(episodeId, groupOf) === group;
    const failure = useFailure(episodeId);

    const describe = () => {
        if (isUnreadable) return [hub.unreadable, "danger"];
        if (isRunning) return [hub.working, "generation"];
        if (failure && groupOf(failure) === group) return [hub.failed, "danger"];
        return summary ? [summary, "soft"] : [hub.empty[group], "muted"];
    };
    const [status, tone] = describe();

    return (
        <ListCard
            icon={GROUP_ICONS[group]}
            tone={summary ? "danger" : "muted"}
            title={groups[group]}
            label={groups[group] + common.comma + status}
            onPress={() => openEpisodeScreen(GROUP_SCREENS[group], episodeId)}
        >
            <AppText variant="caption" tone={tone}>
                {status}
            </AppText>
        </ListCard>
    );
};

export default HubRow;
