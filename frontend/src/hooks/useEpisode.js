import { selectEpisode, useLibraryStore } from "../context/useLibraryStore";
import { selectRecord, useRecordsStore } from "../context/useRecordsStore";

const whole = (value) => value;

/** An episode's head, or what `pick` takes from it. It is undefined once the episode is deleted. */
export const useEpisode = (episodeId, pick = whole) =>
    useLibraryStore((state) => pick(selectEpisode(episodeId)(state)));

/**
 * A record group (background, outline, script, showNotes or recordings), null when there is none.
 * With `pick`, the component is drawn again only when what it picks changes.
 */
export const useRecord = (episodeId, group, pick = whole) =>
    useRecordsStore((state) => pick(selectRecord(episodeId, group)(state)));
