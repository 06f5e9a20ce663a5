import { RelayError } from "../errors.js";

const describeIssue = ({ instancePath, message }) =>
    `${instancePath.slice(1).replaceAll("/", ".") || "body"}: ${message}`;

const inOwnWords = (error) => {
    if (error instanceof RelayError) return error;
    if (error.validation) {
        const message = error.validation.slice(0, 5).map(describeIssue).join("; ");
        return new RelayError("invalid_request", { message });
    }
    if (error.statusCode === 413) return new RelayError("too_large");
    return new RelayError(error.statusCode < 500 ? "invalid_request" : "internal");
};

/**
 * Turns any error into a status and an `error` object, and notes it for the request's log line.
 * Other errors' messages can quote the host's text, so only their code location is kept.
 */
export const reportFailure = (request, cause) => {
    const { code, message, statusCode, upstreamStatus, retryAfter } = inOwnWords(cause);
    const at = code === "internal" ? cause.stack?.match(/\(?(file:\S+:\d+)/)?.[1] : undefined;
    request.failure = { code, upstreamStatus, at };
    return { statusCode, retryAfter, error: { code, message } };
};

export const sendFailure = (cause, request, reply) => {
    const { statusCode, retryAfter, error } = reportFailure(request, cause);
    if (retryAfter !== undefined) reply.header("retry-after", Math.ceil(retryAfter));
    return reply.code(statusCode).send({ error });
};
