import { createWriter, readConfig, serveRelay } from "@youliao/relay";
import { tokensOf } from "../backend/tests/support/modelServer.js";
import { createRelayClient } from "./relayClient.js";

/**
 * Starts a relay on the model. `measure` times a piece of work and counts its model calls and
 * tokens, by the one rule of `tokensOf` so that every model is counted alike.
 */
export const startMeteredRelay = async (plainModel, timeoutSeconds) => {
    let usage;
    const model = {
        async *stream(call) {
            const spent = usage;
            spent.calls += 1;
            spent.tokensIn += tokensOf(call.messages.map(({ content }) => content).join("")).length;
            let reply = "";
            try {
                for await (const chunk of plainModel.stream(call)) {
                    reply += chunk.text ?? "";
                    yield chunk;
                }
            } finally {
                spent.tokensOut += tokensOf(reply).length;
            }
        },
    };

    const measure = async (work) => {
        usage = { calls: 0, tokensIn: 0, tokensOut: 0 };
        const start = performance.now();
        const outcome = await work().catch((error) => ({ error: error.code ?? error.message }));
        return { ...outcome, ...usage, seconds: (performance.now() - start) / 1000 };
    };

    const config = readConfig({
        RELAY_PORT: "0",
        RELAY_RATE_PER_MINUTE: "100000",
        RELAY_DAILY_LIMIT: "1000000",
        RELAY_TIMEOUT_SECONDS: timeoutSeconds,
    });
    const app = await serveRelay({ config, writer: createWriter(model, config) });
    return { model, measure, ...createRelayClient(app.listeningOrigin), close: () => app.close() };
};
