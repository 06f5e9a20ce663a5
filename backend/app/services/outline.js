import {
    countSpoken,
    LIMITS,
    minutesToRead,
    MODES,
    outlineSchema,
    usualSponsorPlace,
} from "@youliao/contract";
import { z } from "zod";
import { RelayError } from "../errors.js";
import { renderPrompt } from "../prompts/index.js";
import { followJson } from "./growingJson.js";
import { requireChinese } from "./model/ask.js";
import { createQuoteFinder } from "./text/matching.js";
import { memoize } from "./text/memoize.js";
import { tidy } from "./text/tidy.js";

/** The fewest and most sections that suit each length in minutes. */
const SECTION_RANGE = { 5: [3, 5], 10: [4, 7], 15: [5, 7], 20: [6, 8], 30: [7, 8] };

const LINES = ["modeReason", "forWhom", "takeaway", "claim", "thread"];
const eachLine = (valueOf) => Object.fromEntries(LINES.map((name) => [name, valueOf(name)]));

/** A model that is held to this cannot copy the "…" of the prompt's sample as a line. */
const SHORTEST_LINE = 6;

const placement = z.object({ section: z.int(), quote: z.string() });
const question = z.object({ section: z.int(), question: z.string() });
const section = z.object({ heading: z.string(), minutes: z.number(), points: z.array(z.string()) });

const askedShape = (mode, [fewest, most], { mustCover }) =>
    z.object({
        mode: z.enum(mode ? [mode] : MODES),
        ...eachLine(() => z.string().min(SHORTEST_LINE)),
        sections: z
            .array(section.extend({ points: section.shape.points.min(1).max(8) }))
            .min(fewest)
            .max(most),
        ...(mustCover.length > 0 && { mustCover: z.array(placement).length(mustCover.length) }),
        shortfall: z.string(),
        questions: z.array(question).max(LIMITS.questions),
    });

/** Reads a whole or a growing reply. What the spec requires is checked once it has been tidied. */
const replyShape = z.object({
    mode: z.enum(MODES),
    ...eachLine(() => z.string().catch("")),
    sections: z
        .array(
            section.extend({
                minutes: outlineSchema.shape.sections.element.shape.minutes.catch(undefined),
            }),
        )
        .default([]),
    mustCover: z.array(placement).catch([]),
    shortfall: z.string().catch(""),
    questions: z.array(question).catch([]),
});

/** Weak models copy the "…" of the prompt's sample, which is no line at all. */
const clean = (text, brief) => (countSpoken(text) > 0 ? tidy(text, brief.toTraditional) : "");

/** Makes a function from a reply to its outline. Each line is tidied once, however often it recurs. */
const createTidying = (brief) => {
    const once = memoize((text) => clean(text, brief));
    return (reply) => ({
        mode: reply.mode,
        ...eachLine((name) => once(reply[name]) || undefined),
        sections: reply.sections.map(({ heading, minutes, points }) => ({
            heading: once(heading) || brief.toTraditional(heading),
            minutes,
            points: points.map(once).filter(Boolean),
        })),
    });
};

const sectionText = ({ heading, points }) => [heading, ...points].join("\n");

const indexOfSection = (number, sections) =>
    sections[number - 1] ? number - 1 : Math.floor(sections.length / 2);

/**
 * A point is placed when the outline has it word for word, or when the model shows a real quote
 * that is no other point's. Others are added.
 */
const placeMustCover = (sections, placements, brief) => {
    const { findWhole } = createQuoteFinder(sections.map(sectionText).join("\n"));
    const shown = brief.mustCover.map((point, index) => {
        const { section: number, quote = "" } = placements[index] ?? {};
        return { point, number, own: findWhole(point), found: findWhole(quote) };
    });
    const claimed = shown.flatMap(({ own, found = own }) => (own ? [own, found] : []));
    for (const { point, number, found } of shown.filter(({ own }) => !own)) {
        const { points } = sections[indexOfSection(number, sections)];
        if (found && !claimed.some((other) => other.includes(found))) claimed.push(found);
        else if (points.length < LIMITS.points) points.push(brief.toTraditional(point));
    }
};

const questionsIn = ({ questions, sections }, brief) =>
    questions
        .map((asked) => ({
            sectionIndex: indexOfSection(asked.section, sections),
            question: clean(asked.question, brief),
        }))
        .filter((asked) => asked.question)
        .slice(0, LIMITS.questions);

const sponsorPlaces = ([fewest, most]) =>
    Array.from({ length: most - fewest + 1 }, (_, more) => fewest + more)
        .map((count) => `共 ${count} 段就在第 ${usualSponsorPlace(count)} 段之後`)
        .join("，");

const countMaterial = ({ experience, notes, answers }) =>
    countSpoken([experience, ...notes, ...answers.map(({ answer }) => answer)].join("\n"));

export const writeOutline = async ({ mode }, { ask, brief, signal, emit }) => {
    const range = SECTION_RANGE[brief.minutes];
    const accepted = mode ? replyShape.extend({ mode: z.literal(mode) }) : replyShape;
    const tidied = createTidying(brief);
    const reply = await ask.json({
        name: "outline",
        messages: renderPrompt("outline", {
            brief,
            fewest: range[0],
            most: range[1],
            minutes: Math.round(minutesToRead(brief.charsToWrite) * 2) / 2,
            materialChars: countMaterial(brief),
            mustGoDeep: mode === "depth",
            mustGoBroad: mode === "breadth",
            sponsorPlaces: brief.sponsor && sponsorPlaces(range),
        }),
        asked: askedShape(mode, range, brief),
        accepted,
        maxTokens: 6000,
        signal,
        ...followJson("sections", (fields) => {
            const soFar = accepted.safeParse(fields).data;
            if (soFar?.modeReason) emit({ type: "outline", outline: tidied(soFar) });
        }),
    });

    const outline = tidied(reply);
    if (!outlineSchema.safeParse(outline).success) throw new RelayError("model_wrong_shape");
    const { claim, takeaway, sections } = outline;
    requireChinese([claim, takeaway, ...sections.map(sectionText)].join("\n"));
    placeMustCover(sections, reply.mustCover, brief);
    return {
        ...outline,
        shortfall: clean(reply.shortfall, brief) || undefined,
        questions: questionsIn(reply, brief),
    };
};
