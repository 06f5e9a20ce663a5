import { create } from "zustand";
import { generationHeldBy } from "../rules/allowance";
import { GROUPS, keyOf } from "../services/storage/keys";
import { UNREADABLE } from "../services/storage/recordFormat";
import { readEpisodeRecord } from "../services/storage/records";
import { flushWrites, queueWrite } from "../services/storage/writeQueue";
import { announceChange } from "./redraws";
import { getEpisode, touchEpisode } from "./useLibraryStore";

/**
 * The record groups of the episodes that have been opened, as `state[episodeId][group]`. Read
 * them with `getRecord` or `useRecord`.
 */
export const useRecordsStore = create(() => ({}));

export const selectIsUnreadable = (episodeId, group) => (state) =>
    state[episodeId]?.[group] === UNREADABLE;

export const selectIsLoaded = (episodeId) => (state) =>
    GROUPS.every((group) => state[episodeId]?.[group] !== undefined);

const inMemory = (episodeId, group) => useRecordsStore.getState()[episodeId]?.[group];

/** A group's data, or null when it is absent, unreadable or not loaded. */
export const getRecord = (episodeId, group) => {
    const data = inMemory(episodeId, group);
    return data && data !== UNREADABLE ? data : null;
};

/** The head notes which generation its script holds, so the allowance needs no script read. */
const noteHeldGeneration = (episodeId) => {
    const heldGeneration = generationHeldBy(getRecord(episodeId, "script"));
    if (getEpisode(episodeId).heldGeneration !== heldGeneration) {
        touchEpisode(episodeId, { heldGeneration });
    }
};

const remember = (episodeId, group, data, options) => {
    useRecordsStore.setState((state) => ({ [episodeId]: { ...state[episodeId], [group]: data } }));
    announceChange(options);
    if (group === "script") noteHeldGeneration(episodeId);
};

/** Reads the groups that are not in memory yet: all of them unless some are named. */
export const loadRecords = (episodeId, groups = GROUPS) =>
    Promise.all(
        groups.map(async (group) => {
            const isWanted = () =>
                getEpisode(episodeId) && inMemory(episodeId, group) === undefined;
            if (!isWanted()) return;
            const data = await readEpisodeRecord(group, episodeId);
            if (isWanted()) remember(episodeId, group, data);
        }),
    );

const put = (episodeId, group, data, options) => {
    queueWrite(keyOf(group, episodeId), data);
    remember(episodeId, group, data, options);
    const { groups } = getEpisode(episodeId);
    const others = groups.filter((name) => name !== group);
    const isSame = groups.includes(group) === (data !== null);
    touchEpisode(episodeId, isSame ? {} : { groups: data ? [...others, group] : others });
};

/**
 * Replaces a loaded group with `change(current)`, to be saved within a second. Null removes it.
 * A deleted episode and an unreadable record are left as they are. `options` can be KEYSTROKE.
 *
 * @returns {boolean} Whether the change was made.
 */
export const changeRecord = (episodeId, group, change, options) => {
    const current = inMemory(episodeId, group);
    if (!getEpisode(episodeId) || current === undefined || current === UNREADABLE) return false;
    put(episodeId, group, change(current), options);
    return true;
};

/** `changeRecord`, loading the group first. Resolves to whether the change reached storage. */
export const commitRecord = async (episodeId, group, change) => {
    if (inMemory(episodeId, group) === undefined) await loadRecords(episodeId, [group]);
    return changeRecord(episodeId, group, change) && flushWrites(keyOf(group, episodeId));
};

/** Removes a group at the host's word, even an unreadable one. */
export const discardRecord = (episodeId, group) => {
    if (getEpisode(episodeId)) put(episodeId, group, null);
    return flushWrites();
};

export const forgetRecords = (episodeId) => useRecordsStore.setState({ [episodeId]: undefined });
