import { View } from "react-native";
import { togglePlaying } from "../../actions/playback";
import { askToDeleteTake, askToRenameTake, copyTakeOut } from "../../actions/takeActions";
import { usePlaybackStore } from "../../context/usePlaybackStore";
import { showNotice } from "../../context/useRecorderStore";
import { useStrings } from "../../hooks/useStrings";
import { formatClock } from "../../rules/formatting";
import AppText from "../ui/AppText";
import IconButton from "../ui/IconButton";

const TakeRow = ({ take }) => {
    const { studio } = useStrings();
    const isLoaded = usePlaybackStore((state) => state.take?.id === take.id);
    const isPlaying = usePlaybackStore((state) => isLoaded && state.isPlaying);
    const action = (icon, label, act, tone) => (
        <IconButton
            icon={icon}
            label={label(take.name)}
            tone={tone}
            onPress={() => {
                showNotice(null);
                act(take);
            }}
        />
    );

    return (
        <View role="listitem" className="flex-row items-center rounded-card bg-card p-1">
            {isPlaying
                ? action("pause", studio.pausePlaying, togglePlaying, "danger")
                : action("play", studio.play, togglePlaying, "ink")}
            <View className="flex-1">
                <AppText variant="label" tone={isLoaded ? "danger" : "ink"} numberOfLines={2}>
                    {take.name}
                </AppText>
                <AppText variant="caption" tone="muted">
                    {formatClock(take.durationMs)}
                </AppText>
            </View>
            {action("pencil-outline", studio.rename, askToRenameTake)}
            {action("folder-open-outline", studio.copyOut, copyTakeOut)}
            {action("trash-outline", studio.remove, askToDeleteTake)}
        </View>
    );
};

export default TakeRow;
