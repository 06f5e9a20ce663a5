import { MODES } from "@youliao/contract";
import { z } from "zod";
import { flag, historyOf, list, moment, text } from "./common";

const section = z.object({ heading: text, minutes: z.number().optional(), points: z.array(text) });

/** What an outline says, as the writer gets it. */
export const outlineContentShape = z.object({
    mode: z.enum(MODES),
    modeReason: text,
    forWhom: text,
    takeaway: text,
    claim: text,
    thread: text.optional(),
    sections: z.array(section),
});

const version = outlineContentShape.extend({
    modeSource: z.enum(["auto", "user"]),
    sections: z.array(section.extend({ id: text, order: z.int() })),
    /** Present when the material is too thin for the chosen length. */
    shortfall: text.optional(),
    /** The length and the amount of material that the outline was made for. */
    basis: z.object({ targetMinutes: z.number(), materialCount: z.int() }).optional(),
    /** Their answers are in the `answers` record. The section may have been removed. */
    questions: list(z.object({ question: text, sectionId: text.optional() })),
    generatedAt: moment,
});

export const outlineShape = version.extend({
    episodeId: text.optional(),
    isEdited: flag,
    history: historyOf(version),
});
