/** Far more characters than Chinese text uses, so only a flood of odd ones reaches it. */
const MOST_KNOWN = 50_000;

/** Wraps a function of one character so that each answer is worked out once. */
export const memoizeByChar = (compute) => {
    const known = new Map();
    return (char) => {
        if (known.size > MOST_KNOWN) known.clear();
        return known.get(char) ?? known.set(char, compute(char)).get(char);
    };
};
