import { splitSentences } from "../text/sentences.js";
import { FLAWS } from "./flaws.js";
import { locate } from "./sections.js";

/**
 * A verified fault. `flaw` is a key of FLAWS, or `untold` for a must-cover point.
 *
 * @typedef {{flaw: string, sectionIndex: number, quote: string, kind: string, reason: string,
 *   question: string, replacement?: string}} Finding
 */

export const findingOf = (flaw, { index }, quote) => {
    const { kind, reason, question } = FLAWS[flaw];
    return { flaw, sectionIndex: index, quote, kind, reason, question };
};

const verifyFaults = (faults, sections) =>
    faults.flatMap(({ section: number, kind: flaw, quote }) => {
        const found = locate(sections, number, (section) => section.findSpoken(quote));
        const stands = found?.section.canHave(flaw, found.quote);
        return stands ? findingOf(flaw, found.section, found.quote) : [];
    });

/** Each point that has no real quote, as a fault of the section that the model would put it in. */
const findUntold = (coverage, sections, brief) =>
    brief.mustCover.flatMap((point, at) => {
        const { section: number, quote } = coverage[at];
        if (locate(sections, number, (section) => section.find(quote))) return [];
        return {
            flaw: "untold",
            sectionIndex: (sections[number - 1] ?? sections.at(-1)).index,
            quote: "",
            kind: "missing",
            reason: `還沒講到你指定的重點：${brief.toTraditional(point)}`,
            question: "這一點你想怎麼講？有沒有一個例子或數字可以放進來？",
        };
    });

/** A yes counts only with a real quote behind it. No credits means that the section is bland. */
const creditsOf = ({ best, has, anyHost, padding }, section) =>
    anyHost || padding === "most" || !section.findSpoken(best) ? 0 : new Set(has).size;

/** A bland section always has a passage, so that the rewrite and the host know of it. */
const blandFinding = ({ anyHost, padding }, section) => {
    const flaw = padding === "most" && !anyHost ? "reargued" : "generic";
    const firstSentence = splitSentences(section.spoken).find((sentence) => sentence.trim());
    return findingOf(flaw, section, firstSentence?.trim() ?? "");
};

/**
 * Holds the editor's answers against the text. A section that the host has left empty is not judged.
 *
 * @returns {{marks: {credits: number, isPadded: boolean}[], findings: Finding[]}}
 */
export const verifyChecklist = (checklist, sections, brief) => {
    const findings = verifyFaults(checklist.faults, sections);
    const marks = sections
        .filter(({ isEmpty }) => !isEmpty)
        .map((section) => {
            const answers = checklist.sections[section.index];
            const credits = creditsOf(answers, section);
            const isExplained = findings.some(
                ({ flaw, sectionIndex }) =>
                    sectionIndex === section.index && ["generic", "reargued"].includes(flaw),
            );
            if (credits === 0 && !isExplained) findings.push(blandFinding(answers, section));
            return { credits, isPadded: answers.padding !== "none" };
        });
    return { marks, findings: [...findings, ...findUntold(checklist.mustCover, sections, brief)] };
};
