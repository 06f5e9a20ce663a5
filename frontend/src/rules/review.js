import { findPlaceholders } from "@youliao/contract";

/** A mere remark on words that a line edit rewrites says nothing that the edit doesn't. */
const isAnsweredByEdit = ({ passages }, { kind, quote, question, replacement }) =>
    replacement === undefined &&
    quote !== "" &&
    !question &&
    !["invented", "avoid"].includes(kind) &&
    passages.some((other) => other.replacement !== undefined && other.quote.includes(quote));

/** An open passage stands until its quote is edited away. With no quote, something is missing. */
export const isStanding = (section, passage) =>
    passage.state === "open" &&
    section.body.includes(passage.quote) &&
    !isAnsweredByEdit(section, passage);

export const standingPassages = (section) =>
    section.passages.filter((passage) => isStanding(section, passage));

const NUMERAL = /[\p{Nd}〇零一二兩三四五六七八九十百千萬億]/u;
const areNumerals = (a = "", b = "") => NUMERAL.test(a) && NUMERAL.test(b);

/** Where a quoted number is, or -1. Once the host has made 30 into 300, it is gone. */
const findNumber = ({ body, isEdited }, quote) => {
    if (!quote) return -1;
    const runsOn = (at) =>
        areNumerals(body[at - 1], quote[0]) ||
        areNumerals(quote[quote.length - 1], body[at + quote.length]);
    let at = body.indexOf(quote);
    while (isEdited && at >= 0 && runsOn(at)) at = body.indexOf(quote, at + 1);
    return at;
};

const byStart = (a, b) => a.start - b.start;

/**
 * A section's placeholders and its numbers to confirm, in reading order.
 *
 * @returns {{kind: "placeholder" | "number", text: string, start: number}[]}
 */
export const looseEnds = (section) =>
    [
        ...findPlaceholders(section.body).map(({ text, start }) => ({
            kind: "placeholder",
            text,
            start,
        })),
        ...[...new Set(section.unsourcedNumbers)]
            .filter((text) => !section.confirmedNumbers.includes(text))
            .map((text) => ({ kind: "number", text, start: findNumber(section, text) }))
            .filter(({ start }) => start >= 0),
    ].sort(byStart);

/** What to settle before recording: the loose ends, and each `passage` that the host never said. */
export const toSettle = (section) =>
    [
        ...looseEnds(section),
        ...standingPassages(section)
            .filter(({ kind, quote }) => kind === "invented" && quote)
            .map((passage) => ({
                kind: "invented",
                text: passage.quote,
                start: section.body.indexOf(passage.quote),
                passage,
            })),
    ].sort(byStart);

export const withNumberConfirmed = (section, quote) => ({
    ...section,
    confirmedNumbers: [...section.confirmedNumbers, quote],
});

/**
 * Cuts a section's text into runs that join back to it, each marked with the kind of the loose end
 * or passage that covers it, if any. A loose end shows through a passage around it.
 */
export const markedRuns = (section) => {
    const { body } = section;
    const marks = [
        ...looseEnds(section),
        ...standingPassages(section).map(({ quote }) => ({
            kind: "passage",
            text: quote,
            start: body.indexOf(quote),
        })),
    ].map(({ kind, text, start }) => ({ kind, start, end: start + text.length }));
    const cuts = [...new Set([0, body.length, ...marks.flatMap(({ start, end }) => [start, end])])];
    cuts.sort((a, b) => a - b);
    return cuts.slice(0, -1).map((start, index) => ({
        start,
        text: body.slice(start, cuts[index + 1]),
        kind: marks.find((mark) => mark.start <= start && start < mark.end)?.kind,
    }));
};
