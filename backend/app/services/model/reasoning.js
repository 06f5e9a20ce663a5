const OPENING = /^\s*<think(?:ing)?>/;
const CLOSING = /<\/think(?:ing)?>/;

/** The reply without its reasoning. Empty while the reasoning is open, or may be about to open. */
export const answerOf = (reply) => {
    const parts = reply.split(CLOSING);
    const answer = parts.at(-1);
    return OPENING.test(answer) || "<thinking>".startsWith(answer.trim()) ? "" : answer;
};
