import { NOTHING_ARRIVED, readEvent, streamLine } from "@youliao/contract";
import { RelayError } from "./RelayError";

/** The value that `text` holds, or undefined if it is not JSON. */
export const parseJson = (text) => {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
};

/**
 * Reads an NDJSON reply as it grows. Both methods take all of the reply so far. `onArrived` gets
 * the contract's `Arrived` whenever there is more to show.
 */
export const createStreamReader = (onArrived) => {
    let arrived = NOTHING_ARRIVED;
    let offset = 0;

    /** Says whether there was a new event. */
    const read = (reply) => {
        const end = reply.lastIndexOf("\n") + 1;
        if (end <= offset) return false;
        const events = reply
            .slice(offset, end)
            .split("\n")
            .flatMap((line) => streamLine.safeParse(parseJson(line)).data ?? []);
        offset = end;
        const before = arrived;
        arrived = events.reduce(readEvent, arrived);
        if (arrived !== before) onArrived(arrived);
        return events.length > 0;
    };

    /** The result. A stream that stops without one has failed, however much text it held. */
    const finish = (reply) => {
        read(`${reply}\n`);
        const { ending } = arrived;
        if (!ending || ending.error) throw new RelayError(ending?.error.code ?? "cut_off");
        return ending.result;
    };

    return { read, finish };
};
