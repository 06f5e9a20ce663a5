import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { DOUBLE_TAP_MS, FINGER_REACH, useTapStore } from "../../context/useTapStore";

/**
 * Lies over its parent and takes the taps there, for a moment after it is mounted. Give it a `key`
 * that changes when the controls under it do, so that a finger on its way to the old ones is safe.
 */
const TapShield = ({ style = StyleSheet.absoluteFill }) => {
    const [isUp, setIsUp] = useState(true);
    useEffect(() => {
        const timer = setTimeout(() => setIsUp(false), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, []);
    return isUp ? <View testID="tap-shield" collapsable={false} style={style} /> : null;
};

/** Covers the spot of the last tap, so that its double can't focus a field that came there either. */
export const LastTapShield = () => {
    const tap = useTapStore(({ lastTap }) => lastTap);
    if (!tap || tap.stepper) return null;
    const [left, top, size] = [tap.x - FINGER_REACH, tap.y - FINGER_REACH, 2 * FINGER_REACH];
    return (
        <TapShield
            key={tap.at}
            style={{ position: "absolute", left, top, width: size, height: size }}
        />
    );
};

export default TapShield;
