import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";
import { FRONTEND } from "./paths.js";
import { succeeded, supervise } from "./processes.js";

const isForApp = ([name]) => name.startsWith("EXPO_PUBLIC_");

/**
 * The environment for Expo's CLI, in which the app gets `appEnv` and no other public setting, and
 * the model's key is absent.
 */
export const expoEnvironment = (appEnv, inherited = process.env) => ({
    ...Object.fromEntries(
        Object.entries(inherited).filter(
            (entry) => !isForApp(entry) && entry[0] !== "MODEL_API_KEY",
        ),
    ),
    EXPO_NO_DOTENV: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_OFFLINE: "1",
    ...appEnv,
});

/** Starts Expo's CLI on the app. */
export const spawnExpo = (args, { env, stdio, nodeFlags = [] }) => {
    const cli = createRequire(path.join(FRONTEND, "package.json")).resolve("expo/bin/cli");
    return supervise(
        spawn(process.execPath, [...nodeFlags, cli, ...args], { cwd: FRONTEND, env, stdio }),
    );
};

/** Writes production bundles for `platforms` into `outputDir`, with `appEnv` baked in. */
export const exportApp = ({ platforms, outputDir, appEnv, flags = [] }) => {
    const args = ["export", ...platforms.flatMap((name) => ["--platform", name]), ...flags];
    const child = spawnExpo([...args, "--output-dir", outputDir], {
        env: expoEnvironment(appEnv),
        stdio: ["ignore", "inherit", "inherit"],
    });
    return succeeded(child, "expo export");
};
