import { dropPreamble, keepSpeech, mayLeadToPreamble } from "./markup.js";
import { createSplitter } from "./sentences.js";

/** Taking out one thing can uncover another, as in `- **主持人：**（笑）`. */
const MOST_PASSES = 8;

const lettersOf = (text) => text.replace(/[^\p{L}\p{N}]/gu, "");

/**
 * Tidies a section as it arrives. `push` and `end` return the whole sentences that have become
 * final, and together they return the same text however it was cut into chunks.
 *
 * @param {(text: string) => string} toTraditional
 * @param {string} [heading] Dropped if the model repeats it as a first line.
 * @param {(sentence: string, startsLine: boolean) => string} [clean] For text that is not speech.
 */
export const createTidier = (toTraditional, heading = "", clean = keepSpeech) => {
    const splitter = createSplitter();
    let started = false;
    let lineBreaks = 0;
    let spaces = "";
    /** An opening 好的！ waits for the next sentence to show whom it was said to. */
    let assent = "";

    const isHeading = (text) =>
        heading !== "" &&
        !/[。！？!?]/.test(text) &&
        lettersOf(text).replace(/^第.段/, "") === lettersOf(heading);

    const tidyPiece = (piece) => {
        if (piece === "\n") {
            lineBreaks += 1;
            return "";
        }
        let [text, indent, tail] = [piece, "", ""];
        for (let pass = 0; pass < MOST_PASSES; pass += 1) {
            const start = text.length - text.trimStart().length;
            const bare = text.trim();
            [indent, tail] = [
                indent + text.slice(0, start),
                text.slice(start + bare.length) + tail,
            ];
            const rest = !started || assent ? dropPreamble(bare) : bare;
            if (rest !== bare) [assent, started] = ["", false];
            text = clean(rest, !started || lineBreaks > 0);
            if (pass > 0 && text === bare) break;
            text = toTraditional(text);
            if (text === bare) break;
        }
        const words = text.trim();
        if (!words || (!started && isHeading(words))) return "";

        const gap = "\n".repeat(Math.min(lineBreaks, 2)) || spaces + indent;
        const isHeld = !started && mayLeadToPreamble(words);
        const ready = started ? assent + gap + words : words;
        [started, lineBreaks, spaces] = [true, 0, tail];
        assent = isHeld ? words : "";
        return isHeld ? "" : ready;
    };

    return {
        push: (chunk) => splitter.push(chunk).map(tidyPiece).join(""),
        end: () => splitter.end().map(tidyPiece).join("") + assent,
    };
};

export const tidy = (text, ...settings) => {
    const tidier = createTidier(...settings);
    return tidier.push(text) + tidier.end();
};
