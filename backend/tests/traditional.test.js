import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createConverter } from "../app/services/text/traditional.js";
import { seeded } from "./support/seeded.js";

const convert = createConverter();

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
    ["typed names survive", "我们后来去后里见范秀满", "我們後來去后里見范秀滿", "后里 范秀滿阿姨"],
    [
        "typed Simplified is not restored",
        "那间面馆后来关了",
        "那間麵館後來關了",
        "面馆老板后来借我们线",
    ],
    ["two words side by side are not a name", "这是他的面子问题", "這是他的面子問題", "好吃的麵"],
    ["a phrase does not cross a word", "被发现以后他学会了如何理发", "被發現以後他學會了如何理髮"],
    ["a phrase of whole words holds", "她的长发掉进一碗面", "她的長髮掉進一碗麵"],
    ["a borrowed character changes only its word", "郁婷和游先生去吃寿司", "郁婷和游先生去吃壽司"],
    ["a typed Japanese word stays", "郁婷和我去吃寿司", "郁婷和我去吃寿司", "郁婷愛吃寿司"],
    ["even in a Simplified sentence", "我们后来去了浅草", "我們後來去了浅草", "住在浅草"],
    ["Hokkien stays beside Simplified", "这个人說「這个好」", "這個人說「這个好」", "阿嬤說這个好"],
    ["a slip into Simplified converts", "郁婷覺得这个很好", "郁婷覺得這個很好", "郁婷覺得这个很好"],
    ["a Simplified line teaches nothing", "他来学画", "他來學畫", "我们都说，他来学画"],
    ["the host picks between two forms", "钟姊说话了", "鍾姊說話了", "鍾姊是店長"],
    ["a typed name does not reach into a word", "这次示范姊姊没来", "這次示範姊姊沒來", "范姊"],
    [
        "shared characters convert by their word",
        "下班后，吃完飯后，我心里想干嘛",
        "下班後，吃完飯後，我心裡想幹嘛",
    ],
    [
        "shared characters that the host slipped into",
        "然后我就哭了",
        "然後我就哭了",
        "然后我就哭了",
    ],
]) {
    test(name, () => assert.equal(createConverter(hostText)(text), expected));
}

test("correct text is not over-converted", () => {
    for (const text of [
        "里長范先生在台北的交往對象",
        "南庄的涂老師是家裡的老么，茶几上有干貝。",
        "球后從后里騎后豐鐵馬道到大里，再去八里、萬里和佳里，一共兩百公里。",
        "影后來了，從幾千里外去了后山崎。",
        "他干涉我的制度，若干人不准我當面對質，于美人也在。",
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
    const chinese = fc.string({
        unit: fc.constantFrom(..."我们們后後里裡发現面馆台范家然制造于干个浅。𠮷😭"),
    });
    fc.assert(
        fc.property(chinese, (text) => {
            const converted = convert(text);
            assert.equal([...converted].length, [...text].length);
            assert.doesNotMatch(converted, /[们发馆]/);
            assert.equal(convert(converted), converted);
        }),
        { ...seeded, numRuns: 2000 },
    );
});
