import { createParser } from "eventsource-parser";
import OpenAI from "openai";
import { RelayError } from "../../errors.js";

/**
 * @typedef {object} Model
 * @property {(call: {messages: object[], schema?: {name: string, schema: object}, maxTokens: number,
 *   signal: AbortSignal}) => AsyncIterable<{text?: string, finishReason?: string}>} stream
 */

/** An upstream error can quote the prompt or the key, so only its status is kept. */
const withoutDetails = ({ status, code }) => {
    const busyOrDown = status === 429 ? "model_busy" : "model_unavailable";
    return new RelayError(code === "content_filter" ? "model_refused" : busyOrDown, {
        upstreamStatus: status,
    });
};

/**
 * The events of a streamed reply, in the batches in which they arrive. The client's own reader
 * takes longer over a script than all the rest of the relay.
 */
async function* batchesOf(response) {
    const batch = [];
    const parser = createParser({
        onEvent: ({ data }) => data.startsWith("[DONE]") || batch.push(JSON.parse(data)),
    });
    const decoder = new TextDecoder();
    for await (const bytes of response.body) {
        parser.feed(decoder.decode(bytes, { stream: true }));
        if (batch.length > 0) yield batch.splice(0);
    }
}

const joinEvents = (events) => {
    const part = { text: "" };
    for (const { choices, error } of events) {
        if (error) throw error;
        const { delta, finish_reason: finishReason } = choices?.[0] ?? {};
        if (delta?.refusal) return { finishReason: "content_filter" };
        part.text += delta?.content ?? "";
        part.finishReason = finishReason ?? part.finishReason;
    }
    return part;
};

/** @returns {Model} A model behind any chat-completions server. */
export const createChatModel = ({ baseUrl, name, apiKey, reasoningTokens }) => {
    const client = new OpenAI({
        baseURL: baseUrl,
        apiKey: apiKey ?? "unset",
        organization: null,
        project: null,
        maxRetries: 0,
        logLevel: "off",
    });

    // Some servers silently ignore the newer field, which would lift the limit. Those that want it
    // say so, and get it from then on.
    let limitField = "max_tokens";

    const open = async (call) => {
        const { messages, schema, maxTokens, signal } = call;
        const field = limitField;
        const body = {
            model: name,
            messages,
            stream: true,
            [field]: maxTokens + reasoningTokens,
            ...(schema && {
                response_format: { type: "json_schema", json_schema: { ...schema, strict: true } },
            }),
        };
        try {
            return await client.chat.completions.create(body, { signal }).asResponse();
        } catch (error) {
            const wantsNewer = error.code === "unsupported_parameter" && error.param === field;
            if (!wantsNewer || field !== "max_tokens") throw error;
            limitField = "max_completion_tokens";
            return open(call);
        }
    };

    return {
        async *stream(call) {
            try {
                for await (const events of batchesOf(await open(call))) {
                    const part = joinEvents(events);
                    yield part;
                    if (part.finishReason === "content_filter") return;
                }
            } catch (error) {
                throw withoutDetails(error);
            }
        },
    };
};
