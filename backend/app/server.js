import { BODY_LIMIT_BYTES } from "@youliao/contract";
import Fastify from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { RelayError } from "./errors.js";
import { draftingRouter } from "./routers/drafting.js";
import { sendFailure } from "./routers/failures.js";
import { guardOrigins } from "./routers/guards.js";
import { healthRouter } from "./routers/health.js";

const UPLOAD_TIMEOUT_MS = 30_000;
const WAITING_CONNECTIONS = 4096;
const DISCONNECTED = { status: 499, code: "disconnected" };

/**
 * @param {object} parts
 * @param {ReturnType<import("./config.js").readConfig>} parts.config
 * @param {object} parts.writer From `createWriter` or `createStandIn`.
 * @param {(entry: object) => void} [parts.log] Gets one entry a request, with no text or address.
 * @param {[Function, object][]} [parts.plugins] Fastify plugins that must see the routes being added.
 */
export const buildRelay = ({ config, writer, log = () => {}, plugins = [] }) => {
    const app = Fastify({
        bodyLimit: BODY_LIMIT_BYTES,
        requestTimeout: UPLOAD_TIMEOUT_MS,
        // Fastify's own `true` would believe whatever addresses a client puts in the header.
        trustProxy: config.trustProxy === true ? (_address, hop) => hop === 0 : config.trustProxy,
        return503OnClosing: false,
        frameworkErrors: sendFailure,
    });
    app.setValidatorCompiler(validatorCompiler);
    app.setSerializerCompiler(serializerCompiler);
    app.decorateRequest("failure", null);
    app.setErrorHandler(sendFailure);
    app.setNotFoundHandler(() => {
        throw new RelayError("not_found");
    });

    app.addHook("onRequest", async (request, reply) => {
        reply.headers({ "cache-control": "no-store", "x-content-type-options": "nosniff" });
        const start = performance.now();
        // Fastify's onResponse would miss a client that left.
        reply.raw.once("close", () => {
            const ms = Math.round(performance.now() - start);
            const ending = reply.raw.writableFinished ? request.failure : DISCONNECTED;
            log({ call: request.routeOptions.url, status: reply.statusCode, ms, ...ending });
            // A kept-alive connection would hold a closing server open after its last request.
            if (!app.server.listening) app.server.closeIdleConnections();
        });
    });

    for (const [plugin, options] of plugins) app.register(plugin, options);
    app.register(async (calls) => {
        await guardOrigins(calls, config);
        calls.register(healthRouter, { writer });
        calls.register(draftingRouter, { config, writer, log });
    });
    return app;
};

/** Builds the relay and listens where the settings say. */
export const serveRelay = async (parts) => {
    const app = buildRelay(parts);
    await app.listen({
        port: parts.config.port,
        host: parts.config.host,
        backlog: WAITING_CONNECTIONS,
    });
    return app;
};
