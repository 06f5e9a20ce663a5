import { existsSync } from "node:fs";
import path from "node:path";
import { ModelUnavailableError } from "../launcher/errors.js";
import { CACHE } from "../launcher/paths.js";

const REPOSITORY = "Qwen/Qwen3-4B-GGUF";
const FILE_NAME = "Qwen3-4B-Q4_K_M.gguf";
const HUB_TIMEOUT_MS = 10_000;

const refusalOf = async (url) => {
    try {
        const signal = AbortSignal.timeout(HUB_TIMEOUT_MS);
        const { ok, status } = await fetch(url, { method: "HEAD", signal });
        return ok ? null : `answered ${status}`;
    } catch (error) {
        return `could not be reached (${error.cause?.code ?? error.message})`;
    }
};

/**
 * Finds the default weights. If they have yet to be fetched, it asks the hub whether they can be,
 * so that the runtime is not installed for nothing.
 *
 * @returns {Promise<{file: string, url?: string}>} With `url` when `file` has to be downloaded.
 */
export const locateDefaultWeights = async (env, folder = path.join(CACHE, "models")) => {
    const file = path.join(folder, FILE_NAME);
    if (existsSync(file)) return { file };

    const hub = (env.HF_ENDPOINT || "https://huggingface.co").replace(/\/+$/, "");
    const url = `${hub}/${REPOSITORY}/resolve/main/${FILE_NAME}`;
    const refusal = await refusalOf(url);
    if (refusal) throw new ModelUnavailableError(`Asked for ${REPOSITORY}, ${hub} ${refusal}.`);
    return { file, url };
};
