// This file and those it imports run before anything is installed: Node's own modules only.
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { runNpm } from "./processes.js";

const packagesIn = (lockFile) => JSON.parse(readFileSync(lockFile, "utf8")).packages;

/** Whether `folder` holds what its lock file asks for. npm writes its own record last. */
export const isInstalled = (folder) => {
    const record = path.join(folder, "node_modules/.package-lock.json");
    if (!existsSync(record)) return false;
    const installed = packagesIn(record);
    return Object.entries(packagesIn(path.join(folder, "package-lock.json")))
        .filter(([place, { optional }]) => place.includes("node_modules/") && !optional)
        .every(
            ([place, { version }]) => place in installed && installed[place].version === version,
        );
};

/** Installs the locked packages of `folder` unless they are there. It never empties node_modules. */
export const ensureInstalled = async (folder, { what = "dependencies", npmFlags = [] } = {}) => {
    if (isInstalled(folder)) return;
    console.log(`Installing ${what}…`);
    const isFresh = !existsSync(path.join(folder, "node_modules"));
    const command = isFresh ? ["ci"] : ["install", "--no-save"];
    await runNpm([...command, "--include=dev", "--no-audit", "--no-fund", ...npmFlags], folder);
};
