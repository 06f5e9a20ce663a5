import { stripMarkup } from "./markup.js";
import { splitSentences } from "./sentences.js";

const lettersOf = (text) => text.replace(/[^\p{L}\p{N}]/gu, "");

/**
 * Tidies a section as it arrives. `push` and `end` return the whole sentences that have become
 * final, and together they return the same text however it was cut into chunks.
 *
 * @param {(text: string) => string} toTraditional
 * @param {string} [heading] Dropped if the model repeats it as a first line.
 */
export const createTidier = (toTraditional, heading = "") => {
    let pending = "";
    let started = false;
    let lineBreaks = 0;

    const isHeading = (text) =>
        !/[。！？!?]/.test(text) &&
        lettersOf(text).replace(/^第.段/, "") === lettersOf(heading) &&
        heading !== "";

    const tidyPiece = (piece) => {
        if (piece === "\n") lineBreaks += 1;
        const text = stripMarkup(toTraditional(piece)).trimEnd();
        if (!text || (!started && isHeading(text))) return "";
        const gap = started ? "\n".repeat(Math.min(lineBreaks, 2)) : "";
        const startsLine = !started || lineBreaks > 0;
        started = true;
        lineBreaks = 0;
        return gap + (startsLine ? text.trimStart() : text);
    };

    return {
        push(chunk) {
            const pieces = splitSentences(pending + chunk);
            pending = pieces.pop() ?? "";
            return pieces.map(tidyPiece).join("");
        },
        end: () => tidyPiece(pending),
    };
};

export const tidy = (text, toTraditional, heading) => {
    const tidier = createTidier(toTraditional, heading);
    return tidier.push(text) + tidier.end();
};
