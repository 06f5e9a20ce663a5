import { router } from "expo-router";
import { episodeRoute } from "../../hooks/navigation";
import { useRecord } from "../../hooks/useEpisode";
import { groupOf, useJob } from "../../hooks/useJob";
import { useStrings } from "../../hooks/useStrings";
import { RECORDS } from "../../rules/records";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import GenerateButton from "./GenerateButton";
import WorkScreen from "./WorkScreen";

/** The screen of work that has not been generated, leading to the `source` if that is missing too. */
const NothingYet = ({ episodeId, group, source, children }) => {
    const strings = useStrings();
    const { emptyTitle, emptyMessage, workingTitle, generate } = strings[group];
    const hasSource = useRecord(episodeId, source, Boolean) || source === "background";
    const isRunning = useJob(episodeId, groupOf) === group;

    const footer = hasSource ? (
        <GenerateButton task={{ episodeId, kind: group }} label={generate} />
    ) : (
        <Button
            label={strings.work.startWith(strings.groups[source])}
            onPress={() => router.replace(episodeRoute(RECORDS[source].screen, episodeId))}
        />
    );

    return (
        <WorkScreen episodeId={episodeId} group={group} footer={footer}>
            <EmptyState
                icon={isRunning ? "sparkles" : RECORDS[group].icon}
                tone={isRunning ? "generation" : "danger"}
                title={isRunning ? workingTitle : emptyTitle}
                message={isRunning ? strings.generation.mayLeave : emptyMessage}
            />
            {children}
        </WorkScreen>
    );
};

export default NothingYet;
