import assert from "node:assert/strict";
import { describe, test } from "node:test";
import fc from "fast-check";
import { avoidedTerms, findAvoided } from "../app/services/text/avoid.js";
import { createQuoteFinder } from "../app/services/text/matching.js";
import { splitSentences } from "../app/services/text/sentences.js";
import { createTidier, tidy } from "../app/services/text/tidy.js";
import { createConverter } from "../app/services/text/traditional.js";
import { seeded } from "./support/seeded.js";

const convert = createConverter();
const pieces = [
    ..."我們说话。！？，「」（）〔〕[]*#- \n😭a1𠮷",
    "（笑）",
    "**",
    "主持人：",
    "\r\n",
];
const messyText = fc.array(fc.constantFrom(...pieces), { maxLength: 60 }).map((p) => p.join(""));

describe("Taiwan text", () => {
    for (const [name, text, expected, hostText] of [
        ["Simplified output is converted", "我们后来发现", "我們後來發現"],
        [
            "context picks the character",
            "面馆老板说头发只剩一只手抓得住",
            "麵館老闆說頭髮只剩一隻手抓得住",
        ],
        ["台 is kept", "我们在台北买了一台车", "我們在台北買了一台車"],
        [
            "a stray character spares the names around it",
            "里長范先生今天對我們说話",
            "里長范先生今天對我們說話",
        ],
        ["a Simplified word of shared characters is caught", "然后我就哭了", "然後我就哭了"],
        [
            "typed names survive",
            "我们后来去后里见范秀满",
            "我們後來去后里見范秀滿",
            "后里 范秀滿阿姨",
        ],
        [
            "typed Simplified is not restored",
            "那间面馆后来关了",
            "那間麵館後來關了",
            "面馆老板后来借我们线",
        ],
        [
            "two words side by side are not a name",
            "这是他的面子问题",
            "這是他的面子問題",
            "好吃的麵",
        ],
    ]) {
        test(name, () => assert.equal(createConverter(hostText)(text), expected));
    }

    test("correct text is not over-converted", () => {
        for (const text of [
            "里長范先生在台北的交往對象",
            "南庄的涂老師是家裡的老么，茶几上有干貝。",
            "恁老母逐擺攏加討一塊豬皮啦 guá tsin siūnn lí ㄔ ㄈㄢˋ",
        ]) {
            assert.equal(convert(text), text);
        }
    });

    test("two correct words side by side are not taken for a Simplified one", () => {
        for (const text of [
            "那裡面包什麼？",
            "這個機制造就了他，也強制造林。",
            "鄰里面臨拆遷，在天后面前許願。",
            "我等于奶奶回來，主管才批准備案。",
        ]) {
            assert.equal(convert(text), text);
        }
        assert.equal(convert("台灣制造的面包"), "台灣製造的麵包");
    });

    test("converting keeps the length and is final", () => {
        const chinese = fc.string({ unit: fc.constantFrom(..."我们們后後里裡发現面馆台范。𠮷😭") });
        fc.assert(
            fc.property(chinese, (text) => {
                const converted = convert(text);
                assert.equal([...converted].length, [...text].length);
                assert.doesNotMatch(converted, /[们发馆]/);
            }),
            seeded,
        );
    });
});

describe("tidying", () => {
    test("markup and stage directions are not read aloud", () => {
        const reply =
            "## 開場\r\n\r\n[音樂]\r\n**主持人：** 這是**重點**。（笑）真的😭。\r\n\r\n\r\n- 再來（停頓三秒）是第二件事。\n---\n（背景音樂淡出）";
        assert.equal(tidy(reply, convert), "這是重點。真的。\n\n再來是第二件事。");
    });

    test("list numbers, section labels and delivery cues go, and a decimal stays", () => {
        const reply = "【第一段：開場】\n1.先量。*嘆氣*（壓低聲音）**音樂**很吵。\n3.5小時就夠。";
        assert.equal(tidy(reply, convert), "先量。音樂很吵。\n3.5小時就夠。");
    });

    test("placeholders, real asides and sums stay", () => {
        const text =
            "手機收進鍋子（沒開火）。她笑了（我笑不出來）。〔你的例子：那天幾點？誰在場？〕3*4是12。";
        assert.equal(tidy(text, convert), text);
    });

    test("a placeholder in other brackets gets the right ones", () => {
        assert.equal(tidy("像是【你的例子：那次看房】。", convert), "像是〔你的例子：那次看房〕。");
    });

    test("a repeated heading goes, and a sentence that says the same stays", () => {
        assert.equal(tidy("【先量再說】\n先量再說。", convert, "先量再說"), "先量再說。");
    });

    test("sentences join back to the text", () => {
        const joinsBack = (text) => splitSentences(text).join("") === text;
        fc.assert(fc.property(messyText, joinsBack), seeded);
    });

    test("a stream tidies to the same text however it is cut", () => {
        fc.assert(
            fc.property(messyText, fc.integer({ min: 1, max: 7 }), (text, size) => {
                const tidier = createTidier(convert);
                const chunks = text.match(new RegExp(`[^]{1,${size}}`, "gu")) ?? [];
                const streamed = chunks.map((chunk) => tidier.push(chunk)).join("") + tidier.end();
                assert.equal(streamed, tidy(text, convert));
            }),
            seeded,
        );
    });
});

describe("quotes", () => {
    const { find } = createQuoteFinder("她說：「那筆錢，我又沒有要用。」我聽完就傻了。");

    test("a quote comes back as the script has it", () => {
        assert.equal(find("那笔钱,我又没有要用"), "那筆錢，我又沒有要用");
        assert.equal(find("她說……我聽完就傻了"), "我聽完就傻了");
    });

    test("a quote that is not there is not found", () => {
        for (const quote of ["那筆錢我明天要用", "", "。"]) assert.equal(find(quote), undefined);
    });

    test("whatever is found occurs word for word", () => {
        const occurs = (text, quote) => text.includes(createQuoteFinder(text).find(quote) ?? "");
        const quote = fc.string({ unit: fc.constantFrom(..."我們说說，a1𠮷"), maxLength: 4 });
        fc.assert(fc.property(messyText, quote, occurs), seeded);
    });
});

describe("the avoid field", () => {
    test("a term is found in any script or case, but not across a pause", () => {
        const found = findAvoided(["政治", "充电宝", "iphone"], "做行政，治療靠充電寶和 iPhone。");
        assert.deepEqual(found, ["充電寶", "iPhone"]);
    });

    for (const [avoid, terms] of [
        ["不要報明牌 0050跟台積電都別提. 不要講財富自由 聽了很煩", ["0050", "台積電", "財富自由"]],
        [
            "不要說 久病床前無孝子、百善孝為先這種話。\r\n不談卡路里",
            ["久病床前無孝子", "百善孝為先", "卡路里"],
        ],
        ["用台灣的說法 不要充電寶/出租車", ["充電寶", "出租車"]],
        ["不要用「視頻」，要用「影片」", ["視頻"]],
        ["政治、宗教", ["政治", "宗教"]],
        ["不要講太快，不要說教，別忘了提「預備金」", []],
        ["前公司跟主管都不要指名 品牌都不用提", []],
        ["", []],
    ]) {
        test(`${JSON.stringify(avoid)} rules out ${terms.length} terms`, () =>
            assert.deepEqual(avoidedTerms(avoid), terms));
    }
});
