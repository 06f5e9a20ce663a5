import { isRunningInExpoGo } from "expo";
import { Platform } from "react-native";
import { newFileIn, pickFolder } from "../pickedFiles";
import { remove } from "./diskEntries";
import { audioFile } from "./takeFiles";
import { extensionOf, STREAM_EXTENSION } from "./takePaths";

/**
 * A picked folder has a content URI on Android, which expo-file-system can only write in one piece.
 * react-native-file-access streams to one, and throws on import where it is not linked.
 */
const copyToContentUri = async (source, target) => {
    if (isRunningInExpoGo()) return target.write(await source.bytes());
    return require("react-native-file-access").FileSystem.cp(source.uri, target.uri);
};

/** Copies a take to a folder that the host picks. Resolves with false if they pick none. */
export const copyAudioOut = async (fileUri, name) => {
    const folder = await pickFolder();
    if (!folder) return false;
    const extension = extensionOf(fileUri);
    const type = extension === STREAM_EXTENSION ? "audio/aac" : "audio/mp4";
    const isAndroid = Platform.OS === "android";
    const source = audioFile(fileUri);
    const target = newFileIn(folder, name, extension, type);
    try {
        await (isAndroid ? copyToContentUri(source, target) : source.copy(target));
    } catch (error) {
        // Half a take would pass for a whole one.
        remove(target);
        throw error;
    }
    return true;
};
