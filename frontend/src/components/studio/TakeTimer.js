import { Platform, View } from "react-native";
import { useRecorderStore } from "../../context/useRecorderStore";
import { useStrings } from "../../hooks/useStrings";
import { formatClock } from "../../rules/formatting";
import AppText from "../ui/AppText";
import LevelMeter from "./LevelMeter";

const MONOSPACED = { fontFamily: Platform.OS === "ios" ? "Menlo" : "monospace" };
const TONES = { recording: "danger", paused: "warning" };

/** The clock and the level: all that is drawn again as a take goes on. */
const TakeTimer = () => {
    const { studio } = useStrings();
    const phase = useRecorderStore((state) => state.phase);
    const clock = useRecorderStore((state) => formatClock(state.elapsedMs));
    return (
        <View className="flex-1 items-center">
            <AppText
                role="timer"
                variant="title"
                tone={phase === "paused" ? "warning" : "ink"}
                maxFontSizeMultiplier={1}
                style={MONOSPACED}
            >
                {clock}
            </AppText>
            <LevelMeter />
            <AppText variant="label" tone={TONES[phase] ?? "muted"} aria-live="polite">
                {studio.phases[phase]}
            </AppText>
        </View>
    );
};

export default TakeTimer;
