import { countSpoken } from "@youliao/contract";
import { jsonrepair } from "jsonrepair";
import pLimit from "p-limit";
import { z } from "zod";
import { RelayError } from "../../errors.js";
import { answerOf } from "./reasoning.js";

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
 * Asks a model for text or JSON, with at most `maxModelCalls` calls in flight. It never retries:
 * the app owns the one retry.
 *
 * @param {import("./chatModel.js").Model} model
 */
export const createAsker = (model, { maxModelCalls }) => {
    const inTurn = pLimit(maxModelCalls);

    const complete = async ({ onChunk, onRestart, ...call }) => {
        call.signal.throwIfAborted();
        let reply = "";
        let answering = false;
        let answered = "";
        let finish;
        for await (const { text, finishReason } of model.stream(call)) {
            finish = finishReason ?? finish;
            if (!text) continue;
            reply += text;
            if (answering && !answerOf(reply).endsWith(answered + text)) {
                answering = false;
                onRestart?.();
            }
            const fresh = answering ? text : answerOf(reply);
            answering = fresh !== "";
            answered = answerOf(reply);
            if (answering) onChunk?.(fresh);
        }
        return { answer: answerOf(reply), finish };
    };

    /**
     * `onChunk` gets the answer as it arrives, and stops the model by throwing. `onRestart` says
     * that the chunks so far were reasoning after all. Only a broken reply is an error.
     */
    const text = async (call) => {
        const { answer, finish } = await inTurn(complete, call);
        if (finish === "content_filter") throw new RelayError("model_refused");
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
