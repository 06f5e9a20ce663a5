/** The first that fits names the cause. Servers agree on few statuses, so their words count too. */
const CAUSES = [
    ["quota", [402], /insufficient[_ ](?:quota|balance|credits)|credit balance|per ?day/i],
    ["allowance", [413], /request too large/i],
    ["busy", [429, 503, 529], /rate[_ ]limit|overloaded/i],
    ["filter", [], /content[_ ](?:filter|policy|management)|moderation|exists risk/i],
    ["key", [401, 403], /api[_ ]key/i],
    [
        "context",
        [],
        /context[_ ](?:length|size|window|limit)|prompt is too long|input token count/i,
    ],
    [
        "model",
        [200, 301, 302, 307, 308, 404, 405],
        /model_not_found|model not exist|a valid model/i,
    ],
    ["request", [400, 422], /response_format|json_schema|grammar/i],
];

const CODES = {
    quota: "model_quota_spent",
    allowance: "too_large",
    busy: "model_busy",
    filter: "model_refused",
    key: "model_key_refused",
    context: "too_large",
    model: "model_not_found",
    request: "model_request_refused",
};

/** `Retry-After` is seconds or a date. */
const secondsIn = (header) => {
    const seconds = /^[\d.]+$/.test(header)
        ? Number(header)
        : (Date.parse(header) - Date.now()) / 1000;
    return Number.isNaN(seconds) ? undefined : Math.max(0, seconds);
};

/** What a model's server said. It can quote the prompt or the key: never log it or pass it on. */
export class ServerError {
    constructor({ status, said, retryAfter }) {
        const fits = ([, statuses, words]) => statuses.includes(status) || words.test(said);
        this.status = status;
        this.said = said;
        this.retryAfter = secondsIn(retryAfter);
        this.cause = CAUSES.find(fits)?.[0];
        this.code = CODES[this.cause] ?? "model_unavailable";
    }
}
