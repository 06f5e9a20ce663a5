import { z } from "zod";
import { flawsFor } from "./flaws.js";

// The editor's reply. Quotes come before judgments, so that the model finds its evidence first, and
// all that the score needs comes before the line edits, so that the verdict does not wait for them.

export const MOST_EDITS = 16;
const MOST_FAULTS = 8;

const CREDITS = ["scene", "number", "method"];
const CLEARANCES = ["restated", "sum", "idiom", "supposed"];

const text = z.string();
const answers = z.object({
    best: text,
    has: z.array(z.enum(CREDITS)).max(CREDITS.length),
    anyHost: z.boolean(),
    padding: z.enum(["none", "some", "most"]),
});
const coverage = z.object({ section: z.int(), quote: text });
const fault = (kind) => z.object({ section: z.int(), kind, quote: text });
const edit = (kind, aside) =>
    z.object({
        section: z.int(),
        kind,
        find: text,
        replace: text,
        source: aside,
        why: aside,
        ask: aside,
    });

/** A list that keeps the items that fit, since one bad line edit is no reason to lose a verdict. */
const fitting = (item) =>
    z
        .array(z.unknown())
        .transform((items) => items.flatMap((one) => item.safeParse(one).data ?? []));

/** The shape that is `asked` for, and the one that is `accepted` as soon as it holds a verdict. */
export const checklistShape = (sectionCount, numberCount, brief) => {
    const flaws = flawsFor(brief);
    const kind = z.enum(flaws);
    const faultKind = z.enum(flaws.filter((name) => name !== "unused"));
    const mustCover = brief.mustCover.length > 0 && {
        mustCover: z.array(coverage).length(brief.mustCover.length),
    };
    const clearances = (ids) => z.object(Object.fromEntries(CLEARANCES.map((why) => [why, ids])));

    return {
        asked: z.object({
            sections: z.array(answers).length(sectionCount),
            ...mustCover,
            faults: z.array(fault(faultKind)).max(MOST_FAULTS),
            ...(numberCount > 0 && { cleared: clearances(z.array(z.int()).max(numberCount)) }),
            edits: z.array(edit(kind, text)).max(MOST_EDITS),
        }),
        accepted: z.object({
            sections: z
                .array(answers.extend({ has: fitting(z.enum(CREDITS)) }))
                .length(sectionCount),
            ...mustCover,
            faults: fitting(fault(faultKind)),
            cleared: clearances(z.array(z.int()).catch([])).catch({}),
            edits: fitting(edit(kind, text.catch(""))).catch([]),
        }),
    };
};
