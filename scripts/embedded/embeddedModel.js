import { addAbortSignal, Readable } from "node:stream";
import { RelayError } from "@youliao/relay";
import pLimit from "p-limit";

/** Qwen3's recommended settings for replies without thinking. */
const SAMPLING = { temperature: 0.7, topP: 0.8, topK: 20 };

/** Small models fall into loops. Only recent text is guarded, so the material can still be quoted. */
const AGAINST_LOOPS = { strength: 0.8, allowedLength: 4, lastTokens: 512 };

/** Tokens left unused, because at a full context the library drops the start of the prompt. */
const CONTEXT_MARGIN = 16;

/** The library can't be stopped while it reads a prompt, so it is fed this many tokens at a time. */
const READ_STEP = 128;

const toHistory = (messages) => [
    ...messages.map(({ role, content }) => ({ type: role, text: content })),
    { type: "model", response: [] },
];

/** Evaluates the part of `tokens` that the previous call's prompt did not share. */
const readPrompt = async (sequence, tokens, signal, onStep) => {
    await sequence.adaptStateToTokens(tokens, false);
    for (let start = sequence.nextTokenIndex; start < tokens.length; start += READ_STEP) {
        signal.throwIfAborted();
        await sequence.evaluateWithoutGeneratingNewTokens(tokens.slice(start, start + READ_STEP));
        onStep();
    }
};

const generate = async ({ chat, grammarFor }, { messages, schema, maxTokens, signal }, onText) => {
    signal.throwIfAborted();
    const history = toHistory(messages);
    const { contextText } = chat.chatWrapper.generateContextState({ chatHistory: history });
    const prompt = contextText.tokenize(chat.model.tokenizer);
    const room = chat.context.contextSize - CONTEXT_MARGIN - prompt.length;
    if (room <= 0) {
        const message = "The text is longer than the embedded model can read at once.";
        throw new RelayError("too_large", { message });
    }

    // The last token is left for `generateResponse`, which needs one to start from.
    await readPrompt(chat.sequence, prompt.slice(0, -1), signal, () => onText(""));
    const { metadata } = await chat.generateResponse(history, {
        ...SAMPLING,
        dryRepeatPenalty: AGAINST_LOOPS,
        grammar: schema && (await grammarFor(schema.schema)),
        maxTokens: Math.min(maxTokens, room),
        onTextChunk: onText,
        signal,
    });
    return metadata.stopReason === "maxTokens" ? "length" : "stop";
};

/**
 * A model for the relay's writer, on an engine from `loadEngine`. Calls take turns on one
 * sequence, so that each reuses what it shares with the prompt before it.
 */
export const createEmbeddedModel = (engine) => {
    const inTurn = pLimit(1);
    return {
        async *stream({ signal, ...call }) {
            const chunks = new Readable({ objectMode: true, read() {} });
            const readerGone = new AbortController();
            if (signal) addAbortSignal(signal, chunks);

            const onText = (text) => chunks.push({ text });
            inTurn(() => generate(engine, { ...call, signal: readerGone.signal }, onText)).then(
                (finishReason) => {
                    chunks.push({ finishReason });
                    chunks.push(null);
                },
                (error) => chunks.destroy(error),
            );
            try {
                yield* chunks;
            } finally {
                readerGone.abort();
            }
        },
    };
};
