import { isFilled, splitPlaceholders } from "@youliao/contract";
import { createQuoteFinder } from "../text/matching.js";
import { UNTRUE } from "./flaws.js";

/** The text with a line break in place of each placeholder. */
export const spokenPart = (body) =>
    splitPlaceholders(body)
        .map((run) => (run.isPlaceholder ? "\n" : run.text))
        .join("");

/** A script's sections, each able to verify what the model says about it. */
export const readSections = (script) =>
    script.sections.map(({ body, hostText = "" }, index) => {
        const spoken = spokenPart(body);
        const [inBody, inSpoken, inOwn] = [body, spoken, hostText].map(createQuoteFinder);
        return {
            index,
            body,
            spoken,
            isEmpty: !isFilled(body),
            findWhole: inBody.findWhole,
            find: inBody.find,
            /** A placeholder is a question to the host: it can neither invent nor be bland. */
            findSpoken: (quote) => inBody.findWhole(inSpoken.find(quote) ?? ""),
            canHave: (flaw, quote) => !(UNTRUE.includes(flaw) && inOwn.findWhole(quote)),
        };
    });

/** Looks in the section that the model named, then in the others, since models miscount. */
export const locate = (sections, number, findIn) => {
    const named = sections.filter(({ index }) => index === number - 1);
    for (const section of new Set([...named, ...sections])) {
        const quote = findIn(section);
        if (quote) return { section, quote };
    }
    return undefined;
};
