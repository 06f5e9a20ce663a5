import { statSync } from "node:fs";
import path from "node:path";
import { createChatModel, readModelConfig, SettingsError } from "@youliao/relay";
import { openEmbeddedModel } from "../embedded/index.js";
import { locateDefaultWeights } from "../embedded/weights.js";
import { LaunchError } from "./errors.js";
import { ROOT } from "./paths.js";

const ENDPOINT_SETTINGS = ["MODEL_BASE_URL", "MODEL_NAME", "MODEL_API_KEY"];

/** Calls take turns, so one can wait in silence behind a whole script. */
const EMBEDDED_TIMEOUT_SECONDS = "3600";

/** For `catch`: a bad setting is printed as its message, and anything else as it is. */
export const explainSettings = (error) => {
    if (!(error instanceof SettingsError)) throw error;
    throw new LaunchError(`Check the settings in .env:\n${error.message}`);
};

const namedWeights = (name) => {
    const file = path.resolve(ROOT, name);
    if (statSync(file, { throwIfNoEntry: false })?.isFile()) return { file };
    throw new LaunchError(`MODEL_FILE names ${file}, which is not a file.`);
};

/**
 * The configured endpoint if any part of one is set, else the embedded model. Bad or partial
 * settings throw; so does an embedded model that can't be had, with a ModelUnavailableError.
 *
 * @returns {Promise<{model: object, name: string, isEmbedded: boolean, relayEnv: object}>}
 *   `relayEnv` is `env` as `readConfig` should see it: the embedded model gets a long deadline.
 */
export const openModel = async (env, openEmbedded = openEmbeddedModel) => {
    const endpointSetting = ENDPOINT_SETTINGS.find((name) => env[name]);
    if (endpointSetting && env.MODEL_FILE) {
        throw new LaunchError(`MODEL_FILE and ${endpointSetting} are both set. Keep one model.`);
    }
    if (endpointSetting) {
        const model = createChatModel(readModelConfig(env));
        return { model, name: env.MODEL_NAME, isEmbedded: false, relayEnv: env };
    }
    const weights = env.MODEL_FILE ? namedWeights(env.MODEL_FILE) : await locateDefaultWeights(env);
    return {
        model: await openEmbedded(weights),
        name: path.basename(weights.file),
        isEmbedded: true,
        relayEnv: {
            ...env,
            RELAY_TIMEOUT_SECONDS: env.RELAY_TIMEOUT_SECONDS || EMBEDDED_TIMEOUT_SECONDS,
        },
    };
};
