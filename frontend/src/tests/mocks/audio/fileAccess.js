import { Platform } from "react-native";
import { device } from "./device";

// The library throws as it is imported wherever its native half is not linked.
if (Platform.OS !== "android" || device.isExpoGo)
    throw new Error("'FileAccess' could not be found");

/** Follows react-native-file-access 4's FileAccessModule.kt, for a target that exists. */
export const FileSystem = {
    cp: async (source, target) => {
        if (!device.files.has(source)) throw new Error("open failed: ENOENT");
        if (!device.files.has(target)) throw new Error("Failed to open for writing.");
        device.beforeWrite("copy", target);
        device.files.set(target, device.files.get(source));
    },
};
