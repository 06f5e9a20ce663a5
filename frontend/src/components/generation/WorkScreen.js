import { askToDelete } from "../../context/useDialogStore";
import { deleteWork, restorePrevious } from "../../actions/edits";
import { useRecord } from "../../hooks/useEpisode";
import { groupOf, useFailure, useJob } from "../../hooks/useJob";
import { useStrings } from "../../hooks/useStrings";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import Notice from "../ui/Notice";
import Screen from "../ui/Screen";
import JobFailure from "./JobFailure";
import JobProgress from "./JobProgress";

/**
 * The frame of a screen for generated work: the outline, the script or the show notes. It adds
 * deleting and restoring, and gives the footer over to the group's job while one runs or has failed.
 */
const WorkScreen = ({ episodeId, group, actions, footer, children }) => {
    const { groups, work } = useStrings();
    const exists = useRecord(episodeId, group, Boolean);
    const hasPrevious = useRecord(episodeId, group, (data) => Boolean(data?.previous));
    const hasNewer = useRecord(episodeId, group, (data) => data?.hasNewerVersion);
    const isRunning = useJob(episodeId, groupOf) === group;
    const failure = useFailure(episodeId);
    const name = groups[group];
    const restore = () => restorePrevious(episodeId, group);

    const remove = async () => {
        if (await askToDelete(work.deleteTitle(name), work.deleteMessage)) {
            deleteWork(episodeId, group);
        }
    };

    const currentFooter = () => {
        if (isRunning) return <JobProgress episodeId={episodeId} />;
        return failure && groupOf(failure) === group ? <JobFailure failure={failure} /> : footer;
    };

    const isAtRest = exists && !isRunning;
    return (
        <Screen
            title={name}
            footer={currentFooter()}
            actions={
                isAtRest && (
                    <>
                        {actions}
                        <IconButton
                            icon="trash-outline"
                            label={work.delete(name)}
                            onPress={remove}
                        />
                    </>
                )
            }
        >
            {isAtRest && hasNewer && (
                <Notice
                    message={work.newerVersion}
                    action={{ label: work.useNewer, onPress: restore }}
                />
            )}
            {children}
            {isAtRest && hasPrevious && !hasNewer && (
                <Button variant="quiet" icon="arrow-undo" label={work.restore} onPress={restore} />
            )}
        </Screen>
    );
};

export default WorkScreen;
