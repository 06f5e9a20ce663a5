import { setMaxListeners } from "node:events";
import { PassThrough } from "node:stream";
import { CALLS, errorReply, NDJSON, streamLine } from "@youliao/contract";
import { RelayError } from "../errors.js";
import { reportFailure } from "./failures.js";
import { guardSpending } from "./guards.js";

/**
 * Runs work under a signal that fires at the overall cap, when the client leaves, and when the work
 * ends, so that one failed model call stops the others.
 */
const supervise = (reply, maxRequestMs, work) =>
    new Promise((resolve, reject) => {
        const controller = new AbortController();
        setMaxListeners(0, controller.signal);
        const deadline = setTimeout(() => reject(new RelayError("model_timeout")), maxRequestMs);
        const stop = () => {
            clearTimeout(deadline);
            controller.abort();
        };
        reply.raw.once("close", stop);
        work(controller.signal).then(resolve, reject).finally(stop);
    });

const sendLines = (request, reply, run) => {
    const lines = new PassThrough();
    const send = (line) => lines.writable && lines.write(`${JSON.stringify(line)}\n`);
    run(send)
        .then(
            (result) => send({ type: "done", result }),
            (cause) => send({ type: "error", error: reportFailure(request, cause).error }),
        )
        .finally(() => lines.end());
    return reply.type(`${NDJSON}; charset=utf-8`).header("x-accel-buffering", "no").send(lines);
};

const schemaOf = (name, { request, reply }) => {
    const content = {
        "application/json": { schema: reply },
        [NDJSON]: { schema: streamLine },
    };
    return {
        operationId: name,
        body: request,
        response: { 200: { content }, "4xx": errorReply, "5xx": errorReply },
    };
};

/** The five generation calls, each served by the writer's method of the same name. */
export const draftingRouter = async (app, { config, writer }) => {
    await guardSpending(app, config);

    for (const [name, call] of Object.entries(CALLS)) {
        app.post(call.path, { schema: schemaOf(name, call) }, (request, reply) => {
            const run = (emit) =>
                supervise(reply, config.maxRequestMs, async (signal) => {
                    const result = await writer[name](request.body, { signal, emit });
                    const { data, success } = call.reply.safeParse(result);
                    if (!success) throw new RelayError("model_wrong_shape");
                    return data;
                });
            const wantsLines = request.headers.accept?.includes(NDJSON);
            return wantsLines ? sendLines(request, reply, run) : run(() => {});
        });
    }
};
