import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createNumberCheck, findNumbers } from "../app/services/text/numbers.js";
import { seeded } from "./support/seeded.js";

const valuesIn = (text) => findNumbers(text).map(({ value }) => value);
const unsourced = (hostText, text) => createNumberCheck(hostText)(text).map(({ quote }) => quote);

for (const [value, ...spellings] of [
    [
        32000,
        "三萬二",
        "3萬2",
        "３２０００",
        "32,000",
        "３２，０００",
        "三萬兩千",
        "3.2萬",
        "三點二萬",
        "32k",
        "3万2千",
        "3 萬2",
    ],
    [23000, "2萬3,000", "兩萬三"],
    [20200, "兩萬零兩百", "2萬零200"],
    [105, "一百零五"],
    [250, "兩百五", "二百五十"],
    [199, "一九九", "一百九十九"],
    [15, "十五"],
    [150000, "十五萬"],
    [12000000, "一千兩百萬", "1200萬"],
    [2024, "二〇二四"],
    [73, "七成三", "73%", "百分之七十三", "七十三趴"],
    [3.5, "3.5小時", "三個半小時", "三點五小時"],
]) {
    test(`${spellings.join(" = ")}`, () => {
        for (const spelling of spellings) assert.deepEqual(valuesIn(spelling), [value], spelling);
    });
}

test("ordinary words and small counts are not numbers to confirm", () => {
    const text =
        "我們一起來，十分感謝。萬一下雨，千萬別急，一點一點來。老百姓有三個重點、兩三次機會，一成不變。";
    assert.deepEqual(unsourced("", text), []);
});

test("a number that the host gave passes in any spelling, and a wrong one does not", () => {
    const host = "帳面-87000 活存剩３２０００ 做了9年 23:41";
    assert.deepEqual(unsourced(host, "賠八萬七，剩3萬2，做了九年，晚上十一點四十一分。"), []);
    assert.deepEqual(unsourced(host, "賠八萬多。"), []);
    assert.deepEqual(unsourced(host, "賠九萬多，做了八年，有七成的人。"), [
        "九萬多",
        "八年",
        "七成",
    ]);
});

test("the host's shorthand passes in either reading", () => {
    const host = "2024.8.15 花1.5w買了 65W 的充電器";
    assert.deepEqual(unsourced(host, "2024年八月十五號，花一萬五，六十五瓦。"), []);
});

const spell = (value) => {
    const group = (part) =>
        Array.from(String(part).padStart(4, "0"), (digit, at) =>
            digit === "0" ? "零" : "零一二三四五六七八九"[digit] + ["千", "百", "十", ""][at],
        ).join("");
    const high = Math.floor(value / 1e4);
    const text = (high ? `${group(high).replace(/零+$/, "")}萬` : "") + group(value % 1e4);
    return text.replace(/零+/g, "零").replace(/^零|零$/g, "");
};

test("any whole number reads the same in digits, full-width digits and Chinese", () => {
    fc.assert(
        fc.property(fc.integer({ min: 1, max: 99_999_999 }), (value) => {
            const fullWidth = String(value).replace(
                /\d/g,
                (digit) => "０１２３４５６７８９"[digit],
            );
            for (const text of [value.toLocaleString("en"), fullWidth, spell(value)]) {
                assert.deepEqual(valuesIn(`花了${text}塊`), [value], text);
            }
        }),
        seeded,
    );
});

test("any run of numerals gives real values, quoted word for word", () => {
    const numerals = fc.string({ unit: fc.constantFrom(..."一兩零十百萬點成半1０.,k 多😭") });
    fc.assert(
        fc.property(numerals, (text) =>
            findNumbers(text).every(({ quote, value }) => text.includes(quote) && value >= 0),
        ),
        { ...seeded, numRuns: 3000 },
    );
});
