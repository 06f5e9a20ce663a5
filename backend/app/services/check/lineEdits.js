import { countTyped, isApplicable, LIMITS } from "@youliao/contract";
import { createQuoteFinder, gramsOf } from "../text/matching.js";
import { createValueCheck } from "../text/numbers.js";
import { tidy } from "../text/tidy.js";
import { findingOf } from "./findings.js";
import { byGravity, FLAWS } from "./flaws.js";
import { locate, spokenPart } from "./sections.js";

/** New pairs of characters that an edit may bring in without a source: enough to mend a join. */
const FREE_WORDING = 16;

const isChinese = (text) => /\p{Script=Han}/u.test(text);

/** Quotes are found without the space around them, so only a new paragraph break is kept. */
const breakAddedBy = (find, replace) =>
    replace.endsWith("\n") && !find.endsWith("\n") ? "\n\n" : "";

const overlap = (a, b, sections) => {
    if (a.sectionIndex !== b.sectionIndex || !a.quote || !b.quote) return false;
    const [startA, startB] = [a, b].map(({ quote }) =>
        sections[a.sectionIndex].body.indexOf(quote),
    );
    const isInside = a.quote.includes(b.quote);
    return isInside || (startA < startB + b.quote.length && startB < startA + a.quote.length);
};

/** Makes a function that turns one of the model's edits into a finding, or refuses it. */
export const createEditCheck = (sections, brief) => {
    const material = createQuoteFinder(brief.hostText);
    const strayIn = createValueCheck(brief.hostText);

    /** It may bring in no number that the host never gave, and little wording without a source. */
    const addsNothing = (replacement, { body }, source) => {
        const spoken = spokenPart(replacement);
        if (strayIn(spoken).some((number) => !body.includes(number.quote))) return false;
        const backing = source ? material.find(source) : "";
        if (backing === undefined) return false;
        const known = gramsOf(`${body}${backing}`, 2);
        const fresh = [...gramsOf(spoken, 2)].filter((gram) => !known.has(gram));
        return fresh.length <= FREE_WORDING + (backing ? source.length : 0);
    };

    return ({ section: number, kind: flaw, find, replace, source, why, ask }) => {
        const found = locate(sections, number, (section) => section.findWhole(find));
        if (!found?.section.canHave(flaw, found.quote)) return undefined;
        const { section, quote } = found;
        const text = tidy(replace, brief.toTraditional);
        const replacement = text && text + breakAddedBy(find, replace);
        const isSound =
            isApplicable(section.body, { quote, replacement }) &&
            replacement !== quote &&
            [quote, replacement].every((side) => countTyped(side) <= LIMITS.passageText) &&
            addsNothing(replacement, section, source.trim());
        if (!isSound) return undefined;

        const say = (text, fallback) => (isChinese(text) ? brief.toTraditional(text) : fallback);
        return {
            ...findingOf(flaw, section, quote),
            replacement,
            reason: say(why, FLAWS[flaw].reason),
            question: say(ask, ""),
        };
    };
};

/**
 * Adds an edit in place of the faults that it covers, under the gravest kind among them. An edit
 * that touches an earlier one is left out, so that the host can apply any of them in any order.
 */
export const withEdit = (findings, edit, sections) => {
    const covered = findings.filter((finding) => overlap(edit, finding, sections));
    if (covered.some(({ replacement }) => replacement !== undefined)) return findings;
    const mended = covered.filter(({ quote }) => !edit.replacement.includes(quote));
    const [{ flaw, kind }] = [edit, ...mended].sort(byGravity);
    return [...findings.filter((finding) => !mended.includes(finding)), { ...edit, flaw, kind }];
};
