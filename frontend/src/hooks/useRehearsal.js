import { useCallback, useEffect, useState } from "react";
import { stopPlaying } from "../actions/playback";
import { useRecorderStore } from "../context/useRecorderStore";
import { allowSleep, stayAwake } from "../services/keepAwake";

const AWAKE_TAG = "rehearsal";

/** Reading along with nothing recorded. It keeps the screen on, and ends with a take or the visit. */
export const useRehearsal = () => {
    const [isRehearsing, setIsRehearsing] = useState(false);
    const canRehearse = useRecorderStore(({ phase, visit }) => phase === "idle" && visit !== null);
    if (isRehearsing && !canRehearse) setIsRehearsing(false);

    useEffect(() => {
        if (!isRehearsing) return undefined;
        stopPlaying();
        stayAwake(AWAKE_TAG);
        return () => void allowSleep(AWAKE_TAG);
    }, [isRehearsing]);

    return {
        isRehearsing,
        begin: () => setIsRehearsing(true),
        end: useCallback(() => setIsRehearsing(false), []),
    };
};
