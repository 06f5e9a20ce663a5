import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { NOTHING_ARRIVED, readEvent } from "@youliao/contract";
import fc from "fast-check";
import { createMarkReader } from "../app/services/script/marks.js";
import { scriptJob, startRelay } from "./support/relay.js";
import { sampleBody, sampleOutline, sampleScript, sectionsAsked } from "./support/sampleReplies.js";
import { seeded } from "./support/seeded.js";

const WHOLE = [1, 2, 3].map(sampleBody);
const marked = (...numbers) => numbers.map((n) => `--- ${n}\n${sampleBody(n)}\n`).join("");

/** Asks for a script from a model that gives `replies` in turn, and sample replies after them. */
const write = async (t, replies, { request, pace } = {}) => {
    const reply = (call) => {
        const next = replies.shift();
        return typeof next === "function" ? next(call) : next;
    };
    const relay = await startRelay(t, { reply, pace });
    const events = await relay.events("/script", { ...scriptJob, ...request });
    const { texts, whole, ending } = events.reduce(readEvent, NOTHING_ARRIVED);
    const bodies = ending.result?.sections.map(({ body }) => body);
    if (bodies) whole.forEach((index) => assert.equal(texts[index], bodies[index]));
    const asked = relay.calls.map(({ prompt }) => sectionsAsked(prompt));
    return { events, texts, whole, bodies, code: ending.error?.code, asked, calls: relay.calls };
};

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

describe("section marks", () => {
    const read = (chunks) => {
        let seen = "";
        const reader = createMarkReader({
            onMark: (index) => (seen += `<${index}>`),
            onText: (text) => (seen += text),
        });
        chunks.forEach(reader.push);
        reader.end();
        return seen;
    };

    test("they are read as models dress them, and speech is not one", () => {
        const reply = "**--- 第 1 段 ---**\r\n甲\n---１２：標題\n-5 度\n——3 個月後\n---\n## --- 3";
        assert.equal(read([reply]), "<0>甲\n<11>標題\n-5 度\n——3 個月後\n---\n<2>");
    });

    test("a year after a rule is not one", () => {
        assert.equal(read(["--- 2020 年"]), "--- 2020 年");
    });

    test("they are read the same however the stream is cut", () => {
        const piece = fc.constantFrom("---", "-", " ", "\n", "\r\n", "1", "2", "段", "*", "話。");
        fc.assert(
            fc.property(fc.array(piece, { maxLength: 40 }), (pieces) => {
                const reply = pieces.join("");
                return read(pieces) === read([reply]) && read([...reply]) === read([reply]);
            }),
            seeded,
        );
    });
});
