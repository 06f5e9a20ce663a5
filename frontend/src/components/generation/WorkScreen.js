import { useEffect } from "react";
import { View } from "react-native";
import { deleteWork } from "../../actions/deletion";
import { askToDelete } from "../../context/useDialogStore";
import { dropUndoOffers } from "../../context/useUndoStore";
import { useRecord } from "../../hooks/useEpisode";
import { groupOf, useFailure, useJob } from "../../hooks/useJob";
import { useStrings } from "../../hooks/useStrings";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import Screen from "../ui/Screen";
import HistoryButton from "./HistoryButton";
import JobFailure from "./JobFailure";
import JobProgress from "./JobProgress";

/**
 * The frame of a screen for generated work: the outline, the script or the show notes. It adds
 * restoring and deleting, and gives the footer over to the group's job while one runs or has failed.
 * Where the header has `actions`, such as Copy, Delete goes to the page's end.
 */
const WorkScreen = ({ episodeId, group, actions, footer, children }) => {
    const { groups, work } = useStrings();
    const exists = useRecord(episodeId, group, Boolean);
    const isRunning = useJob(episodeId, groupOf) === group;
    const failure = useFailure(episodeId);
    const name = groups[group];

    // What was removed or edited before a job is not what the host would expect Undo to take back.
    useEffect(() => {
        if (isRunning) dropUndoOffers();
    }, [isRunning]);

    const remove = async () => {
        if (await askToDelete(work.deleteTitle(name), work.deleteMessage)) {
            deleteWork(episodeId, group);
        }
    };

    const currentFooter = () => {
        if (isRunning) return <JobProgress episodeId={episodeId} />;
        return failure && groupOf(failure) === group ? <JobFailure failure={failure} /> : footer;
    };

    const deleting = { icon: "trash-outline", label: work.delete(name), onPress: remove };
    const isAtRest = exists && !isRunning;
    return (
        <Screen
            title={name}
            footer={currentFooter()}
            actions={actions ?? (isAtRest && <IconButton {...deleting} />)}
        >
            {children}
            {isAtRest && (
                <View>
                    <HistoryButton episodeId={episodeId} group={group} />
                    {actions ? <Button variant="quiet" tone="danger" {...deleting} /> : null}
                </View>
            )}
        </Screen>
    );
};

export default WorkScreen;
