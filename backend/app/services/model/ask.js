import { countSpoken } from "@youliao/contract";
import { jsonrepair } from "jsonrepair";
import pLimit from "p-limit";
import { z } from "zod";
import { RelayError } from "../../errors.js";
import { answerOf } from "./reasoning.js";

const REFUSAL =
    /^\s*(?:(?:很|非常)?(?:抱歉|對不起|对不起)|作[為为].{0,6}(?:AI|人工智|語言模型|语言模型)|我(?:無法|无法|不能)).{0,30}?(?:協助|协助|提供|撰寫|撰写|生成|產生|完成|處理|处理|幫你|帮你|幫您|請求|请求)|^\s*(?:I'm sorry|I am sorry|Sorry|I can(?:no|'|’)t)/is;
const LONGEST_REFUSAL = 150;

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

    const complete = async ({ onChunk, ...call }) => {
        call.signal.throwIfAborted();
        let reply = "";
        let answering = false;
        let finish;
        for await (const { text, finishReason } of model.stream(call)) {
            finish = finishReason ?? finish;
            if (!text) continue;
            reply += text;
            const fresh = answering ? text : answerOf(reply);
            answering = fresh !== "";
            if (answering) onChunk?.(fresh);
        }
        return { answer: answerOf(reply), finish };
    };

    /** `onChunk` gets the answer as it arrives. Only a broken reply is an error. */
    const text = async (call) => {
        const { answer, finish } = await inTurn(complete, call);
        if (finish === "content_filter") throw new RelayError("model_refused");
        if (finish !== "stop") throw new RelayError("model_cut_short");
        if (!answer) throw new RelayError("model_empty");
        if (countSpoken(answer) < LONGEST_REFUSAL && REFUSAL.test(answer)) {
            throw new RelayError("model_refused");
        }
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
