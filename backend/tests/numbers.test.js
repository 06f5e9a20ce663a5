import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createNumberCheck, createValueCheck, findNumbers } from "../app/services/text/numbers.js";
import { seeded } from "./support/seeded.js";
import { readCases } from "./support/textCases.js";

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
    [3.5, "3.5小時", "三個半小時", "三點五小時", "三歲半"],
    [22000, "22K", "二十二K", "2.2w"],
    [8.5, "8:30", "８：３０", "八點半"],
    [50, "一半", "五成", "二分之一"],
]) {
    test(`${spellings.join(" = ")}`, () => {
        for (const spelling of spellings) assert.deepEqual(valuesIn(spelling), [value], spelling);
    });
}

test("bare small counts, and numerals that count nothing, are not candidates", () => {
    const text =
        "我們一起來，十分感謝。萬一下雨，那一年好一點，一點一點來。老百姓有三件事、兩三次機會，第二點是一個人。";
    assert.deepEqual(unsourced("", text), []);
});

test("every stated quantity is a candidate, quoted whole", () => {
    const quotes =
        "百萬 三分之二 幾十萬 十幾萬 三十多萬 上千人 兩歲 三折 二十四小時 十年 十公斤 半年 一年半 " +
        "兩個月 三個禮拜 八成 千分之三 一倍 １２．５％ 五天 兩三百塊 15家";
    for (const quote of quotes.split(" ")) assert.deepEqual(unsourced("", `是${quote}。`), [quote]);
});

test("the host's number passes in any spelling of the same value and unit", () => {
    const host = "帳面-87000 活存剩３２０００ 做了9年 漲35% 瘦5kg 3个月 100多萬 2024.8.15 打85折";
    const text =
        "賠八萬七，剩三萬兩千塊，三萬二根本不夠。九年，三成五，五公斤，三個月，一百多萬，八五折。";
    assert.deepEqual(unsourced(host, text), []);
});

test("another unit, or a rounding, is not the host's number", () => {
    const host = "我35歲，養了3隻貓，花十分鐘，賠了十幾萬，剩87300";
    for (const quote of ["百分之三十五", "三十五元", "三年", "十公斤", "幾十萬", "八萬多"]) {
        assert.deepEqual(unsourced(host, `有${quote}。`), [quote]);
    }
});

test("compared by value alone, only a new value is listed", () => {
    assert.deepEqual(createValueCheck("我35歲，剩32000")("三十五年，三萬二，一個人，兩年。"), [
        { quote: "兩年", value: 2 },
    ]);
});

test("each text case that must be listed is a candidate, unless only its verb is wrong", () => {
    const missed = readCases("numbers").filter(
        ({ host, sentence, listed }) => listed && unsourced(host, sentence).length === 0,
    );
    assert.deepEqual(missed, [{ host: "賺了5萬", sentence: "賠了五萬。", listed: true }]);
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
    const numerals = fc.string({
        unit: fc.constantFrom(..."一兩零十百萬點成半分之幾上年1０.,:k 多😭"),
    });
    fc.assert(
        fc.property(numerals, (text) =>
            findNumbers(text).every(({ quote, value }) => text.includes(quote) && value >= 0),
        ),
        { ...seeded, numRuns: 3000 },
    );
});
