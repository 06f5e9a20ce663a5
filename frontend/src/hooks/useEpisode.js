import { selectEpisode, useLibraryStore } from "../context/useLibraryStore";
import { getRecord } from "../context/useRecordsStore";
import { useWatched } from "./useWatched";

const whole = (value) => value;

/** An episode's head, or what `pick` takes from it. It is undefined once the episode is deleted. */
export const useEpisode = (episodeId, pick = whole) =>
    useLibraryStore((state) => pick(selectEpisode(episodeId)(state)));

/**
 * A record group of rules/records.js, null when there is none, or what `pick` takes from it.
 * See `useWatched`.
 */
export const useRecord = (episodeId, group, pick = whole) =>
    useWatched(() => pick(getRecord(episodeId, group)));
