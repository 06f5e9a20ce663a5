import { dropDirections, dropStarredDirections, mendPlaceholders } from "./brackets.js";

const COUNT = "[\\d一二兩三四五六七八九十百千,]{2,6} ?字[^我。]{0,12}";
const LENGTH = `(?:(?:字數|本段|全文)[^我，。]{0,8}?${COUNT}|字數[：:] ?約? ?\\d+)`;

/** A mark counts as Markdown only in a pair, so 按*字鍵 and A* keep their stars. */
const INLINE = [
    [/(?<!\*)(\*{2,3})(?![\s*])([^*]+)\1(?!\*)|(?<!\w)__([^_]+)__(?!\w)/g, "$2$3"],
    [/(?<![\p{L}\p{N}*])\*([\p{L}\p{N}][\p{L}\p{N} ]*)\*(?!\*)/gu, "$1"],
    [/(?<!\*)\*([（([【][^*]+[）)\]】])\*(?!\*)/g, "$1"],
    [/<\/?(?:br|p|b|i|em|strong|material)(?: name="[^"]*"| ?\/)?>/gi, ""],
    [/(?<![\d~])~{2,}|`|\r/g, ""],
    [
        new RegExp(
            `(?<=(?:^|[。！？!?])[」』”]{0,3} ?)[（([【](?:${LENGTH}|(?:以上)?(?:大?約|共) ?${COUNT})[）)\\]】]$`,
        ),
        "",
    ],
];
const NOT_TEXT = [
    [new RegExp(`^(?=.*[：:約共])${LENGTH}$`), ""],
    [/^(?:```.*|[-*_=—]{3,}|-{3,} ?\p{L}{1,4}[ -]*)$/u, ""],
    [/^希望這(?:段|份|個版本).{0,8}符合[你您]的[需要]求.*/, ""],
];
export const MARKDOWN_LINK = /\[([^[\]]+)\]\((https?:[^()]*)\)/g;

const SECTION = "第 ?[\\d一二三四五六七八九十]{1,2} ?段";

/** What a model says to whoever asked, before it starts and after it ends. It names the task. */
const ASSENT = "(?:好的?|當然(?:可以)?|沒問題)[，,。！!]";
const WORK = "(?:逐字稿|口播稿|講稿|腳本|節目筆記)";
const ORDER = `${SECTION}|[改重][寫好]後?|修改後|(?:[為幫][你您]|根據.{1,8}?)撰?寫`;
const TASK = `(?:(?:${ORDER}|[這本]一?[段集]|完整)(?:「[^」]*」)?的? ?)`;
const PREAMBLE = new RegExp(
    `^(?:${ASSENT}\\s?){0,2}(?:以下[是為]|下面是|這是|我[來會]?寫)我?(?=[^：:]*(?:${WORK}|${ORDER}))` +
        `(?:${TASK}{1,3}(?:${WORK}|內容|版本)?|${WORK})(?:內容)?(?:（[^）]*）)?(?:[：:]|(?<=以下.*)。)`,
);
const AFTERWORD = new RegExp(`^以上就?[是為]${TASK}{0,3}${WORK}[。！!]?$`);
const ONLY_ASSENT = new RegExp(`^${ASSENT}$`);

const SCRIPT_LINE = [
    [/^#{1,6}\s[^。！？!?]*$/, ""],
    [
        new RegExp(
            `^\\*\\*${SECTION}(?:[：:｜ ][^*。]*)?\\*\\*$|^【${SECTION}(?:[：:｜ ][^】]*)?】`,
        ),
        "",
    ],
    [/^(?:#{1,6}\s|>(?![\d_<]| \d)|[-*+]\s(?![號字]?鍵)|[•・●]|\d{1,2}[.)](?!\d))/, ""],
    [
        /^(?:[【[](?:主持人|旁白)[】\]][：:]?|(?:主持人|旁白|host) ?(?:[（(].{1,10}?[）)])?[：:](?!「))/i,
        "",
    ],
    [AFTERWORD, ""],
];

export const mayLeadToPreamble = (sentence) => ONLY_ASSENT.test(sentence.trim());
export const dropPreamble = (sentence) => sentence.replace(PREAMBLE, "");

export const applyRules = (text, rules) =>
    rules.reduce((result, [pattern, by]) => result.replace(pattern, by), text);

/** Takes out Markdown, tags and a model's remarks on its own work. */
export const stripMarkup = (sentence, startsLine) =>
    applyRules(sentence, startsLine ? [...NOT_TEXT, ...INLINE] : INLINE);

/** Takes out of one sentence what is certainly not speech. */
export const keepSpeech = (sentence, startsLine) => {
    const unlabelled = startsLine ? applyRules(sentence, SCRIPT_LINE) : sentence;
    const text = unlabelled.replace(MARKDOWN_LINK, "$1");
    const spoken = mendPlaceholders(
        dropDirections(stripMarkup(dropStarredDirections(text), startsLine)),
    );
    return spoken !== sentence && /^[\s。，]*$/.test(spoken) ? "" : spoken;
};
