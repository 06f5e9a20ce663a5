import { createContext, useContext, useEffect, useRef } from "react";
import { BackHandler, Keyboard, Platform, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useStrings } from "../../hooks/useStrings";
import Heading from "./Heading";
import IconButton from "./IconButton";
import Touchable from "./Touchable";

export const SheetContext = createContext(null);

/** A function that shows `{title, content}` at the foot of the Screen, or with null closes it. */
export const useSheet = () => useContext(SheetContext);

/** It is part of the page and no Modal, which on Android takes the focus and so pauses a take. */
const Sheet = ({ title, content, onClose }) => {
    const { common } = useStrings();
    const insets = useSafeAreaInsets();
    const closeButton = useRef(null);
    useAnnouncement(title);

    useEffect(() => {
        Keyboard.dismiss();
        if (Platform.OS === "web") return void closeButton.current.focus();
        const listener = BackHandler.addEventListener("hardwareBackPress", () => {
            onClose();
            return true;
        });
        return () => listener.remove();
    }, [onClose]);

    return (
        <View
            testID="sheet"
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            onKeyUp={({ key }) => key === "Escape" && onClose()}
            className="absolute inset-0 bg-page/80"
        >
            <Touchable
                role="none"
                aria-hidden
                tabIndex={-1}
                onPress={onClose}
                className="grow"
                style={{ minHeight: insets.top + 24 }}
            />
            <View
                className="w-full max-w-2xl shrink self-center rounded-t-control bg-panel"
                style={{ paddingBottom: insets.bottom }}
            >
                <View className="flex-row items-center py-2 pl-4 pr-2">
                    <Heading title={title} className="flex-1" />
                    <IconButton
                        ref={closeButton}
                        icon="close"
                        label={common.close}
                        onPress={onClose}
                    />
                </View>
                <ScrollView contentContainerClassName="px-2 pb-4">{content}</ScrollView>
            </View>
        </View>
    );
};

export default Sheet;
