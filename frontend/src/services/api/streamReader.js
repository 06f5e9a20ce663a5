import { streamLine } from "@youliao/contract";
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
 * Reads an NDJSON reply as it grows. Both methods take all of the reply so far. `onText` gets the
 * text of every section so far, by index.
 */
export const createStreamReader = (onText) => {
    const texts = {};
    let offset = 0;
    let ending;

    const read = (reply) => {
        const end = reply.lastIndexOf("\n") + 1;
        if (end <= offset) return;
        const lines = reply.slice(offset, end).split("\n");
        offset = end;
        for (const raw of lines) {
            const line = streamLine.safeParse(parseJson(raw)).data;
            if (line?.type === "text") texts[line.index] = (texts[line.index] ?? "") + line.text;
            else ending ??= line;
        }
        onText({ ...texts });
    };

    /** The result. A stream that stops without one has failed, however much text it held. */
    const finish = (reply) => {
        read(`${reply}\n`);
        if (ending?.type !== "done") throw new RelayError(ending?.error.code ?? "cut_off");
        return ending.result;
    };

    return { read, finish };
};
