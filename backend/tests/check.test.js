import assert from "node:assert/strict";
import { test } from "node:test";
import { formatAnswer, PASS_SCORE, scriptRequest } from "@youliao/contract";
import fc from "fast-check";
import { scoreScript } from "../app/services/check/score.js";
import { brief, scriptJob, scriptOf, startRelay } from "./support/relay.js";
import { sampleChecklist } from "./support/sampleReplies.js";
import { seeded } from "./support/seeded.js";

const SCENES = [
    "我爸繞著車子走，踢踢輪胎，叫我打開後車廂。",
    "絲瓜底下有一張超市的標價貼紙，撕得不乾淨。",
    "他靠著車門，從薑絲講到蛤蜊，講到引擎都熱了。",
    "這禮拜回去，他還故意在菜葉上抹了點土。",
];
const GENERIC = { anyHost: true, scene: false, method: false };
const fault = (kind, quote) => ({ faults: [{ kind, quote, reason: "不对", question: "Why?" }] });

/** Checks `bodies` with a model that praises everything except what `answers` says. */
const check = async (t, bodies, { answers, coverage, request = brief } = {}) => {
    const relay = await startRelay(t, {
        reply: (call) => sampleChecklist(call, answers, coverage),
    });
    const script = scriptOf(...bodies);
    const { body } = await relay.post("/bland", { ...request, script });

    for (const { sectionIndex, quote } of [...body.passages, ...body.notes]) {
        assert.ok(bodies[sectionIndex].includes(quote), `${quote} is word for word`);
    }
    assert.ok(body.score >= PASS_SCORE || body.passages.length > 0, "a failure has a passage");
    assert.ok(scriptRequest.safeParse({ ...scriptJob, script, feedback: body.passages }).success);
    const found = body.passages.map(({ kind, sectionIndex }) => `${kind} ${sectionIndex}`);
    return { ...body, found, passes: body.score >= PASS_SCORE, prompt: relay.calls[0].prompt };
};

test("a vivid scene with no digits passes", async (t) => {
    const { passes, found } = await check(t, SCENES);
    assert.deepEqual([passes, found], [true, []]);
});

test("one generic section passes with its passage shown, and half fails", async (t) => {
    const one = await check(t, SCENES.slice(1), { answers: { 1: GENERIC } });
    assert.deepEqual([one.passes, one.found], [true, ["generic 1"]]);
    const half = await check(t, SCENES, { answers: { 1: GENERIC, 3: GENERIC } });
    assert.deepEqual([half.passes, half.found], [false, ["generic 1", "generic 3"]]);
});

test("praise with no real quote behind it earns nothing", async (t) => {
    const answers = { 0: { best: "稿子裡沒有這句" }, 1: { best: "" } };
    assert.equal((await check(t, SCENES.slice(1), { answers })).passes, false);
});

test("studies and decorative numbers earn nothing, even from a lenient model", async (t) => {
    const bodies = ["根據研究顯示，87%的人睡不好。", "專家指出，效率能提升40%。", SCENES[0]];
    const answers = { 0: { number: true }, 1: { number: true } };
    const { passes, found } = await check(t, bodies, { answers, request: {} });
    assert.deepEqual([passes, found], [false, ["generic 0", "generic 1"]]);
});

test("a made-up survey counts as invention, and one that the host gave does not", async (t) => {
    const bodies = [...SCENES, "有份調查發現，七成的人會賣在低點。"];
    assert.deepEqual((await check(t, bodies)).found, ["invented 4"]);
    const request = { background: { experience: "我在社團做過調查 70%賣在低點" } };
    assert.deepEqual((await check(t, bodies, { request })).found, []);
});

test("an invented story fails, and its words reach the host in Traditional Chinese", async (t) => {
    const answers = { 2: fault("invented", "从姜丝讲到蛤蜊") };
    const { passes, passages } = await check(t, SCENES, { answers });
    assert.equal(passes, false);
    assert.equal(passages[0].quote, "從薑絲講到蛤蜊");
    assert.equal(passages[0].reason, "不對");
    assert.match(passages[0].question, /發生了什麼/);
});

