import { remembering } from "./remembering.js";
import { simplify } from "./simplified.js";

/** A letter or digit with its case, width and script folded. Anything else folds to nothing. */
const foldChar = remembering((char) =>
    /[\p{L}\p{N}]/u.test(char) ? simplify(char.normalize("NFKC").toLowerCase()) : "",
);

const fold = (text) => Array.from(text, foldChar).join("");

/** For each unit of the folded text, the start and end of the character that it came from. */
const spansOf = (text) => {
    let end = 0;
    return Array.from(text).flatMap((char) => {
        end += char.length;
        return Array(foldChar(char).length).fill([end - char.length, end]);
    });
};

/**
 * Makes a function that finds a quote in the text and returns it exactly as the text has it, or
 * undefined. Models change punctuation and script when they quote, shorten with an
 * ellipsis, and run on into a placeholder.
 */
export const createQuoteFinder = (text) => {
    const locate = (quote) => {
        const wanted = fold(quote);
        if (wanted.length < 2) return undefined;
        if (text.includes(quote)) return quote;
        const at = fold(text).indexOf(wanted);
        if (at < 0) return undefined;
        const spans = spansOf(text);
        return text.slice(spans[at][0], spans[at + wanted.length - 1][1]);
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
