/**
 * How to word a request so that a server takes it. No vendor is recognised: a request starts in
 * full, and each refusal gives up what it names.
 *
 * @typedef {object} Dialect
 * @property {"max_tokens" | "max_completion_tokens"} limitField Some servers silently ignore the
 *   newer one, which would lift the limit. Those that want it say so.
 * @property {number} maxLimit The most output tokens that the server allows a call.
 * @property {"whole" | "unbounded" | "none"} schema How much of a JSON schema it takes.
 * @property {boolean} usage Whether it can be asked for token counts.
 */

/** @type {Dialect} */
export const FULL_DIALECT = {
    limitField: "max_tokens",
    maxLimit: Infinity,
    schema: "whole",
    usage: true,
};

const LOWEST_LIMIT = 1024;
const PLAINER_SCHEMA = { whole: "unbounded", unbounded: "none" };

const withoutBounds = (schema) =>
    JSON.parse(JSON.stringify(schema), (key, value) =>
        typeof value === "number" && /^(?:min|max|exclusive)/.test(key) ? undefined : value,
    );

const formatOf = ({ name, schema }, kept) => ({
    type: "json_schema",
    json_schema: { name, schema: kept === "whole" ? schema : withoutBounds(schema), strict: true },
});

/** @param {{messages: object[], schema?: object, limit?: number}} call */
export const bodyIn = (dialect, { messages, schema, limit }) => ({
    messages,
    stream: true,
    ...(dialect.usage && { stream_options: { include_usage: true } }),
    ...(limit && { [dialect.limitField]: Math.min(limit, dialect.maxLimit) }),
    ...(schema &&
        dialect.schema !== "none" && { response_format: formatOf(schema, dialect.schema) }),
});

/**
 * What to change after a refusal: the `dialect` for every call, or this `call` alone.
 *
 * @param {import("./serverError.js").ServerError} refusal
 * @returns {{dialect?: object, call?: object} | undefined} Nothing if nothing is left to give up.
 */
export const concessionTo = ({ cause, said }, dialect, { schema, limit = 0 }) => {
    // Servers' own caps are powers of two.
    const lower = 2 ** Math.floor(Math.log2(Math.min(limit, dialect.maxLimit) - 1));
    const canLower = lower >= LOWEST_LIMIT;

    // The room that is left is less than the limit was, so it bounds the reply by itself.
    if (cause === "context") return limit ? { call: { limit: undefined } } : undefined;
    if (cause === "allowance") return canLower ? { call: { limit: lower } } : undefined;
    if (cause !== "request") return undefined;

    const namesLimit = /max_(?:completion_|output_)?tokens/.test(said);
    if (namesLimit && dialect.limitField === "max_tokens" && /unsupported|not support/i.test(said))
        return { dialect: { limitField: "max_completion_tokens" } };
    if (namesLimit && canLower) return { dialect: { maxLimit: lower } };
    const canSimplify = schema && dialect.schema !== "none";
    if (dialect.usage && (said.includes("stream_options") || !canSimplify))
        return { dialect: { usage: false } };
    return canSimplify ? { dialect: { schema: PLAINER_SCHEMA[dialect.schema] } } : undefined;
};
