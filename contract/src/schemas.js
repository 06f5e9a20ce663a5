import { z } from "zod";
import { countTyped, isFilled } from "./counting.js";
import { LIMITS, MODES, TARGET_MINUTES } from "./limits.js";

/** A broken text rule is a custom issue whose `params` are `{rule: "blank" | "tooLong", max?}`. */
const BLANK = { message: "must not be blank", params: { rule: "blank" } };
const tooLong = (max) => ({
    message: `must be at most ${max} characters`,
    params: { rule: "tooLong", max },
});

const text = (max) =>
    z
        .string()
        .refine((value) => countTyped(value) <= max, tooLong(max))
        .meta({ maxLength: max });
const filledText = (max) =>
    text(max).refine(isFilled, BLANK).meta({ minLength: 1, maxLength: max });

const mode = z.enum(MODES);
const sectionIndex = z
    .int()
    .min(0)
    .max(LIMITS.maxSections - 1);

export const titleSchema = filledText(LIMITS.title);

export const backgroundSchema = z
    .object({
        audience: text(LIMITS.field),
        stance: text(LIMITS.field),
        experience: text(LIMITS.field),
        mustCover: z.array(text(LIMITS.mustCoverItem)).max(LIMITS.mustCoverItems),
        avoid: text(LIMITS.field),
        hostPersona: text(LIMITS.field),
        targetMinutes: z.literal(TARGET_MINUTES),
    })
    .partial();

export const outlineSchema = z.object({
    mode,
    modeReason: text(LIMITS.outlineLine),
    forWhom: filledText(LIMITS.outlineLine),
    takeaway: filledText(LIMITS.outlineLine),
    claim: filledText(LIMITS.outlineLine),
    sections: z
        .array(
            z.object({
                heading: filledText(LIMITS.heading),
                points: z.array(text(LIMITS.point)).max(LIMITS.points),
            }),
        )
        .min(LIMITS.minSections)
        .max(LIMITS.maxSections),
});

const scriptSection = z.object({ heading: text(LIMITS.heading), body: z.string() });

/** A script whose sections may all have been emptied, as when one is about to be regenerated. */
const editedScript = z.object({
    sections: z
        .array(scriptSection)
        .min(1)
        .max(LIMITS.maxSections)
        .refine(
            (sections) => countTyped(sections.map(({ body }) => body).join("")) <= LIMITS.script,
            tooLong(LIMITS.script),
        ),
});

export const scriptSchema = editedScript.refine(
    ({ sections }) => sections.some(({ body }) => isFilled(body)),
    { ...BLANK, path: ["sections"] },
);

const passage = z.object({
    sectionIndex,
    quote: text(LIMITS.passageText).describe(
        "Occurs word for word in the section. Empty when the fault is something missing.",
    ),
    reason: text(LIMITS.passageText),
    question: text(LIMITS.passageText).describe("Asks the host for the detail that would fix it."),
    kind: z
        .enum(["generic", "invented", "avoid", "missing", "repeated", "wording"])
        .optional()
        .describe("What is wrong. Without it, the passage counts as generic."),
});
const passages = z.array(passage).max(LIMITS.passages);

const notes = z.array(
    z.object({
        kind: z.string().describe("`unsourced-number`: in neither the title nor the background."),
        sectionIndex,
        quote: z.string(),
    }),
);

const episodeBrief = { title: titleSchema, background: backgroundSchema.optional() };

const pointsAtSection = ({ script, feedback = [] }) =>
    feedback.every((item) => item.sectionIndex < (script?.sections.length ?? 0));

export const outlineRequest = z.object({ ...episodeBrief, mode: mode.optional() });

export const scriptRequest = z
    .object({
        ...episodeBrief,
        outline: outlineSchema,
        script: scriptSchema.optional().describe("With `feedback`: the draft to rewrite."),
        feedback: passages.optional(),
    })
    .refine(pointsAtSection, { path: ["feedback"], message: "must point at sections of script" });

export const sectionRequest = z
    .object({
        ...episodeBrief,
        outline: outlineSchema,
        script: editedScript,
        index: sectionIndex,
        feedback: passages.optional(),
    })
    .refine(({ script, index }) => index < script.sections.length, {
        path: ["index"],
        message: "must point at a section of script",
    });

export const sectionReply = scriptSection.extend({
    body: filledText(LIMITS.script),
    notes: notes.optional().describe("What to confirm in the new text."),
});

export const blandRequest = z.object({
    script: scriptSchema,
    title: titleSchema.optional(),
    background: backgroundSchema.optional().describe("Without it, sourcing is not judged."),
});

export const blandReply = z.object({
    score: z.number().min(0).max(10),
    passages,
    notes: notes.default([]),
});

export const showNotesRequest = z.object({ ...episodeBrief, script: scriptSchema });
export const showNotesReply = z.object({ body: filledText(LIMITS.showNotes) });

export const healthReply = z.object({ status: z.literal("ok"), standIn: z.boolean() });
export const errorReply = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

/** One line of a streamed reply. The `text` lines of one index join to that section's body. */
export const streamLine = z.discriminatedUnion("type", [
    z.object({ type: z.literal("text"), index: sectionIndex, text: z.string() }),
    z.object({ type: z.literal("done"), result: z.unknown() }),
    errorReply.extend({ type: z.literal("error") }),
]);
