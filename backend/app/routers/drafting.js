import { setMaxListeners } from "node:events";
import { PassThrough } from "node:stream";
import { CALLS, errorReply, NDJSON, streamLine } from "@youliao/contract";
import { RelayError } from "../errors.js";
import { reportFailure } from "./failures.js";
import { guardBodies } from "./guards.js";
import { guardSpending } from "./spending.js";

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
        if (reply.raw.destroyed) stop();
        work(controller.signal).then(resolve, reject).finally(stop);
    });

/** The stream opens with its first event, so that "busy" can still be a status with Retry-After. */
const sendLines = async (request, reply, run) => {
    const lines = new PassThrough();
    let isOpen = false;
    const send = (line) => {
        if (!isOpen)
            reply.type(`${NDJSON}; charset=utf-8`).header("x-accel-buffering", "no").send(lines);
        isOpen = true;
        if (lines.writable) lines.write(`${JSON.stringify(line)}\n`);
    };
    try {
        send({ type: "done", result: await run(send) });
    } catch (cause) {
        if (!isOpen && cause.code === "model_busy") throw cause;
        send({ type: "error", error: reportFailure(request, cause).error });
    } finally {
        lines.end();
    }
    return reply;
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
export const draftingRouter = async (app, { config, writer, log }) => {
    await guardSpending(app, config, log);
    guardBodies(app);

    for (const [name, call] of Object.entries(CALLS)) {
        app.post(call.path, { schema: schemaOf(name, call) }, (request, reply) => {
            const run = (emit) =>
                supervise(reply, config.maxRequestMs, async (signal) => {
                    const result = await writer[name](request.body, { signal, emit });
                    const { data, success } = call.reply.safeParse(result);
                    if (!success) throw new RelayError("model_wrong_shape");
                    return data;
                }).catch(async (error) => {
                    if (error.isFree) await request.refund();
                    throw error;
                });
            const wantsLines = request.headers.accept?.includes(NDJSON);
            return wantsLines ? sendLines(request, reply, run) : run(() => {});
        });
    }
};
