/** Whether a passage is a line edit whose quote is in the body exactly once. */
export const isApplicable = (body, { quote, replacement }) =>
    replacement !== undefined &&
    quote !== "" &&
    body.includes(quote) &&
    body.indexOf(quote) === body.lastIndexOf(quote);

/** The body with the edit made, or as it was if it no longer fits. A cut leaves no empty line. */
export const applyLineEdit = (body, passage) => {
    if (!isApplicable(body, passage)) return body;
    const [before, after] = body.split(passage.quote);
    if (passage.replacement) return before + passage.replacement + after;

    const [head, tail] = [before.trimEnd(), after.trimStart()];
    const gaps = [before.slice(head.length), after.slice(0, after.length - tail.length)];
    const widerGap = gaps[0].length > gaps[1].length ? gaps[0] : gaps[1];
    return head + (head && tail ? widerGap : "") + tail;
};
