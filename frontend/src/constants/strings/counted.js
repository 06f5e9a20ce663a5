/** An English count with its noun: 1 take, 2 takes. */
export const counted = (count, noun) => `${count} ${noun}${String(count) === "1" ? "" : "s"}`;
