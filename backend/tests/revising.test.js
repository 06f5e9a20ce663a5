import assert from "node:assert/strict";
import { test } from "node:test";
import { brief, scriptJob, scriptOf, startRelay } from "./support/relay.js";
import { sampleBody, sampleScript, sectionsAsked } from "./support/sampleReplies.js";

const script = scriptOf(
    "理財很重要。",
    "主持人改过的**第二段** \r\n",
    "要有耐心。",
    "（笑）第四段😭",
);
const passage = (sectionIndex, quote) => ({
    sectionIndex,
    quote,
    reason: "太空泛",
    question: "哪一天？",
});
const feedback = [passage(2, "要有耐心"), passage(0, "理財很重要")];

test("a rewrite is one call for the flagged sections, and needs no outline", async (t) => {
    const relay = await startRelay(t);
    const { body } = await relay.post("/script", { ...brief, script, feedback });
    assert.deepEqual(
        body.sections.map((section) => section.body),
        [sampleBody(1), script.sections[1].body, sampleBody(3), script.sections[3].body],
    );
    assert.equal(relay.calls.length, 1);
    for (const text of [brief.background.experience, "「要有耐心」：太空泛", "哪一天？"]) {
        assert.ok(relay.calls[0].prompt.includes(text), text);
    }
});

test("a rewrite that stops early goes on beside its own new text", async (t) => {
    const replies = [`--- 1\n${sampleBody(1)}`];
    const relay = await startRelay(t, { reply: () => replies.shift() });
    const { body } = await relay.post("/script", { ...scriptJob, script, feedback });
    assert.equal(body.sections[2].body, sampleBody(3));
    assert.deepEqual(sectionsAsked(relay.calls[1].prompt), [3]);
    assert.ok(relay.calls[1].prompt.includes(sampleBody(1)));
});

test("an instruction reaches the writer, and its facts are the host's", async (t) => {
    const text = () => "那天我的活存只剩三萬二，貓拔牙花了六千，帳面賠了九萬。";
    const relay = await startRelay(t, { reply: ({ prompt }) => sampleScript(prompt, text) });
    const instruction = "短一點，加上拔牙花了6000";
    const { body } = await relay.post("/script/section", {
        ...brief,
        script,
        index: 2,
        instruction,
    });

    assert.deepEqual(body.notes, [{ kind: "unsourced-number", sectionIndex: 2, quote: "九萬" }]);
    assert.ok(relay.calls[0].prompt.includes(instruction));
    assert.ok(relay.calls[0].prompt.includes(script.sections[1].body));
});

test("an instruction may cut a long section to one sentence", async (t) => {
    const short = "那天我躲在公司的廁所裡，按下了全部賣出，然後走回座位。";
    const relay = await startRelay(t, { reply: () => `--- 1\n${short}` });
    const request = { ...brief, script: scriptOf(sampleBody(1).repeat(8)), index: 0 };
    const cut = await relay.post("/script/section", { ...request, instruction: "縮成一句話" });
    assert.equal(cut.body.body, short);
    assert.equal((await relay.post("/script/section", request)).body.error.code, "model_hollow");
});

test("a refusal in place of one section is an error", async (t) => {
    const relay = await startRelay(t, { reply: () => "很抱歉，我無法協助撰寫這段內容。" });
    const { body } = await relay.post("/script/section", { ...brief, script, index: 0 });
    assert.equal(body.error.code, "model_hollow");
});
