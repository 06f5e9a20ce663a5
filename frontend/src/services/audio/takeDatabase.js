import { AUDIO_ROOT } from "./takePaths";

/*
 * The browser's stand-in for the document folder. `chunks` holds each take as the seconds that
 * were recorded, keyed by `[fileUri, position]`; `notes` is keyed by the take's id.
 */

const open = () =>
    new Promise((resolve, reject) => {
        const request = indexedDB.open(`youliao-${AUDIO_ROOT}`, 1);
        request.onupgradeneeded = () => {
            request.result.createObjectStore("chunks");
            request.result.createObjectStore("notes", { keyPath: "id" });
        };
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
    });

/** Runs one request on a store, and resolves with its result once it has been committed. */
export const inStore = async (name, ask) => {
    const database = await open();
    return new Promise((resolve, reject) => {
        const transaction = database.transaction(name, "readwrite");
        const request = ask(transaction.objectStore(name));
        transaction.oncomplete = () => resolve(request.result);
        transaction.onabort = () => reject(transaction.error);
    }).finally(() => database.close());
};

/** The keys of every chunk whose `fileUri` starts with `path`. */
export const chunksUnder = (path) => IDBKeyRange.bound([path], [`${path}\uffff`]);
