import { clipText, countSpoken } from "@youliao/contract";
import { gramsOf, shareOf } from "../text/matching.js";
import { splitSentences } from "../text/sentences.js";

/** Words that are nearly never Taiwan usage. Longer lists misfire on real speech. */
const MAINLAND_WORDS =
    /視頻|音頻|軟件|硬件|信息|網絡上|互聯網|屏幕|鼠標|短信|服務器|打印|出租車|公交車|充電寶/g;

/** A sentence this long, this much of which came earlier, is retold rather than called back to. */
const RETOLD = { minLength: 18, share: 0.8, gram: 4, shown: 30 };

/** What code notices in each section. It decides nothing: the model reads it in context. */
export const findHints = (sections) => {
    const earlier = new Set();
    return sections.flatMap(({ index, body }) => {
        const isRetold = (sentence) =>
            countSpoken(sentence) >= RETOLD.minLength &&
            shareOf(gramsOf(sentence, RETOLD.gram), earlier) >= RETOLD.share;
        const retold = splitSentences(body).find(isRetold) ?? "";
        for (const gram of gramsOf(body, RETOLD.gram)) earlier.add(gram);
        return [
            { what: "前面講過", quote: clipText(retold, RETOLD.shown) },
            { what: "可能是中國用語", quote: [...new Set(body.match(MAINLAND_WORDS))].join("、") },
        ]
            .filter(({ quote }) => quote)
            .map((hint) => ({ ...hint, number: index + 1 }));
    });
};
