import { useEffect, useState } from "react";
import { Keyboard, KeyboardAvoidingView, Platform } from "react-native";

/**
 * Makes room for Android's keyboard, and with `isOverlay` for that of iOS too, where a page does so
 * itself. Edge to edge, Android's padding would outstay the keyboard, so it is on only meanwhile.
 */
const KeyboardRoom = ({ isOverlay = false, ...props }) => {
    const [isShown, setIsShown] = useState(() => Keyboard.isVisible());
    useEffect(() => {
        const listeners = [
            Keyboard.addListener("keyboardDidShow", () => setIsShown(true)),
            Keyboard.addListener("keyboardDidHide", () => setIsShown(false)),
        ];
        return () => listeners.forEach((listener) => listener.remove());
    }, []);
    const enabled = Platform.OS === "android" ? isShown : isOverlay;
    return <KeyboardAvoidingView behavior="padding" enabled={enabled} {...props} />;
};

export default KeyboardRoom;
