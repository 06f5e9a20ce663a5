import { standingPassages } from "./review";

const REST_OF_SENTENCE = /^[^。！？!?\n]*[。！？!?]*[」』）”]*/;
const ENDS_SENTENCE = /[。！？!?\n][」』）”]*$/;

/**
 * Cuts a section's text after the sentence of each standing passage, so that what the check says
 * can stand right under it. A block runs from `start` to `end`, and its `passage` is quoted at `at`.
 * Passages that quote nothing, or overlap an earlier one, are `unplaced`.
 *
 * @returns {{blocks: {start: number, end: number, passage?: object, at?: number}[], unplaced: object[]}}
 */
export const reviewBlocks = (section) => {
    const { body } = section;
    const standing = standingPassages(section);
    const placed = [];
    standing
        .filter(({ quote }) => quote)
        .map((passage) => ({ passage, at: body.indexOf(passage.quote) }))
        .sort((a, b) => a.at - b.at)
        .forEach((item) => {
            const last = placed[placed.length - 1];
            if (!last || item.at >= last.at + last.passage.quote.length) placed.push(item);
        });

    let start = 0;
    const blocks = placed.map(({ passage, at }, index) => {
        const quoteEnd = at + passage.quote.length;
        const rest = ENDS_SENTENCE.test(passage.quote)
            ? ""
            : body.slice(quoteEnd, placed[index + 1]?.at).match(REST_OF_SENTENCE)[0];
        const block = { start, end: quoteEnd + rest.length, passage, at };
        start = block.end;
        return block;
    });
    return {
        blocks: start < body.length ? [...blocks, { start, end: body.length }] : blocks,
        unplaced: standing.filter((passage) => !placed.some((item) => item.passage === passage)),
    };
};
