const DIGITS = {
    零: 0,
    〇: 0,
    一: 1,
    二: 2,
    兩: 2,
    两: 2,
    三: 3,
    四: 4,
    五: 5,
    六: 6,
    七: 7,
    八: 8,
    九: 9,
};
const UNITS = { 十: 10, 百: 100, 千: 1e3, k: 1e3, K: 1e3, 萬: 1e4, 万: 1e4, 億: 1e8, 亿: 1e8 };

const DIGIT = `[${Object.keys(DIGITS).join("")}]`;
const ARABIC = "\\d+(?:,\\d{3}(?!\\d))*(?:\\.\\d+)?";
const UNIT = "[十百千萬万億亿]";
/** 點 is a decimal point in 三點五小時, and an hour in 三點五十 or 三點五分. */
const DECIMALS = `[點点]${DIGIT}+(?!${DIGIT}|[十分])`;
const GROUP = `(?:${ARABIC}|${DIGIT}+)`;
const NUMERAL = `(?:${GROUP}|十)(?:\\s?${UNIT}+${GROUP}?|(?<=十)${DIGIT}|(?<=零)${ARABIC})*(?:${DECIMALS}${UNIT}*)?(?:(?<=\\d)[kK](?![A-Za-z]))?`;

/** After a small number, these make it a claim of fact rather than a count such as 三個重點. */
const FACT_MEASURE = "年(?!級)|歲|個月|倍|%|％|趴|公斤|元";
const OTHER_MEASURE = "小時|分鐘|秒|天|週|塊|次|個|張|人";
const NUMBER = new RegExp(
    `(?<percent>百分之)?(?<numeral>${NUMERAL})(?<tenths>成(?![功為長本員績熟])(?:${DIGIT}|\\d)?)?` +
        `(?<half>[個个]半|(?:年|小時|歲)半)?(?<rough>[多幾几餘來])?` +
        `(?:\\s?(?:(?<factMeasure>${FACT_MEASURE})|${OTHER_MEASURE}))?`,
    "g",
);

const ORDINARY_WORDS =
    /一成不變|一點一[點滴]|百分之一?百|一百八十度|十萬八千里|一五一十|三三兩兩|七七八八|五十步|八百年|十之八九|七十二變|三十六計|一二三四?|五四三|(?:24|二十四)小時|(?:365|三百六十五)天|7-11|(?<![一二兩三四五六七八九十百千\d])萬一/g;

const valueOfDigits = (text) => {
    const arabic = Array.from(text, (char) => DIGITS[char] ?? char).join("");
    return Number(arabic.replaceAll(",", "").replace(/[點点]/, "."));
};

const valueOf = (numeral) => {
    let [total, group, pending, lastUnit] = [0, 0, 0, 1];
    let shorthand = 1;
    for (const part of numeral.match(/[十百千萬万億亿kK]|[^十百千萬万億亿kK\s]+/g)) {
        const unit = UNITS[part];
        if (!unit) {
            // Two digit characters side by side are a range, as in 兩三百: take its upper end.
            const isRange = /^[一二兩两三四五六七八九]{2}$/.test(part);
            pending = valueOfDigits(isRange ? part[1] : part);
            // A lone last digit counts in the next unit down: 三萬二 is 32,000.
            shorthand = part.length === 1 && lastUnit > 1 ? lastUnit / 10 : 1;
            continue;
        }
        if (unit < 1e4) group += (pending || 1) * unit;
        else [total, group] = [total + (group + pending) * unit, 0];
        [pending, lastUnit] = [0, unit];
    }
    return Number((total + group + pending * shorthand).toPrecision(12));
};

const toHalfWidth = (text) =>
    text.replace(/[０-９]|(?<=[０-９])[．，](?=[０-９])/g, (char) => char.normalize("NFKC"));

/**
 * Finds numbers however they are written: 三萬二, 3萬2, ３２０００ and 32k all have one value.
 *
 * @returns {{quote: string, value: number, isRough: boolean, isSmallCount: boolean}[]}
 */
export const findNumbers = (text) => {
    const plain = toHalfWidth(text).replace(ORDINARY_WORDS, (word) => "-".repeat(word.length));
    return Array.from(plain.matchAll(NUMBER), ({ 0: match, index, groups }) => {
        const { percent, numeral, tenths, half, rough, factMeasure } = groups;
        const whole = valueOf(numeral) + (half ? 0.5 : 0);
        const value = tenths ? whole * 10 + valueOfDigits(tenths.slice(1)) : whole;
        const statesFact = Boolean(percent || factMeasure) && value > 2;
        return {
            quote: text.slice(index, index + match.length),
            value,
            isRough: Boolean(rough),
            isSmallCount: value <= 10 && Number.isInteger(value) && !statesFact && !tenths,
        };
    });
};

/** What a rough figure may be: 87,300 is 八萬七千多 and 八萬多. */
const roundedDown = (value) =>
    Array.from(String(Math.floor(value)), (_, places) => value - (value % 10 ** places));

/** The text with shorthand that has a second reading spelt out: 1.5w, and the date 2024.8.15. */
const speltOut = (text) =>
    toHalfWidth(text)
        .replace(/(?<=\d)w(?![a-z])/gi, "萬")
        .replace(/\d{3,4}\.\d\d?\.\d\d?/g, (date) => date.replaceAll(".", "/"));

/** Makes a function that lists a text's numbers that the host never gave, small counts aside. */
export const createNumberCheck = (hostText) => {
    const clockHours = Array.from(toHalfWidth(hostText).matchAll(/(\d\d)[:：]\d\d/g));
    const exact = new Set([
        ...[hostText, speltOut(hostText)].flatMap(findNumbers).map(({ value }) => value),
        ...clockHours.map(([, hour]) => hour % 12 || 12),
    ]);
    const rough = new Set([...exact, ...[...exact].flatMap(roundedDown)]);
    return (text) =>
        findNumbers(text).filter(
            ({ value, isRough, isSmallCount }) =>
                !isSmallCount && !(isRough ? rough : exact).has(value),
        );
};
