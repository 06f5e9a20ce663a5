import { CONTEXT_TOO_SMALL, RelayError } from "../../errors.js";
import { connectChatServer } from "./chatServer.js";
import { filledContext, wasPromptCut } from "./context.js";
import { ServerError } from "./serverError.js";

/**
 * Every part of a stream counts as progress, also one with no text.
 *
 * @typedef {object} Model
 * @property {(call: {messages: object[], schema?: {name: string, schema: object}, maxTokens: number,
 *   signal: AbortSignal}) => AsyncIterable<{text?: string, finishReason?: string}>} stream
 */

const ALLOWANCE_TOO_SMALL =
    "The text is more than the model's server takes at once. Raise the account's tokens a minute.";

/** An upstream error can quote the prompt or the key, so only its cause and status are kept. */
const inOwnWords = (error, isFree) => {
    if (error instanceof RelayError) return error;
    if (!(error instanceof ServerError)) return new RelayError("model_unavailable", { isFree });
    return new RelayError(error.code, {
        message: { context: CONTEXT_TOO_SMALL, allowance: ALLOWANCE_TOO_SMALL }[error.cause],
        upstreamStatus: error.status,
        retryAfter: error.cause === "busy" ? (error.retryAfter ?? 10) : undefined,
        isFree,
    });
};

/** @returns {Model & {dialect: object}} A model behind any chat-completions server. */
export const createChatModel = ({ reasoningTokens, ...address }) => {
    const { send, dialect } = connectChatServer(address);

    const countTokens = async (messages, signal) => {
        let tokens;
        try {
            for await (const { usage } of send({ messages, limit: 1, signal }))
                tokens = usage?.prompt_tokens ?? tokens;
        } catch {
            // A count that can't be had is no reason to throw a finished reply away.
        }
        return tokens;
    };

    const requireRoom = async ({ messages, signal }, { finishReason, usage, hasNoLimit }) => {
        const ranOut = finishReason === "length" && (hasNoLimit || filledContext(usage));
        const count = (longer) => countTokens(longer, signal);
        const voidsReply = await wasPromptCut(messages, usage?.prompt_tokens, count);
        if (ranOut || voidsReply)
            throw new RelayError("too_large", { message: CONTEXT_TOO_SMALL, voidsReply });
    };

    return {
        dialect,
        async *stream({ maxTokens, ...call }) {
            const end = {};
            let [hasText, isFree] = [false, true];
            let thoughts = "";
            try {
                for await (const part of send({ ...call, limit: maxTokens + reasoningTokens })) {
                    hasText ||= Boolean(part.text?.trim());
                    isFree &&= !part.text && !part.reasoning;
                    if (call.schema && !hasText) thoughts += part.reasoning ?? "";
                    end.finishReason ||= part.finishReason;
                    end.usage = part.usage ?? end.usage;
                    end.hasNoLimit = part.hasNoLimit;
                    yield { text: part.text };
                    if (end.finishReason === "content_filter") break;
                }
                await requireRoom(call, end);
            } catch (error) {
                throw inOwnWords(error, isFree);
            }
            // Under a schema, some servers hand over a thinking model's whole answer as reasoning.
            const isMisfiled = !hasText && end.finishReason === "stop" && /^\s*\{/.test(thoughts);
            yield { text: isMisfiled ? thoughts : "", finishReason: end.finishReason };
        },
    };
};
