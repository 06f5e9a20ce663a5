import { cnToTw, phraseLength } from "./dictionaries.js";
import { simplify } from "./simplified.js";

const segmenter = new Intl.Segmenter("zh", { granularity: "word" });

/** The segmenter's time grows with the square of its input, so it gets short stretches. */
const STRETCH = /(\p{Script=Han}{2,80})|[^]/gu;

const wordsOf = (text) =>
    Array.from(text.matchAll(STRETCH)).flatMap(([stretch, han]) =>
        han ? Array.from(segmenter.segment(han), ({ segment }) => segment) : stretch,
    );

/**
 * @typedef {object} Letter
 * @property {string} char As it was written.
 * @property {string} key Its Simplified form.
 * @property {string} standard Its Traditional form, were the whole text Simplified.
 * @property {number} before How many characters of its word stand before it.
 * @property {number} after And how many after it.
 * @property {string} phrase The words that were converted together.
 * @property {boolean} isListed Whether OpenCC lists that phrase.
 */

/**
 * Converts text as words. OpenCC alone takes the longest phrase wherever it ends, so 被发明 gives
 * 被髮明. Here a phrase must be made of whole words.
 *
 * @returns {Letter[]}
 */
export const convertByWord = (chars) => {
    const words = wordsOf(chars.map(simplify).join(""));
    const letters = [];
    for (let at = 0; at < words.length;) {
        const listed = phraseLength(words.slice(at, at + 6).join(""));
        let [phrase, end] = [words[at], at + 1];
        while (phrase.length < listed) phrase += words[end++];
        const isListed = phrase.length === listed;
        if (!isListed) [phrase, end] = [words[at], at + 1];

        const converted = Array.from(cnToTw(phrase));
        for (; at < end; at += 1) {
            Array.from(words[at]).forEach((key, before, { length }) => {
                const char = chars[letters.length];
                const [standard, after] = [converted.shift() ?? char, length - 1 - before];
                letters.push({ char, key, standard, before, after, phrase, isListed });
            });
        }
    }
    return letters;
};
