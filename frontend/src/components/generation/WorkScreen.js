import { View } from "react-native";
import { deleteWork } from "../../actions/deletion";
import { askToDelete } from "../../context/useDialogStore";
import { useRecord } from "../../hooks/useEpisode";
import { groupOf, useFailure, useJob } from "../../hooks/useJob";
import { useStrings } from "../../hooks/useStrings";
import Button from "../ui/Button";
import Screen from "../ui/Screen";
import HistoryButton from "./HistoryButton";
import JobFailure from "./JobFailure";
import JobProgress from "./JobProgress";

/**
 * The frame of a screen for generated work: the outline, the script or the show notes. It adds
 * restoring and deleting at the page's end, far from Copy, and gives the footer over to the group's
 * job while one runs or has failed.
 */
const WorkScreen = ({ episodeId, group, actions, footer, children }) => {
    const { groups, work } = useStrings();
    const exists = useRecord(episodeId, group, Boolean);
    const isRunning = useJob(episodeId, groupOf) === group;
    const failure = useFailure(episodeId);
    const name = groups[group];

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
        <Screen title={name} footer={currentFooter()} actions={actions}>
            {children}
            {isAtRest && (
                <View>
                    <HistoryButton episodeId={episodeId} group={group} />
                    <Button
                        variant="quiet"
                        tone="danger"
                        icon="trash-outline"
                        label={work.delete(name)}
                        onPress={remove}
                    />
                </View>
            )}
        </Screen>
    );
};

export default WorkScreen;
