import { splitSentences } from "./sentences.js";
import { cnToTw, countSimplified, markSimplified, simplify } from "./simplified.js";

/** Simplified by the tables, but also how Taiwan writes some places and surnames. */
const NAME_VARIANTS = /[脚内温峯鷄]/g;

/** A pair of characters that holds one of these is two words side by side, not a name. */
const FUNCTION_WORD = /[的了是在和跟與到去從也都就有個這那我你他她一不]/;

/** How the host spells every run of two and three characters, keyed by its Simplified form. */
const learnSpellings = (hostText) => {
    const spellings = new Map();
    const traditional = hostText
        .split(/[\s。！？!?]/)
        .filter((clause) => !countSimplified(clause.replace(NAME_VARIANTS, "-")));
    for (const run of traditional.join(" ").match(/\p{Script=Han}{2,}/gu) ?? []) {
        const chars = Array.from(run);
        for (const size of [2, 3]) {
            for (let start = 0; start + size <= chars.length; start += 1) {
                const word = chars.slice(start, start + size);
                if (size === 2 && FUNCTION_WORD.test(word.join(""))) continue;
                spellings.set(word.map(simplify).join(""), word);
            }
        }
    }
    return spellings;
};

/** [size, offset] of each run that holds a character, longest first. */
const WINDOWS = [3, 2].flatMap((size) => Array.from({ length: size }, (_, at) => [size, at]));

const hostSpelling = (spellings, keys, index) => {
    for (const [size, offset] of WINDOWS) {
        const start = index - offset;
        const word = start >= 0 && spellings.get(keys.slice(start, start + size).join(""));
        if (word) return word[offset];
    }
};

/**
 * Makes a function that converts Simplified text and leaves correct text alone. OpenCC damages
 * Traditional input (里長 becomes 裡長), so it sees only sentences with a certainly Simplified
 * character, and in a mostly Traditional one it changes only those and their neighbours. Words that
 * the host typed in Traditional keep the host's spelling.
 */
export const createConverter = (hostText = "") => {
    let spellings;

    const convertSentence = (sentence) => {
        const marks = markSimplified(sentence);
        if (!marks.includes(true)) return sentence;
        spellings ??= learnSpellings(hostText);

        const chars = Array.from(sentence);
        const keys = chars.map(simplify);
        const converted = Array.from(cnToTw(sentence));
        const traditionalCount = chars.filter((char, index) => char !== keys[index]).length;
        const mostlySimplified = marks.filter(Boolean).length > traditionalCount;

        const choose = (char, index) => {
            const suspect =
                mostlySimplified || marks[index - 1] || marks[index] || marks[index + 1];
            if (!suspect || char !== keys[index]) return marks[index] ? converted[index] : char;
            const standard = converted[index] === "臺" ? char : converted[index];
            return hostSpelling(spellings, keys, index) ?? standard;
        };
        return chars.map(choose).join("");
    };

    return (text) => splitSentences(text).map(convertSentence).join("");
};
