import { View } from "react-native";
import { useRelayStore } from "../../context/useRelayStore";
import { generate, useJob } from "../../hooks/useJob";
import Button from "../ui/Button";
import AllowanceHint from "./AllowanceHint";

/**
 * Asks for `task`, or runs `onPress` where there is something to do first. It is off while the
 * phone is offline or the episode has a job running. `isFree` hides the allowance from a task that
 * takes none of it, and `beside` is another button for the same row.
 */
const GenerateButton = ({ task, onPress = () => generate(task), isFree, beside, ...props }) => {
    const isOnline = useRelayStore((state) => state.isOnline);
    const isBusy = useJob(task.episodeId, Boolean) ?? false;
    const hasHint = !isFree || !isOnline;
    const button = { icon: "sparkles", disabled: !isOnline || isBusy, onPress, ...props };

    if (props.variant === "compact") {
        return (
            <View className="shrink flex-row flex-wrap items-center gap-x-3 gap-y-1">
                <Button {...button} className="shrink" />
                {hasHint && <AllowanceHint isBusy={isBusy} />}
            </View>
        );
    }
    return (
        <View className="gap-1">
            <View className="flex-row gap-2">
                {beside}
                <Button {...button} className="flex-1" />
            </View>
            {hasHint && <AllowanceHint isBusy={isBusy} className="text-center" />}
        </View>
    );
};

export default GenerateButton;
