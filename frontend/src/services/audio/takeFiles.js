import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { AUDIO_ROOT, episodePath } from "./takePaths";

/*
 * Takes on the phone's disk. A `fileUri` is relative to the document folder, which iOS moves on
 * every update; a `cachePath`, where the recorder writes, is relative to the cache. A note marks a
 * take whose recording or deleting has begun and not yet ended.
 */

const audioFile = (fileUri) => new File(Paths.document, fileUri);
const noteFolder = () => new Directory(Paths.document, AUDIO_ROOT, "notes");
const noteFile = (id) => new File(noteFolder(), `${id}.json`);
const episodeFolder = (episodeId) => new Directory(Paths.document, episodePath(episodeId));
const entriesOf = (folder) => (folder.exists ? folder.list() : []);

const cachedFile = (cachePath) => {
    const file = cachePath && new File(Paths.cache, cachePath);
    return file?.exists ? file : null;
};

const remove = (entry) => {
    if (entry.exists) entry.delete();
};

const ensure = (folder) => folder.create({ intermediates: true, idempotent: true });

export const writeNote = async (note) => {
    ensure(noteFolder());
    noteFile(note.id).write(JSON.stringify(note));
};

export const removeNote = async (id) => remove(noteFile(id));

export const listNotes = async () =>
    entriesOf(noteFolder()).flatMap((file) => {
        const text = file.textSync();
        try {
            return [JSON.parse(text)];
        } catch {
            // Cut off while being written, so the step that it announces never began.
            file.delete();
            return [];
        }
    });

/** The `fileUri` of each take that an episode has on disk. */
export const listAudio = async (episodeId) =>
    entriesOf(episodeFolder(episodeId)).map(({ name }) => `${episodePath(episodeId)}/${name}`);

export const freeBytes = async () => Paths.availableDiskSpace ?? Infinity;

export const cachePathOf = (uri) => decodeURI(Paths.relative(Paths.cache, uri));

/** @returns {Promise<?{source: string, isKept: boolean}>} where a take's audio is, if anywhere */
export const findAudio = async ({ fileUri, cachePath }) => {
    const cached = cachedFile(cachePath);
    if (cached) return { source: cached.uri, isKept: false };
    const kept = audioFile(fileUri);
    return kept.exists ? { source: kept.uri, isKept: true } : null;
};

/** Moves a take from the cache into the document folder. */
export const keepAudio = async ({ fileUri, cachePath }) => {
    const cached = cachedFile(cachePath);
    if (!cached) return;
    const target = audioFile(fileUri);
    ensure(target.parentDirectory);
    // Android 7 moves by copying, so a part of an earlier try may be in the way.
    remove(target);
    cached.move(target);
};

const unusedFile = (folder, name, number = 1) => {
    const file = new File(folder, `${name}${number > 1 ? ` (${number})` : ""}.m4a`);
    return file.exists ? unusedFile(folder, name, number + 1) : file;
};

/** Copies a take to a folder that the host picks. Resolves with false if they pick none. */
export const copyAudioOut = async (fileUri, name) => {
    const folder = await Directory.pickDirectoryAsync().catch((error) => {
        if (!/CANCELLED/.test(error.code)) throw error;
    });
    if (!folder) return false;
    if (Platform.OS === "android") {
        // A picked folder has a content URI there, which `copy` refuses.
        const bytes = await audioFile(fileUri).bytes();
        folder.createFile(`${name}.m4a`, "audio/mp4").write(bytes);
    } else {
        audioFile(fileUri).copy(unusedFile(folder, name));
    }
    return true;
};

/** Removes a take's audio, wherever it has got to. */
export const removeAudio = async ({ fileUri, cachePath }) => {
    cachedFile(cachePath)?.delete();
    remove(audioFile(fileUri));
};

const removeUnfinished = async (notes) => {
    for (const note of notes) {
        await removeAudio(note);
        await removeNote(note.id);
    }
};

export const removeEpisodeAudio = async (episodeId) => {
    await removeUnfinished((await listNotes()).filter((note) => note.episodeId === episodeId));
    remove(episodeFolder(episodeId));
};

export const removeAllAudio = async () => {
    await removeUnfinished(await listNotes());
    remove(new Directory(Paths.document, AUDIO_ROOT));
};