test("a quote that is not in the script is dropped", async (t) => {
    const answers = { 0: fault("invented", "我在冰島住過") };
    const { passes, found } = await check(t, SCENES, { answers });
    assert.deepEqual([passes, found], [true, []]);
});

test("an honest placeholder is not punished", async (t) => {
    const bodies = [...SCENES, "先算手停下來還能活多久。〔你的例子：你那時有沒有 50 萬〕"];
    const answers = { 4: fault("invented", "你那時有沒有 50 萬") };
    const { passes, found, notes } = await check(t, bodies, { answers });
    assert.deepEqual([passes, found, notes], [true, [], []]);
});

test("a broken avoid rule fails even if the model misses it", async (t) => {
    const { passes, found } = await check(t, [...SCENES, "這樣才能財富自由。"]);
    assert.deepEqual([passes, found], [false, ["avoid 4"]]);
});

test("a missing must-cover point fails, with no quote", async (t) => {
    const request = { background: { mustCover: ["預備金怎麼抓"] } };
    for (const coverage of [
        { told: false, section: 2 },
        { told: true, section: 2, quote: "預備金要抓半年" },
    ]) {
        const { passes, found, passages } = await check(t, SCENES, { request, coverage });
        assert.deepEqual([passes, found, passages[0].quote], [false, ["missing 1"], ""]);
    }
});

test("one anecdote told in every section fails", async (t) => {
    const { passes, found } = await check(t, Array(3).fill(SCENES[0] + SCENES[1]));
    assert.deepEqual([passes, found], [false, ["repeated 1", "repeated 2"]]);
});

test("mainland wording is pointed out, not replaced, and does not fail a script", async (t) => {
    const { passes, passages } = await check(t, [...SCENES, "他拍了一段視頻給我看。"]);
    assert.equal(passes, true);
    assert.match(passages[0].reason, /影片/);
});

test("numbers that the host never gave come back as notes, matched by value", async (t) => {
    const { notes, prompt } = await check(t, [
        "我剩３２０００，賠8萬7。",
        "房租一萬八，真的一萬八。",
    ]);
    assert.deepEqual(notes, [{ kind: "unsourced-number", sectionIndex: 1, quote: "一萬八" }]);
    assert.match(prompt, /第 2 段裡，背景沒有的數字：一萬八/);
});

test("a number in the check's own question is not the host's, and one in the answer is", async (t) => {
    const experience = formatAnswer("年資", { question: "真的是十二年嗎？", answer: "不是，９年" });
    const request = { background: { experience } };
    const { notes } = await check(t, ["我做了十二年，不對，九年。"], { request });
    assert.deepEqual(
        notes.map(({ quote }) => quote),
        ["十二年"],
    );
});

test("with no background, sourcing is not judged", async (t) => {
    const answers = { 0: fault("invented", "房租一萬八") };
    const { passes, notes } = await check(t, ["我的房租一萬八。"], { answers, request: {} });
    assert.deepEqual([passes, notes], [true, []]);
});

test("an emptied section and a very long sentence still give usable passages", async (t) => {
    const { found } = await check(t, ["", "很".repeat(900)], { answers: { 1: GENERIC } });
    assert.deepEqual(found, ["generic 0", "generic 1"]);
});

test("no script that invents scores as well as any honest one", () => {
    const credits = fc.array(fc.integer({ min: 0, max: 3 }), { minLength: 1, maxLength: 8 });
    const missing = fc.array(fc.constant({ kind: "missing", sectionIndex: 0 }));
    fc.assert(
        fc.property(credits, credits, missing, (inventing, honest, gaps) => {
            const invented = scoreScript(inventing, [{ kind: "invented", sectionIndex: 0 }]);
            return invented >= 0 && invented < scoreScript(honest, gaps);
        }),
        seeded,
    );
});
