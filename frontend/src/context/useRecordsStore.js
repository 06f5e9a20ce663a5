import { create } from "zustand";
import { GROUPS, RECORDS } from "../rules/records";
import { announceChange } from "../services/redraws";
import { keyOf } from "../services/storage/keys";
import { UNREADABLE } from "../services/storage/recordFormat";
import { readEpisodeRecords } from "../services/storage/records";
import { flushWrites, queueInOrder, queueWrite } from "../services/storage/writeQueue";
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

const putInMemory = (episodeId, records) => {
    useRecordsStore.setState((state) => ({ [episodeId]: { ...state[episodeId], ...records } }));
    announceChange();
};

/**
 * Reads the groups that are not in memory yet: all of them unless some are named. Any that an
 * earlier release wrote are saved again in today's format.
 */
export const loadRecords = async (episodeId, groups = GROUPS) => {
    const isWanted = (group) => getEpisode(episodeId) && inMemory(episodeId, group) === undefined;
    if (!groups.some(isWanted)) return;
    const { records, upgraded } = await readEpisodeRecords(episodeId, groups.filter(isWanted));
    const loaded = Object.entries(records).filter(([group]) => isWanted(group));
    if (!loaded.length) return;
    queueInOrder(
        upgraded.filter(isWanted).map((group) => [keyOf(group, episodeId), records[group]]),
    );
    putInMemory(episodeId, Object.fromEntries(loaded));
};

const putQuietly = (episodeId, group, data) => {
    queueWrite(keyOf(group, episodeId), data);
    putInMemory(episodeId, { [group]: data });
};

const put = (episodeId, group, data) => {
    putQuietly(episodeId, group, data);
    if (RECORDS[group].isQuiet) return;
    const { groups } = getEpisode(episodeId);
    const others = groups.filter((name) => name !== group);
    const isSame = groups.includes(group) === (data !== null);
    touchEpisode(episodeId, isSame ? {} : { groups: data ? [...others, group] : others }, group);
};

/** Damage to a quiet record is worth no notice: it is simply replaced. */
const isChangeable = (episodeId, group) => {
    const current = inMemory(episodeId, group);
    const isProtected = current === UNREADABLE && !RECORDS[group].isQuiet;
    return Boolean(getEpisode(episodeId)) && current !== undefined && !isProtected;
};

/**
 * Replaces a loaded group with `change(current)`, to be saved within a second. Null removes it.
 * A deleted episode and an unreadable record are left as they are.
 *
 * @returns {boolean} Whether the change was made.
 */
export const changeRecord = (episodeId, group, change) => {
    if (!isChangeable(episodeId, group)) return false;
    put(episodeId, group, change(getRecord(episodeId, group)));
    return true;
};

/** `changeRecord` for what is no edit made now, so the head is left to the caller. */
export const replaceRecord = (episodeId, group, data) => {
    if (!isChangeable(episodeId, group)) return false;
    putQuietly(episodeId, group, data);
    return true;
};

/** These groups as they are now, each null or UNREADABLE if need be, without keeping them loaded. */
export const peekRecords = async (episodeId, groups) => {
    const unloaded = groups.filter((group) => inMemory(episodeId, group) === undefined);
    const { records } = await readEpisodeRecords(episodeId, unloaded);
    return Object.fromEntries(
        groups.map((group) => [group, inMemory(episodeId, group) ?? records[group] ?? null]),
    );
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
