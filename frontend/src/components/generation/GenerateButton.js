import { View } from "react-native";
import { TASKS } from "../../actions/tasks";
import { useRelayStore } from "../../context/useRelayStore";
import { useEpisode } from "../../hooks/useEpisode";
import { generate, useJob } from "../../hooks/useJob";
import { useStrings } from "../../hooks/useStrings";
import Button from "../ui/Button";
import AllowanceHint from "./AllowanceHint";

/**
 * Asks for `task`, or runs `onPress` where there is something to do first. It is off while the
 * phone is offline or the episode has a job running. For a task with `opensResult` whose result
 * exists, it only opens that. `hidesAllowance` is for a screen that shows the allowance elsewhere,
 * and `beside` is another button for the same row.
 */
const GenerateButton = ({
    task,
    onPress = () => generate(task),
    hidesAllowance,
    beside,
    ...props
}) => {
    const { groups, work } = useStrings();
    const { group, isFree } = TASKS[task.kind];
    const isOnline = useRelayStore((state) => state.isOnline);
    const isBusy = useJob(task.episodeId, Boolean) ?? false;
    const onlyOpens = useEpisode(
        task.episodeId,
        (episode) => task.opensResult && episode?.groups.includes(group),
    );
    const hasHint = !onlyOpens && !hidesAllowance && (!isFree || !isOnline);
    const button = onlyOpens
        ? { icon: "arrow-forward", ...props, label: work.open(groups[group]), onPress }
        : { icon: "sparkles", disabled: !isOnline || isBusy, onPress, ...props };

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
