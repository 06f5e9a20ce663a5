import * as schemas from "./schemas.js";

/** The relay's POST calls. Each answers in NDJSON when asked to. */
export const CALLS = {
    outline: { path: "/outline", request: schemas.outlineRequest, reply: schemas.outlineSchema },
    script: {
        path: "/script",
        request: schemas.scriptRequest,
        reply: schemas.scriptSchema,
    },
    section: {
        path: "/script/section",
        request: schemas.sectionRequest,
        reply: schemas.sectionReply,
    },
    bland: { path: "/bland", request: schemas.blandRequest, reply: schemas.blandReply },
    showNotes: {
        path: "/shownotes",
        request: schemas.showNotesRequest,
        reply: schemas.showNotesReply,
    },
};

/** Every `error.code` that the relay sends, with its HTTP status. */
export const ERROR_STATUS = {
    invalid_request: 400,
    origin_not_allowed: 403,
    not_found: 404,
    too_large: 413,
    rate_limited: 429,
    daily_limit: 429,
    address_daily_limit: 429,
    internal: 500,
    model_unavailable: 502,
    model_key_refused: 502,
    model_quota_spent: 502,
    model_not_found: 502,
    model_request_refused: 502,
    model_reasoning_limit: 502,
    model_refused: 502,
    model_cut_short: 502,
    model_empty: 502,
    model_hollow: 502,
    model_wrong_shape: 502,
    model_wrong_language: 502,
    model_busy: 503,
    model_timeout: 504,
};
