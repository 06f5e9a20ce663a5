import { changeRecord, getRecord } from "../context/useRecordsStore";

/* The teleprompter's place in an episode's script, as `toBookmark` gives it. */

export const readBookmark = (episodeId) => getRecord(episodeId, "prompterPlace");

export const saveBookmark = (episodeId, bookmark) =>
    changeRecord(episodeId, "prompterPlace", () => bookmark);
