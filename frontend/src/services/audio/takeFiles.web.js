import { chunksUnder, inStore } from "./takeDatabase";
import { episodePath } from "./takePaths";

const removeUnder = (path) => inStore("chunks", (chunks) => chunks.delete(chunksUnder(path)));

export const writeNote = (note) => inStore("notes", (notes) => notes.put(note));
export const removeNote = (id) => inStore("notes", (notes) => notes.delete(id));
export const listNotes = () => inStore("notes", (notes) => notes.getAll());

export const removeAudio = ({ fileUri }) => removeUnder(fileUri);

export const removeEpisodeAudio = async (episodeId) => {
    await removeUnder(`${episodePath(episodeId)}/`);
    for (const note of await listNotes()) {
        if (note.episodeId === episodeId) await removeNote(note.id);
    }
};

export const removeAllAudio = async () => {
    await inStore("chunks", (chunks) => chunks.clear());
    await inStore("notes", (notes) => notes.clear());
};
