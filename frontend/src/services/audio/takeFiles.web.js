import { CHUNKS, chunksUnder, openTakes } from "./takeDatabase";
import { listEntries, removeEntry } from "./takeJournal";
import { episodePath, JOURNAL } from "./takePaths";

const removeUnder = async (path) => (await openTakes()).delete(CHUNKS, chunksUnder(path));

export const listAudio = async (episodeId) => {
    const range = chunksUnder(`${episodePath(episodeId)}/`);
    const keys = await (await openTakes()).getAllKeys(CHUNKS, range);
    return [...new Set(keys.map(([fileUri]) => fileUri))];
};

export const freeBytes = async () => {
    const estimate = await navigator.storage?.estimate();
    return estimate ? estimate.quota - estimate.usage : Infinity;
};

export const sourceOf = async (fileUri) => {
    const parts = await (await openTakes()).getAll(CHUNKS, chunksUnder(fileUri));
    return new Blob(parts, { type: parts[0]?.type });
};

export const removeAudio = ({ fileUri }) => removeUnder(fileUri);

export const removeEpisodeAudio = async (episodeId) => {
    await removeUnder(`${episodePath(episodeId)}/`);
    for (const entry of await listEntries()) {
        if (entry.episodeId === episodeId) await removeEntry(entry.id);
    }
};

export const removeAllAudio = async () => {
    const database = await openTakes();
    await database.clear(CHUNKS);
    await database.clear(JOURNAL);
};
