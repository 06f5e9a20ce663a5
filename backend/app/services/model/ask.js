import { setImmediate as letOthersRun } from "node:timers/promises";
import { countSpoken } from "@youliao/contract";
import { jsonrepair } from "jsonrepair";
import { z } from "zod";
import { RelayError } from "../../errors.js";
import { createAnswerReader } from "./reasoning.js";
import { watchedStream } from "./watch.js";

/** More text than a paced stream delivers at once. Other requests get a turn after reading it. */
const LONG_CHUNK = 100;

/** English words inside Chinese are fine: it is the bulk of the text that must be Han. */
export const requireChinese = (text) => {
    const units = countSpoken(text);
    if (units === 0) throw new RelayError("model_empty");
    const han = text.match(/\p{Script=Han}/gu)?.length ?? 0;
    if (han < units / 2) throw new RelayError("model_wrong_language");
};

/** Reads the first JSON object in a reply, past any preamble or code fence. */
export const parseObject = (reply) => {
    try {
        return JSON.parse(jsonrepair(reply.slice(reply.indexOf("{"), reply.lastIndexOf("}") + 1)));
    } catch {
        return undefined;
    }
};

const toJsonSchema = (schema) => {
    const { $schema, ...jsonSchema } = z.toJSONSchema(schema);
    return jsonSchema;
};

/**
 * Asks a model for text or JSON on behalf of one request.
 *
 * @param {import("./chatModel.js").Model} model
 * @param {object} options
 * @param {(work: Function, signal: AbortSignal) => Promise} options.inTurn Runs a call once there is room for it.
 * @param {number} options.timeoutMs How long a call may go without progress.
 * @param {() => void} options.onProgress
 */
export const createAsker = (model, { inTurn, ...watch }) => {
    const complete = async ({ onChunk, onRestart, ...call }) => {
        await letOthersRun();
        const reader = createAnswerReader({ onChunk, onRestart });
        let finish;
        for await (const { text, finishReason } of watchedStream(model, call, watch)) {
            finish = finishReason ?? finish;
            if (text) reader.push(text);
            if (text?.length > LONG_CHUNK) await letOthersRun();
        }
        return { answer: reader.end(), finish };
    };

    /**
     * `onChunk` gets the answer as it arrives, and stops the model by throwing. `onRestart` says
     * that the chunks so far are void. Only a broken reply is an error.
     */
    const text = async (call) => {
        const { answer, finish } = await inTurn(() => complete(call), call.signal).catch(
            (error) => {
                if (error.voidsReply) call.onRestart?.();
                throw error;
            },
        );
        if (finish === "content_filter") throw new RelayError("model_refused");
        if (finish === "length" && !answer) throw new RelayError("model_reasoning_limit");
        if (finish !== "stop") throw new RelayError("model_cut_short");
        if (!answer) throw new RelayError("model_empty");
        return answer;
    };

    /** Asks for the `asked` shape, and takes any reply that fits `accepted`. */
    const json = async ({ name, asked, accepted = asked, ...call }) => {
        const reply = await text({ ...call, schema: { name, schema: toJsonSchema(asked) } });
        const { data, success } = accepted.safeParse(parseObject(reply));
        if (!success) throw new RelayError("model_wrong_shape");
        return data;
    };

    return { text, json };
};
