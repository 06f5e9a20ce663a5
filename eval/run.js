import { readFileSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { openModel } from "../scripts/launcher/model.js";
import { loadSettingsFile } from "../scripts/launcher/settings.js";
import { runBrief } from "./briefs.js";
import { runAvoid, runGeneric, runLabelled, runNumber } from "./checks.js";
import { openFolder } from "./folder.js";
import { startMeteredRelay } from "./metered.js";
import { printResults, printWaiting, saveResults } from "./report.js";
import { createTrial } from "./trial.js";

const beside = (name) => join(import.meta.dirname, name);
const stop = (message) => {
    console.error(message);
    process.exit(1);
};

const { values: options } = parseArgs({
    options: {
        briefs: {
            type: "string",
            multiple: true,
            default: ["briefs.jsonl", "thin-briefs.jsonl", "weekly-briefs.jsonl"].map(beside),
        },
        scripts: { type: "string", default: beside("scripts.jsonl") },
        parts: { type: "string" },
        only: { type: "string" },
        seed: { type: "string", default: "1" },
        folder: { type: "string" },
        prune: { type: "boolean" },
        out: { type: "string" },
    },
});

/** A case without an id is named after its line. */
const readCases = (file, name = "case") =>
    readFileSync(file, "utf8")
        .split("\n")
        .flatMap((line, at) => {
            const id = `${name}${String(at + 1).padStart(2, "0")}`;
            return line.trim() ? { id, ...JSON.parse(line) } : [];
        })
        .filter(({ id }) => options.only?.split(",").some((start) => id.startsWith(start)) ?? true);

const textCases = (name) => readCases(beside(`text-cases/${name}.jsonl`), name);

const PARTS = {
    briefs: { run: runBrief, cases: () => options.briefs.flatMap((file) => readCases(file)) },
    labelled: { run: runLabelled, cases: () => readCases(options.scripts) },
    generic: {
        run: runGeneric,
        cases: () => readCases(options.scripts).filter(({ label }) => label === "generic"),
    },
    avoid: { run: runAvoid, cases: () => textCases("avoid") },
    numbers: { run: runNumber, cases: () => textCases("numbers") },
};

const known = Object.keys(PARTS);
const parts = options.parts?.split(",") ?? known;
if (!parts.every((part) => known.includes(part))) stop(`--parts takes ${known.join(", ")}.`);
if (options.prune && !options.folder) stop("--prune needs --folder.");
const work = parts.flatMap((part) => PARTS[part].cases().map((item) => ({ part, item })));
if (work.length === 0) stop("No case has such an id.");

const openConfiguredModel = () => {
    loadSettingsFile();
    return openModel(process.env).catch((error) =>
        stop(`There is no model to evaluate: ${error.message}`),
    );
};
const folder = options.folder && openFolder(options.folder);
const { model, name = "replayed", relayEnv } = folder || (await openConfiguredModel());
const relay = await startMeteredRelay(model, relayEnv?.RELAY_TIMEOUT_SECONDS);
const trial = createTrial({ relay, folder, seed: options.seed });

const out = options.out ?? options.folder ?? beside("results");
const results = { model: name, seed: options.seed, problems: trial.problems };
for (const { part, item } of work) {
    if (!folder) console.error(`Running ${part} ${item.id}`);
    (results[part] ??= []).push(await PARTS[part].run(trial, item));
    if (!folder) saveResults(out, results);
}
await relay.close();
saveResults(out, results);

printResults(results);
console.log(`\nRead the scripts and the judges' reasons in ${join(out, "scripts.html")}`);
if (options.prune) console.log(`Pruned ${folder.prune()} stale files.`);
if (folder) printWaiting(folder.waiting());
