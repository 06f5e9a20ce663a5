import { openDB } from "idb";
import { AUDIO_ROOT, JOURNAL } from "./takePaths";

/*
 * The browser's stand-in for the document folder. CHUNKS holds each take as the seconds that were
 * recorded, keyed by `[fileUri, position]`. The journal is keyed by the take's id.
 */

export const CHUNKS = "chunks";

let opening = null;

const forget = () => void (opening = null);

export const openTakes = () => {
    opening ??= openDB(`youliao-${AUDIO_ROOT}`, 1, {
        upgrade: (database) => {
            database.createObjectStore(CHUNKS);
            database.createObjectStore(JOURNAL, { keyPath: "id" });
        },
        terminated: forget,
    });
    opening.catch(forget);
    return opening;
};

/** The keys of every chunk whose `fileUri` starts with `path`. */
export const chunksUnder = (path) => IDBKeyRange.bound([path], [`${path}\uffff`]);
