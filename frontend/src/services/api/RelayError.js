/**
 * A failed call. `code` is the relay's `error.code`, or one of the client's own. `retryAfterMs` is
 * how long the relay asked to be left alone, if it did.
 */
export class RelayError extends Error {
    constructor(code, { status, retryAfterMs } = {}) {
        super(`The relay call failed: ${code}`);
        Object.assign(this, { code, status, retryAfterMs });
    }
}
