import { setImmediate as letOthersRun } from "node:timers/promises";
import { clipText, countSpoken, LIMITS } from "@youliao/contract";
import { RelayError } from "../../errors.js";
import { renderPrompt } from "../../prompts/index.js";
import { followJson } from "../growingJson.js";
import { checklistShape, MOST_EDITS } from "./checklist.js";
import { verifyChecklist } from "./findings.js";
import { byGravity } from "./flaws.js";
import { findHints } from "./hints.js";
import { createEditCheck, withEdit } from "./lineEdits.js";
import { scoreScript } from "./score.js";
import { readSections } from "./sections.js";
import { findStrayNumbers, notesOn } from "./strayNumbers.js";

/** More than a real script has. Any beyond these cannot be cleared, and so stay listed. */
const MOST_NUMBERS_ASKED = 150;

const clip = (text) => clipText(text, LIMITS.passageText);

/** Passages come back as `feedback`, so they have to fit that request's limits. */
const toPassages = (findings) =>
    findings
        .toSorted(byGravity)
        .slice(0, LIMITS.passages)
        .toSorted((a, b) => a.sectionIndex - b.sectionIndex)
        .map(({ flaw, quote, reason, question, ...passage }) => ({
            ...passage,
            quote: clip(quote),
            reason: clip(reason),
            question: clip(question),
        }));

/** Makes a function from the editor's reply so far to the check so far. The score is set once. */
const createReview = (sections, numbers, brief) => {
    const checkEdit = createEditCheck(sections, brief);
    let verdict;
    let editsRead = 0;

    const reachVerdict = (checklist) => {
        const verified = verifyChecklist(checklist, sections, brief);
        const length = countSpoken(sections.map(({ spoken }) => spoken).join("\n"));
        // A number that the host gave for something else is found only as part of an invention.
        const inventions = verified.findings
            .filter(({ flaw }) => flaw === "invented")
            .map(({ sectionIndex, quote }) => ({ index: sectionIndex, body: quote }));
        return {
            score: scoreScript(verified, length),
            findings: verified.findings,
            misused: findStrayNumbers(inventions, { ...brief, hostText: "" }).filter(
                ({ quote }) => !numbers.some((stray) => stray.quote === quote),
            ),
        };
    };

    return (checklist) => {
        verdict ??= reachVerdict(checklist);
        for (const proposal of checklist.edits.slice(editsRead, MOST_EDITS)) {
            const edit = checkEdit(proposal);
            if (edit) verdict.findings = withEdit(verdict.findings, edit, sections);
            editsRead += 1;
        }
        const cleared = new Set(Object.values(checklist.cleared).flat());
        return {
            score: verdict.score,
            passages: toPassages(verdict.findings),
            notes: notesOn([...numbers.filter(({ id }) => !cleared.has(id)), ...verdict.misused]),
        };
    };
};

/** The editor's one call: a checklist that code turns into the score, then line edits. */
export const checkScript = async ({ script }, { ask, brief, signal, emit }) => {
    const sections = readSections(script);
    await letOthersRun();
    const numbers = findStrayNumbers(sections, brief).map((stray, at) => ({
        ...stray,
        id: at + 1,
        number: stray.sectionIndex + 1,
    }));
    await letOthersRun();
    const asked = numbers.slice(0, MOST_NUMBERS_ASKED);
    const shape = checklistShape(sections.length, asked.length, brief);

    let review = createReview(sections, numbers, brief);
    let soFar;
    const follower = followJson("edits", (fields) => {
        const checklist = shape.accepted.safeParse(fields).data;
        if (!checklist) return;
        soFar = review(checklist);
        emit({ type: "verdict", check: soFar });
    });

    try {
        const checklist = await ask.json({
            name: "checklist",
            messages: renderPrompt("check", {
                brief,
                script,
                count: sections.length,
                mostEdits: MOST_EDITS,
                hints: findHints(sections),
                numbers: asked,
            }),
            ...shape,
            maxTokens: 7000 + 100 * sections.length,
            signal,
            onChunk: follower.onChunk,
            onRestart() {
                follower.onRestart();
                review = createReview(sections, numbers, brief);
                soFar = undefined;
            },
        });
        return review(checklist);
    } catch (error) {
        // A reply that breaks among its line edits has still given its verdict.
        if (soFar && error instanceof RelayError) return soFar;
        throw error;
    }
};
