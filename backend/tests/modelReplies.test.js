import assert from "node:assert/strict";
import { test } from "node:test";
import { brief, scriptJob, scriptOf, startRelay } from "./support/relay.js";
import { sampleBody, sampleOutline } from "./support/sampleReplies.js";

const outlineJson = JSON.stringify(sampleOutline());
const sectionJob = { ...scriptJob, script: scriptOf("一。", "二。", "三。"), index: 1 };
const inEnglish = JSON.stringify({
    ...sampleOutline(),
    claim: "Panic selling comes from having no cash",
    takeaway: "Keep a buffer",
    sections: Array(3).fill({ heading: "The day I sold", points: ["What happened at work"] }),
});

const answerTo = async (t, path, reply) => {
    const relay = await startRelay(t, { reply: () => reply });
    const answer = await relay.post(path, path === "/outline" ? brief : sectionJob);
    assert.equal(relay.calls.length, 1, "the relay never retries");
    return answer;
};

for (const [name, path, reply, code] of [
    [
        "text cut at the token limit",
        "/script/section",
        { text: "那天我躲在", finishReason: "length" },
        "model_cut_short",
    ],
    [
        "JSON cut at the token limit",
        "/outline",
        { text: outlineJson.slice(0, -3), finishReason: "length" },
        "model_cut_short",
    ],
    [
        "a stream that just ends",
        "/script/section",
        { text: "那天我躲在廁所。", finishReason: null },
        "model_cut_short",
    ],
    [
        "an error in mid-stream",
        "/script/section",
        { text: "那天我躲在廁所。", error: { message: "The provider hung up" } },
        "model_unavailable",
    ],
    ["an empty reply", "/script/section", " \n", "model_empty"],
    ["only a stage direction", "/script/section", "[音樂]", "model_empty"],
    ["reasoning that never closes", "/script/section", "<think>我先想一想。", "model_empty"],
    ["reasoning with no answer", "/outline", "<think>想好了。</think>\n", "model_empty"],
    ["valid JSON of the wrong shape", "/outline", '{"thinking": "嗯"}', "model_wrong_shape"],
    [
        "JSON where text was asked for",
        "/script/section",
        '{"thinking": "我先想一想"}',
        "model_wrong_shape",
    ],
    ["prose where JSON was asked for", "/outline", "好的，這是你的大綱。", "model_wrong_shape"],
    [
        "an outline of two sections",
        "/outline",
        JSON.stringify(sampleOutline(2)),
        "model_wrong_shape",
    ],
    [
        "an outline with no claim",
        "/outline",
        JSON.stringify({ ...sampleOutline(), claim: "…" }),
        "model_wrong_shape",
    ],
    [
        "a section in English",
        "/script/section",
        "That day I sold everything.",
        "model_wrong_language",
    ],
    ["an outline in English", "/outline", inEnglish, "model_wrong_language"],
    ["a refusal in its own field", "/outline", { delta: { refusal: "no" } }, "model_refused"],
    ["a filtered reply", "/outline", { finishReason: "content_filter" }, "model_refused"],
    ["a server error", "/outline", { status: 500, error: {} }, "model_unavailable"],
]) {
    test(`${name} is the error ${code}`, async (t) => {
        const { status, body } = await answerTo(t, path, reply);
        assert.ok(status >= 500);
        assert.equal(body.error.code, code);
    });
}

for (const [name, reply, body] of [
    ["reasoning is dropped", "<think>先想 {a}。</think>\n\n那天我全賣了。", "那天我全賣了。"],
    [
        "reasoning with no opening tag is dropped",
        "先想一想。</think>那天我全賣了。",
        "那天我全賣了。",
    ],
    [
        "English words inside Chinese are fine",
        "我的 password manager 鎖死了。",
        "我的 password manager 鎖死了。",
    ],
    ["an apology is not a refusal", "對不起，那天我兇了她。", "對不起，那天我兇了她。"],
    [
        "markup and Simplified are tidied",
        "主持人：我们后来发现**重点**（笑）。",
        "我們後來發現重點。",
    ],
]) {
    test(name, async (t) => {
        const answer = await answerTo(t, "/script/section", reply + sampleBody(2));
        assert.equal(answer.body.body, body + sampleBody(2));
    });
}

test("JSON is read past reasoning, a preamble, a fence and a trailing comma", async (t) => {
    const reply = `<think>{}</think>好的：\n\`\`\`json\n${outlineJson.replace(/}$/, ",}")}\n\`\`\``;
    assert.deepEqual((await answerTo(t, "/outline", reply)).body, sampleOutline());
});
