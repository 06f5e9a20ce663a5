import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { sampleBody, sampleOutline, sampleScript } from "./support/sampleReplies.js";
import { marked, WHOLE, write } from "./support/writing.js";

describe("one writer", () => {
    test("the whole episode is one call, and each section is marked whole", async (t) => {
        const { bodies, whole, asked } = await write(t, []);
        assert.deepEqual([bodies, whole, asked], [WHOLE, [0, 1, 2], [[1, 2, 3]]]);
    });

    test("the length follows the outline's minutes, less the fixed lines", async (t) => {
        const outline = sampleOutline();
        [1, 4, undefined].forEach((minutes, at) => (outline.sections[at].minutes = minutes));
        const background = { targetMinutes: 20, sponsor: "廣".repeat(300), opening: "嗨 😀" };
        const [{ prompt }] = (await write(t, [], { request: { outline, background } })).calls;
        assert.match(prompt, /大約 4500 個字/);
        assert.match(prompt, /第 1 段 684 字（約 48 句）。第 2 段 2736 字.*第 3 段 1710 字/);
        assert.match(prompt, /不要再打招呼[^]*第 1 段之後會接贊助/);
    });

    test("thin material is not given a count to fill for each section", async (t) => {
        const outline = { ...sampleOutline(), shortfall: "只夠三分鐘" };
        const [{ prompt }] = (await write(t, [], { request: { outline } })).calls;
        assert.doesNotMatch(prompt, /第 1 段 \d+ 字/);
    });

    for (const [name, before] of [
        ["chatter", "好的，這就來。\n"],
        ["reasoning", "<think>先想。再想。</think>"],
        ["reasoning with only a closing tag", "先想一想。\n再想一想。\n</think>\n"],
    ]) {
        test(`${name} before the first mark never streams`, async (t) => {
            const pace = { firstTokenMs: 0, tokensPerSecond: 5000 };
            const { events, bodies } = await write(t, [before + marked(1, 2, 3)], { pace });
            assert.deepEqual(bodies, WHOLE);
            assert.doesNotMatch(JSON.stringify(events), /想|好的/);
        });
    }

    test("a draft inside unopened reasoning is taken back", async (t) => {
        const reply = `--- 1\n${sampleBody(7)}\n--- 2\n不好，重來。\n</think>\n${marked(1, 2, 3)}`;
        const pace = { firstTokenMs: 0, tokensPerSecond: 2000 };
        assert.deepEqual((await write(t, [reply], { pace })).bodies, WHOLE);
    });

    test("a plan with marks inside unopened reasoning is no hollow reply", async (t) => {
        const plan = "先排一下：\n--- 1\n開場。\n--- 3\n收尾。\n";
        const { bodies, asked } = await write(t, [`${plan}</think>\n${marked(1, 2, 3)}`]);
        assert.deepEqual([bodies, asked.length], [WHOLE, 1]);
        assert.equal((await write(t, [plan])).code, "model_hollow");
    });

    test("a mark that closes the reply is not speech", async (t) => {
        for (const last of ["--- 完", "--- END ---"])
            assert.deepEqual((await write(t, [marked(1, 2, 3) + last])).bodies, WHOLE);
    });

    test("an honest section may open like a refusal", async (t) => {
        const openings = [
            "我不能幫你決定要不要離職。",
            "作為一個 AI 工程師，我每天都在處理髒資料。",
            "很抱歉，",
        ];
        const bodyOf = (number) => openings[number - 1] + sampleBody(number);
        const { bodies } = await write(t, [({ prompt }) => sampleScript(prompt, bodyOf)]);
        assert.deepEqual(bodies, [1, 2, 3].map(bodyOf));
    });
});

describe("going on", () => {
    const broken = `${marked(1)}--- 2\n寫到一半。就斷`;
    for (const [name, reply] of [
        ["a stream that just ends", { text: broken, finishReason: null }],
        ["the token limit", { text: broken, finishReason: "length" }],
        ["an error in mid-stream", { text: broken, error: { message: "overloaded" } }],
        ["an early stop", marked(1)],
        ["a skipped section", marked(1, 3)],
        ["a hollow section", `${marked(1)}--- 2\n就這樣。\n${marked(3)}`],
    ]) {
        test(`after ${name}, only the rest is bought`, async (t) => {
            const { bodies, asked, calls } = await write(t, [reply]);
            assert.deepEqual(bodies, WHOLE);
            assert.deepEqual(asked, [
                [1, 2, 3],
                [2, 3],
            ]);
            assert.ok(calls[1].prompt.includes(WHOLE[0]));
        });
    }

    test("a writer that gets no further fails, and what was whole has been said", async (t) => {
        const cut = (text) => ({ text, finishReason: "length" });
        const { code, whole, texts, asked } = await write(t, [cut(broken), cut("--- 2\n又。斷")]);
        assert.deepEqual([code, whole, asked.length], ["model_cut_short", [0], 2]);
        assert.deepEqual(texts, { 0: WHOLE[0], 1: "" });
    });

    test("a caller's retry goes on from what it has, which comes back untouched", async (t) => {
        const written = [{ heading: "第1層", body: "我们**改过**的" }];
        const { bodies, asked } = await write(t, [marked(1, 2, 3)], { request: { written } });
        assert.deepEqual([bodies, asked], [[written[0].body, ...WHOLE.slice(1)], [[2, 3]]]);
    });

    test("a model that ignores the marks is asked a section at a time", async (t) => {
        const long = (number) => WHOLE.map((body) => body.replaceAll("我", "他")).join("") + number;
        const request = { background: { targetMinutes: 5 } };
        const { bodies, asked } = await write(t, [0, 1, 2, 3].map(long), { request });
        assert.deepEqual(asked, [[1, 2, 3], [1], [2], [3]]);
        assert.deepEqual(bodies, [1, 2, 3].map(long));
    });
});
