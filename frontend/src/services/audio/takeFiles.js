import { Directory, File, Paths } from "expo-file-system";
import { AUDIO_ROOT, episodePath } from "./takePaths";

/*
 * Takes on the phone's disk. A `fileUri` is relative to the document folder, which iOS moves on
 * every update. A note marks a take whose saving or deleting has begun and not yet ended.
 */

const audioFile = (fileUri) => new File(Paths.document, fileUri);
const noteFolder = () => new Directory(Paths.document, AUDIO_ROOT, "notes");
const noteFile = (id) => new File(noteFolder(), `${id}.json`);

const remove = (entry) => {
    if (entry.exists) entry.delete();
};

const ensure = (folder) => folder.create({ intermediates: true, idempotent: true });

export const writeNote = async (note) => {
    ensure(noteFolder());
    noteFile(note.id).write(JSON.stringify(note));
};

export const removeNote = async (id) => remove(noteFile(id));

export const listNotes = async () => {
    const folder = noteFolder();
    return (folder.exists ? folder.list() : []).flatMap((file) => {
        const text = file.textSync();
        try {
            return [JSON.parse(text)];
        } catch {
            // Cut off while being written, so the step that it announces never began.
            file.delete();
            return [];
        }
    });
};

/** Removes a take's audio, wherever it has got to. */
export const removeAudio = async ({ fileUri, cachePath }) => {
    if (cachePath) remove(new File(Paths.cache, cachePath));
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
    remove(new Directory(Paths.document, episodePath(episodeId)));
};

export const removeAllAudio = async () => {
    await removeUnfinished(await listNotes());
    remove(new Directory(Paths.document, AUDIO_ROOT));
};
