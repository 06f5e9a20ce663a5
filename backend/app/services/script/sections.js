import { createReplyReader } from "./reply.js";

/** Faults of one reply. Any other, such as a refusal or a spent quota, would only come again. */
const WORTH_GOING_ON = [
    "model_unavailable",
    "model_busy",
    "model_cut_short",
    "model_timeout",
    "model_empty",
    "model_hollow",
    "model_wrong_shape",
    "model_wrong_language",
];

/** Room for a tokenizer that takes two tokens a character, and for a writer that runs long. */
const tokensFor = (places) => places.reduce((total, { chars }) => total + chars * 3, 1000);

/**
 * Has one writer write `places` in one streamed call. A reply that breaks, stops early or turns
 * hollow is followed by a call for the rest, as long as it finished a section. A model that
 * ignores the section marks is asked for one section at a time.
 *
 * @param {import("./reply.js").Place[]} places
 * @param {(asked: object[], bodies: string[]) => object[]} promptFor Gets the bodies so far.
 * @returns {Promise<string[]>} A body for each place.
 */
export const writeSections = async (places, promptFor, job) => {
    const bodies = [];
    let atOnce = places.length;

    while (bodies.length < places.length) {
        const asked = places.slice(bodies.length, bodies.length + atOnce);
        const reader = createReplyReader(asked, job);
        try {
            const reply = await job.ask.text({
                messages: promptFor(asked, bodies),
                maxTokens: tokensFor(asked),
                signal: job.signal,
                onChunk: reader.push,
                onRestart: reader.restart,
            });
            reader.end(reply);
        } catch (error) {
            reader.abandon();
            const canGoOn = WORTH_GOING_ON.includes(error.code) && reader.bodies.length > 0;
            if (!canGoOn || job.signal.aborted) throw error;
        }
        if (reader.bodies.length === 0) atOnce = 1;
        bodies.push(...reader.bodies);
    }
    return bodies;
};
