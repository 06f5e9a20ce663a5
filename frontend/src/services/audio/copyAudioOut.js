import { Directory, File } from "expo-file-system";
import { Platform } from "react-native";
import { audioFile } from "./takeFiles";
import { extensionOf, STREAM_EXTENSION } from "./takePaths";

const unusedFile = (folder, name, extension, number = 1) => {
    const file = new File(folder, `${name}${number > 1 ? ` (${number})` : ""}${extension}`);
    return file.exists ? unusedFile(folder, name, extension, number + 1) : file;
};

/** Copies a take to a folder that the host picks. Resolves with false if they pick none. */
export const copyAudioOut = async (fileUri, name) => {
    const folder = await Directory.pickDirectoryAsync().catch((error) => {
        if (!/CANCELLED/.test(error.code)) throw error;
    });
    if (!folder) return false;
    const extension = extensionOf(fileUri);
    if (Platform.OS === "android") {
        // A picked folder has a content URI there, which `copy` refuses.
        const type = extension === STREAM_EXTENSION ? "audio/aac" : "audio/mp4";
        const bytes = await audioFile(fileUri).bytes();
        folder.createFile(name + extension, type).write(bytes);
    } else {
        audioFile(fileUri).copy(unusedFile(folder, name, extension));
    }
    return true;
};
