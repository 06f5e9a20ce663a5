const DIGITS = {
    ...Object.fromEntries(Array.from("零一二三四五六七八九", (digit, value) => [digit, value])),
    〇: 0,
    兩: 2,
    两: 2,
    // "Some", as in 十幾萬 and 幾十萬, stands for the middle of its range.
    幾: 5,
    几: 5,
};
const POWERS = { 十: 10, 百: 100, 千: 1e3, k: 1e3, 萬: 1e4, 万: 1e4, w: 1e4, 億: 1e8, 亿: 1e8 };

export const DIGIT = "[零〇一二兩两三四五六七八九]";
const POWER = "[十百千萬万億亿]";
/** The dots of 2024.8.15 are not decimal points. */
const ARABIC = "\\d{1,15}(?:,\\d{3}(?!\\d)){0,4}(?:(?<!\\d\\.\\d\\d?)\\.\\d{1,6}(?!\\d|\\.\\d))?";
const GROUP = `(?:${ARABIC}|${DIGIT}{1,12}(?:(?<=零)${ARABIC})?|[幾几](?=${POWER})|(?<=十)[幾几])`;
/** 點 is a decimal point in 三點五小時, but not in 三點五十, 三點五分 or 一點一點. */
const DECIMALS = `[點点]${DIGIT}{1,6}(?!${DIGIT}|[十分點点])`;

/** The source of a pattern for one numeral. Every repeat is bounded, so matching is linear. */
export const NUMERAL =
    `(?:${GROUP}|(?=${POWER}))(?:(?:(?<=\\d) |[多餘](?=[萬万億亿]))?${POWER}${GROUP}?){0,8}` +
    `(?:${DECIMALS}${POWER}{0,2})?(?:[kKw](?![A-Za-z]))?`;

/** Two neighbouring digits are a range, as in 兩三百. */
const RANGE = /^(?:一[二兩两]|[二兩两]三|三四|四五|五六|六七|七八|八九)$/;

const valueOfDigits = (text) =>
    Number(text.replace(/[^\d.]/g, (char) => DIGITS[char] ?? (/[點点]/.test(char) ? "." : "")));

/** 三萬二, 3萬2 and 32k have one value. A range gives its upper end. */
export const readNumeral = (numeral) => {
    if (Number(numeral) >= 0) return { value: Number(numeral), isRough: false };
    let [total, group, pending, lastPower, shorthand] = [0, 0, 0, 1, 1];
    let isRough = /[幾几多餘]/.test(numeral);
    for (const part of numeral
        .toLowerCase()
        .match(/[十百千萬万億亿kw]|[^十百千萬万億亿kw 多餘]+/g)) {
        const power = POWERS[part];
        if (!power) {
            const isRange = RANGE.test(part);
            isRough ||= isRange;
            pending = valueOfDigits(isRange ? part[1] : part);
            // A lone last digit counts in the next power down: 三萬二 is 32,000.
            shorthand = part.length === 1 && lastPower > 1 ? lastPower / 10 : 1;
            continue;
        }
        if (power < 1e4 && part !== "k") group += (pending || 1) * power;
        else [total, group] = [total + (group + pending || 1) * power, 0];
        [pending, lastPower] = [0, power];
    }
    return { value: total + group + pending * shorthand || 0, isRough };
};
