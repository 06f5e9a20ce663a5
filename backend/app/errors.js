import { BODY_LIMIT_BYTES, ERROR_STATUS } from "@youliao/contract";

const MESSAGES = {
    invalid_request: "The request is not the JSON object that this call takes.",
    origin_not_allowed: "This browser origin may not call the relay.",
    not_found: "The relay has no such call.",
    too_large: `The request is larger than ${BODY_LIMIT_BYTES / 2 ** 20} MB.`,
    rate_limited: "Too many requests from this address. Try again in a minute.",
    daily_limit: "The relay has reached its limit for today.",
    internal: "The relay failed.",
    model_unavailable: "The model could not be reached or answered with an error.",
    model_refused: "The model declined to write this.",
    model_cut_short: "The model's reply was cut short.",
    model_empty: "The model's reply was empty.",
    model_hollow: "The model's reply was far too short, or repeated itself.",
    model_wrong_shape: "The model's reply was not in the shape that was asked for.",
    model_wrong_language: "The model's reply was not in Chinese.",
    model_busy: "The model is busy.",
    model_timeout: "The model stopped making progress, or did not finish in time.",
};

/** A failure in the relay's own words, safe to log and to send: it never holds the host's text. */
export class RelayError extends Error {
    /**
     * @param {keyof typeof MESSAGES} code
     * @param {{message?: string, upstreamStatus?: number}} [details]
     */
    constructor(code, { message = MESSAGES[code], upstreamStatus } = {}) {
        super(message);
        this.code = code;
        this.statusCode = ERROR_STATUS[code];
        this.upstreamStatus = upstreamStatus;
    }
}

export class SettingsError extends Error {}
