import { createStandIn, createWriter, readConfig } from "@youliao/relay";
import { ModelUnavailableError } from "./errors.js";
import { openModel } from "./model.js";

/** Long enough to see each step, and to cancel one. */
const DEMO_DELAY_MS = 1000;

const demoMode = (scores, env, reason) => ({
    config: readConfig(env),
    writer: createStandIn({ scores, delayMs: DEMO_DELAY_MS }),
    appEnv: { EXPO_PUBLIC_DEMO: "1" },
    summary: [
        `DEMO: every reply is sample text, and the check scores ${scores.join(", then ")}.`,
        ...(reason
            ? [
                  `The embedded model is unavailable. ${reason}`,
                  "For real scripts, name an endpoint or a MODEL_FILE in .env (see .env.example).",
              ]
            : []),
    ],
});

const modelMode = ({ model, name, isEmbedded, relayEnv }) => {
    const config = readConfig(relayEnv);
    return {
        config,
        writer: createWriter(model, config),
        appEnv: { EXPO_PUBLIC_RELAY_TIMEOUT_MS: String(config.timeoutMs) },
        summary: [
            isEmbedded
                ? `Model: ${name}, on this machine. Without a GPU a script takes many minutes.`
                : `Model: ${name}, at ${new URL(relayEnv.MODEL_BASE_URL).origin}`,
        ],
    };
};

/**
 * Picks one of the three ways to run. Only an embedded model that can't be had falls back.
 *
 * @returns {Promise<{config: object, writer: object, appEnv: object, summary: string[]}>}
 */
export const chooseMode = async ({ demo, scores }, env, open = openModel) => {
    if (demo) return demoMode(scores, env);
    try {
        return modelMode(await open(env));
    } catch (error) {
        if (!(error instanceof ModelUnavailableError)) throw error;
        return demoMode(scores, env, error.message);
    }
};
