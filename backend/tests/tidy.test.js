import assert from "node:assert/strict";
import { describe, test } from "node:test";
import fc from "fast-check";
import { splitSentences } from "../app/services/text/sentences.js";
import { createTidier, tidy } from "../app/services/text/tidy.js";
import { createConverter } from "../app/services/text/traditional.js";
import { seeded } from "./support/seeded.js";
import { readCases } from "./support/textCases.js";

const convert = createConverter();

test("every script text case comes out right", () => {
    const wrong = readCases("script-text")
        .map((row) => ({ ...row, got: tidy(row.reply, createConverter(row.host)) }))
        .filter(({ got, expected }) => got !== expected);
    assert.deepEqual(wrong, []);
});

describe("what is not speech goes", () => {
    for (const [reply, expected] of [
        [
            "## 開場\r\n\r\n[音樂]\r\n**主持人：** 這是**重點**。（笑）真的。\r\n\r\n\r\n- 再來（停頓三秒）是第二件事。\n---\n（背景音樂淡出）",
            "這是重點。真的。\n\n再來是第二件事。",
        ],
        [
            "【第一段：開場】\n1.先量。*嘆氣*（壓低聲音）**音樂**很吵。\n3.5小時就夠。",
            "先量。音樂很吵。\n3.5小時就夠。",
        ],
        ["他說**先停。再想**就好。", "他說先停。再想就好。"],
        ["（嘆了一口氣）算了（苦笑了一下）。", "算了。"],
        ["（喝了一口水）好。（敲了敲桌子）聽好，（深深吸了一口氣）開始。", "好。聽好，開始。"],
        ["**（笑）**真的*（停頓）*。", "真的。"],
        [
            "以下為根據你的素材寫的第一段：\n（笑）跟你說。[pause]好。\n（以上約 400 字）",
            "跟你說。好。",
        ],
        ["（叹了口气）我们走吧。", "我們走吧。"],
        ["[暫停]\n【音效：門鈴響起】誰啊？〔停頓〕沒人。（本段完）", "誰啊？沒人。"],
        ["好的，以下是第一段的逐字稿：\n\n那天下雨。\n\n（字數：約400字）", "那天下雨。"],
        ["好的！以下是改寫後的第 2 段：\n那天下雨。（約 380 字）", "那天下雨。"],
        ["当然可以。这是为你写的讲稿：那天下雨。\n字數：約四百字", "那天下雨。"],
        ["以下是這一集的完整逐字稿：\n那天下雨。\n\n以上是完整的逐字稿。", "那天下雨。"],
        ["以下是第三段的內容。\n那天下雨。\n\n希望這段符合你的需求！", "那天下雨。"],
    ]) {
        test(JSON.stringify(reply), () => assert.equal(tidy(reply, convert), expected));
    }

    test("a repeated heading goes, and a sentence that says the same stays", () => {
        assert.equal(tidy("【先量再說】\n先量再說。", convert, "先量再說"), "先量再說。");
    });
});

describe("honest text stays whole", () => {
    for (const text of [
        "手機收進鍋子（沒開火）。她笑了（我笑不出來）。〔你的例子：那天幾點？誰在場？〕",
        "A* 的評等",
        "* 號鍵在左下角。\n>_< 我只回了這個。",
        "先按*再按#，最後再按*。單價*數量*天數。王**的密碼是****。",
        "兩個鍵，【暫停】跟【結束】。【結束】在右邊，先點[音樂]再點【播放】。",
        "我念的系（音樂系）很小，症狀（咳嗽）沒好，那篇作文（約400字）也沒交。",
        "（這真的不好笑。）他只傳「（笑）」給我。（順帶一提）那天下雨。",
        "她回了❤️，我回👨‍👩‍👧。🙏是我媽最愛的貼圖。",
        "如果 a<b 而且 c>d，就填____。\n> 50 的才算，大概 3~~5 個。",
        "好的，我們開始。",
        "好。\n那天下雨。",
        "好的！",
        "以下是那通電話的逐字稿：\n喂？",
        "這是這集的內容：我怎麼把店收掉。",
        "好，以下是本集的內容：先講我媽。",
        "喂？\n以上是那通電話的逐字稿。\n以上就是這一集的內容。",
        "這是第一段婚姻教我的事：別借錢。",
        "第一段：那天早上",
        "主持人：「你幾歲？」我沒回答。",
        "全文只有三百字，我卻讀了一晚。",
        "word ".repeat(300).trim(),
    ]) {
        test(JSON.stringify(text.slice(0, 60)), () => assert.equal(tidy(text, convert), text));
    }
});

test("a placeholder gets its own brackets, whatever is inside or around it", () => {
    for (const [reply, expected] of [
        ["像是【你的例子：那次看房】。", "像是〔你的例子：那次看房〕。"],
        ["[你的例子：哪天（幾點？）？在哪？]好。", "〔你的例子：哪天（幾點？）？在哪？〕好。"],
        ["〔你的例子：月薪〔稅後〕多少〕", "〔你的例子：月薪（稅後）多少〕"],
        ["（像是(你的例子)那樣）", "（像是〔你的例子〕那樣）"],
    ]) {
        assert.equal(tidy(reply, convert), expected);
    }
});

describe("for any text", () => {
    const pieces = [
        ..."我們说话家里后。！？?，：「」（）〔〕[]【】*#->~` \n😭a1.𠮷",
        ...["（笑）", "笑", "音樂", "**", "主持人：", "\r\n", "你的例子：", "好的！", "<b>"],
        ...["以下是第一段：", "（約400字）", "---"],
    ];
    const messyText = fc
        .array(fc.constantFrom(...pieces), { maxLength: 40, size: "max" })
        .map((chosen) => chosen.join(""));
    const runs = { ...seeded, numRuns: 2000 };

    test("sentences join back to it", () => {
        const joinsBack = (text) => splitSentences(text).join("") === text;
        fc.assert(fc.property(messyText, joinsBack), runs);
    });

    test("tidying twice changes nothing more", () => {
        fc.assert(
            fc.property(messyText, (text) => {
                const once = tidy(text, convert);
                assert.equal(tidy(once, convert), once);
            }),
            runs,
        );
    });

    test("a stream tidies to the same however it is cut, even inside a character", () => {
        const endless = messyText.map((text) => text.replace(/[。！？?\n]/g, "").repeat(30));
        const texts = fc.oneof({ arbitrary: messyText, weight: 20 }, endless);
        fc.assert(
            fc.property(texts, fc.infiniteStream(fc.integer({ min: 1, max: 7 })), (text, sizes) => {
                const tidier = createTidier(convert);
                let streamed = "";
                for (let at = 0; at < text.length;) {
                    streamed += tidier.push(text.slice(at, (at += sizes.next().value)));
                }
                assert.equal(streamed + tidier.end(), tidy(text, convert));
            }),
            runs,
        );
    });
});
