import { measureSound } from "./soundEngine";
import { sourceOf } from "./takeFiles";

/** The audio is in the database already; this asks the browser never to evict it. */
export const keepAudio = async ({ fileUri }) => {
    navigator.storage?.persist?.().catch(() => {});
    const source = await sourceOf(fileUri);
    return { fileUri, measuredMs: await measureSound(source), bytes: source.size };
};
