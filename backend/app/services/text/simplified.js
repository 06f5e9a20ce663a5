import { Converter } from "opencc-js/cn2t";
import { Converter as ReverseConverter } from "opencc-js/t2cn";
import { remembering } from "./remembering.js";

export const cnToTw = Converter({ from: "cn", to: "tw" });
const twToCn = ReverseConverter({ from: "t", to: "cn" });

const big5 = new TextDecoder("big5");
const BIG5_LEVEL_1 = new Set(
    Array.from({ length: 0xc67f - 0xa440 }, (_, offset) => 0xa440 + offset).map((code) =>
        big5.decode(Uint8Array.of(code >> 8, code & 0xff)),
    ),
);

/** In Big5 level 1, yet nearly always Simplified. `TAIWAN_WORDS` holds the exceptions. */
const COMMON_BUT_SIMPLIFIED = "儿几么尸丰扑并虫听坏帘挂涌荐愿";
const TAIWAN_WORDS = /茶几|几淨|老么|么[兒女子弟妹]|三丰|丰[采姿]|尸位/g;

/** Outside Big5 level 1, yet in everyday use in Taiwan, as in 南庄 and the surname 涂. */
const RARE_BUT_TAIWANESE = "庄涂厘沄棱痹熏睾蔘膻覈齶跖";

/**
 * Simplified spellings made only of characters that Traditional also has. Each leaves out the
 * places where its characters belong to two words, as in 裡面包著 and 機制造成.
 */
const SIMPLIFIED_WORDS = new RegExp(
    [
        /[然以之最]后(?![里羿])/,
        /(?<![皇王太母天影歌視蟻蜂])后[來面悔]/,
        /[這哪]里(?![長民])/,
        /(?<![公英海鄰村故鄉千萬])里面/,
        /[由對終關等屬至]于(?!先生|小姐|太太|老師|奶奶|爺爺|阿姨|右任)/,
        /干嘛/,
        /(?<![裡裏外上下前後方表全正反背側對封頁畫介層地路桌見])面[包條](?![括含件約款列])/,
        /(?<![批核獲照不])准備/,
        /(?<![控強限機體法管編抵壓節克牽自專])制造/,
    ]
        .map(({ source }) => source)
        .join("|"),
    "g",
);

const isHan = (char) => /\p{Script=Han}/u.test(char);

const isSimplifiedOnly = remembering(
    (char) =>
        COMMON_BUT_SIMPLIFIED.includes(char) ||
        (isHan(char) &&
            !BIG5_LEVEL_1.has(char) &&
            !RARE_BUT_TAIWANESE.includes(char) &&
            cnToTw(char) !== char),
);

/** The Simplified form of one character. */
export const simplify = remembering((char) => (isHan(char) ? twToCn(char) : char));

/** For each code point of the text, whether it is certainly Simplified. */
export const markSimplified = (text) => {
    const masked = text
        .replace(TAIWAN_WORDS, (word) => "-".repeat(word.length))
        .replace(SIMPLIFIED_WORDS, (word) => word.replace(/[后里于干面准制]/g, "这"));
    return Array.from(masked, isSimplifiedOnly);
};

export const countSimplified = (text) => markSimplified(text).filter(Boolean).length;
