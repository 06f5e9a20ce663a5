import { readConfig, RelayError } from "@youliao/relay";
import { openModel } from "../launcher/model.js";
import { TRIALS } from "./trials.js";

const WEAK_MODEL = "Try again; if it stays so, choose a stronger model (MODEL_NAME or MODEL_FILE).";

/** For the errors whose own message names no setting. */
const ADVICE = {
    model_unavailable: "Check MODEL_BASE_URL, and that the server is running.",
    model_busy: "Try later. If it happens often, lower RELAY_MAX_MODEL_CALLS.",
    model_timeout: "If the server is only slow, raise RELAY_TIMEOUT_SECONDS.",
    model_cut_short: "If the model thinks before it answers, raise MODEL_REASONING_TOKENS.",
    model_refused: "The request was harmless: loosen the server's filter, or change MODEL_NAME.",
    model_empty: WEAK_MODEL,
    model_wrong_shape: WEAK_MODEL,
    model_wrong_language: WEAK_MODEL,
    too_large:
        "Ordinary briefs need a context of 16,384 tokens, and full notes up to 49,152: OLLAMA_CONTEXT_LENGTH for Ollama, -c for each of llama.cpp's slots, --max-model-len for vLLM.",
};

const EMBEDDED_ADVICE = { too_large: "Long notes need an endpoint: set MODEL_BASE_URL." };

/** Failures that every further call would meet too. */
const NO_WAY_IN = [
    "model_unavailable",
    "model_key_refused",
    "model_quota_spent",
    "model_not_found",
];

const describeDialect = ({ limitField, maxLimit, schema, usage }) =>
    [
        limitField !== "max_tokens" && `The server wants ${limitField}.`,
        maxLimit < Infinity && `The server allows ${maxLimit} output tokens a call.`,
        schema === "unbounded" && "The server takes JSON schemas only without their bounds.",
        schema === "none" &&
            "The server takes no JSON schema, so the prompt alone gives the shape.",
        !usage && "The server counts no tokens, so a prompt that it cuts goes unnoticed.",
    ].filter(Boolean);

const describeFailure = (error, advice) => {
    if (!(error instanceof RelayError)) throw error;
    const { code, message, upstreamStatus } = error;
    const cause = [code, upstreamStatus].filter(Boolean).join(", ");
    return { isOk: false, code, text: `${message} (${cause}) ${advice[code] ?? ""}`.trim() };
};

/**
 * Tries the configured model, and prints what works, how fast, and which setting to change. Like
 * the relay, it passes on none of the server's own words, which can quote the key.
 *
 * @returns {Promise<boolean>} Whether all is well.
 */
export const examine = async (env, print) => {
    const { model, name, isEmbedded, relayEnv } = await openModel(env);
    const config = readConfig(relayEnv);
    print(`Model: ${name}`);

    const advice = { ...ADVICE, ...(isEmbedded && EMBEDDED_ADVICE) };
    let isWell = true;
    for (const [title, trial] of Object.entries(TRIALS)) {
        const { signal } = new AbortController();
        const { isOk, text, code } = await trial(model, config, signal).catch((error) =>
            describeFailure(error, advice),
        );
        print(`${isOk ? "ok  " : "FAIL"} ${title}: ${text}`);
        isWell &&= isOk;
        if (NO_WAY_IN.includes(code)) break;
    }
    for (const note of model.dialect ? describeDialect(model.dialect) : []) print(`note ${note}`);
    return isWell;
};
