import { View } from "react-native";
import { setFailure } from "../../context/useJobsStore";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useStrings } from "../../hooks/useStrings";
import { describeFailure } from "../../rules/messages";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import GenerateButton from "./GenerateButton";

/** Why a job failed, with a retry button. */
const JobFailure = ({ failure: { task, code } }) => {
    const strings = useStrings();
    const { common, generation } = strings;
    useAnnouncement(generation.failed);

    const dismiss = () => setFailure(task.episodeId, null);

    return (
        <View className="gap-2">
            <View role="alert">
                <AppText variant="strong" tone="danger">
                    {generation.failed}
                </AppText>
                <AppText variant="caption" tone="soft">
                    {describeFailure(code, strings)}
                </AppText>
            </View>
            <GenerateButton
                task={task}
                label={common.retry}
                icon="refresh"
                isFree={task.kind === "check"}
                beside={<Button variant="secondary" label={common.close} onPress={dismiss} />}
            />
        </View>
    );
};

export default JobFailure;
