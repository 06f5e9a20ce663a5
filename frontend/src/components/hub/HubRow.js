import { selectIsUnreadable, useRecordsStore } from "../../context/useRecordsStore";
import { openEpisodeScreen } from "../../hooks/navigation";
import { useRecord } from "../../hooks/useEpisode";
import { groupOf, useFailure, useJob } from "../../hooks/useJob";
import { useStrings } from "../../hooks/useStrings";
import { COUNTED_FIELDS, filledFields } from "../../rules/background";
import { formatClock } from "../../rules/formatting";
import { RECORDS } from "../../rules/records";
import { verdictOf } from "../../rules/verdict";
import AppText from "../ui/AppText";
import ListCard from "../ui/ListCard";

const SUMMARIES = {
    background: (background, { hub }) => {
        const filled = filledFields(background, COUNTED_FIELDS).length;
        const notes = filledFields(background, ["notes"]).length;
        return [filled && hub.fields(filled, COUNTED_FIELDS.length), notes && hub.withNotes]
            .filter(Boolean)
            .join(" · ");
    },
    outline: ({ mode, sections }, { hub, modes }) =>
        `${modes[mode]} · ${hub.sections(sections.length)}`,
    script: (script, { hub, verdicts }) =>
        `${hub.sections(script.sections.length)} · ${verdicts[verdictOf(script)]}`,
    recordings: (takes, { hub }) => {
        const total = takes.reduce((sum, { durationMs }) => sum + durationMs, 0);
        return `${hub.takes(takes.length)} · ${formatClock(total)}`;
    },
};

/** One part of an episode, with its status, leading to its screen. */
const HubRow = ({ episodeId, group }) => {
    const strings = useStrings();
    const { common, groups, hub } = strings;
    const summary = useRecord(
        episodeId,
        group,
        (data) => data && (SUMMARIES[group]?.(data, strings) ?? hub.written),
    );
    const isUnreadable = useRecordsStore(selectIsUnreadable(episodeId, group));
    const isRunning = useJob(episodeId, groupOf) === group;
    const failure = useFailure(episodeId);

    const describe = () => {
        if (isUnreadable) return [hub.unreadable, "danger"];
        if (isRunning) return [hub.working, "generation"];
        if (failure && groupOf(failure) === group) return [hub.failed, "danger"];
        return summary ? [summary, "soft"] : [hub.empty[group] ?? hub.notGenerated, "muted"];
    };
    const [status, tone] = describe();

    return (
        <ListCard
            icon={RECORDS[group].icon}
            tone={summary ? "danger" : "muted"}
            title={groups[group]}
            label={groups[group] + common.comma + status}
            onPress={() => openEpisodeScreen(RECORDS[group].screen, episodeId)}
        >
            <AppText variant="caption" tone={tone}>
                {status}
            </AppText>
        </ListCard>
    );
};

export default HubRow;
