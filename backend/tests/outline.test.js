import assert from "node:assert/strict";
import { test } from "node:test";
import { streamLine } from "@youliao/contract";
import { brief, startRelay } from "./support/relay.js";
import { sampleOutline } from "./support/sampleReplies.js";

const outlineFor = async (t, changes, request = brief) => {
    const reply = () => JSON.stringify({ ...sampleOutline(), ...changes });
    const relay = await startRelay(t, { reply });
    return { ...(await relay.post("/outline", request)).body, calls: relay.calls };
};

test("the approach shows first, then each section as it ends", async (t) => {
    const relay = await startRelay(t, { pace: { firstTokenMs: 0, tokensPerSecond: 500 } });
    const events = await relay.events("/outline", brief);
    const seen = events.filter(({ type }) => type === "outline").map(({ outline }) => outline);

    assert.ok(events.every((event) => streamLine.safeParse(event).success));
    assert.equal(seen[0].modeReason, sampleOutline().modeReason);
    assert.deepEqual(seen[0].sections, []);
    assert.ok(seen.some(({ sections }) => sections.length > 0 && sections.length < 4));
    assert.deepEqual(seen.at(-1).sections, events.at(-1).result.sections);
});

test("it carries the thread, minutes, a shortfall and at most four questions", async (t) => {
    const outline = await outlineFor(t, {
        thread: "那颗卤蛋",
        sections: sampleOutline().sections.map((section, at) => ({ ...section, minutes: at })),
        shortfall: "你的素材大約只夠四分鐘。",
        questions: [1, 9, 2, 3, 3, 3].map((section, at) => ({
            section,
            question: at === 2 ? "…" : "谁先开口？",
        })),
    });
    assert.equal(outline.thread, "那顆滷蛋");
    assert.deepEqual(
        outline.sections.map(({ minutes }) => minutes),
        [undefined, 1, 2],
    );
    assert.match(outline.shortfall, /四分鐘/);
    assert.deepEqual(
        outline.questions,
        [0, 1, 2, 2].map((sectionIndex) => ({ sectionIndex, question: "誰先開口？" })),
    );
});

test("enough material leaves no shortfall", async (t) => {
    assert.equal((await outlineFor(t, { shortfall: "" })).shortfall, undefined);
});

test("a forced mode is asked for, and the other one is never relabelled", async (t) => {
    const request = { ...brief, mode: "breadth" };
    const { mode, calls } = await outlineFor(t, { mode: "breadth" }, request);
    assert.deepEqual([mode, calls[0].schema.properties.mode.enum], ["breadth", ["breadth"]]);
    assert.equal((await outlineFor(t, {}, request)).error.code, "model_wrong_shape");
});

test("an empty reason is ruled out by the schema, and is a malformed reply", async (t) => {
    assert.ok((await outlineFor(t, {})).calls[0].schema.properties.modeReason.minLength > 1);
    for (const modeReason of ["", " ", "…"]) {
        assert.equal((await outlineFor(t, { modeReason })).error.code, "model_wrong_shape");
    }
});

const FEES = ["台股 ETF 的手續費", "美股 ETF 的手續費"];
const at = (section, quote) => ({ section, quote });

for (const [name, mustCover, homeOfSecond] of [
    ["it admits the gap", [at(1, "台股ETF"), at(3, "")], 2],
    ["its quote is not there", [at(1, "台股ETF"), at(3, "美股的費用")], 2],
    ["it shows the other point's words", [at(1, FEES[0]), at(1, "ETF 的手續費")], 0],
    ["it does not say", undefined, 1],
]) {
    test(`a must-cover point that the model left out is added when ${name}`, async (t) => {
        const { sections } = sampleOutline();
        sections[0].points = [FEES[0]];
        const request = { ...brief, background: { mustCover: [...FEES, " "] } };
        const outline = await outlineFor(t, { sections, mustCover }, request);
        assert.equal(outline.sections.flatMap(({ points }) => points).length, 6);
        assert.equal(outline.sections[homeOfSecond].points.at(-1), FEES[1]);
    });
}

test("a point that the model told in other words is not added again", async (t) => {
    const request = { ...brief, background: { mustCover: ["在宏達的最後一天"] } };
    const { sections } = await outlineFor(t, { mustCover: [at(2, "那天發生的事")] }, request);
    assert.deepEqual(sections, sampleOutline().sections);
});

test("one line can't stand for two points, whichever of them it has", async (t) => {
    for (const [has, lacks] of [FEES, FEES.toReversed()]) {
        const line = `先講${has}有多貴`;
        const sections = sampleOutline().sections.with(0, { heading: "費用", points: [line] });
        const changes = { sections, mustCover: [at(1, line), at(1, line)] };
        const outline = await outlineFor(t, changes, { ...brief, background: { mustCover: FEES } });
        assert.deepEqual(outline.sections[0].points, [line, lacks]);
    }
});
