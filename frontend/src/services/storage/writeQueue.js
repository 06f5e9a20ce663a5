import debounce from "lodash.debounce";
import { create } from "zustand";
import { reportBug } from "../bugs";
import { parseKey } from "./keys";
import { assertDeclared, encodeRecord } from "./recordFormat";
import { writeValue } from "./rows";

const AUTOSAVE_MS = 400;
const AUTOSAVE_MAX_WAIT_MS = 1000;
const RETRY_MS = 5000;

const checkShape = (key, data) => {
    try {
        assertDeclared(parseKey(key).kind, data);
    } catch (error) {
        reportBug(error);
    }
};

const write = (key, data) => {
    if (__DEV__ && data !== null) checkShape(key, data);
    return writeValue(key, data === null ? null : encodeRecord(data));
};

/**
 * Every write goes through here, one at a time and in the order queued. A record stays queued
 * until storage has taken its newest value, and `hasFailed` is true while one is refused.
 */
export const writeQueue = create((set, get) => {
    const pending = new Map();
    const waitsFor = new Map();
    let running = Promise.resolve();
    let retryTimer;

    const drain = async () => {
        clearTimeout(retryTimer);
        const refused = new Set();
        for (const key of [...pending.keys()]) {
            if (!pending.has(key)) continue;
            const data = pending.get(key);
            try {
                if (refused.has(waitsFor.get(key))) throw new Error("An earlier write was refused");
                await write(key, data);
                waitsFor.delete(key);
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
        enqueue: (key, data, earlierKey) => {
            if (earlierKey) waitsFor.set(key, earlierKey);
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

/** Saves `[key, data]` pairs in their order, none before storage has taken the one ahead of it. */
export const queueInOrder = (writes) =>
    writes.forEach(([key, data], at) =>
        writeQueue.getState().enqueue(key, data, writes[at - 1]?.[0]),
    );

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
