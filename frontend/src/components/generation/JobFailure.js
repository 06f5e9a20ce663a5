import { View } from "react-native";
import { dismissFailure } from "../../actions/jobs";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useStrings } from "../../hooks/useStrings";
import { describeFailure } from "../../rules/messages";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import GenerateButton from "./GenerateButton";

const titleOf = ({ kind, sectionId }, code, generation) => {
    if (code === "interrupted") return generation.interrupted;
    return kind === "check" && sectionId ? generation.rewriteUnchecked : generation.failed;
};

/** Why a job failed, with a retry button. */
const JobFailure = ({ failure: { task, code } }) => {
    const strings = useStrings();
    const { common, generation } = strings;
    const title = titleOf(task, code, generation);
    useAnnouncement(title);

    const dismiss = () => dismissFailure(task.episodeId);

    return (
        <View className="gap-2">
            <View role="alert">
                <AppText variant="strong" tone="danger">
                    {title}
                </AppText>
                <AppText variant="caption" tone="soft">
                    {describeFailure(code, strings)}
                </AppText>
            </View>
            <GenerateButton
                task={task}
                label={common.retry}
                icon="refresh"
                beside={<Button variant="secondary" label={common.close} onPress={dismiss} />}
            />
        </View>
    );
};

export default JobFailure;
