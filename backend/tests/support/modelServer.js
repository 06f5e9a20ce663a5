import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { sampleReply } from "./sampleReplies.js";

/** One token is a Chinese character or punctuation mark, or up to four ASCII characters. */
export const tokensOf = (text) => text.match(/[\t-~]{1,4}|[^]/gu) ?? [];

/** What a chat-completions request asks for: its schema's name, or `text`. */
const describe = (body) => {
    const { name = "text", schema } = body.response_format?.json_schema ?? {};
    return { kind: name, schema, prompt: body.messages.map(({ content }) => content).join("\n\n") };
};

/**
 * A chat-completions server on loopback.
 *
 * @param {object} [options]
 * @param {Function} [options.reply] Given `{kind, schema, prompt, body, url}`, returns the text, or
 *   `{text, reasoning, finishReason, delta, error, hang, promptTokens}`, or
 *   `{status, headers, error | body}`, or nothing for a sample.
 * @param {{firstTokenMs: number, tokensPerSecond: number}} [options.pace] For each call.
 */
export const startModelServer = async ({ reply = () => {}, pace } = {}) => {
    const calls = [];

    const stream = async (response, answer, call) => {
        const { text = "", reasoning = "", finishReason = "stop", delta, error, hang } = answer;
        const thoughts = tokensOf(reasoning);
        const tokens = [...thoughts, ...tokensOf(text)];
        const send = (choices, usage) =>
            response.write(`data: ${JSON.stringify({ choices, usage })}\n\n`);
        response.writeHead(200, { "content-type": "text/event-stream" });
        const start = performance.now() + (pace?.firstTokenMs ?? 0);
        for (const [index, token] of tokens.entries()) {
            const wait = pace
                ? start + (index * 1000) / pace.tokensPerSecond - performance.now()
                : 0;
            if (wait > 0) await sleep(wait);
            if (response.destroyed) return;
            send([
                { delta: { [index < thoughts.length ? "reasoning_content" : "content"]: token } },
            ]);
        }
        if (hang) return;
        if (error) response.write(`data: ${JSON.stringify({ error })}\n\n`);
        if (finishReason) send([{ delta: delta ?? {}, finish_reason: finishReason }]);
        const usage = { prompt_tokens: answer.promptTokens, completion_tokens: tokens.length };
        if (call.body.stream_options?.include_usage) send([], usage);
        response.end("data: [DONE]\n\n");
    };

    const server = createServer(async (request, response) => {
        const body = await json(request);
        const { headers, url } = request;
        const call = { ...describe(body), body, headers, url, at: performance.now(), isOpen: true };
        call.closed = once(response, "close").then(() => (call.isOpen = false));
        calls.push(call);

        const given = (await reply(call)) ?? sampleReply(call);
        const answer = typeof given === "string" ? { text: given } : given;
        call.reply = answer.text ?? "";
        if (!answer.status) return stream(response, answer, call);
        response.writeHead(answer.status, {
            "content-type": "application/json",
            ...answer.headers,
        });
        response.end(JSON.stringify(answer.body ?? { error: answer.error }));
    });
    await once(server.listen({ port: 0, host: "127.0.0.1", backlog: 4096 }), "listening");

    return {
        calls,
        url: `http://127.0.0.1:${server.address().port}/v1`,
        close() {
            server.close();
            server.closeAllConnections();
        },
    };
};
