import AsyncStorage from "@react-native-async-storage/async-storage";
import debounce from "lodash.debounce";
import { create } from "zustand";
import { encodeRecord } from "./recordFormat";

const AUTOSAVE_MS = 400;
const AUTOSAVE_MAX_WAIT_MS = 1000;
const RETRY_MS = 5000;

/** Android stores a row of over 2 MB and then can't read it back. A Han character is 3 bytes. */
const MAX_RECORD_LENGTH = 650_000;

const write = async (key, data) => {
    if (data === null) return AsyncStorage.removeItem(key);
    const raw = encodeRecord(data);
    if (raw.length > MAX_RECORD_LENGTH) throw new RangeError("The record is too large to store");
    return AsyncStorage.setItem(key, raw);
};

/**
 * Every write goes through here, one at a time and in the order queued. A record stays queued
 * until storage has taken its newest value, and `hasFailed` is true while one is refused.
 */
export const writeQueue = create((set, get) => {
    const pending = new Map();
    let running = Promise.resolve();
    let retryTimer;

    const drain = async () => {
        clearTimeout(retryTimer);
        const refused = new Set();
        for (const key of [...pending.keys()]) {
            if (!pending.has(key)) continue;
            const data = pending.get(key);
            try {
                await write(key, data);
                if (pending.get(key) === data) pending.delete(key);
            } catch {
                refused.add(key);
            }
        }
        if (refused.size) retryTimer = setTimeout(get().flush, RETRY_MS);
        set({ hasFailed: refused.size > 0 });
        return refused;
    };

    const autosave = debounce(() => get().flush(), AUTOSAVE_MS, { maxWait: AUTOSAVE_MAX_WAIT_MS });

    return {
        hasFailed: false,
        enqueue: (key, data) => {
            pending.set(key, data);
            autosave();
        },
        flush: () => {
            autosave.cancel();
            running = running.then(drain);
            return running;
        },
        drop: (isDropped) => {
            [...pending.keys()].filter(isDropped).forEach((key) => pending.delete(key));
            return running;
        },
    };
});

/** Saves `data` within a second. Null removes the record. */
export const queueWrite = (key, data) => writeQueue.getState().enqueue(key, data);

/** Writes all that is queued. Resolves to whether `key`, or without one everything, is stored. */
export const flushWrites = async (key) => {
    const refused = await writeQueue.getState().flush();
    return key ? !refused.has(key) : refused.size === 0;
};

export const writeNow = (key, data) => {
    queueWrite(key, data);
    return flushWrites(key);
};

/** Forgets the queued writes whose key matches. Resolves once no write is under way. */
export const dropWrites = (isDropped) => writeQueue.getState().drop(isDropped);
