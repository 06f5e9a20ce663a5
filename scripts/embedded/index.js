import { ensureInstalled } from "../launcher/dependencies.js";
import { ModelUnavailableError } from "../launcher/errors.js";
import { createEmbeddedModel } from "./embeddedModel.js";

/** Installs the runtime and fetches the weights where either is missing, then loads the model. */
export const openEmbeddedModel = async ({ file, url }) => {
    try {
        await ensureInstalled(import.meta.dirname, {
            what: "the embedded model's runtime (up to 750 MB, once)",
            // Its install script would build llama.cpp from source where no binary fits.
            npmFlags: ["--ignore-scripts"],
        });
        const { download, loadEngine } = await import("./runtime.js");
        if (url) {
            console.log(`Downloading the model to ${file} (once)…`);
            await download({ url, file });
        }
        console.log(`Loading ${file}…`);
        return createEmbeddedModel(await loadEngine(file));
    } catch (cause) {
        throw new ModelUnavailableError(`${file} could not be run: ${cause.message}`, { cause });
    }
};
