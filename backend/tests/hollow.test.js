import assert from "node:assert/strict";
import { describe, test } from "node:test";
import fc from "fast-check";
import { sampleBody, sampleOutline, sampleScript } from "./support/sampleReplies.js";
import { marked, WHOLE, write } from "./support/writing.js";

describe("hollow replies", () => {
    const request = { background: { targetMinutes: 20 } };
    const each =
        (body) =>
        ({ prompt }) =>
            sampleScript(prompt, () => body);
    for (const [name, reply] of [
        ["one sentence a section", each("那天我躲在公司的廁所裡，按下了全部賣出，然後走回座位。")],
        ["one long sentence a section", each(sampleBody(1).replaceAll("。", "，"))],
        ["a brief loop", each("那天我真的很後悔。".repeat(8))],
        [
            "a wordy refusal under each mark",
            each("很抱歉。這個主題涉及投資建議。請換一個題目再試試看。"),
        ],
        ["a looped sentence", each("我真的不知道該怎麼辦才好。".repeat(33))],
        ["a loop with no punctuation", each("然後".repeat(400))],
        ["a refusal", "很抱歉，我沒辦法寫這一段內容。"],
        ["a refusal under each mark", each("很抱歉，我沒辦法寫這一段內容。")],
        ["a long apology", `很抱歉。${sampleBody(1)}`],
    ]) {
        test(`${name} is an error`, async (t) => {
            const { code, whole, asked } = await write(t, [reply], { request });
            assert.deepEqual([code, whole, asked.length], ["model_hollow", [], 1]);
        });
    }

    test("a loop is stopped while the model is still writing", async (t) => {
        const text = `--- 1\n${"我真的不知道該怎麼辦才好。".repeat(15)}`;
        const { code, calls } = await write(t, [{ text, hang: true }]);
        assert.equal(code, "model_hollow");
        await calls[0].closed;
    });

    test("a writer that starts over and over is stopped, and its script stands", async (t) => {
        const { bodies } = await write(t, [{ text: marked(1, 2, 3).repeat(5), hang: true }]);
        assert.deepEqual(bodies, WHOLE);
    });

    test("beside fuller ones, a short section of several beats is not hollow", async (t) => {
        const body = "是後來，我媽才跟我說。\n\n阿嬤在學校被掛過牌子。\n\n我難過超久。";
        const { bodies } = await write(t, [`--- 1\n${body}\n${marked(2, 3)}`], { request });
        assert.deepEqual(bodies, WHOLE.with(0, body));
    });

    describe("a section whose plan is a single line", () => {
        const line = "我爸沒講話，添了第二碗。";
        const outline = sampleOutline();
        outline.sections.forEach((section) => (section.points = [`停在這裡：${line}`]));
        const planned = { request: { ...request, outline } };

        test("may be that line, and nothing is bought again", async (t) => {
            const reply = `${marked(1)}--- 2\n${line}\n${marked(3)}`;
            const { bodies, asked } = await write(t, [reply], planned);
            assert.deepEqual([bodies, asked.length], [WHOLE.with(1, line), 1]);
        });

        test("may be all that a retry has left to write", async (t) => {
            const written = WHOLE.slice(0, 2).map((body) => ({ heading: "前面", body }));
            const retry = { request: { ...planned.request, written } };
            const { bodies } = await write(t, [`--- 3\n${line}`], retry);
            assert.deepEqual(bodies, WHOLE.with(2, line));
        });

        for (const [name, body] of [
            [
                "a refusal that quotes it",
                "很抱歉，「我爸沒講話，添了第二碗」這一段內容我沒辦法幫你寫。",
            ],
            ["a loop of it", line.repeat(8)],
        ]) {
            test(`is written again after ${name}`, async (t) => {
                const reply = `${marked(1)}--- 2\n${body}\n${marked(3)}`;
                assert.deepEqual((await write(t, [reply], planned)).bodies, WHOLE);
            });
        }

        test("must still be Chinese", async (t) => {
            const english = "My father said nothing at all, and then he had a second bowl.";
            const inEnglish = sampleOutline();
            inEnglish.sections[0].points = [english];
            const asked = { request: { ...request, outline: inEnglish } };
            const { code } = await write(t, [`--- 1\n${english}\n${marked(2, 3)}`], asked);
            assert.equal(code, "model_wrong_language");
        });

        test("does not make a copy of the outline a script", async (t) => {
            assert.equal((await write(t, [each(line)], planned)).code, "model_hollow");
        });
    });

    test("a section that rambles far past its length is ended, and the next is asked for", async (t) => {
        const beats =
            "我當時感覺非常緊張，所以決定全部賣掉，後來價格慢慢回升，現在管理比較保守，這條規則改變了我，房租下禮拜就要繳，貓又剛好需要拔牙，不會輕易用掉資金".split(
                "，",
            );
        const orders = fc.sample(fc.shuffledSubarray(beats, { minLength: 2, maxLength: 2 }), {
            seed: 9,
            numRuns: 60,
        });
        const text = `--- 1\n${orders.map((order) => `${order.join("，")}。\n`).join("")}`;
        const short = { background: { targetMinutes: 5 } };
        const { bodies, asked } = await write(t, [{ text, hang: true }], { request: short });
        assert.ok(text.includes(`${bodies[0]}\n`) && bodies[0].length < 850);
        assert.deepEqual([bodies.slice(1), asked[1]], [WHOLE.slice(1), [2, 3]]);
    });

    test("a section that is far past its length with new material is kept whole", async (t) => {
        const body = Array.from({ length: 1500 }, (_, at) =>
            at % 15 === 14
                ? "。"
                : "我你他們的了是在有這那就也都還要會可以說看聽想做走來去買賣錢"[
                      Math.floor(Math.abs(Math.sin(at * at)) * 1e4) % 30
                  ],
        ).join("");
        const short = { background: { targetMinutes: 5 } };
        assert.equal((await write(t, [each(body)], { request: short })).bodies[0], body);
    });

    test("a refrain is not a loop", async (t) => {
        const refrain = ["考官", "教練", "阿嬤", "我爸", "神明"].map(
            (who) => `${who}也搖頭。我又沒過，下次再來。`,
        );
        assert.equal((await write(t, [each(refrain.join(""))])).bodies.length, 3);
    });
});
