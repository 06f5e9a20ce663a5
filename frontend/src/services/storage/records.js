import AsyncStorage from "@react-native-async-storage/async-storage";
import { keyOf, parseKey } from "./keys";
import { decodeRecord, parseRow, UNREADABLE, upgradeRecords } from "./recordFormat";
import { readValue } from "./rows";

const readRow = (kind, episodeId) =>
    readValue(keyOf(kind, episodeId)).then(parseRow, () => UNREADABLE);

/** Reads these records of an episode together. See `upgradeRecords` for what it resolves to. */
export const readEpisodeRecords = async (episodeId, kinds) => {
    const rows = kinds.map(async (kind) => [kind, await readRow(kind, episodeId)]);
    return upgradeRecords(Object.fromEntries(await Promise.all(rows)));
};

/**
 * One of the app's own records, or null. The app can't work without writing these, so an
 * unreadable one is copied to a key of its own first.
 */
export const readAppRecord = async (kind) => {
    const raw = await readValue(keyOf(kind));
    const data = decodeRecord(kind, raw);
    if (data !== UNREADABLE) return data;
    await AsyncStorage.setItem(keyOf(`${kind}.unreadable`), raw).catch(() => {});
    return null;
};

/** Every stored key of this build, as `{key, kind, episodeId, isPart}`. */
export const listRecords = async () =>
    (await AsyncStorage.getAllKeys()).map(parseKey).filter(Boolean);

export const removeRecords = async (keys) => {
    if (keys.length) await AsyncStorage.multiRemove(keys);
};

/** The heads of these episodes, in one read unless a bad row spoils it. */
export const readHeads = async (episodeIds) => {
    if (!episodeIds.length) return [];
    const keys = episodeIds.map((id) => keyOf("episode", id));
    try {
        const rows = new Map(await AsyncStorage.multiGet(keys));
        return keys.map((key) => decodeRecord("episode", rows.get(key)));
    } catch {
        const readHead = async (id) => (await readEpisodeRecords(id, ["episode"])).records.episode;
        return Promise.all(episodeIds.map(readHead));
    }
};
