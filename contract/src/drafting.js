import { PASS_SCORE } from "./limits.js";

// Write, check, rewrite once if needed, check again: the loop that the app and the evaluation run.

/**
 * All that has been paid for so far. It is plain data, so a caller can store it and go on from it.
 *
 * @typedef {object} Drafting
 * @property {{heading: string, body: string}[]} [written] The whole sections of a broken draft.
 * @property {{heading: string, body: string, hostText?: string}[]} [draft]
 * @property {object} [check] The draft's, from the moment that its verdict arrives.
 * @property {number[]} [flagged] The sections to rewrite, settled once the draft has failed.
 * @property {Record<number, string>} [rewritten] Their new bodies so far.
 * @property {object} [recheck]
 */

const passes = (check) => check.score >= PASS_SCORE;

const withRewrites = ({ draft, rewritten = {} }) =>
    draft.map((section, index) => ({ ...section, body: rewritten[index] ?? section.body }));

const unwritten = ({ flagged, rewritten = {} }) => flagged.filter((index) => !(index in rewritten));

const bodiesAt = (indexes, bodyOf) =>
    Object.fromEntries(indexes.map((index) => [index, bodyOf(index)]));

const checkStep = (field, sectionsOf) => ({
    call: "bland",
    request: (brief, drafting) => ({ ...brief, script: { sections: sectionsOf(drafting) } }),
    keepArrived: (_, { check }) => check && { [field]: check },
    keepReply: (_, check) => ({ [field]: check }),
});

/** `keepArrived` and `keepReply` get the state that the call began with, and return changes. */
const STEPS = {
    write: {
        call: "script",
        request: (brief, { written }, outline) => ({ ...brief, outline, written }),
        keepArrived: ({ written = [] }, { texts, whole }, outline) => ({
            written: [
                ...written,
                ...whole.map((at) => ({ heading: outline.sections[at].heading, body: texts[at] })),
            ],
        }),
        keepReply: (_, { sections }) => ({ written: undefined, draft: sections }),
    },
    check: checkStep("check", ({ draft }) => draft),
    rewrite: {
        call: "script",
        request: (brief, drafting, outline) => ({
            ...brief,
            outline,
            script: { sections: withRewrites(drafting) },
            feedback: drafting.check.passages.filter(({ sectionIndex }) =>
                unwritten(drafting).includes(sectionIndex),
            ),
        }),
        keepArrived: ({ rewritten }, { texts, whole }) => ({
            rewritten: { ...rewritten, ...bodiesAt(whole, (index) => texts[index]) },
        }),
        keepReply: (drafting, { sections }) => ({
            rewritten: {
                ...drafting.rewritten,
                ...bodiesAt(unwritten(drafting), (index) => sections[index].body),
            },
        }),
    },
    recheck: checkStep("recheck", withRewrites),
};

const nextStep = (drafting) => {
    const { draft, check, flagged, recheck } = drafting;
    if (!draft) return "write";
    if (!check) return "check";
    if (!flagged?.length || recheck) return undefined;
    return unwritten(drafting).length > 0 ? "rewrite" : "recheck";
};

/**
 * The result, as soon as its score is known and while line edits may still be arriving. A rewrite
 * that scores lower than its draft is not kept.
 *
 * @returns {{sections: object[], check: object, blandStatus: string, attempts: number} | undefined}
 */
export const outcomeOf = (drafting) => {
    const { draft, check, flagged, recheck } = drafting;
    if (!check) return undefined;
    if (passes(check)) return { sections: draft, check, blandStatus: "passed", attempts: 1 };
    if (flagged?.length === 0)
        return { sections: draft, check, blandStatus: "failed", attempts: 1 };
    if (!recheck) return undefined;
    return {
        ...(recheck.score < check.score
            ? { sections: draft, check }
            : { sections: withRewrites(drafting), check: recheck }),
        blandStatus: passes(recheck) ? "rewritten" : "failed",
        attempts: 2,
    };
};

/**
 * Runs the steps that `from` has not finished. Start it with a `draft` to check existing text.
 *
 * @param {{title: string, background?: object, outline?: object}} episode
 * @param {object} options
 * @param {(name: string, request: object, onArrived: Function) => Promise<object>} options.call
 *     Makes one of `CALLS` once, and reports what has arrived after each event.
 * @param {Drafting} [options.from]
 * @param {(attempt: () => Promise) => Promise} [options.retry] Each attempt goes on from the last.
 * @param {(index: number) => boolean} [options.mayRewrite]
 * @param {(state: {step: string, drafting: Drafting, arrived?: object}) => void} [options.onChange]
 * @returns {Promise<Drafting>} One that has an outcome.
 */
export const runDrafting = async (
    { outline, ...brief },
    { call, from = {}, retry = (attempt) => attempt(), mayRewrite = () => true, onChange },
) => {
    let drafting = from;

    const attempt = async (step) => {
        // Once a verdict has arrived, the rest of that reply is not worth buying it all again.
        if (nextStep(drafting) !== step) return;
        const { call: name, request, keepArrived, keepReply } = STEPS[step];
        const start = drafting;
        const keep = (changes, arrived) => {
            drafting = { ...start, ...changes };
            onChange?.({ step, drafting, arrived });
        };
        keep({});
        const reply = await call(name, request(brief, start, outline), (arrived) =>
            keep(keepArrived(start, arrived, outline), arrived),
        );
        keep(keepReply(start, reply));
    };

    for (;;) {
        const { draft, check, flagged } = drafting;
        if (check && !passes(check) && !flagged) {
            const isFlagged = (index) => check.passages.some((p) => p.sectionIndex === index);
            drafting = {
                ...drafting,
                flagged: [...draft.keys()].filter(isFlagged).filter(mayRewrite),
            };
            onChange?.({ step: "check", drafting });
        }
        const step = nextStep(drafting);
        if (!step) return drafting;
        await retry(() => attempt(step));
    }
};
