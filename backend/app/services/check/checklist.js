import { z } from "zod";
import { renderPrompt } from "../../prompts/index.js";

/** Quotes come first in each answer, so that the model finds its evidence before it judges. */
const checklistShape = (sectionCount, brief) => {
    const kinds = ["generic", "repeated", ...(brief.isSourced ? ["invented", "avoid"] : [])];
    const fault = (kind) =>
        z.object({ quote: z.string(), kind, reason: z.string(), question: z.string() });
    const answers = (faults) =>
        z.object({
            best: z.string(),
            faults,
            scene: z.boolean(),
            number: z.boolean(),
            method: z.boolean(),
            movesOn: z.boolean(),
            anyHost: z.boolean(),
        });
    const coverage = z.object({ quote: z.string(), section: z.number(), told: z.boolean() });
    const shape = (faults) =>
        z.object({
            sections: z.array(answers(faults)).length(sectionCount),
            ...(brief.mustCover.length > 0 && {
                mustCover: z.array(coverage).length(brief.mustCover.length),
            }),
        });

    return {
        asked: shape(z.array(fault(z.enum(kinds))).max(3)),
        accepted: shape(z.array(fault(z.string()))).transform((checklist) => {
            for (const section of checklist.sections) {
                section.faults = section.faults.filter(({ kind }) => kinds.includes(kind));
            }
            return checklist;
        }),
    };
};

const hintsFrom = (evidence, notes) =>
    evidence.flatMap(({ cliches }, index) => {
        const numbers = notes.filter((note) => note.sectionIndex === index).map((n) => n.quote);
        const hint = {
            number: index + 1,
            cliches: cliches.join("、"),
            numbers: numbers.join("、"),
        };
        return hint.cliches || hint.numbers ? [hint] : [];
    });

/** Has the model quote and answer yes or no for each section. It is never asked for a score. */
export const askChecklist = (script, evidence, notes, { ask, brief, signal }) => {
    const count = script.sections.length;
    return ask.json({
        name: "checklist",
        messages: renderPrompt("check", {
            brief,
            script,
            count,
            hints: hintsFrom(evidence, notes),
        }),
        ...checklistShape(count, brief),
        maxTokens: 600 * count + 100 * brief.mustCover.length,
        signal,
    });
};
