import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { NOTHING_ARRIVED, readEvent } from "@youliao/contract";
import { brief, scriptOf, startRelay } from "./support/relay.js";
import { readCases } from "./support/textCases.js";

const INTRO = "這一集聊我在最低點全部賣掉的那一天，給還沒遇過大跌的你。";
const notesOf = (...lines) => [INTRO, ...lines].join("\n");
const marked = (...lines) => `--- 1\n${notesOf(...lines)}`;
const isJudging = ({ prompt }) => prompt.includes('{"breaches"');
const jobOf = ({ script = "我全賣了。", ...background } = {}) => ({
    title: brief.title,
    background,
    script: scriptOf(script),
});

/** Runs the call on a model that gives the drafts and the lists of breaches in turn. */
const run = async (t, drafts, { breaches = [[]], ...given } = {}) => {
    const next = (replies) => (replies.length > 1 ? replies.shift() : replies[0]);
    const reply = (call) =>
        isJudging(call) ? JSON.stringify({ breaches: next(breaches) }) : next(drafts);
    const { events: send, calls } = await startRelay(t, { reply });
    const events = await send("/shownotes", jobOf(given));
    const { texts, ending } = events.reduce(readEvent, NOTHING_ARRIVED);
    if (ending.result) assert.equal(texts[0], ending.result.body, "the stream adds up to the body");
    return { ...ending, events, calls };
};

test("every show notes text case comes out right", async (t) => {
    for (const { script, avoid, reply, expected } of readCases("show-notes")) {
        const breaches = [avoid === "不要提宏達" ? ["宏達"] : []];
        const { result } = await run(t, [marked(reply)], { script, avoid, breaches });
        assert.equal(result.body, notesOf(expected).trim(), reply);
        assert.equal(result.heldBack?.length, expected ? undefined : 1, reply);
    }
});

test("the prompt has the host's voice, audience and avoid rule", async (t) => {
    const { calls } = await run(t, [marked()], brief.background);
    for (const field of ["hostPersona", "audience", "avoid"]) {
        assert.ok(calls[0].prompt.includes(brief.background[field]), field);
    }
});

test("true text stays whole, in one call when there is no avoid rule", async (t) => {
    const lines = [
        "・粉水比 1:15 怎麼抓",
        "・22:00 打烊以後（你的店也是）",
        "・9:16 直式影片與 Node.js、A* 的評等（笑）👍",
        "・【暫停】跟[結束]兩個鍵",
        "文章在https://www.Blog.example.com/ep1/，IG 是 @amy_talk，來信 hi@example.com。",
    ];
    const script = "晚上十點打烊。按[結束]。寫在blog.example.com/ep1。";
    const signOff = "IG搜尋 amy_talk，或寫信到ｈｉ＠example.com";
    const { result, calls } = await run(t, [marked(...lines)], { script, signOff });
    assert.deepEqual([result, calls.length], [{ body: notesOf(...lines) }, 1]);
});

test("Markdown, chatter, Simplified and chapter marks are tidied", async (t) => {
    const reply = `好的，以下是節目筆記：\n${INTRO}\n\n## **这一集**聊到\n- 00:45 躲在廁所\n* [文章](https://example.com/a)\n（字數：約60字）`;
    const { result } = await run(t, [reply], { script: "在 example.com/a" });
    assert.equal(result.body, notesOf("\n這一集聊到\n・躲在廁所\n・文章 https://example.com/a"));
});

test("a refusal or a loop is an error, not notes", async (t) => {
    for (const reply of ["很抱歉，我沒辦法寫這一段內容。", marked("這集聊賣股票。".repeat(33))])
        assert.equal((await run(t, [reply])).error.code, "model_hollow", reply);
});

describe("a line that must not be published", () => {
    test("is written again, and the host sees no trace of it", async (t) => {
        const drafts = [marked("・影片在youtu.be/abc"), marked("・那支影片")];
        const { result, calls } = await run(t, drafts);
        assert.deepEqual(result, { body: notesOf("・那支影片") });
        assert.match(calls[1].prompt, /・影片在youtu.be\/abc\n→ .*連結/);
    });

    test("is held back whole if it fails again", async (t) => {
        const bad = [
            "先聽這集。再填表單：forms.gle/x1。",
            "・更多在 example.com/ep",
            "・追蹤 @someone_else",
            "・那天花了【你的例子：多少（稅後）】",
            "・歡迎收聽{節目名稱}",
            "・報名（請填入日期）",
            "・訂閱＜頻道連結＞",
        ];
        const script = "在 example.com/ep1";
        const { result, calls } = await run(t, [marked(...bad, "・預備金")], { script });
        assert.equal(result.body, notesOf("・預備金"));
        assert.deepEqual(
            result.heldBack.map(({ line }) => line),
            bad,
        );
        assert.equal(calls.length, 2);
    });

    test("is held back from the first draft if the second breaks", async (t) => {
        const drafts = [
            marked("・pse.is/a"),
            { text: "--- 1\n寫到。一半", finishReason: "length" },
        ];
        const { result } = await run(t, drafts);
        assert.deepEqual([result.body, result.heldBack.length], [INTRO, 1]);
    });

    test("is an error when it is all there is", async (t) => {
        const { error } = await run(t, [`--- 1\n${INTRO}都放在 pse.is/a`]);
        assert.equal(error.code, "model_wrong_shape");
    });
});

describe("an avoid rule", () => {
    const avoid = "可以提鴻海，不要提廣達";
    const draft = marked("・在鴻海的日子", "・離開廣達那天");

    test("holds back the line that the model quotes", async (t) => {
        const { result } = await run(t, [draft], { avoid, breaches: [["离开广达"]] });
        assert.deepEqual(result, {
            body: notesOf("・在鴻海的日子"),
            heldBack: [{ line: "・離開廣達那天", reason: "提到你要避開的內容：離開廣達" }],
        });
    });

    test("is not broken by a quote that the notes do not have", async (t) => {
        const { result, calls } = await run(t, [draft], { avoid, breaches: [["在華碩", ""]] });
        assert.deepEqual([result.heldBack, calls.length], [undefined, 2]);
    });
});

describe("the stream", () => {
    test("shows the first sentence while the model is still writing", async (t) => {
        const reply = () => ({ text: marked("・還在"), hang: true });
        const headers = { accept: "application/x-ndjson" };
        const response = await (
            await startRelay(t, { reply })
        ).send("/shownotes", jobOf(), { headers });
        let seen = "";
        for await (const text of response.body.pipeThrough(new TextDecoderStream())) {
            if ((seen += text).includes(INTRO)) break;
        }
        assert.ok(seen.includes(INTRO));
    });

    test("never shows reasoning that has only a closing tag", async (t) => {
        const point = "・同事賠得比我多，卻問我要不要加滷蛋";
        for (const answer of [marked(point), notesOf(point)]) {
            const { result, events } = await run(t, [`先想一想。要怎麼寫。\n</think>\n${answer}`]);
            assert.equal(result.body, notesOf(point));
            assert.doesNotMatch(JSON.stringify(events), /想一想|think/);
        }
    });

    test("stops at 4,000 characters with an error, and cuts nothing", async (t) => {
        const lines = Array.from({ length: 400 }, (_, at) => `・第${at}個很長的重點`);
        const { error } = await run(t, [marked(...lines)]);
        assert.equal(error.code, "model_wrong_shape");
    });
});
