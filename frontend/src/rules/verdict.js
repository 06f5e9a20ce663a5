import { isFilled, PASS_SCORE } from "@youliao/contract";
import { changeSection, findSection } from "./script";
import { withModelBody, withRewrite } from "./scriptVersions";

// A review is `{check, judged}`: the relay's reply, and the `{id, body}` of each section it read.

const spokenText = (sections) => sections.map(({ body }) => body).filter(isFilled);

const hasJudged = (judged, script) =>
    JSON.stringify(spokenText(judged)) === JSON.stringify(spokenText(script.sections));

/** Whether the script has a verdict that was given to other words than it has now. */
export const isVerdictStale = (script) =>
    Boolean(script.blandStatus) && !hasJudged(script.judged ?? [], script);

/** What the chip shows: unchecked, stale, or the `blandStatus` of exactly this text. */
export const verdictOf = (script) =>
    isVerdictStale(script) ? "stale" : (script.blandStatus ?? "unchecked");

export const judgedOf = (sections) => sections.map(({ id, body }) => ({ id, body }));

/** One that quotes nothing goes by its reason. */
export const isSamePassage = (a, b) =>
    a.quote === b.quote && a.replacement === b.replacement && (a.quote || a.reason === b.reason);

/** What a review says of one section. A passage that the host has dealt with stays so. */
export const findingsFor = (section, { check, judged }) => {
    const isHere = ({ sectionIndex }) => judged[sectionIndex]?.id === section.id;
    const { body } = judged.find(({ id }) => id === section.id) ?? {};
    // An edit counts as applied only while the text is no longer what this review read.
    const isSettled = ({ state }) => state === "dismissed" || section.body !== body;
    return {
        passages: check.passages.filter(isHere).map(({ sectionIndex, ...passage }) => ({
            ...passage,
            state: "open",
            ...section.passages.find(
                (old) => old.state !== "open" && isSettled(old) && isSamePassage(old, passage),
            ),
        })),
        unsourcedNumbers: check.notes.filter(isHere).map(({ quote }) => quote),
    };
};

const withFindings = (section, review) =>
    review.judged.some(({ id }) => id === section.id)
        ? { ...section, ...findingsFor(section, review) }
        : section;

/** Gives a script a review's verdict and findings. It is called again as line edits arrive. */
export const withReview = (script, review) => ({
    ...script,
    sections: script.sections.map((section) => withFindings(section, review)),
    blandStatus: review.check.score >= PASS_SCORE ? "passed" : "failed",
    score: review.check.score,
    judged: review.judged,
});

/** Whether the automatic rewrite may touch the draft's section: the host has left it alone. */
export const isUntouched = (script, { sectionIds, draft }, index) => {
    const section = findSection(script, sectionIds[index]);
    return section?.body === draft[index].body && !section.isEdited;
};

/**
 * Ends `script.drafting` with the text of the contract's outcome. A rewrite of a section that the
 * host has changed meanwhile waits beside their text.
 */
export const withOutcomeText = ({ drafting, ...script }, { sections }) =>
    sections.reduce((current, { body }, index) => {
        const id = drafting.sectionIds[index];
        if (body === drafting.draft[index].body || !findSection(current, id)) return current;
        const place = isUntouched(current, drafting, index) ? withModelBody : withRewrite;
        return place(current, id, { body });
    }, script);

export const withOutcomeVerdict = (script, outcome, sectionIds) => {
    const { check, blandStatus, attempts } = outcome;
    const judged = outcome.sections.map(({ body }, index) => ({ id: sectionIds[index], body }));
    return { ...withReview(script, { check, judged }), blandStatus, attempts };
};

/** The host takes the waiting rewrite. Its verdict comes too, unless other text has changed. */
export const withRewriteTaken = (script, id) => {
    const rewrite = findSection(script, id)?.rewrite;
    if (!rewrite) return script;
    const taken = withModelBody(script, id, rewrite);
    const { review } = rewrite;
    if (!review) return taken;
    return hasJudged(review.judged, taken)
        ? withReview(taken, review)
        : changeSection(taken, id, (section) => withFindings(section, review));
};
