import AsyncStorage from "@react-native-async-storage/async-storage";
import { newId } from "../ids";

// Android stores a row of over 2 MB and then can't read it back, and a history keeps all that the
// host has typed. So a long value goes into parts, `<key>#<id>`, and its own row lists them. That
// row is written last, so a kill leaves the old value or the new.

/** A Han character is 3 bytes. */
const ROW_LENGTH = 600_000;
const LIST = "parts:";

const keysWithParts = new Set();

const cut = (value) => {
    if (value.length <= ROW_LENGTH) return [value];
    const isMidEmoji = value.codePointAt(ROW_LENGTH - 1) > 0xffff;
    const end = ROW_LENGTH - Number(isMidEmoji);
    return [value.slice(0, end), ...cut(value.slice(end))];
};

const removePartsOf = async (key, kept = []) => {
    const keys = await AsyncStorage.getAllKeys();
    const unused = keys.filter((other) => other.startsWith(`${key}#`) && !kept.includes(other));
    if (unused.length) await AsyncStorage.multiRemove(unused);
    if (!kept.length) keysWithParts.delete(key);
};

export const readValue = async (key) => {
    const row = await AsyncStorage.getItem(key);
    if (!row?.startsWith(LIST)) return row;
    keysWithParts.add(key);
    const parts = row.slice(LIST.length).split(" ");
    return (await Promise.all(parts.map((part) => AsyncStorage.getItem(part)))).join("");
};

const writeInParts = async (key, value) => {
    keysWithParts.add(key);
    const parts = cut(value).map((text) => [`${key}#${newId()}`, text]);
    const partKeys = parts.map(([partKey]) => partKey);
    try {
        for (const [partKey, text] of parts) await AsyncStorage.setItem(partKey, text);
        await AsyncStorage.setItem(key, LIST + partKeys.join(" "));
    } catch (error) {
        await AsyncStorage.multiRemove(partKeys);
        throw error;
    }
    await removePartsOf(key, partKeys);
};

/** Null removes the value. */
export const writeValue = async (key, value) => {
    if (value?.length > ROW_LENGTH) return writeInParts(key, value);
    await (value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value));
    if (keysWithParts.has(key)) await removePartsOf(key);
};
