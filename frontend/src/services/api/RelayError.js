/** A failed call. `code` is the relay's `error.code`, or one of the client's own. */
export class RelayError extends Error {
    constructor(code, status) {
        super(`The relay call failed: ${code}`);
        this.code = code;
        this.status = status;
    }
}
