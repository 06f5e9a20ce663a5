import { countSpoken, splitPlaceholders } from "@youliao/contract";
import { avoidedTerms, findAvoided } from "../text/avoid.js";
import { createQuoteFinder, gramsOf, shareOf } from "../text/matching.js";
import { splitSentences } from "../text/sentences.js";

/** Words that are nearly never Taiwan usage. Longer lists misfire on real speech. */
const MAINLAND_WORDS = {
    視頻: "影片",
    音頻: "音檔",
    軟件: "軟體",
    硬件: "硬體",
    信息: "訊息",
    網絡上: "網路上",
    互聯網: "網路",
    屏幕: "螢幕",
    鼠標: "滑鼠",
    短信: "簡訊",
    服務器: "伺服器",
    打印: "列印",
    出租車: "計程車",
    公交車: "公車",
    充電寶: "行動電源",
};

const CLICHE =
    /在這個.{0,8}的時代|不可或缺|總而言之|讓我們一起|俗話說|相信很多人|沒有標準答案|適合自己的方式|持之以恆|舒適圈|更好的自己|最好的安排|你並不孤單|希望今天的分享|深入探討|留給準備好的人/g;

const BORROWED_AUTHORITY =
    /(研究|調查|統計|專家|科學家|心理學家?|學者)(?:也|都|已經|還|早就)?(?:顯示|指出|發現|表明|證實|證明|告訴我們)|根據.{0,12}?(研究|調查|統計)/;

/** A sentence this long, this much of which came earlier, is retold rather than called back to. */
const RETOLD = { minLength: 18, share: 0.8, gram: 4 };

const spokenPart = (body) =>
    splitPlaceholders(body)
        .map((run) => (run.isPlaceholder ? "\n" : run.text))
        .join("");

/** What code can see for itself in each section, placeholders aside. */
export const gatherEvidence = (script, brief) => {
    const avoided = avoidedTerms(brief.avoid);
    const material = gramsOf(brief.experience, RETOLD.gram);
    const earlier = new Set();

    return script.sections.map(({ body }) => {
        const spoken = spokenPart(body);
        const sentences = splitSentences(spoken).map((sentence) => sentence.trim());
        const grams = gramsOf(spoken, RETOLD.gram);
        const findSpoken = createQuoteFinder(spoken);
        const isRetold = (sentence) =>
            countSpoken(sentence) >= RETOLD.minLength &&
            shareOf(gramsOf(sentence, RETOLD.gram), earlier) >= RETOLD.share;
        const borrowsAuthority = (sentence) => {
            const source = sentence.match(BORROWED_AUTHORITY)?.slice(1).find(Boolean);
            return source && !brief.hostText.includes(source);
        };

        const evidence = {
            sentences: sentences.filter(Boolean),
            findSpoken,
            avoided: findAvoided(avoided, spoken),
            cliches: [...new Set(spoken.match(CLICHE))],
            authorities: sentences.filter(borrowsAuthority),
            retold: sentences.find(isRetold),
            isMostlyRetold: shareOf(grams, earlier) >= 0.5,
            usesMaterial: [...grams].filter((gram) => material.has(gram)).length >= 8,
            mainlandWords: Object.entries(MAINLAND_WORDS).filter(([word]) => spoken.includes(word)),
        };
        for (const gram of grams) earlier.add(gram);
        return evidence;
    });
};
