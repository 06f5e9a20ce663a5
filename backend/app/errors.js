import { BODY_LIMIT_BYTES, ERROR_STATUS } from "@youliao/contract";

const MESSAGES = {
    invalid_request: "The request is not the JSON object that this call takes.",
    origin_not_allowed: "This browser origin may not call the relay.",
    not_found: "The relay has no such call.",
    too_large: `The request is larger than ${BODY_LIMIT_BYTES / 2 ** 20} MB.`,
    rate_limited: "Too many requests from this address. Try again in a minute.",
    daily_limit: "The relay has reached its limit for today.",
    address_daily_limit: "This address has used its share of today's limit.",
    internal: "The relay failed.",
    model_unavailable: "The model could not be reached or answered with an error.",
    model_key_refused: "The model's server refused the key. Check MODEL_API_KEY.",
    model_quota_spent: "The account behind MODEL_API_KEY has no quota or credit left.",
    model_not_found:
        "The model's server has no such model or path. Check MODEL_NAME and MODEL_BASE_URL.",
    model_request_refused:
        "The model's server refused even the plainest streamed request. Check MODEL_NAME.",
    model_reasoning_limit:
        "The model's reasoning left no room for a reply. Raise MODEL_REASONING_TOKENS.",
    model_refused: "The model declined to write this.",
    model_cut_short: "The model's reply was cut short.",
    model_empty: "The model's reply was empty.",
    model_hollow: "The model's reply was far too short, or repeated itself.",
    model_wrong_shape: "The model's reply was not in the shape that was asked for.",
    model_wrong_language: "The model's reply was not in Chinese.",
    model_busy: "The model is busy.",
    model_timeout: "The model stopped making progress, or did not finish in time.",
};

export const CONTEXT_TOO_SMALL =
    "The text does not fit the model's context. Give the model's server a larger one, or send less.";

/** A failure in the relay's own words, safe to log and to send: it never holds the host's text. */
export class RelayError extends Error {
    /**
     * @param {keyof typeof MESSAGES} code
     * @param {object} [details]
     * @param {string} [details.message]
     * @param {number} [details.upstreamStatus]
     * @param {number} [details.retryAfter] Seconds until it is worth asking again.
     * @param {boolean} [details.isFree] The model's server did no work for it.
     * @param {boolean} [details.voidsReply] What the model wrote before it must not be kept.
     */
    constructor(code, { message = MESSAGES[code], ...details } = {}) {
        super(message);
        this.code = code;
        this.statusCode = ERROR_STATUS[code];
        Object.assign(this, details);
    }
}

export class SettingsError extends Error {}
