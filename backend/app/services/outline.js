import { countSpoken, LIMITS, MODES, outlineSchema } from "@youliao/contract";
import { z } from "zod";
import { renderPrompt } from "../prompts/index.js";
import { requireChinese } from "./model/ask.js";
import { resemblance } from "./text/matching.js";
import { tidy } from "./text/tidy.js";

/** The fewest and most sections that suit each length in minutes. */
const SECTION_RANGE = { 5: [3, 5], 10: [4, 7], 15: [5, 7], 20: [6, 8], 30: [7, 8] };

/** A must-cover point counts as placed when one section has this share of its wording. */
const PLACED = 0.5;

const askedShape = (mode, [fewest, most]) =>
    z.object({
        mode: z.enum(mode ? [mode] : MODES),
        modeReason: z.string(),
        forWhom: z.string(),
        takeaway: z.string(),
        claim: z.string(),
        sections: z
            .array(z.object({ heading: z.string(), points: z.array(z.string()).min(1).max(6) }))
            .min(fewest)
            .max(most),
    });

const sectionText = ({ heading, points }) => [heading, ...points].join("\n");

/** Adds each point that the model left out to the section nearest in wording, else mid-episode. */
const placeMustCover = (sections, points) => {
    const texts = sections.map(sectionText);
    for (const point of points) {
        const scores = texts.map((text) => resemblance(point, text));
        const best = Math.max(...scores);
        if (best >= PLACED) continue;
        const home = best > 0 ? scores.indexOf(best) : Math.floor(sections.length / 2);
        if (sections[home].points.length < LIMITS.points) sections[home].points.push(point);
    }
};

export const writeOutline = async ({ mode }, { ask, brief, signal }) => {
    const [fewest, most] = SECTION_RANGE[brief.minutes];
    const reply = await ask.json({
        name: "outline",
        messages: renderPrompt("outline", {
            brief,
            fewest,
            most,
            forced: mode && { [mode]: true },
        }),
        asked: askedShape(mode, [fewest, most]),
        accepted: outlineSchema,
        maxTokens: 3000,
        signal,
    });

    // Weak models copy the "…" of the prompt's sample, which is no line at all.
    const clean = (text) => (countSpoken(text) > 0 ? tidy(text, brief.toTraditional) : "");
    const sections = reply.sections.map(({ heading, points }) => ({
        heading: clean(heading) || brief.toTraditional(heading),
        points: points.map(clean).filter(Boolean),
    }));
    requireChinese([reply.claim, reply.takeaway, ...sections.map(sectionText)].join("\n"));
    placeMustCover(sections, brief.mustCover.map(brief.toTraditional));

    return {
        mode: mode ?? reply.mode,
        modeReason: clean(reply.modeReason),
        forWhom: clean(reply.forWhom),
        takeaway: clean(reply.takeaway),
        claim: clean(reply.claim),
        sections,
    };
};
