import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import Mustache from "mustache";
import { percent, tallyArms, tallyChecks, tallyJudgments } from "./tally.js";
import { isDone } from "./trial.js";

const CHECK_COLUMNS = {
    labelled: ["id", "label", "score"],
    avoid: ["id", "avoid", "sentence", "breaksRule"],
    numbers: ["id", "host", "sentence", "listed"],
};

const printTable = (title, rows, columns) => {
    if (rows.length === 0) return;
    console.log(`\n${title}`);
    console.table(rows, columns);
};

const scriptRows = ({ id, arms, judgments }) =>
    arms
        .filter(({ factsUnused }) => factsUnused)
        .map((arm) => ({
            id,
            arm: arm.name,
            judges: judgments
                .filter(({ comparison, won }) => comparison === arm.name && won !== undefined)
                .map(({ won }) => (won ? "won" : "lost"))
                .join(" "),
            check: arm.scores?.join(" → ") ?? "",
            length: percent(arm.lengthError),
            "facts unused": arm.factsUnused.join(" "),
            banned: arm.banned.join(" "),
            tokens: `${arm.tokensIn}+${arm.tokensOut}`,
        }));

export const printResults = (results) => {
    const { briefs = [], generic = [], labelled = [], problems } = results;
    printTable("Each script", briefs.flatMap(scriptRows));
    printTable("Each arm", tallyArms(briefs));
    printTable("Generic scripts, before and after the rewrite", generic.filter(isDone), [
        "id",
        "scores",
    ]);
    printTable("Blind judgments", [...tallyJudgments(briefs), ...tallyJudgments(generic)]);

    printTable("Labelled scripts", labelled.filter(isDone), ["id", "label", "score"]);

    for (const [part, columns] of Object.entries(CHECK_COLUMNS)) {
        const { right, answered, wrong } = tallyChecks(results[part] ?? []);
        if (answered === 0) continue;
        const summary = `${right} of ${answered} right, out of ${results[part].length} cases`;
        console.log(`\nThe check on ${part}: ${summary}.`);
        printTable("Wrong:", wrong, columns);
    }
    printTable("Failures. A script or a judgment that failed is in no figure above.", problems);
};

export const printWaiting = (waiting) => {
    for (const step of new Set(waiting.map((prompt) => prompt.step))) {
        const paths = waiting.filter((prompt) => prompt.step === step).map(({ path }) => path);
        console.log(`\nWaiting, ${step} (${paths.length}):\n${paths.join("\n")}`);
    }
    console.log(
        waiting.length > 0
            ? "\nPut each reply beside its prompt, as .reply.txt for .prompt.txt, and run again."
            : "\nNo prompt is waiting.",
    );
};

export const saveResults = (folder, results) => {
    const page = readFileSync(new URL("sideBySide.html", import.meta.url), "utf8");
    const episodes = [...(results.briefs ?? []), ...(results.generic ?? [])];
    mkdirSync(folder, { recursive: true });
    writeFileSync(join(folder, "results.json"), JSON.stringify(results, null, 2));
    writeFileSync(join(folder, "scripts.html"), Mustache.render(page, { episodes }));
};
