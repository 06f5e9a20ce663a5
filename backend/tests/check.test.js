import assert from "node:assert/strict";
import { describe, test } from "node:test";
import fc from "fast-check";
import { FLAWS } from "../app/services/check/flaws.js";
import { scoreScript } from "../app/services/check/score.js";
import { check, SCENES } from "./support/checking.js";
import { seeded } from "./support/seeded.js";

const GENERIC = { anyHost: true, has: [] };
const fault = (section, kind, quote) => ({ section, kind, quote });

describe("the score", () => {
    test("a vivid scene with no digits passes", async (t) => {
        const { score, found } = await check(t, SCENES);
        assert.deepEqual([score, found], [10, []]);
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

    test("padding lowers it, and fails a script that is half padding", async (t) => {
        const padded = (padding) => ({ answers: { 1: { padding }, 2: { padding } } });
        assert.equal((await check(t, SCENES, padded("some"))).score, 9);
        const { passes, found } = await check(t, SCENES, padded("most"));
        assert.deepEqual([passes, found], [false, ["repeated 1", "repeated 2"]]);
    });

    test("flaws of craft lower it without failing it", async (t) => {
        const kinds = ["reargued", "ending", "feeling", "explained"];
        const faults = kinds.map((kind, at) => fault(at + 1, kind, SCENES[at].slice(0, 6)));
        assert.equal((await check(t, SCENES, { faults })).score, 9);
    });

    test("a missing must-cover point fails, with no quote", async (t) => {
        const request = { background: { mustCover: ["預備金怎麼抓"] } };
        for (const quote of ["", "預備金要抓半年"]) {
            const result = await check(t, SCENES, { request, coverage: { section: 2, quote } });
            assert.deepEqual([result.passes, result.found], [false, ["missing 1"]]);
        }
    });

    test("an emptied section is not judged, and a very long sentence is a usable passage", async (t) => {
        const { found } = await check(t, ["", "很".repeat(900)], { answers: { 1: GENERIC } });
        assert.deepEqual(found, ["generic 1"]);
    });

    test("no script that invents scores as well as any honest one", () => {
        const mark = fc.record({ credits: fc.integer({ min: 0, max: 3 }), isPadded: fc.boolean() });
        const marks = fc.array(mark, { minLength: 1, maxLength: 20 });
        const honest = [...Object.keys(FLAWS).slice(2), "untold"];
        const findings = fc.array(fc.record({ flaw: fc.constantFrom(...honest) }));
        const invention = [{ flaw: "invented", sectionIndex: 0 }];
        fc.assert(
            fc.property(marks, fc.record({ marks, findings }), (inventing, other) => {
                const score = scoreScript({ marks: inventing, findings: invention }, 2400);
                return score >= 0 && score < scoreScript(other, 2400);
            }),
            seeded,
        );
    });
});

describe("faults", () => {
    test("an invention fails, even quoted in Simplified under the wrong section", async (t) => {
        const faults = [fault(1, "invented", "从姜丝讲到蛤蜊")];
        const { score, found, passages } = await check(t, SCENES, { faults });
        assert.deepEqual([score, found], [2, ["invented 2"]]);
        assert.equal(passages[0].quote, "從薑絲講到蛤蜊");
    });

    test("a breach of an avoid rule fails only with a real quote", async (t) => {
        const bodies = [...SCENES, "我在宏達待了很久。"];
        const breach = (quote) => check(t, bodies, { faults: [fault(5, "avoid", quote)] });
        assert.deepEqual((await breach("在宏達待")).found, ["avoid 4"]);
        assert.deepEqual((await breach("在廣達上班")).found, []);
    });

    test("no pattern fails a script or adds a passage: what code spots is a hint", async (t) => {
        const retold = SCENES[0].replace("。", "，") + SCENES[1];
        const bodies = [retold, retold, "調查發現，沒有人看視頻，這樣才能財富自由。"];
        const request = { background: { avoid: "沒有\n不要講財富自由" } };
        const { score, found, prompt } = await check(t, bodies, { request });
        assert.deepEqual([score, found], [10, []]);
        assert.match(prompt, /第 2 段，前面講過：我爸[^]*第 3 段，可能是中國用語：視頻/);
    });

    test("an honest placeholder is not punished", async (t) => {
        const bodies = [...SCENES, "先算手停下來還能活多久。〔你的例子：你那時有沒有 50 萬〕"];
        const faults = [fault(5, "invented", "你那時有沒有 50 萬")];
        const { passes, found, listed } = await check(t, bodies, { faults });
        assert.deepEqual([passes, found, listed], [true, [], []]);
    });

    test("what the host typed is never invented, and the rest of the section can be", async (t) => {
        const own = "我在冰島住過七年。";
        const faults = [fault(1, "invented", "在冰島住過"), fault(2, "invented", "標價貼紙")];
        const hostTexts = [own, "絲瓜底下"];
        const { found, listed, prompt } = await check(t, [own, SCENES[1]], { faults, hostTexts });
        assert.deepEqual([found, listed], [["invented 1"], []]);
        assert.equal(prompt.split(own).length, 2, "a pasted section is sent once");
    });

    test("with no background, sourcing is not judged", async (t) => {
        const faults = [fault(1, "invented", "房租一萬八")];
        const { passes, listed } = await check(t, ["我的房租一萬八。"], { faults, request: {} });
        assert.deepEqual([passes, listed], [true, []]);
    });
});

describe("numbers to confirm", () => {
    test("one stays listed unless the model clears it", async (t) => {
        const bodies = ["我剩３２０００，賠8萬7。", "房租一萬八，真的一萬八。假設你存了五十萬。"];
        const { listed, prompt } = await check(t, bodies);
        assert.deepEqual(listed, ["一萬八", "五十萬"]);
        assert.match(prompt, /3\. 第 2 段「五十萬」：.*假設你存了五十萬/);
        const cleared = { supposed: [3], restated: [1] };
        assert.deepEqual((await check(t, bodies, { cleared })).listed, ["一萬八"]);
    });

    test("neither the chosen length nor a question is a fact, and an answer is", async (t) => {
        const answers = [{ question: "真的是十二年嗎？", answer: "不是，９年" }];
        const request = { background: { answers, targetMinutes: 10 } };
        const { listed } = await check(t, ["我做了十二年，不對，九年，快十年。"], { request });
        assert.deepEqual(listed, ["十二年", "十年"]);
    });

    test("a cleared idiom stays cleared inside an invention", async (t) => {
        const said = { faults: [fault(1, "invented", "他八成是忘了")], cleared: { idiom: [1] } };
        assert.deepEqual((await check(t, ["他八成是忘了。"], said)).listed, []);
    });

    test("the host's number is listed where the model finds it misused", async (t) => {
        const request = { background: { experience: "賺了5萬" } };
        const faults = [fault(1, "invented", "賠了五萬")];
        assert.deepEqual((await check(t, ["我賠了五萬。"], { request, faults })).listed, ["五萬"]);
    });
});
