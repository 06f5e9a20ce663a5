import { countTyped } from "@youliao/contract";
import { useEffect, useRef } from "react";
import { insertedText } from "../rules/pasting";

const SHORTEST_MOVE = 20;

/**
 * Remembers the paste that took a field over `max`. Call `notice` with each change. `split()`
 * gives that paste as `moved` and what the host had typed around it as `kept`; if there was no such
 * paste, or the field would still be over without it, everything moves. `isIn(text)` says whether
 * that paste is still there.
 */
export const usePastedOver = (value, max) => {
    const paste = useRef("");
    const typed = useRef(null);
    // The field's `value` lags behind typing, but is the truth when it changes.
    useEffect(() => {
        typed.current = value;
    }, [value]);
    return {
        notice: (before, after) => {
            typed.current = after;
            const isLeap = after.length > max && after.length - before.length >= SHORTEST_MOVE;
            if (isLeap && countTyped(before) <= max) paste.current = insertedText(before, after);
        },
        isIn: (text) => paste.current !== "" && text.includes(paste.current),
        split: () => {
            const text = typed.current;
            const kept = text.replace(paste.current, "");
            const fits = kept !== text && countTyped(kept) <= max;
            return fits ? { moved: paste.current, kept } : { moved: text, kept: "" };
        },
    };
};
