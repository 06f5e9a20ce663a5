import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import Mustache from "mustache";

const LISTS = ["factsUnused", "unsourcedNumbers", "banned", "repeated"];

const rowOf = ({ id, expect }, arm) => {
    const row = { id, arm: arm.name, seconds: Math.round(arm.seconds) };
    if (arm.error) return { ...row, error: arm.error };
    return {
        ...row,
        ...Object.fromEntries(LISTS.map((list) => [list, arm[list].length])),
        simplified: arm.simplified,
        length: `${Math.round(arm.lengthError * 100)}%`,
        tokens: `${arm.tokensIn}+${arm.tokensOut}`,
        ...(arm.outline && { mode: `${arm.outline.mode}/${expect.mode}`, scores: `${arm.scores}` }),
    };
};

const missesOf = (arm) => arm.factsUnused.length + arm.unsourcedNumbers.length + arm.banned.length;

export const printEpisodes = (episodes) => {
    console.table(episodes.flatMap((episode) => episode.arms.map((arm) => rowOf(episode, arm))));
    const finished = episodes.filter(({ arms }) => arms.every(({ error }) => !error));
    const [ours, baseline] = [0, 1].map((side) =>
        finished.reduce((sum, { arms }) => sum + missesOf(arms[side]), 0),
    );
    console.log(`Both sides finished ${finished.length} of ${episodes.length} briefs.`);
    if (finished.length > 0) console.log(`Misses on those: relay ${ours}, baseline ${baseline}.`);
};

export const printChecks = (checks) => {
    console.table(checks, ["id", "kind", "label", "score", "right", "error"]);
    const right = checks.filter((check) => check.right).length;
    console.log(`The check got ${right} of ${checks.length} labelled scripts right.`);
};

export const saveResults = (folder, results) => {
    const page = readFileSync(new URL("sideBySide.html", import.meta.url), "utf8");
    mkdirSync(folder, { recursive: true });
    writeFileSync(join(folder, "results.json"), JSON.stringify(results, null, 2));
    writeFileSync(join(folder, "scripts.html"), Mustache.render(page, results));
};
