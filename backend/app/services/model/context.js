// Some servers cut a prompt, or end a reply, at the edge of their context and don't say so.

const SMALLEST_CONTEXT = 500;

/** Fewer than any tokenizer needs for ordinary Chinese. */
const FEWEST_TOKENS_A_HAN = 0.55;

/** Some hundreds of tokens in any tokenizer. */
const PADDING = Array.from({ length: 200 }, (_, number) => number).join(" ");

const isContextSize = (tokens) =>
    tokens >= SMALLEST_CONTEXT && Math.abs(tokens - 2 ** Math.round(Math.log2(tokens))) <= 4;

/** Whether a reply that was cut off had filled the context. */
export const filledContext = (usage) =>
    isContextSize(usage?.prompt_tokens + usage?.completion_tokens);

/**
 * Whether the server read only part of the prompt. A count that is too low, or is a usual context
 * size, raises the suspicion; a longer prompt that counts the same confirms it.
 *
 * @param {(messages: object[]) => Promise<number | undefined>} countTokens Asks the server.
 */
export const wasPromptCut = async (messages, tokens, countTokens) => {
    if (!(tokens >= SMALLEST_CONTEXT)) return false;
    const prompt = messages.map(({ content }) => content).join("");
    const han = prompt.length - prompt.replace(/\p{Script=Han}+/gu, "").length;
    if (tokens >= han * FEWEST_TOKENS_A_HAN && !isContextSize(tokens)) return false;

    const last = messages.at(-1);
    const longer = messages.with(-1, { ...last, content: `${last.content}\n${PADDING}` });
    return Math.abs((await countTokens(longer)) - tokens) <= 4;
};
