import { getEpisode } from "../context/useLibraryStore";
import { getRecord } from "../context/useRecordsStore";
import { GROUPS } from "../rules/records";
import { getBackground } from "./backgroundEdits";

/** An episode's title and its loaded records as they are now, each under its group's name. */
export const getWork = (episodeId) => ({
    ...Object.fromEntries(GROUPS.map((group) => [group, getRecord(episodeId, group)])),
    title: getEpisode(episodeId)?.title,
    background: getBackground(episodeId),
});
