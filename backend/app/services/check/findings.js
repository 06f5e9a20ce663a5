import { createQuoteFinder, resemblance } from "../text/matching.js";

/** The relay's own words, for what code finds and where the model gave none in Chinese. */
const WORDS = {
    generic: {
        reason: "這一段換成任何主持人都能講，聽不到只屬於你的東西。",
        question: "這件事你自己遇過嗎？當時在哪裡、誰說了什麼？",
    },
    authority: {
        reason: "這裡搬出了研究或專家，但沒有說出處，你的背景裡也沒有。",
        question: "你手上有出處嗎？還是有一件親身遇到的事可以代替？",
    },
    invented: {
        reason: "這件事不在你給的背景裡。",
        question: "實際上發生了什麼事？",
    },
    avoid: {
        reason: "這是你說過要避開的內容。",
        question: "不提這個的話，你想怎麼稱呼或帶過？",
    },
    repeated: {
        reason: "前面的段落已經講過這件事了。",
        question: "這一段有沒有另一件事、另一個角度可以講？",
    },
};

const isChinese = (text) => /\p{Script=Han}/u.test(text);

const faultsOfModel = (section, answers, brief) => {
    const findQuote = createQuoteFinder(section.body);
    const say = (text, fallback) => (isChinese(text) ? brief.toTraditional(text) : fallback);
    return answers.faults
        .map(({ kind, quote, reason, question }) => ({
            kind,
            quote: findQuote(quote),
            reason: say(reason, WORDS[kind].reason),
            question: say(question, WORDS[kind].question),
        }))
        .filter(({ quote }) => quote);
};

const faultsOfCode = (evidence, brief) => [
    ...evidence.avoided.map((quote) => ({ kind: "avoid", quote, ...WORDS.avoid })),
    ...evidence.authorities.slice(0, 2).map((quote) => ({
        kind: brief.isSourced && brief.unsourcedNumbers(quote).length > 0 ? "invented" : "generic",
        quote,
        ...WORDS.authority,
    })),
    ...(evidence.retold ? [{ kind: "repeated", quote: evidence.retold, ...WORDS.repeated }] : []),
    ...evidence.mainlandWords.map(([quote, taiwanWord]) => ({
        kind: "wording",
        quote,
        reason: `台灣通常說「${taiwanWord}」。`,
        question: "你平常會怎麼說？",
    })),
];

/** A yes counts only with a real quote or the host's own words behind it. */
const countCredits = (answers, evidence) => {
    const best = evidence.findSpoken(answers.best);
    const isDecoration = best && evidence.authorities.some((sentence) => sentence.includes(best));
    if ((!best || isDecoration) && !evidence.usesMaterial) return 0;
    const numberMatters = answers.number && evidence.authorities.length === 0;
    return [answers.scene, numberMatters, answers.method].filter(Boolean).length;
};

const overlaps = (a, b) =>
    a.kind === b.kind && (a.quote.includes(b.quote) || b.quote.includes(a.quote));

/**
 * Weighs the model's answers for one section against the text and code's own evidence.
 *
 * @returns {{credits: number, faults: object[]}} No credits means that the section is generic.
 */
export const judgeSection = (section, answers, evidence, brief) => {
    // A placeholder is a question to the host: it can neither invent nor be bland.
    const faults = [...faultsOfModel(section, answers, brief), ...faultsOfCode(evidence, brief)]
        .filter(({ quote }) => evidence.findSpoken(quote))
        .filter((fault, at, all) => all.findIndex((other) => overlaps(fault, other)) === at);

    const isStale = evidence.isMostlyRetold || !answers.movesOn;
    const credits = answers.anyHost || isStale ? 0 : countCredits(answers, evidence);
    if (credits === 0 && faults.every(({ kind }) => kind === "wording")) {
        const kind = isStale && !answers.anyHost ? "repeated" : "generic";
        const withCliche = (sentence) => evidence.cliches.some((word) => sentence.includes(word));
        const quote = evidence.sentences.find(withCliche) ?? evidence.sentences[0] ?? "";
        faults.push({ kind, quote, ...WORDS[kind] });
    }
    return { credits, faults };
};

/** Below this share of a point's wording, a claim that it was told needs a real quote. */
const ECHOED = 0.3;

/** The must-cover points that the script leaves out, each as a fault of the section it suits. */
export const findMissing = (script, coverage, brief) => {
    const whole = script.sections.map(({ body }) => body).join("\n");
    const findQuote = createQuoteFinder(whole);
    return brief.mustCover.flatMap((point, index) => {
        const { quote, section, told } = coverage[index];
        if (told && (findQuote(quote) || resemblance(point, whole) >= ECHOED)) return [];
        const named = script.sections[section - 1] ? section - 1 : script.sections.length - 1;
        return {
            kind: "missing",
            sectionIndex: named,
            quote: "",
            reason: `還沒講到你指定的重點：${brief.toTraditional(point)}`,
            question: "這一點你想怎麼講？有沒有一個例子或數字可以放進來？",
        };
    });
};
