import { isFilled, PASS_SCORE } from "@youliao/contract";
import { bodiesOf } from "../../rules/script";
import { callRelay } from "../api/relayClient";

/** Writes a draft that has text for every section of the outline. */
export const writeDraft = (request, options) =>
    callRelay("script", request, {
        ...options,
        isUsable: ({ sections }) =>
            sections.length === request.outline.sections.length &&
            sections.every(({ body }) => isFilled(body)),
    });

const passes = (check) => check.score >= PASS_SCORE;

const withBodies = (draft, bodies) => ({
    sections: draft.sections.map(({ heading }, index) => ({ heading, body: bodies[index] })),
});

/**
 * Check, then at most one rewrite and a second check. Steps already in `draft.checkProgress` are
 * not run again, and sections that the host has edited are never rewritten.
 *
 * @param {{signal, onStep, onText, onProgress}} options `onProgress` gets the next `checkProgress`.
 * @returns {Promise<{blandStatus: string, attempts: number, bodies: string[], check: object}>}
 */
export const reachVerdict = async (brief, draft, { signal, onStep, onText, onProgress }) => {
    const runCheck = (step, bodies) => {
        onStep(step);
        return callRelay(
            "bland",
            { ...brief, script: withBodies(draft, bodies) },
            {
                signal,
                isUsable: (check) =>
                    passes(check) ||
                    check.passages.some(({ sectionIndex }) => sectionIndex in bodies),
            },
        );
    };

    const rewrite = async (feedback) => {
        onStep("rewrite");
        const flagged = new Set(feedback.map(({ sectionIndex }) => sectionIndex));
        const { sections } = await callRelay(
            "script",
            { ...brief, outline: draft.outline, script: draft, feedback },
            {
                signal,
                onText,
                isUsable: (reply) =>
                    reply.sections.length === draft.sections.length &&
                    [...flagged].every((index) => isFilled(reply.sections[index].body)),
            },
        );
        return draft.sections.map(({ body }, index) =>
            flagged.has(index) ? sections[index].body : body,
        );
    };

    const bodies = bodiesOf(draft);
    const check = draft.checkProgress?.check ?? (await runCheck("check", bodies));
    if (passes(check)) return { bodies, check, blandStatus: "passed", attempts: 1 };

    const feedback = check.passages.filter(
        ({ sectionIndex }) => sectionIndex in bodies && !draft.sections[sectionIndex].isEdited,
    );
    if (!feedback.length) return { bodies, check, blandStatus: "failed", attempts: 1 };

    let rewritten = draft.checkProgress?.rewritten;
    if (!rewritten) {
        onProgress({ check });
        rewritten = await rewrite(feedback);
        onProgress({ check, rewritten });
    }
    const recheck = await runCheck("recheck", rewritten);
    const better =
        recheck.score < check.score ? { bodies, check } : { bodies: rewritten, check: recheck };
    return { ...better, blandStatus: passes(recheck) ? "rewritten" : "failed", attempts: 2 };
};
