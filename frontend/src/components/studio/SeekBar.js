import { useRef, useState } from "react";
import { View } from "react-native";
import { formatClock } from "../../rules/formatting";
import AppText from "../ui/AppText";

const ADJUSTMENTS = [{ name: "increment" }, { name: "decrement" }];
const DIRECTIONS = { increment: 1, ArrowRight: 1, decrement: -1, ArrowLeft: -1 };

/**
 * A position to tap or drag to. `onSeek` gets it when the finger lifts, and `onStep` gets 1 or -1
 * from an arrow key or a screen reader's swipe.
 */
const SeekBar = ({ label, positionMs, durationMs, onSeek, onStep }) => {
    const bar = useRef({ left: 0, width: 1 });
    const [draggedMs, setDraggedMs] = useState(null);
    const shownMs = Math.min(draggedMs ?? positionMs, durationMs);
    const clock = `${formatClock(shownMs)} / ${formatClock(durationMs)}`;
    const reached = `${(100 * shownMs) / Math.max(1, durationMs)}%`;

    const under = ({ pageX }) =>
        durationMs * Math.min(1, Math.max(0, (pageX - bar.current.left) / bar.current.width));
    const step = (name) => name in DIRECTIONS && onStep(DIRECTIONS[name]);

    return (
        <View
            accessible
            role="slider"
            tabIndex={0}
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={Math.round(durationMs / 1000)}
            aria-valuenow={Math.round(shownMs / 1000)}
            aria-valuetext={clock}
            accessibilityActions={ADJUSTMENTS}
            onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
            onKeyDown={({ key }) => step(key)}
            onLayout={({ nativeEvent }) => (bar.current.width = nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderTerminationRequest={() => false}
            onResponderGrant={({ nativeEvent }) => {
                // Once the finger leaves the bar, Android measures `locationX` from another view.
                bar.current.left = nativeEvent.pageX - nativeEvent.locationX;
                setDraggedMs(under(nativeEvent));
            }}
            onResponderMove={({ nativeEvent }) => setDraggedMs(under(nativeEvent))}
            onResponderRelease={({ nativeEvent }) => {
                onSeek(under(nativeEvent));
                setDraggedMs(null);
            }}
            onResponderTerminate={() => setDraggedMs(null)}
            className="h-11 flex-1 select-none justify-center"
        >
            <View className="pointer-events-none gap-1.5 pb-1.5">
                <AppText
                    variant="caption"
                    tone="soft"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.1}
                    className="text-center"
                >
                    {clock}
                </AppText>
                <View className="h-1 justify-center rounded-full bg-edge">
                    <View className="h-1 rounded-full bg-danger" style={{ width: reached }} />
                    <View
                        className="absolute -ml-1.5 h-3 w-3 rounded-full bg-ink"
                        style={{ left: reached }}
                    />
                </View>
            </View>
        </View>
    );
};

export default SeekBar;
