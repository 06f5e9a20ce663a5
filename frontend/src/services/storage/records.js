import AsyncStorage from "@react-native-async-storage/async-storage";
import { keyOf, parseKey } from "./keys";
import { decodeRecord, UNREADABLE } from "./recordFormat";

/** One record of an episode: its data, null when there is none, or UNREADABLE. */
export const readEpisodeRecord = (kind, episodeId) =>
    AsyncStorage.getItem(keyOf(kind, episodeId)).then(
        (raw) => decodeRecord(kind, raw),
        () => UNREADABLE,
    );

/**
 * One of the app's own records, or null. The app can't work without writing these, so an
 * unreadable one is copied to a key of its own first.
 */
export const readAppRecord = async (kind) => {
    const raw = await AsyncStorage.getItem(keyOf(kind));
    const data = decodeRecord(kind, raw);
    if (data !== UNREADABLE) return data;
    await AsyncStorage.setItem(keyOf(`${kind}.unreadable`), raw).catch(() => {});
    return null;
};

/** Every stored key of this build, as `{key, kind, episodeId}`. */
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
        return Promise.all(episodeIds.map((id) => readEpisodeRecord("episode", id)));
    }
};
