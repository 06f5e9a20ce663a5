import { standingPassages } from "./review";

const REST_OF_SENTENCE = /^[^。！？!?\n]*[。！？!?]*[」』）”]*/;
const ENDS_SENTENCE = /[。！？!?\n][」』）”]*$/;

const LONGEST_LEAD = 60;

/** Where the block of a quote begins: with its paragraph, or in a long one with its sentence. */
const leadEnd = (body, start, at) => {
    const before = body.slice(start, at);
    const after = (marks) => start + Math.max(...marks.map((mark) => before.lastIndexOf(mark))) + 1;
    return at - after(["\n"]) <= LONGEST_LEAD ? after(["\n"]) : after(["\n", "。"]);
};

/**
 * Cuts a section's text around the sentence of each standing passage, so that what the check says
 * can stand right under it. A block runs from `start` to `end`, and its `passage` is quoted at `at`.
 * Passages that quote nothing, or overlap a line edit or an earlier one, are `unplaced`.
 *
 * @returns {{blocks: {start: number, end: number, passage?: object, at?: number}[], unplaced: object[]}}
 */
export const reviewBlocks = (section) => {
    const { body } = section;
    const standing = standingPassages(section);
    const isEdit = ({ replacement }) => replacement !== undefined;
    const placed = [];
    for (const passage of [
        ...standing.filter(isEdit),
        ...standing.filter((item) => !isEdit(item)),
    ]) {
        const at = body.indexOf(passage.quote);
        const quoteEnd = at + passage.quote.length;
        const isFree = placed.every((other) => quoteEnd <= other.at || other.quoteEnd <= at);
        if (passage.quote && isFree) placed.push({ passage, at, quoteEnd });
    }
    placed.sort((a, b) => a.at - b.at);

    let start = 0;
    const blocks = placed.flatMap(({ passage, at, quoteEnd }, index) => {
        const rest = ENDS_SENTENCE.test(passage.quote)
            ? ""
            : body.slice(quoteEnd, placed[index + 1]?.at).match(REST_OF_SENTENCE)[0];
        const lead = { start, end: leadEnd(body, start, at) };
        start = quoteEnd + rest.length;
        const block = { start: lead.end, end: start, passage, at };
        return lead.end > lead.start ? [lead, block] : [block];
    });
    return {
        blocks: start < body.length ? [...blocks, { start, end: body.length }] : blocks,
        unplaced: standing.filter((passage) => !placed.some((item) => item.passage === passage)),
    };
};

const CLAUSE = /[^，。！？、；：,!?\n]*(?:[，。！？、；：,!?\n][」』）”]*|$)/g;

/** A line edit as the clauses that change, `before` and `after`, between those that stay. */
export const changeOf = ({ quote, replacement }) => {
    const [before, after] = [quote, replacement].map((text) => text.match(CLAUSE).filter(Boolean));
    const areAlike = (at) => before.length > 0 && before.at(at) === after.at(at);
    let [head, tail] = ["", ""];
    while (areAlike(0)) {
        head += before.shift();
        after.shift();
    }
    while (areAlike(-1)) {
        tail = before.pop() + tail;
        after.pop();
    }
    return { head, before: before.join(""), after: after.join(""), tail };
};
