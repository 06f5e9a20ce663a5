import { View } from "react-native";
import { useRecorderStore } from "../../context/useRecorderStore";
import { useStrings } from "../../hooks/useStrings";
import { meterShare } from "../../rules/takes";

/** How loud the microphone's input is. Between takes it only keeps its room. */
const LevelMeter = () => {
    const { studio } = useStrings();
    const isRecording = useRecorderStore((state) => state.phase === "recording");
    const percent = useRecorderStore((state) => Math.round(meterShare(state.decibels) * 100));
    if (!isRecording) return <View key="empty" className="my-1 h-1.5" />;
    return (
        <View
            accessible
            role="meter"
            aria-label={studio.inputLevel}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            className="my-1 h-1.5 w-20 overflow-hidden rounded-full bg-divider"
        >
            <View className="h-full bg-success" style={{ width: `${percent}%` }} />
        </View>
    );
};

export default LevelMeter;
