import { simplify } from "./simplified.js";

/** The text's letters and digits, with case, width and script folded, and where each came from. */
const foldWithOffsets = (text) => {
    let folded = "";
    const spans = [];
    for (const { 0: char, index } of text.matchAll(/[\p{L}\p{N}]/gu)) {
        const plain = simplify(char.normalize("NFKC").toLowerCase());
        folded += plain;
        while (spans.length < folded.length) spans.push([index, index + char.length]);
    }
    return { folded, spans };
};

const fold = (text) => foldWithOffsets(text).folded;

/**
 * Makes a function that finds a quote in the text and returns it exactly as the text has it, or
 * undefined. Models change punctuation and script when they quote, shorten with an
 * ellipsis, and run on into a placeholder.
 */
export const createQuoteFinder = (text) => {
    const { folded, spans } = foldWithOffsets(text);
    const locate = (quote) => {
        const wanted = fold(quote);
        if (wanted.length < 2) return undefined;
        if (text.includes(quote)) return quote;
        const at = folded.indexOf(wanted);
        return at < 0 ? undefined : text.slice(spans[at][0], spans[at + wanted.length - 1][1]);
    };
    return (quote) => {
        const [longestPart] = quote
            .split(/…+|\.{3,}|〔[^〕]*〕?/)
            .sort((a, b) => b.length - a.length);
        return locate(quote.trim()) ?? locate(longestPart.trim());
    };
};

/** Every run of `size` folded characters in the text. */
export const gramsOf = (text, size) => {
    const folded = fold(text);
    const grams = new Set();
    for (let at = 0; at + size <= folded.length; at += 1) grams.add(folded.slice(at, at + size));
    return grams;
};

/** The share of `grams` that `within` also has, from 0 to 1. */
export const shareOf = (grams, within) =>
    [...grams].filter((gram) => within.has(gram)).length / (grams.size || 1);

/** How much of a point's wording the text has, from 0 to 1. */
export const resemblance = (point, text) => shareOf(gramsOf(point, 2), gramsOf(text, 2));
