import { memoize } from "./memoize.js";
import { simplify } from "./simplified.js";

/** A letter or digit with its case, width and script folded. Anything else folds to nothing. */
const foldChar = memoize((char) =>
    /[\p{L}\p{N}]/u.test(char) ? simplify(char.normalize("NFKC").toLowerCase()) : "",
);

const fold = (text) => Array.from(text, foldChar).join("");

/** Where in the text the folded units from `start` to `end` came from. */
const unfold = (text, start, end) => {
    let [units, offset, from] = [0, 0, 0];
    for (const char of text) {
        if (units <= start) from = offset;
        units += foldChar(char).length;
        offset += char.length;
        if (units >= end) break;
    }
    return [from, offset];
};

const isMark = (char) => char !== undefined && /\p{P}/u.test(char);
const marksLeading = (chars) => chars.findIndex((char) => !isMark(char));

/**
 * Finds quotes in a text and returns them exactly as the text has them, or undefined. Models change
 * punctuation and script when they quote. `find` also takes a quote that was shortened with an
 * ellipsis or runs on into a placeholder, and gives its longest part.
 */
export const createQuoteFinder = (text) => {
    let folded;

    const findWhole = (given) => {
        const quote = given.trim();
        const wanted = fold(quote);
        if (wanted && text.includes(quote)) return quote;
        const at = wanted.length < 2 ? -1 : (folded ??= fold(text)).indexOf(wanted);
        if (at < 0) return undefined;

        let [start, end] = unfold(text, at, at + wanted.length);
        const chars = Array.from(quote);
        for (let n = marksLeading(chars); n > 0 && isMark(text[start - 1]); n -= 1) start -= 1;
        for (let n = marksLeading(chars.reverse()); n > 0 && isMark(text[end]); n -= 1) end += 1;
        return text.slice(start, end);
    };

    const find = (quote) => {
        const [longestPart] = quote
            .split(/…+|\.{3,}|〔[^〕]*〕?/)
            .sort((a, b) => b.length - a.length);
        return findWhole(quote) ?? findWhole(longestPart);
    };

    return { find, findWhole };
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
