import assert from "node:assert/strict";
import { test } from "node:test";
import { applyLineEdit } from "@youliao/contract";
import { check, SCENES } from "./support/checking.js";
import { brief, scriptOf, startRelay } from "./support/relay.js";
import { sampleChecklist } from "./support/sampleReplies.js";

const BODY = `${SCENES[0]}所以說，這就是父愛。好。好。`;
const edit = (find, replace, more) => ({
    section: 1,
    kind: "explained",
    find,
    replace,
    source: "",
    why: "不用解释",
    ask: "",
    ...more,
});
const CUT = edit("所以說,這就是父愛。", "");

test("an edit has the script's own words, and takes the place of its fault", async (t) => {
    const faults = [{ section: 1, kind: "feeling", quote: "這就是父愛" }];
    const { passages } = await check(t, [BODY], { faults, edits: [CUT] });
    assert.deepEqual(passages, [
        {
            sectionIndex: 0,
            kind: "invented",
            quote: "所以說，這就是父愛。",
            replacement: "",
            reason: "不用解釋",
            question: "",
        },
    ]);
    assert.equal(applyLineEdit(BODY, passages[0]), `${SCENES[0]}好。好。`);
});

test("words that are both invented and to be avoided are shown as a breach", async (t) => {
    const faults = ["invented", "avoid"].map((kind) => ({ section: 1, kind, quote: "這就是父愛" }));
    assert.deepEqual((await check(t, [BODY], { faults, edits: [CUT] })).found, ["avoid 0"]);
});

test("a fault that an edit leaves standing stays listed", async (t) => {
    const faults = [{ section: 1, kind: "invented", quote: "踢踢輪胎" }];
    const edits = [edit("繞著車子走，踢踢輪胎", "踢踢輪胎")];
    assert.deepEqual((await check(t, [BODY], { faults, edits })).found, [
        "invented 0",
        "repeated 0",
    ]);
});

test("an unused detail comes in with its source", async (t) => {
    const replace = "叫我打開後車廂。那時候我的活存只剩三萬二，還躲在公司廁所按賣出。";
    const source = "躲在公司廁所按賣出 活存只剩三萬二";
    const edits = [edit("叫我打開後車廂。", replace, { kind: "unused", source })];
    assert.equal((await check(t, [BODY], { edits })).passages[0].replacement, replace);
});

const STORY = "那天晚上他在廚房哭了很久，跟我說他年輕的時候也賠光過。";
for (const [name, proposal] of [
    ["whose quote is not there", edit("我媽繞著車子跑", "")],
    ["whose quote is there twice", edit("好。", "")],
    ["whose quote is only part there", edit("所以說……父愛如山", "")],
    ["that changes nothing", edit("踢踢輪胎", "踢踢輪胎")],
    ["that brings in a number", edit("踢踢輪胎", "踢了十七下輪胎")],
    ["that brings in a story with no source", edit("這就是父愛。", STORY)],
    ["whose source is made up", edit("這就是父愛。", "他哭了。", { source: "我爸哭了" })],
    ["whose source is about something else", edit("這就是父愛。", STORY, { source: "活存" })],
    ["of an unknown shape", { find: 3 }],
]) {
    test(`an edit ${name} is not offered`, async (t) => {
        const { passes, found } = await check(t, [BODY], { edits: [proposal] });
        assert.deepEqual([passes, found], [true, []]);
    });
}

test("an edit that touches an earlier one is not offered", async (t) => {
    const { passages } = await check(t, [BODY], { edits: [CUT, edit("後車廂。所以說", "後車廂")] });
    assert.equal(passages.length, 1);
});

test("the verdict comes before the edits, and outlives a reply that breaks among them", async (t) => {
    const reply = (call) => ({
        text: sampleChecklist(call, { edits: [CUT, edit("踢踢輪胎", "")] }).slice(0, -20),
        finishReason: null,
    });
    const relay = await startRelay(t, { reply, pace: { firstTokenMs: 0, tokensPerSecond: 300 } });
    const events = await relay.events("/bland", { ...brief, script: scriptOf(BODY) });
    const verdicts = events.filter(({ type }) => type === "verdict").map((event) => event.check);

    assert.deepEqual(verdicts[0], { score: 10, passages: [], notes: [] });
    assert.equal(verdicts.at(-1).passages.length, 1);
    assert.deepEqual(events.at(-1), { type: "done", result: verdicts.at(-1) });
});
