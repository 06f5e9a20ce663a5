import { CONVERTED, SIMPLIFIED_FORMS } from "./dictionaries.js";

const charactersOf = (encoding, first, last) => {
    const decoder = new TextDecoder(encoding);
    const decode = (code) => decoder.decode(Uint8Array.of(code >> 8, code & 0xff));
    return new Set(Array.from({ length: last - first + 1 }, (_, offset) => decode(first + offset)));
};
const BIG5_LEVEL_1 = charactersOf("big5", 0xa440, 0xc67e);
const KANJI = charactersOf("euc-jp", 0xb0a1, 0xf4a6);

/** In Big5 level 1, yet nearly always Simplified. `TAIWAN_WORDS` holds the exceptions. */
const COMMON_BUT_SIMPLIFIED = "儿几么尸丰扑并虫听坏帘挂涌荐愿";
const TAIWAN_WORDS = /茶几|几淨|老么|么[兒女子弟妹]|三丰|丰[采姿]|尸位/g;

/** Outside Big5 level 1, yet in everyday use in Taiwan, as in 南庄 and the surname 涂. */
const RARE_BUT_TAIWANESE = "庄涂厘沄棱痹熏睾蔘膻覈齶跖";

const SIMPLIFIED = new Set([
    ...COMMON_BUT_SIMPLIFIED,
    ...CONVERTED.filter((char) => !BIG5_LEVEL_1.has(char) && !RARE_BUT_TAIWANESE.includes(char)),
]);

/** The Simplified form of one character. */
export const simplify = (char) => SIMPLIFIED_FORMS.get(char) ?? char;

/** Whether Taiwan Mandarin would write the character otherwise, wherever it stands. */
export const isSimplified = (char) => SIMPLIFIED.has(char);

/** 这 and 们 can only be Simplified Chinese. 浅, 温 and 个 may be Japanese, a name or Hokkien. */
export const isMainlandOnly = (char) =>
    isSimplified(char) && !KANJI.has(char) && !BIG5_LEVEL_1.has(char) && simplify(char) === char;

/** For each code point of the text, whether it is Simplified. */
export const markSimplified = (text) =>
    Array.from(
        text.replace(TAIWAN_WORDS, (word) => "-".repeat(word.length)),
        isSimplified,
    );

/** Whether text is written in Simplified, rather than having a stray or borrowed character. */
export const isMostlySimplified = (chars) =>
    chars.filter(isMainlandOnly).length > chars.filter((char) => simplify(char) !== char).length;
