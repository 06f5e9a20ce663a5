import { Directory, File } from "expo-file-system";
import { Platform } from "react-native";

// Getting files into and out of the app, through the system's pickers.

const orNullIfCancelled = (picking) =>
    picking.catch((error) => {
        if (!/CANCELLED/.test(error.code)) throw error;
        return null;
    });

export const pickFolder = () => orNullIfCancelled(Directory.pickDirectoryAsync());

/** A file in a picked folder that replaces no other. Android creates it, and numbers it itself. */
export const newFileIn = (folder, name, extension, type, number = 1) => {
    if (Platform.OS === "android") return folder.createFile(name + extension, type);
    const file = new File(folder, `${name}${number > 1 ? ` (${number})` : ""}${extension}`);
    return file.exists ? newFileIn(folder, name, extension, type, number + 1) : file;
};

/** Writes a JSON file into a folder that the host picks. Resolves to false if they pick none. */
export const saveJsonFile = async (name, text) => {
    const folder = await pickFolder();
    if (!folder) return false;
    const file = newFileIn(folder, name, ".json", "application/json");
    try {
        file.write(text);
    } catch (error) {
        if (file.exists) file.delete();
        throw error;
    }
    return true;
};

/** @returns {Promise<?{size: number, text: () => Promise<string>}>} Null if the host picks none. */
export const pickFile = () => orNullIfCancelled(File.pickFileAsync());
