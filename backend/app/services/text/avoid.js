import { createQuoteFinder } from "./matching.js";

const FORBIDS =
    "(?:不要|不能|不可以?|不准|不想|不必|不用|請勿|避免|禁止|別|勿|不(?=[說講提談聊]))再?";
const SAYING = "(?:提到|提及|講到|說到|談到|聊到|出現|說|講|提|談|聊|叫[它他她])";
const FILLER = /(?:這[種類些個句].*|之類.*|等等.*|的[事話詞字].*|[喔哦啦吧耶])$/;

const BEFORE_TERMS = new RegExp(`${FORBIDS}(?:${SAYING}(.+)|(.+[/、].+))`);
const AFTER_TERMS = new RegExp(`^(.+?)(?:都|也|一律|千萬)?${FORBIDS}${SAYING}?$`);
const QUOTED = /[「『“"]([^」』”"]+)[」』”"]/g;
/** 不要提品牌 rules out brands, not the word "brand". */
const KIND_OF_WORD =
    /^(?:品牌|牌子|名字|[本真姓人地店]名|數字|金額|價[格錢]|術語|英文|髒話|細節|道理)$/;
const IS_SENTENCE = /[不別勿要請用改避禁]|可以/;

/** 不要講太快 is about manner, and 不要叫她「小米」以外的名字 allows what it quotes. */
const isTerm = (term) =>
    /^(?![太得的成])[^\s].+/u.test(term) && term.length <= 24 && !KIND_OF_WORD.test(term);
const ALLOWS = /以外|除了|改[成用說叫]|換成|忘[了記]|漏|只[說講提]/;

const termsIn = (clause, isBareList) => {
    if (ALLOWS.test(clause)) return [];
    const quoted = Array.from(clause.matchAll(QUOTED), (match) => match[1]);
    if (quoted.length > 0) return isBareList || new RegExp(FORBIDS).test(clause) ? quoted : [];
    const match = clause.match(BEFORE_TERMS) ?? clause.match(AFTER_TERMS);
    const list = isBareList ? clause : (match?.[1] ?? match?.[2] ?? "");
    return list.replace(FILLER, "").split(/[、/]|(?<=..)[跟或](?=..)/);
};

/**
 * The words that the avoid field plainly rules out, as in 不要講財富自由 or 0050跟台積電都別提.
 * Rules that need understanding, such as "don't name my manager", are left to the model.
 */
export const avoidedTerms = (avoid = "") => {
    const isBareList = !IS_SENTENCE.test(avoid.replace(QUOTED, ""));
    const clauses = avoid
        .replace(/(?<=[說講提談聊]) +| +(?=[都也][不別])/g, "")
        .split(/[\r\n。；;！!]|[，,](?![^「]*」)|\.(?!\d)|(?<![A-Za-z]) | (?![A-Za-z])/);
    const terms = clauses.flatMap((clause) => termsIn(clause, isBareList));
    return [...new Set(terms.map((term) => term.trim()).filter(isTerm))];
};

/** The terms that the text says, as it spells them. 行政，治療 does not say 政治. */
export const findAvoided = (terms, text) =>
    terms
        .map(createQuoteFinder(text).find)
        .filter((quote) => quote && !/[，。、！？\n]/.test(quote));
