import { PASS_SCORE } from "@youliao/contract";

/** Invention and broken avoid rules score below all honest scripts, so no rewrite gains by them. */
const HARMFUL = ["invented", "avoid"];
const LOWEST_HONEST = 3;

const clamp = (value, low, high) => Math.min(high, Math.max(low, Math.round(value)));

/**
 * 0–2: it invents or breaks an avoid rule. 3–5: honest, but half or more of it is generic or a
 * must-cover point is missing. 6–10: it passes.
 *
 * @param {number[]} credits For each section, 0 (generic) to 3.
 * @param {{kind: string, sectionIndex: number}[]} passages
 */
export const scoreScript = (credits, passages) => {
    const harmful = passages.filter(({ kind }) => HARMFUL.includes(kind));
    const harmedSections = new Set(harmful.map(({ sectionIndex }) => sectionIndex)).size;
    if (harmedSections > 0) return clamp(LOWEST_HONEST - harmedSections, 0, LOWEST_HONEST - 1);

    const missing = passages.filter(({ kind }) => kind === "missing").length;
    const specificShare = credits.filter(Boolean).length / credits.length;
    if (specificShare <= 0.5 || missing > 0) {
        const score = LOWEST_HONEST + 4 * specificShare - missing;
        return clamp(score, LOWEST_HONEST, PASS_SCORE - 1);
    }

    const worth = credits.reduce((sum, count) => sum + (count && 7 + count), 0);
    return clamp(worth / credits.length, PASS_SCORE, 10);
};
