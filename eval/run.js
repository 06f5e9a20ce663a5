import { readFileSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { PASS_SCORE } from "@youliao/contract";
import { openModel } from "../scripts/launcher/model.js";
import { loadSettingsFile } from "../scripts/launcher/settings.js";
import { writeInOneCall } from "./baseline.js";
import { measureScript } from "./measures.js";
import { startMeteredRelay } from "./metered.js";
import { printChecks, printEpisodes, saveResults } from "./report.js";

const beside = (name) => join(import.meta.dirname, name);
const { values: options } = parseArgs({
    options: {
        briefs: { type: "string", default: beside("briefs.jsonl") },
        scripts: { type: "string", default: beside("scripts.jsonl") },
        out: { type: "string", default: beside("results") },
        only: { type: "string" },
    },
});

const readCases = (file) =>
    readFileSync(file, "utf8")
        .split("\n")
        .filter((line) => line.trim())
        .map((line) => JSON.parse(line))
        .filter(({ id }) => options.only?.split(",").some((start) => id.startsWith(start)) ?? true);

loadSettingsFile();
const { model, name, relayEnv } = await openModel(process.env).catch((error) => {
    console.error(`There is no model to evaluate: ${error.message}`);
    process.exit(1);
});
const relay = await startMeteredRelay(model, relayEnv.RELAY_TIMEOUT_SECONDS);

const runBrief = async (item) => {
    const episode = { title: item.title, background: item.background };
    const ways = {
        async relay() {
            const outline = await relay.call("outline", episode);
            return { outline, ...(await relay.checkedScript(episode, outline)) };
        },
        baseline: async () => ({ script: await writeInOneCall(relay.model, episode) }),
    };
    const arms = [];
    for (const [way, write] of Object.entries(ways)) {
        const arm = await relay.measure(write);
        arms.push({ name: way, ...arm, ...(arm.script && measureScript(arm.script, item)) });
    }
    return { ...item, arms };
};

const runCheck = async ({ sections, ...item }) => {
    const verdict = await relay.measure(() => relay.call("bland", { script: { sections } }));
    const said = verdict.score >= PASS_SCORE ? "specific" : "generic";
    return { ...item, ...verdict, right: !verdict.error && said === item.label };
};

const results = { model: name, episodes: [], checks: [] };
for (const [file, run, done] of [
    [options.briefs, runBrief, results.episodes],
    [options.scripts, runCheck, results.checks],
]) {
    for (const item of readCases(file)) {
        console.error(`Running ${item.id}`);
        done.push(await run(item));
        saveResults(options.out, results);
    }
}
await relay.close();

if (results.episodes.length > 0) printEpisodes(results.episodes);
if (results.checks.length > 0) printChecks(results.checks);
console.log(`Read the scripts side by side in ${join(options.out, "scripts.html")}`);
