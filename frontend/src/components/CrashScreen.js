import { useEffect } from "react";
import { router } from "expo-router";
import { flushSaves } from "../context/useSaveStore";
import { useStrings } from "../hooks/useStrings";
import FullScreenMessage from "./FullScreenMessage";

/** Shown after a render error. The way back leads to the Library, away from what broke. */
const CrashScreen = ({ retry }) => {
    const { common, crash } = useStrings();

    useEffect(() => {
        flushSaves();
    }, []);

    const startOver = () => {
        router.replace("/");
        retry();
    };

    return (
        <FullScreenMessage {...crash} action={{ label: common.toLibrary, onPress: startOver }} />
    );
};

export default CrashScreen;
