import { readFileSync } from "node:fs";

/** The rows of one file in eval/text-cases. */
export const readCases = (name) =>
    readFileSync(new URL(`../../../eval/text-cases/${name}.jsonl`, import.meta.url), "utf8")
        .trim()
        .split("\n")
        .map((line) => JSON.parse(line));
