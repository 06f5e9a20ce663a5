import { NotoSansTC_400Regular } from "@expo-google-fonts/noto-sans-tc/400Regular";
import { NotoSansTC_600SemiBold } from "@expo-google-fonts/noto-sans-tc/600SemiBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { useEffect } from "react";
import { AppState } from "react-native";
import { launch } from "../actions/launch";
import { FONTS } from "../constants/theme";
import { followDay, noticeDay } from "../context/useDayStore";
import { useLaunchStore } from "../context/useLaunchStore";
import { followConnection } from "../context/useRelayStore";
import { flushSaves } from "../context/useSaveStore";

const FONT_FILES = {
    [FONTS.regular]: NotoSansTC_400Regular,
    [FONTS.strong]: NotoSansTC_600SemiBold,
    ...Ionicons.font,
};

/** Starts the app and saves whenever it leaves the foreground. Gives loading, ready or failed. */
export const useLaunch = () => {
    const [hasFonts, fontError] = useFonts(FONT_FILES);
    const status = useLaunchStore((state) => state.status);

    useEffect(() => {
        launch();
        const subscription = AppState.addEventListener("change", (state) =>
            state === "active" ? noticeDay() : flushSaves(),
        );
        return () => subscription.remove();
    }, []);
    useEffect(followConnection, []);
    useEffect(followDay, []);

    return hasFonts || fontError ? status : "loading";
};
