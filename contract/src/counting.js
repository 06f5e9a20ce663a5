import { CHARS_PER_MINUTE } from "./limits.js";

const SPOKEN_UNIT =
    /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]|[ㄅ-ㄙ][ㄧ-ㄩ]?[ㄚ-ㄦ]?|[ㄧ-ㄩ][ㄚ-ㄦ]?|[ㄚ-ㄦ]|\p{Script=Latin}[\p{Script=Latin}\p{M}'’]*|\p{Nd}+(?:[.,．]\p{Nd}+)*/gu;

/** How much there is to say: a Han character, a Zhuyin syllable, a Latin word or a number is one. */
export const countSpoken = (text) => text.match(SPOKEN_UNIT)?.length ?? 0;

/** The length that limits apply to: code points, with CRLF as one. */
export const countTyped = (text) => Array.from(text.replace(/\r\n/g, "\n")).length;

/** The first `max` code points, so that no character is cut in half. */
export const clipText = (text, max) => Array.from(text).slice(0, max).join("");

/** Minutes that `countSpoken` units take to read aloud, unrounded. */
export const minutesToRead = (count) => count / CHARS_PER_MINUTE;

export const isFilled = (text) => /[^\s\u200b]/.test(text);
