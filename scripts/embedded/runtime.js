// The only file that imports node-llama-cpp. Import it only once that is installed.
import path from "node:path";
import { createModelDownloader, getLlama, LlamaChat, resolveChatWrapper } from "node-llama-cpp";

/** The longest prompt and its reply. A model trained on less gets less. */
const CONTEXT_TOKENS = 16_384;

/** Downloads with a progress bar. It resumes a cut download, and `file` appears only when whole. */
export const download = async ({ url, file }) => {
    const downloader = await createModelDownloader({
        modelUri: url,
        dirPath: path.dirname(file),
        fileName: path.basename(file),
        showCliProgress: true,
        deleteTempFileOnCancel: false,
    });
    await downloader.download();
};

/** Loads a GGUF with the shipped binaries, and gives what `createEmbeddedModel` drives. */
export const loadEngine = async (file) => {
    const llama = await getLlama({ build: "never", logLevel: "error" });
    const model = await llama.loadModel({ modelPath: file });
    const context = await model.createContext({
        contextSize: Math.min(CONTEXT_TOKENS, model.trainContextSize),
    });
    const chatWrapper = resolveChatWrapper(model, {
        customWrapperSettings: {
            qwen: { thoughts: "discourage" },
            jinjaTemplate: { reasoning: false },
        },
    });
    return {
        chat: new LlamaChat({ contextSequence: context.getSequence(), chatWrapper }),
        grammarFor: (schema) => llama.createGrammarForJsonSchema(schema),
    };
};
