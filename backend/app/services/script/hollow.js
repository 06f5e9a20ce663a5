import { countSpoken } from "@youliao/contract";
import { RelayError } from "../../errors.js";
import { parseObject, requireChinese } from "../model/ask.js";
import { gramsOf, shareOf } from "../text/matching.js";
import { splitSentences } from "../text/sentences.js";

// A hollow reply is found by counting alone: a refusal is short, and a loop repeats itself.

/** A refrain is shorter than `tail`, or comes back fewer `times` within the `window`. */
const LOOP = { tail: 30, times: 4, window: 2000 };

/** A loop too brief for that shows at its end: under this `share` of its runs of `gram` differ. */
const VARIETY = { gram: 4, share: 1 / 4 };

const isVaried = (body) => gramsOf(body, VARIETY.gram).size >= countSpoken(body) * VARIETY.share;

/** A section is never padded, so it may be far shorter than planned: but not a sentence or two. */
const FLOOR = { share: 1 / 5, least: 20, most: 60, sentences: 3 };

/** A reply that ignored the section marks may be an apology, so more is asked of it. */
const UNMARKED_SHARE = 1 / 3;

/** Makes a function that takes a section's text as it arrives, and throws once it loops. */
export const createLoopGuard = () => {
    let read = "";
    let unread = "";
    return (text) => {
        unread += text;
        for (; unread.length >= LOOP.tail; unread = unread.slice(LOOP.tail)) {
            const tail = unread.slice(0, LOOP.tail);
            read = (read + tail).slice(-LOOP.window);
            if (read.split(tail).length > LOOP.times) throw new RelayError("model_hollow");
        }
    };
};

/** How long a section must be before its `tail` is held against the `window` before it. */
const RAMBLE = { timesPlanned: 2, least: 500, tail: 150, window: 1500, gram: 4, share: 0.5 };

/**
 * Whether a section is far past its length and now saying the same things in other orders, as a weak
 * model will until its token limit. New material, however long, is never rambling.
 */
export const isRambling = ({ body, chars }) => {
    if (body.length < Math.max(RAMBLE.least, RAMBLE.timesPlanned * chars)) return false;
    const [earlier, tail] = [body.slice(-RAMBLE.window, -RAMBLE.tail), body.slice(-RAMBLE.tail)];
    return shareOf(gramsOf(tail, RAMBLE.gram), gramsOf(earlier, RAMBLE.gram)) >= RAMBLE.share;
};

/** Honest beside a fuller section. A reply that has nothing else is hollow. */
export const isSlight = (body, chars) =>
    countSpoken(body) < Math.min(FLOOR.most, chars * FLOOR.share);

/** Whether a section says most of its plan and little else. It may then be a single line. */
export const isAsPlanned = (body, plan) => {
    const [said, planned] = [body, plan].map((text) => gramsOf(text, 2));
    return Math.min(shareOf(said, planned), shareOf(planned, said)) >= 1 / 2;
};

/** Throws unless a finished text, for which `chars` were planned, is Chinese prose of some length. */
export const requireSubstance = (body, chars, isMarked, plan = "") => {
    if (body.startsWith("{") && parseObject(body)) throw new RelayError("model_wrong_shape");
    requireChinese(body);
    const isSeveralBeats = splitSentences(body).filter(countSpoken).length >= FLOOR.sentences;
    const floor = Math.max(
        FLOOR.least,
        isSeveralBeats ? 0 : chars * FLOOR.share,
        isMarked ? 0 : chars * UNMARKED_SHARE,
    );
    const isTooShort = countSpoken(body) < floor && !isAsPlanned(body, plan);
    if (isTooShort || !isVaried(body)) throw new RelayError("model_hollow");
};
