import { z } from "zod";
import { countTyped, isFilled } from "./counting.js";
import { LIMITS, MODES, TARGET_MINUTES } from "./limits.js";

/** A broken text rule is a custom issue whose `params` are `{rule: "blank" | "tooLong", max?}`. */
const BLANK = { message: "must not be blank", params: { rule: "blank" } };
const tooLong = (max) => ({
    message: `must be at most ${max} characters`,
    params: { rule: "tooLong", max },
});

/** A character is two code units at most, so text far over its limit need not be counted. */
const fits = (value, max) => value.length <= 2 * max && countTyped(value) <= max;

const text = (max) =>
    z
        .string()
        .refine((value) => fits(value, max), tooLong(max))
        .meta({ maxLength: max });
const filledText = (max) =>
    text(max).refine(isFilled, BLANK).meta({ minLength: 1, maxLength: max });

/** A list whose texts share one limit. */
const sharing = (max, list, textOf) =>
    list.refine((items) => fits(items.map(textOf).join(""), max), tooLong(max));

const mode = z.enum(MODES);
const sectionIndex = z
    .int()
    .min(0)
    .max(LIMITS.scriptSections - 1);

export const titleSchema = filledText(LIMITS.title);

const answer = z.object({ question: text(LIMITS.passageText), answer: text(LIMITS.answer) });
const fixedLine = text(LIMITS.fixedLine).describe(
    "The caller places it word for word. The writer leaves room and does not repeat it.",
);

export const backgroundSchema = z
    .object({
        audience: text(LIMITS.field),
        stance: text(LIMITS.field),
        experience: text(LIMITS.field),
        mustCover: z.array(text(LIMITS.mustCoverItem)).max(LIMITS.mustCoverItems),
        avoid: text(LIMITS.field),
        hostPersona: text(LIMITS.field),
        targetMinutes: z.literal(TARGET_MINUTES),
        notes: sharing(LIMITS.notes, z.array(z.string()).max(LIMITS.noteItems), String),
        answers: sharing(
            LIMITS.answers,
            z.array(answer).max(LIMITS.answerItems),
            (item) => item.question + item.answer,
        ),
        opening: fixedLine,
        signOff: fixedLine,
        sponsor: fixedLine,
    })
    .partial();

export const outlineSchema = z.object({
    mode,
    modeReason: text(LIMITS.outlineLine),
    forWhom: filledText(LIMITS.outlineLine),
    takeaway: filledText(LIMITS.outlineLine),
    claim: filledText(LIMITS.outlineLine),
    thread: text(LIMITS.outlineLine).optional().describe("What the episode opens and closes on."),
    sections: z
        .array(
            z.object({
                heading: filledText(LIMITS.heading),
                minutes: z.number().positive().max(60).optional(),
                points: z.array(text(LIMITS.point)).max(LIMITS.points),
            }),
        )
        .min(LIMITS.minSections)
        .max(LIMITS.maxSections),
    shortfall: text(LIMITS.outlineLine)
        .optional()
        .describe("Present when the material is too thin for the chosen length."),
    questions: z
        .array(z.object({ sectionIndex, question: filledText(LIMITS.passageText) }))
        .max(LIMITS.questions)
        .optional()
        .describe("What only the host can answer."),
});

const scriptSection = z.object({ heading: text(LIMITS.heading), body: z.string() });

const hostText = z
    .string()
    .optional()
    .describe("What the host typed, pasted or instructed for this section. It counts as true.");

const sectionList = (section) =>
    sharing(LIMITS.script, z.array(section).max(LIMITS.scriptSections), ({ body }) => body);

/** A script whose sections may all have been emptied, as when one is about to be regenerated. */
const editedScript = z.object({
    sections: sharing(
        LIMITS.hostText,
        sectionList(scriptSection.extend({ hostText })).min(1),
        (section) => section.hostText ?? "",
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
    replacement: text(LIMITS.passageText)
        .optional()
        .describe("A line edit: what to say in place of the quote. Empty means to cut it."),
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
        outline: outlineSchema.optional().describe("Needed except for a rewrite."),
        written: sectionList(scriptSection)
            .optional()
            .describe("The first sections, from a broken stream. The writer goes on after them."),
        script: scriptSchema.optional().describe("With `feedback`: the draft to rewrite."),
        feedback: passages.optional(),
    })
    .refine(({ outline, script, feedback }) => outline || (script && feedback), {
        path: ["outline"],
        message: "is needed, except with script and feedback",
    })
    .refine(({ outline, written = [] }) => written.length <= (outline?.sections.length ?? 0), {
        path: ["written"],
        message: "must not have more sections than outline",
    })
    .refine(pointsAtSection, { path: ["feedback"], message: "must point at sections of script" });

export const sectionRequest = z
    .object({
        ...episodeBrief,
        outline: outlineSchema.optional(),
        script: editedScript,
        index: sectionIndex,
        instruction: text(LIMITS.instruction)
            .optional()
            .describe("How to rewrite it. Facts in it count as the host's."),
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
export const showNotesReply = z.object({
    body: filledText(LIMITS.showNotes),
    heldBack: z
        .array(z.object({ line: z.string(), reason: z.string() }))
        .optional()
        .describe("Whole lines kept out of `body` as unfit to publish, to show to the host."),
});

export const healthReply = z.object({ status: z.literal("ok"), standIn: z.boolean() });
export const errorReply = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

const event = (type, description, fields) =>
    z.object({ type: z.literal(type), ...fields }).describe(description);

/** One line of a streamed reply. `readEvent` folds them into what has arrived. */
export const streamLine = z.discriminatedUnion("type", [
    event("progress", "The model is still working."),
    event("outline", "The outline so far.", {
        outline: z.object({
            ...outlineSchema.partial().shape,
            sections: z.array(outlineSchema.shape.sections.element),
        }),
    }),
    event("text", "More of a section's body, or of the show notes at index 0.", {
        index: sectionIndex,
        text: z.string(),
    }),
    event("whole", "That section is finished.", { index: sectionIndex }),
    event("restart", "That text is void, and will be written again.", { index: sectionIndex }),
    event("verdict", "The check so far. Its score is final; line edits follow.", {
        check: blandReply,
    }),
    event("done", "The reply, as the call returns it in plain JSON.", { result: z.unknown() }),
    event("error", "The call failed.", errorReply.shape),
]);
