import { setStringAsync } from "expo-clipboard";
import { useEffect, useState } from "react";
import { tell } from "../context/useDialogStore";
import { useAnnouncement } from "./useAnnouncement";
import { useStrings } from "./useStrings";

const CONFIRMATION_MS = 2000;

/** The props of a Copy button, which reads Copied for a moment after it has worked. */
export const useCopy = (getText) => {
    const { common } = useStrings();
    const [isCopied, setIsCopied] = useState(false);
    useAnnouncement(isCopied ? common.copied : null);

    useEffect(() => {
        if (!isCopied) return;
        const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_MS);
        return () => clearTimeout(timer);
    }, [isCopied]);

    const onPress = async () => {
        if (await setStringAsync(getText()).catch(() => false)) setIsCopied(true);
        else tell({ icon: "copy", title: common.copyFailed });
    };

    return isCopied
        ? { icon: "checkmark", label: common.copied, onPress }
        : { icon: "copy-outline", label: common.copy, onPress };
};
