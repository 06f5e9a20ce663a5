import { readFileSync } from "node:fs";
import { join } from "node:path";
import { Converter } from "opencc-js/cn2t";
import { tidy } from "../backend/app/services/text/tidy.js";
import { createConverter } from "../backend/app/services/text/traditional.js";

const [folder] = process.argv.slice(2);
if (!folder) {
    console.error("Name a folder with speech.txt, places.txt and simplified-pairs.jsonl.");
    process.exit(1);
}
const linesOf = (name) => readFileSync(join(folder, name), "utf8").split("\n").filter(Boolean);
const tidied = (text, hostText) => tidy(text, createConverter(hostText));
const report = (what, faults, total) =>
    console.log(`${what}: ${faults.length} of ${total}`, faults.slice(0, 20).join(" "));

const speech = linesOf("speech.txt");
report(
    "Paragraphs of correct speech that changed",
    speech.filter((paragraph) => tidied(paragraph) !== paragraph.trim()),
    `${speech.length} (${Array.from(speech.join("")).length} characters)`,
);

// A character stayed Simplified if the reference changes it and so would OpenCC, given it alone.
const openCc = Converter({ from: "cn", to: "tw" });
const pairs = linesOf("simplified-pairs.jsonl").map((line) => JSON.parse(line));
const stayed = pairs.flatMap(({ simplified, traditional }) => {
    const [before, wanted, after] = [simplified, traditional, tidied(simplified)].map((text) =>
        Array.from(text),
    );
    const hasStayed = (char, at) =>
        char === after[at] && char !== wanted[at] && char !== "台" && openCc(char) !== char;
    return before.flatMap((char, at) =>
        hasStayed(char, at) ? after.slice(at - 1, at + 2).join("") : [],
    );
});
report("Characters that stayed Simplified", stayed, pairs.map((p) => p.simplified).join("").length);

const places = linesOf("places.txt");
report(
    "Typed place names lost inside a Simplified sentence",
    places.filter(
        (name) => !tidied(`我们后来去了${name}，发现没人。`, `我住過${name}`).includes(name),
    ),
    places.length,
);
