/** Far more characters than Chinese text uses, so only a flood of odd ones reaches it. */
const MOST_KNOWN = 50_000;

/** Wraps a function of one character or text so that each answer is worked out once. */
export const memoize = (compute) => {
    const known = new Map();
    return (key) => {
        if (known.size > MOST_KNOWN) known.clear();
        return known.get(key) ?? known.set(key, compute(key)).get(key);
    };
};
