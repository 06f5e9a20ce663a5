import { Directory, File, Paths } from "expo-file-system";
import { entriesOf, remove } from "./diskEntries";
import { listEntries, removeEntry } from "./takeJournal";
import { AUDIO_ROOT, episodePath, STREAM_EXTENSION, withExtension } from "./takePaths";

/*
 * Takes on the phone's disk. A `fileUri` is relative to the document folder, which iOS moves on
 * every update; a `cachePath`, where the recorder writes, is relative to the cache.
 */

const episodeFolder = (episodeId) => new Directory(Paths.document, episodePath(episodeId));

export const audioFile = (fileUri) => new File(Paths.document, fileUri);

export const cachedFile = (cachePath) => (cachePath ? new File(Paths.cache, cachePath) : null);

export const cachePathOf = (uri) => decodeURI(Paths.relative(Paths.cache, uri));

/** The `fileUri` of each file that an episode has on disk. */
export const listAudio = async (episodeId) =>
    entriesOf(episodeFolder(episodeId)).map(({ name }) => `${episodePath(episodeId)}/${name}`);

export const freeBytes = async () => Paths.availableDiskSpace ?? Infinity;

/** What the sound engine plays a take from. */
export const sourceOf = async (fileUri) => audioFile(fileUri).uri;

/** Removes a take's audio, wherever it has got to. */
export const removeAudio = async ({ fileUri, cachePath }) => {
    remove(cachedFile(cachePath));
    remove(audioFile(withExtension(fileUri, STREAM_EXTENSION)));
    remove(audioFile(fileUri));
};

const removeUnfinished = async (entries) => {
    for (const entry of entries) {
        await removeAudio(entry);
        await removeEntry(entry.id);
    }
};

export const removeEpisodeAudio = async (episodeId) => {
    await removeUnfinished((await listEntries()).filter((entry) => entry.episodeId === episodeId));
    remove(episodeFolder(episodeId));
};

export const removeAllAudio = async () => {
    await removeUnfinished(await listEntries());
    remove(new Directory(Paths.document, AUDIO_ROOT));
};
