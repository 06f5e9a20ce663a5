const OPENING = "〔（([【";
const CLOSING = "〕）)]】";
const STOPS = "。！？!?";

/** No real sentence is this long. The cut bounds the work that any one of them can cause. */
const LONGEST = 600;

/**
 * Cuts a stream into sentences and single line breaks that join back to it, looking at each
 * character once. Brackets and bold are never cut. `push` returns the pieces that are now final.
 */
export const createSplitter = () => {
    let [sentence, previous, depth, isBold, hasStopped] = ["", "", 0, false, false];

    const end = () => {
        const pieces = sentence ? [sentence] : [];
        [sentence, previous, depth, isBold, hasStopped] = ["", "", 0, false, false];
        return pieces;
    };

    const startsAnother = (char) => {
        if (char === "\n" || previous === "\n") return true;
        if (sentence.length >= LONGEST) return !/^[\udc00-\udfff]/.test(char);
        if (!hasStopped || `${STOPS}」』”`.includes(char)) return false;
        // The ? of a web address ends nothing.
        hasStopped = !/^[!?][\w/]/.test(previous + char);
        return hasStopped;
    };

    const push = (chunk) => {
        const pieces = [];
        for (const char of chunk) {
            if (startsAnother(char)) pieces.push(...end());
            if (OPENING.includes(char)) depth += 1;
            else if (CLOSING.includes(char)) depth = Math.max(depth - 1, 0);
            else if (char === "*" && previous === "*") isBold = !isBold;
            else if (STOPS.includes(char)) hasStopped = depth === 0 && !isBold;
            sentence += char;
            previous = char;
        }
        return pieces;
    };

    return { push, end };
};

export const splitSentences = (text) => {
    const splitter = createSplitter();
    return [...splitter.push(text), ...splitter.end()];
};
