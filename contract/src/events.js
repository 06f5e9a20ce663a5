/**
 * What a streamed reply has delivered so far.
 *
 * @typedef {object} Arrived
 * @property {Record<number, string>} texts By section index.
 * @property {number[]} whole The indexes of the finished sections.
 * @property {object} [outline]
 * @property {object} [check]
 * @property {{result?: unknown, error?: {code: string}}} [ending] Without one, the stream broke.
 */

/** @type {Arrived} */
export const NOTHING_ARRIVED = { texts: {}, whole: [] };

const CHANGES = {
    outline: (_, { outline }) => ({ outline }),
    text: ({ texts }, { index, text }) => ({
        texts: { ...texts, [index]: (texts[index] ?? "") + text },
    }),
    whole: ({ whole }, { index }) => ({ whole: [...whole, index] }),
    restart: ({ texts, whole }, { index }) => ({
        texts: { ...texts, [index]: "" },
        whole: whole.filter((other) => other !== index),
    }),
    verdict: (_, { check }) => ({ check }),
    done: (_, { result }) => ({ ending: { result } }),
    error: (_, { error }) => ({ ending: { error } }),
};

/** The one reducer over `streamLine` events. One that shows nothing returns `arrived` itself. */
export const readEvent = (arrived, event) =>
    event.type in CHANGES ? { ...arrived, ...CHANGES[event.type](arrived, event) } : arrived;
