import { View } from "react-native";
import { pauseTake, resumeTake, stopTake } from "../../actions/recorder";
import { selectIsMidTake, useRecorderStore } from "../../context/useRecorderStore";
import { useStrings } from "../../hooks/useStrings";
import AppText from "../ui/AppText";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import TakeTimer from "./TakeTimer";

const RoundButton = ({ icon, label, onPress, isMain, disabled }) => (
    <Touchable
        aria-label={label}
        disabled={disabled}
        onPress={onPress}
        className={`items-center active:opacity-70 ${disabled ? "opacity-50" : "opacity-100"}`}
    >
        <View
            className={`items-center justify-center rounded-full ${
                isMain ? "h-20 w-20 bg-accent" : "h-14 w-14 bg-panel"
            }`}
        >
            <Icon name={icon} size={isMain ? 36 : 24} />
        </View>
        {!isMain && (
            <AppText variant="caption" tone="soft" className="mt-1 text-center">
                {label}
            </AppText>
        )}
    </Touchable>
);

/** The timer, Record or Pause or Resume, and beside it Stop, or Rehearse between takes. */
const Transport = ({ rehearsal, onRecord }) => {
    const { studio } = useStrings();
    const phase = useRecorderStore((state) => state.phase);
    const isMidTake = useRecorderStore(selectIsMidTake);
    const main = {
        recording: { icon: "pause", label: studio.pause, onPress: pauseTake },
        paused: { icon: "mic", label: studio.resume, onPress: resumeTake },
    }[phase] ?? {
        icon: "mic",
        label: studio.record,
        onPress: onRecord,
        disabled: phase !== "idle",
    };

    return (
        <View className="flex-row items-center">
            <TakeTimer />
            <RoundButton isMain {...main} />
            <View className="flex-1 items-center">
                {isMidTake && <RoundButton icon="stop" label={studio.stop} onPress={stopTake} />}
                {phase === "idle" && rehearsal && (
                    <RoundButton
                        icon={rehearsal.isRehearsing ? "pause" : "reader-outline"}
                        label={rehearsal.isRehearsing ? studio.endRehearsal : studio.rehearse}
                        onPress={rehearsal.isRehearsing ? rehearsal.end : rehearsal.begin}
                    />
                )}
            </View>
        </View>
    );
};

export default Transport;
