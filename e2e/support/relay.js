import { buildRelay, createStandIn, readConfig } from "@youliao/relay";

const UNLIMITED = "1000000";

/**
 * The real relay on a free loopback port, open to one browser origin, with the stand-in as its
 * writer unless another is given.
 *
 * @param {{origin: string, standIn?: {scores?: number[], delayMs?: number}, writer?: object}} options
 */
export const startRelay = async ({ origin, standIn, writer }) => {
    const config = readConfig({
        RELAY_ALLOWED_ORIGINS: origin,
        RELAY_RATE_PER_MINUTE: UNLIMITED,
        RELAY_DAILY_LIMIT: UNLIMITED,
    });
    const calls = [];
    let current;
    const script = (options) => {
        current = createStandIn(options);
    };
    script(standIn);

    const holds = new Map();
    const cancelled = [];
    const held = (name) => async (request, job) => {
        const onAbort = () => cancelled.push(name);
        job.signal.addEventListener("abort", onAbort);
        const reply = await current[name](request, job);
        await holds.get(name);
        job.signal.removeEventListener("abort", onAbort);
        return reply;
    };
    const scripted = new Proxy(
        {},
        { get: (_, name) => (typeof current[name] === "function" ? held(name) : current[name]) },
    );
    const relay = buildRelay({ config, writer: writer ?? scripted });
    relay.addHook("preValidation", async ({ method, url, body }) => {
        if (method === "POST") calls.push({ path: url, body });
    });

    return {
        url: await relay.listen({ host: "127.0.0.1", port: 0 }),
        /** Every POST so far, as `{path, body}`. */
        calls,
        /** Starts the stand-in afresh with `{scores, delayMs}`. */
        script,
        /**
         * Keeps back the replies of one of the stand-in's methods, though not the text that it
         * streams, until the returned function is called.
         */
        hold: (name) => {
            let release;
            holds.set(name, new Promise((resolve) => (release = resolve)));
            return release;
        },
        /** The stand-in's methods whose caller hung up before the reply. */
        cancelled,
        /** Drops running requests, and refuses further ones. */
        close: () => {
            const closed = relay.close();
            relay.server.closeAllConnections();
            return closed;
        },
    };
};
