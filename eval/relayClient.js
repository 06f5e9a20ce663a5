import { once } from "node:events";
import { request } from "node:http";
import { createInterface } from "node:readline";
import { CALLS, NDJSON, NOTHING_ARRIVED, readEvent } from "@youliao/contract";

/** Calls the relay over HTTP as the app does, but with no timeout and no retry. */
export const createRelayClient = (url) => ({
    /** `onArrived` gets all that has arrived, after each event that shows something. */
    async call(name, body, onArrived) {
        const headers = { "content-type": "application/json", accept: NDJSON };
        const sent = request(url + CALLS[name].path, { method: "POST", headers });
        const [response] = await once(sent.end(JSON.stringify(body)), "response");
        let arrived = NOTHING_ARRIVED;
        for await (const line of createInterface({ input: response })) {
            const event = JSON.parse(line);
            // A request that is refused before its stream opens gets a plain error body.
            const next = readEvent(arrived, { type: "error", ...event });
            if (next.ending?.error) throw new Error(next.ending.error.code);
            if (next.ending) return next.ending.result;
            if (next !== arrived) onArrived?.(next);
            arrived = next;
        }
        throw new Error("The relay's reply ended early.");
    },
});
