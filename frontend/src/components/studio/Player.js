import { View } from "react-native";
import { seekBy, seekTo, stopPlaying } from "../../actions/playback";
import { usePlaybackStore } from "../../context/usePlaybackStore";
import { useStrings } from "../../hooks/useStrings";
import IconButton from "../ui/IconButton";
import SeekBar from "./SeekBar";

const SKIP_SECONDS = 15;

const skip = (direction) => seekBy(direction * SKIP_SECONDS * 1000);

/** Moves through the take that is in the player. The take's own row plays and pauses it. */
const Player = () => {
    const { studio } = useStrings();
    const positionMs = usePlaybackStore((state) => state.positionMs);
    const durationMs = usePlaybackStore((state) => state.take?.durationMs ?? 0);
    return (
        <View className="flex-row items-center rounded-control bg-panel">
            <IconButton
                icon="play-back"
                label={studio.skipBack(SKIP_SECONDS)}
                repeats
                onPress={() => skip(-1)}
            />
            <SeekBar
                label={studio.position}
                positionMs={positionMs}
                durationMs={durationMs}
                onSeek={seekTo}
                onStep={skip}
            />
            <IconButton
                icon="play-forward"
                label={studio.skipForward(SKIP_SECONDS)}
                repeats
                onPress={() => skip(1)}
            />
            <IconButton icon="close" label={studio.stopPlaying} onPress={stopPlaying} />
        </View>
    );
};

export default Player;
