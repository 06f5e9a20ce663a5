import { useMemo } from "react";
import { getRecord } from "../context/useRecordsStore";
import { readingOrder } from "../rules/readingOrder";
import { useRecord } from "./useEpisode";

/** An episode's `readingOrder` as it is now. */
export const getReadingOrder = (episodeId) =>
    readingOrder(getRecord(episodeId, "script"), getRecord(episodeId, "background"));

/** The same array until the script or the background changes. */
export const useReadingOrder = (episodeId) => {
    const script = useRecord(episodeId, "script");
    const background = useRecord(episodeId, "background");
    return useMemo(() => readingOrder(script, background), [script, background]);
};
