import path from "node:path";
import { runCommand } from "./launcher/command.js";
import { exportApp } from "./launcher/expo.js";
import { FRONTEND } from "./launcher/paths.js";
import { loadSettingsFile } from "./launcher/settings.js";

// Hermes's compiler is not shipped for Linux or Windows on Arm.
const hasHermesCompiler = process.arch === "x64" || process.platform === "darwin";

await runCommand(() => {
    loadSettingsFile();
    const { EXPO_PUBLIC_RELAY_URL, RELAY_TIMEOUT_SECONDS } = process.env;
    const EXPO_PUBLIC_RELAY_TIMEOUT_MS = String(RELAY_TIMEOUT_SECONDS * 1000);
    return exportApp({
        platforms: ["ios", "android"],
        outputDir: path.join(FRONTEND, "dist"),
        appEnv: {
            ...(EXPO_PUBLIC_RELAY_URL && { EXPO_PUBLIC_RELAY_URL }),
            ...(RELAY_TIMEOUT_SECONDS && { EXPO_PUBLIC_RELAY_TIMEOUT_MS }),
        },
        flags: hasHermesCompiler ? [] : ["--no-bytecode"],
    });
});
