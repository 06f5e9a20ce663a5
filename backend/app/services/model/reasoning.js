const OPENING_TAGS = ["<think>", "<thinking>"];
const CLOSING_TAGS = ["</think>", "</thinking>"];
const CLOSING = /<\/think(?:ing)?>/;

const mayBecome = (tags, text) => tags.some((tag) => tag.startsWith(text));

/** Where a closing tag that the next chunk may complete begins, or else the text's end. */
const settledLength = (text) => {
    const last = text.lastIndexOf("<");
    return last >= 0 && mayBecome(CLOSING_TAGS, text.slice(last)) ? last : text.length;
};

/**
 * Separates a streamed reply from its reasoning: the answer is what follows the last closing tag,
 * unless that opens more reasoning. Some models send no opening tag, so text that went to `onChunk`
 * can turn out to be reasoning, which `onRestart` reports. How the stream is cut changes nothing.
 */
export const createAnswerReader = ({ onChunk, onRestart }) => {
    let held = "";
    let answer = "";
    let isReasoning = false;

    const pass = (text) => {
        answer += text;
        if (text) onChunk?.(text);
    };

    /** Takes text that has no closing tag in it, and returns what can't be judged yet. */
    const read = (text, isComplete) => {
        const fresh = answer ? text : text.trimStart();
        if (!answer && !isReasoning) {
            isReasoning = OPENING_TAGS.some((tag) => fresh.startsWith(tag));
            if (!isReasoning && !isComplete && mayBecome(OPENING_TAGS, fresh)) return fresh;
        }
        const settled = isComplete ? fresh.length : settledLength(fresh);
        if (!isReasoning) pass(fresh.slice(0, settled));
        return fresh.slice(settled);
    };

    return {
        push(chunk) {
            const stretches = (held + chunk).split(CLOSING);
            const open = stretches.pop();
            for (const closed of stretches) {
                read(closed, true);
                if (answer) onRestart?.();
                answer = "";
                isReasoning = false;
            }
            held = read(open, false);
        },
        /** @returns {string} The whole answer. */
        end() {
            held = read(held, true);
            return answer;
        },
    };
};
