import { DIGIT, NUMERAL, readNumeral } from "./numerals.js";
import { simplify } from "./simplified.js";

/** Each entry is one unit's spellings. With one of these, even a small number states a fact. */
const MEASURES = (
    "%/％/趴 元/塊 年 歲 個月 月 天 號/日 週/周/星期/個星期/禮拜/個禮拜 小時/個小時/個鐘頭 分鐘 秒 點 " +
    "倍 折 度 樓 坪 公斤/kg 公里/km 公分/cm 公尺 公克/克 公升 毫升/ml 斤/台斤 美元/美金 日圓/日幣"
).split(" ");
const CLASSIFIERS = Array.from("個人位名家間次場張件本篇頁集台隻杯份筆封通題字步分");

const UNITS = new Map(
    [...MEASURES, ...CLASSIFIERS].flatMap((entry) =>
        `${entry}/${Array.from(entry, simplify).join("")}`
            .split("/")
            .map((spelling, _, [name]) => [spelling, { name, measures: MEASURES.includes(entry) }]),
    ),
);
const UNIT = [...UNITS.keys()].sort((a, b) => b.length - a.length).join("|");

const QUANTITY = new RegExp(
    "(?<hour>\\d\\d?)[:：](?<minute>\\d\\d)(?!\\d)|一半|" +
        `(?:(?=半個?[年月小鐘])|(?<about>[上破近數](?=[百千萬億]))?(?<numeral>${NUMERAL})` +
        `(?:分之(?<share>${NUMERAL})|(?<tenths>成(?:${DIGIT}|\\d)?))?)` +
        `(?<more>[多餘])?(?<half>[個个]?半)?(?: ?(?<unit>${UNIT}))?(?<halfAfter>(?<=[年歲點時])半)?`,
    "g",
);

const toHalfWidth = (text) =>
    text.replace(/[０-９]|(?<=[０-９])[．，](?=[０-９])/g, (char) => char.normalize("NFKC"));

/** 那一年, 好一點, 第三點, 百姓 and 萬一 hold a numeral but count nothing. */
const countsNothing = ({ numeral, about, more, unit, halfAfter }, before) =>
    (numeral === "一" && !halfAfter && /[這那每哪某同點点]/.test(before + unit)) ||
    (before === "第" && unit === "點") ||
    (/^[百千萬万億亿]一?$/.test(numeral) && !about && !more && !unit);

const readQuantity = (groups, before) => {
    const { hour, minute, about, numeral, share, tenths, more, half, halfAfter } = groups;
    if (hour) return { value: Number(hour) + minute / 60, unit: "點" };
    if (!numeral && !half) return { value: 50, unit: "%" };

    const { value: whole, isRough } = readNumeral(numeral ?? "0");
    const rough = isRough || about || more ? "about " : "";
    if (share) return { value: (100 * readNumeral(share).value) / (whole || 1), unit: "%" };
    if (tenths) {
        const value = whole * 10 + readNumeral(tenths[1] ?? "0").value;
        return { value, unit: `${rough}%` };
    }

    const value = whole + (half || halfAfter ? 0.5 : 0);
    const { name, measures } = UNITS.get(groups.unit) ?? {};
    const isSmallCount = value <= 10 && Number.isInteger(value) && !measures;
    if (isSmallCount || countsNothing(groups, before)) return undefined;
    // Thousands are money unless they say otherwise: 32000 is 三萬兩千塊.
    return { value, unit: rough + (name ?? (value >= 1000 ? "元" : "")) };
};

/**
 * Finds every stated quantity however it is written, apart from bare small counts such as 三件事.
 * It does not know an idiom from a fact.
 *
 * @returns {{quote: string, value: number, unit: string}[]}
 */
export const findNumbers = (text) => {
    const numbers = [];
    for (const { 0: match, index, groups } of toHalfWidth(text).matchAll(QUANTITY)) {
        const { value, unit } = readQuantity(groups, text[index - 1] ?? "") ?? {};
        if (value === undefined) continue;
        const quote = text.slice(index, index + match.length);
        numbers.push({ quote, value: Math.round(value * 1e6) / 1e6, unit });
    }
    return numbers;
};

const comparingBy = (keyOf) => (knownText) => {
    let known;
    return (text) =>
        findNumbers(text)
            .filter((number) => {
                known ??= new Set(findNumbers(knownText).map(keyOf));
                return !known.has(keyOf(number));
            })
            .map(({ quote, value }) => ({ quote, value }));
};

/**
 * Given the host's text, makes a function that lists a text's quantities that the host did not give
 * with the same unit. They are candidates: idioms, roundings and sums are for a model to clear.
 */
export const createNumberCheck = comparingBy(({ value, unit }) => `${value} ${unit}`);

/** The same by value alone: it lists the quantities whose value the known text does not have. */
export const createValueCheck = comparingBy(({ value }) => value);
