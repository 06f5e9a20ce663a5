import { isMainlandOnly, isMostlySimplified, isSimplified, simplify } from "./simplified.js";

const CLAUSE = /[\p{L}「」]+/gu;
const PAIR = /^[\p{L}「」]{2}$/u;

/** A pair of characters that holds one of these is no name by itself: 去后, but 清和里. */
const FUNCTION_WORD = /[的了是在和跟與到去從也都就有個這那我你他她一不]/;

/** What the host typed in Simplified teaches nothing about how they want it spelt. */
const ownSpellingOf = (clause) => {
    const chars = Array.from(clause);
    if (!chars.some(isMainlandOnly)) return clause;
    if (isMostlySimplified(chars)) return "-";
    return chars.map((char) => (isSimplified(char) ? "-" : char)).join("");
};

/** The host's own text, and unit for unit the same in Simplified, to look up by. */
const readHost = (hostText) => {
    const own = hostText.replace(/.+/g, (line) => {
        const chars = Array.from(line);
        if (!chars.some(isMainlandOnly)) return line;
        return isMostlySimplified(chars) ? "" : line.replace(CLAUSE, ownSpellingOf);
    });
    const keyOf = (char) => {
        const key = simplify(char);
        return isSimplified(char) || key.length !== char.length ? "\0".repeat(char.length) : key;
    };
    return { own, keys: Array.from(own, keyOf).join("") };
};

/**
 * Makes a function that gives the host's spelling of the two characters at an index, if they typed
 * them: 范秀 for itself, 鍾姊 for 钟姊. A Japanese or Hokkien pair such as 浅草 counts only as typed.
 *
 * @returns {(chars: string[], at: number) => string[] | undefined}
 */
export const createHostSpelling = (hostText) => {
    let host;
    const find = (chars, at) => {
        const [first, second] = [chars[at], chars[at + 1]];
        if (!first || !second || !PAIR.test(first + second)) return undefined;
        host ??= readHost(hostText);
        if (host.own.includes(first + second)) return first + second;
        const key = simplify(first) + simplify(second);
        const start = host.keys.indexOf(key);
        return start < 0 ? undefined : host.own.slice(start, start + key.length);
    };
    return (chars, at) => {
        const typed = find(chars, at);
        if (!typed) return undefined;
        const pair = Array.from(typed);
        const standsAlone = !FUNCTION_WORD.test(typed) || pair.some(isSimplified);
        return standsAlone || find(chars, at - 1) || find(chars, at + 1) ? pair : undefined;
    };
};
