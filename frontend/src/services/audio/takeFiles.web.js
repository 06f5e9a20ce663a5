import { chunksUnder, inStore } from "./takeDatabase";
import { episodePath } from "./takePaths";

const removeUnder = (path) => inStore("chunks", (chunks) => chunks.delete(chunksUnder(path)));

export const writeNote = (note) => inStore("notes", (notes) => notes.put(note));
export const removeNote = (id) => inStore("notes", (notes) => notes.delete(id));
export const listNotes = () => inStore("notes", (notes) => notes.getAll());

export const listAudio = async (episodeId) => {
    const range = chunksUnder(`${episodePath(episodeId)}/`);
    const keys = await inStore("chunks", (chunks) => chunks.getAllKeys(range));
    return [...new Set(keys.map(([fileUri]) => fileUri))];
};

export const freeBytes = async () => {
    const estimate = await navigator.storage?.estimate();
    return estimate ? estimate.quota - estimate.usage : Infinity;
};

export const findAudio = async ({ fileUri }) => {
    const parts = await inStore("chunks", (chunks) => chunks.getAll(chunksUnder(fileUri)));
    if (parts.length === 0) return null;
    return { source: new Blob(parts, { type: parts[0].type }), isKept: true };
};

/** The audio is in the database already; this asks the browser never to evict it. */
export const keepAudio = async () => {
    navigator.storage?.persist?.().catch(() => {});
};

export const copyAudioOut = async (fileUri, name) => {
    const { source } = await findAudio({ fileUri });
    const link = document.createElement("a");
    link.href = URL.createObjectURL(source);
    link.download = name + fileUri.slice(fileUri.lastIndexOf("."));
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
    return true;
};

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
