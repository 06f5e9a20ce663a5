import { once } from "node:events";
import http from "node:http";
import https from "node:https";
import { createParser } from "eventsource-parser";

/** Not `fetch`, which gives up on a silent server after 300 s whatever the relay's timeout is. */
export const postJson = async (url, body, { headers, signal }) => {
    const request = (url.protocol === "https:" ? https : http).request(url, {
        method: "POST",
        headers: { "content-type": "application/json", "user-agent": "youliao-relay", ...headers },
        signal,
    });
    // A failure after the response has begun reaches whoever reads that response.
    request.on("error", () => {});
    try {
        const [response] = await once(request.end(JSON.stringify(body)), "response");
        return response.setEncoding("utf8");
    } catch (error) {
        const hadGoneStale = request.reusedSocket && error.code === "ECONNRESET";
        if (!hadGoneStale) throw error;
        return postJson(url, body, { headers, signal });
    }
};

/** The events of a streamed reply, in the batches in which they arrive. Keep-alives are no event. */
export async function* batchesOf(response) {
    const batch = [];
    const parser = createParser({
        onEvent: ({ data }) => data.startsWith("{") && batch.push(JSON.parse(data)),
    });
    for await (const text of response) {
        parser.feed(text);
        if (batch.length > 0) yield batch.splice(0);
    }
}
