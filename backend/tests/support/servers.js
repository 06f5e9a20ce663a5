import { tokensOf } from "./modelServer.js";
import { sampleReply } from "./sampleReplies.js";

// Replies for `startModelServer` that behave as each server's docs and its users' reports say.

const refusal = (message, more) => ({ status: 400, error: { message, ...more } });
const limitOf = ({ body }) => body.max_tokens ?? body.max_completion_tokens;
const sizeOf = ({ prompt }) => tokensOf(prompt).length;

export const anthropic = ({ body }) =>
    /"maxItems"|"minItems":(?:[2-9]|\d\d)|"maximum"/.test(JSON.stringify(body.response_format))
        ? refusal("For 'array' type, property 'maxItems' is not supported")
        : undefined;

export const deepSeek = (call) => {
    if (call.body.response_format) return refusal("This response_format type is unavailable now");
    return limitOf(call) > 8192
        ? refusal("Invalid max_tokens value, the valid range of max_tokens is [1, 8192]")
        : undefined;
};

export const groq = ({ body }) =>
    body.response_format && body.stream
        ? refusal("`response_format` does not support streaming")
        : undefined;

/** The limit counts against the tokens that the account may use in a minute. */
export const openAi = (tokensAMinute) => (call) => {
    if (call.body.max_tokens) {
        const message = "'max_tokens' is not supported with this model.";
        return refusal(message, { code: "unsupported_parameter", param: "max_tokens" });
    }
    const message = "Request too large on tokens per min (TPM).";
    return sizeOf(call) + limitOf(call) > tokensAMinute
        ? { status: 429, error: { message, code: "rate_limit_exceeded" } }
        : undefined;
};

/** Thinking is never shown, and counts against the limit. */
export const gemini = (thinkingTokens) => (call) =>
    limitOf(call) < thinkingTokens + tokensOf(sampleReply(call)).length
        ? { finishReason: "length" }
        : undefined;

export const azure = ({ url, body }) => {
    if (url !== "/v1/chat/completions?api-version=2024-10-21")
        return { status: 404, error: { code: "404", message: "Resource not found" } };
    const detail = [{ type: "extra_forbidden", loc: ["body", "stream_options"] }];
    return body.stream_options ? { status: 422, body: { detail } } : undefined;
};

/** Reads the end of a long prompt, and says so only in its count. */
export const ollama = (context) => (call) => ({
    text: sampleReply(call),
    promptTokens: Math.min(sizeOf(call), context),
});

export const vllm = (context) => (call) => {
    const message = `This model's maximum context length is ${context} tokens. Please reduce the length of the messages or completion.`;
    return sizeOf(call) + (limitOf(call) ?? 1) > context
        ? { status: 400, body: { object: "error", type: "BadRequestError", message } }
        : undefined;
};

export const llamaCpp = (context) => (call) =>
    sizeOf(call) >= context
        ? refusal("the request exceeds the available context size, try increasing it", {
              type: "exceed_context_size_error",
          })
        : undefined;

export const lmStudio = (call) => (call.schema ? { reasoning: sampleReply(call) } : undefined);
