import { createHash } from "node:crypto";
import { askForJson, briefOf, render } from "./prompts.js";

const ROLES = {
    editor: "You are a veteran Taiwanese podcast editor.",
    host: "You are the host, and you must read one of these scripts aloud tonight.",
    commuter: "You are a Taiwanese commuter who skips a podcast as soon as it drags.",
};

/** A judge may see its prompt's folder, so the name says nothing about the scripts. */
const FOLDERS = { full: "judge-a", bare: "judge-b", rewrite: "judge-c", generic: "judge-d" };

/** Only the words: headings, separators and paragraph breaks would tell the scripts apart. */
const byEar = (sections) =>
    sections
        .flatMap(({ body }) => body.split("\n"))
        .map((line) => line.trim())
        .join("");

/** The seed picks the first role's order and the next roles alternate, so both orders are heard. */
const lettersFor = (seed, id, turn) => {
    const [coin] = createHash("sha256").update(`${seed} ${id}`).digest();
    return (coin + turn) % 2 ? { ours: "V", theirs: "W" } : { ours: "W", theirs: "V" };
};

const promptFor = (role, { episode, ours, theirs }, letters) =>
    render("judge", {
        role,
        brief: render("brief", { brief: briefOf(episode) }).trim(),
        scripts: [
            `Script ${letters.ours}:\n${byEar(ours)}`,
            `Script ${letters.theirs}:\n${byEar(theirs)}`,
        ]
            .sort()
            .join("\n\n"),
    });

const readJudgment = ({ rank, score, invented, why }, letters) => {
    const bySide = (values) => ({ ours: values?.[letters.ours], theirs: values?.[letters.theirs] });
    const judgment = { score: bySide(score), invented: bySide(invented) };
    const figures = Object.values(judgment).flatMap(Object.values);
    if (!Object.values(letters).includes(rank?.[0]) || !figures.every(Number.isFinite)) {
        throw new Error("unreadable judgment");
    }
    return { won: rank[0] === letters.ours, ...judgment, why };
};

/**
 * Has each role judge two scripts blind, in a call of its own.
 *
 * @param {{comparison: string, episode: object, ours: object[], theirs: object[]}} pair
 */
export const judgePair = async ({ attempt, model, seed }, id, pair) => {
    const { comparison } = pair;
    const judgments = [];
    for (const [turn, [role, description]] of Object.entries(ROLES).entries()) {
        const letters = lettersFor(seed, id, turn);
        const judgment = await attempt(id, `${FOLDERS[comparison]}-${role}`, async () =>
            readJudgment(await askForJson(model, promptFor(description, pair, letters)), letters),
        );
        judgments.push({ comparison, role, ourLetter: letters.ours, ...judgment });
    }
    return judgments;
};
