import { createHash } from "node:crypto";
import * as fs from "node:fs";
import path from "node:path";
import { exportApp } from "../../scripts/launcher/expo.js";
import { CACHE, FRONTEND, ROOT } from "../../scripts/launcher/paths.js";

/** Baked in where the relay's address goes. `serveWeb` swaps in the real one as it serves. */
export const RELAY_URL_MARK = "http://relay.invalid";

const BUILDS = path.join(CACHE, "web");
const KEEP_UNUSED_MS = 2 * 60 * 60 * 1000;
const NOT_SOURCE = /^(\..*|node_modules|dist|android|ios|tests|__tests__)$/;

const sourcesIn = (folder) =>
    fs
        .readdirSync(folder, { withFileTypes: true })
        .filter(({ name }) => !NOT_SOURCE.test(name))
        .flatMap((entry) => {
            const file = path.join(folder, entry.name);
            return entry.isDirectory() ? sourcesIn(file) : [file];
        });

const fingerprint = (appEnv) => {
    const hash = createHash("sha256").update(JSON.stringify(appEnv));
    const sources = [FRONTEND, path.join(ROOT, "contract")].flatMap(sourcesIn);
    for (const file of [path.join(ROOT, "package-lock.json"), ...sources]) {
        hash.update(file).update(fs.readFileSync(file));
    }
    return hash.digest("hex").slice(0, 16);
};

const remove = (folder) => fs.rmSync(folder, { recursive: true, force: true });

const removeUnusedBuilds = () => {
    for (const name of fs.readdirSync(BUILDS)) {
        const folder = path.join(BUILDS, name);
        const lastUsed = fs.statSync(folder, { throwIfNoEntry: false })?.mtimeMs;
        if (Date.now() - lastUsed > KEEP_UNUSED_MS) remove(folder);
    }
};

/** Builds aside and then renames, so that another run never serves half a build. */
const exportInto = async (folder, appEnv) => {
    const draft = `${folder}-${process.pid}`;
    try {
        await exportApp({ platforms: ["web"], outputDir: draft, appEnv });
        if (!fs.existsSync(folder)) fs.renameSync(draft, folder);
    } finally {
        remove(draft);
    }
};

/**
 * Exports the production web bundle as a test build, unless these very sources already were.
 *
 * @param {Record<string, string>} [overrides] Further EXPO_PUBLIC_* values.
 * @returns {Promise<string>} The build's folder.
 */
export const buildWeb = async (overrides = {}) => {
    const appEnv = {
        EXPO_PUBLIC_RELAY_URL: RELAY_URL_MARK,
        EXPO_PUBLIC_TEST_BUILD: "1",
        ...overrides,
    };
    const folder = path.join(BUILDS, fingerprint(appEnv));
    if (!fs.existsSync(folder)) await exportInto(folder, appEnv);
    fs.utimesSync(folder, new Date(), new Date());
    removeUnusedBuilds();
    return folder;
};
