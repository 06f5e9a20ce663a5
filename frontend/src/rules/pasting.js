/** The run that was put into `before` to make `after`, or all of `after` if text was replaced. */
export const insertedText = (before, after) => {
    if (after.endsWith(before)) return after.slice(0, after.length - before.length);
    let head = "";
    for (const character of before) {
        if (!after.startsWith(character, head.length)) break;
        head += character;
    }
    const tail = before.slice(head.length);
    const isInsertion = after.length > before.length && after.endsWith(tail);
    return isInsertion ? after.slice(head.length, after.length - tail.length) : after;
};

/** More than a keyboard or dictation adds in one go. */
const SHORTEST_PASTE = 200;

export const isPaste = (before, after) => after.length - before.length >= SHORTEST_PASTE;
