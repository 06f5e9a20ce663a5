import { CHARS_PER_MINUTE, PASS_SCORE } from "@youliao/contract";
import { FLAWS } from "./flaws.js";

/** Invention and broken avoid rules score below all honest scripts, so no rewrite gains by them. */
const HARMFUL = ["invented", "avoid"];
const LOWEST_HONEST = 3;

const TEN_MINUTES = 10 * CHARS_PER_MINUTE;
const PADDING_COST = 2;

const clamp = (value, low, high) => Math.min(high, Math.max(low, Math.round(value)));
const sum = (values) => values.reduce((total, value) => total + value, 0);

const worthOf = ({ credits, isPadded }) =>
    credits === 0 ? LOWEST_HONEST : 8 + Math.min(credits, 2) - (isPadded ? PADDING_COST : 0);

/**
 * 0–2: it invents or breaks an avoid rule. 3–5: honest, but half or more of it is bland or a
 * must-cover point is missing. 6–10: it passes, and padding and each flaw lower it.
 *
 * @param {ReturnType<import("./findings.js").verifyChecklist>} verified
 * @param {number} length In spoken characters.
 */
export const scoreScript = ({ marks, findings }, length) => {
    const harmful = findings.filter(({ flaw }) => HARMFUL.includes(flaw));
    const harmedSections = new Set(harmful.map(({ sectionIndex }) => sectionIndex)).size;
    if (harmedSections > 0) return clamp(LOWEST_HONEST - harmedSections, 0, LOWEST_HONEST - 1);

    const untold = findings.filter(({ flaw }) => flaw === "untold").length;
    const specificShare = marks.filter(({ credits }) => credits > 0).length / marks.length;
    if (specificShare <= 0.5 || untold > 0) {
        return clamp(LOWEST_HONEST + 4 * specificShare - untold, LOWEST_HONEST, PASS_SCORE - 1);
    }

    const cost = sum(findings.map(({ flaw }) => FLAWS[flaw].cost));
    const worth = sum(marks.map(worthOf)) / marks.length;
    return clamp(worth - cost / Math.max(1, length / TEN_MINUTES), PASS_SCORE, 10);
};
