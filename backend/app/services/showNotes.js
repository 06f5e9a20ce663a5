import { countTyped, LIMITS, splitPlaceholders } from "@youliao/contract";
import { RelayError } from "../errors.js";
import { renderPrompt } from "../prompts/index.js";
import { requireChinese } from "./model/ask.js";
import { avoidedTerms, findAvoided } from "./text/avoid.js";
import { splitSentences } from "./text/sentences.js";
import { tidy } from "./text/tidy.js";

const LINK =
    /(?:https?:\/\/|www\.)[!-'*-~]+|[\w.+-]*@[\w.-]{2,}|\b[\w.-]+\.(?:com|tw|org|net|io|me|fm|ly|ee|cc|co)\b(?:\/[!-'*-~]*)?/gi;
const TIMESTAMP = /[（([]?(?:\d{1,2}:)?\d{1,2}:\d{2}[）)\]]?[ \t]*[-–—|｜]?[ \t]*/g;
const BULLET = "‧ ";

/** Notes are published as they are, so a sentence that may not be said is dropped, not flagged. */
const keepPublishable = (notes, script, brief) => {
    const source = [brief.hostText, ...script.sections.map(({ body }) => body)].join("\n");
    const avoided = avoidedTerms(brief.avoid);
    const isPublishable = (sentence) =>
        (sentence.match(LINK) ?? []).every((link) => source.includes(link)) &&
        findAvoided(avoided, sentence).length === 0 &&
        !splitPlaceholders(sentence).some(({ isPlaceholder }) => isPlaceholder);
    const keepIfSourced = (stamp) => (source.includes(stamp.match(/[\d:]+/)[0]) ? stamp : "");
    return splitSentences(notes).filter(isPublishable).join("").replace(TIMESTAMP, keepIfSourced);
};

export const writeShowNotes = async ({ script }, { ask, brief, signal }) => {
    const reply = await ask.text({
        messages: renderPrompt("showNotes", { brief, script }),
        maxTokens: 1500,
        signal,
    });
    // Unlike a script, notes keep their list items, under a mark that tidying leaves alone.
    const listed = reply.replace(/^[ \t]*(?:[-*+][ \t]+|[•・●][ \t]*)/gm, BULLET);
    const body = tidy(keepPublishable(listed, script, brief), brief.toTraditional);
    requireChinese(body);
    if (countTyped(body) >= LIMITS.showNotes) throw new RelayError("model_wrong_shape");
    return { body };
};
