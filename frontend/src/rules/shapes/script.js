import { z } from "zod";
import { flag, historyOf, list, moment, text } from "./common";
import { outlineContentShape } from "./outline";

/** What the check said about a quote. With a `replacement` it is a line edit. */
const finding = z.object({
    kind: text.optional(),
    quote: text,
    reason: text,
    question: text,
    replacement: text.optional(),
});

const passage = finding.extend({ state: z.enum(["open", "applied", "dismissed"]).default("open") });

/** The relay's reply to a check. */
const check = z.object({
    score: z.number(),
    passages: z.array(finding.extend({ sectionIndex: z.int() })),
    notes: z.array(z.object({ kind: text, sectionIndex: z.int(), quote: text })),
});

/** The text that a check read. A verdict is stale once the script says anything else. */
const judged = z.array(z.object({ id: text, body: text }));

const sectionVersion = z.object({
    order: z.int(),
    heading: text,
    body: text,
    /** Once the host has typed in the body: what the model had written, or "" if it is all theirs. */
    modelBody: text.optional(),
    /** Their instructions, and their own sentences that a rewrite replaced. */
    hostSaid: list(text),
    /** What they have typed for the next rewrite. */
    instruction: text.optional(),
    passages: list(passage),
    /** Numbers that are not in the host's material, and those that they have said are right. */
    unsourcedNumbers: list(text),
    confirmedNumbers: list(text),
});

/** A new body that waits beside the old one until the host has chosen. */
const rewrite = z.object({
    body: text,
    instruction: text.optional(),
    unsourcedNumbers: list(text),
    /** The check of the script with this body in place, once it has arrived. */
    review: z.object({ check, judged }).optional(),
});

const section = sectionVersion.extend({
    id: text,
    charCount: z.int(),
    isEdited: flag,
    rewrite: rewrite.optional(),
});

const written = z.array(z.object({ heading: text, body: text, hostText: text.optional() }));

/** The contract's `Drafting`, from a whole draft until its verdict. */
const drafting = z.object({
    /** What to count when the verdict arrives. Absent once it has been counted. */
    generationId: text.optional(),
    /** The id of each section of `draft`. */
    sectionIds: z.array(text),
    draft: written,
    check: check.optional(),
    flagged: z.array(z.int()).optional(),
    rewritten: z.record(text, text).optional(),
    recheck: check.optional(),
});

/** What belongs to a script as a whole. It has no `blandStatus` until it has been checked. */
const whole = z.object({
    generatedAt: moment,
    /** What it was written from. A pasted script has none. */
    outline: outlineContentShape.optional(),
    blandStatus: z.enum(["passed", "rewritten", "failed"]).optional(),
    attempts: z.literal([1, 2]),
    score: z.number().optional(),
    judged: judged.optional(),
    /** How many sections come before the sponsor, if the host has moved it. */
    sponsorPlace: z.int().optional(),
});

export const scriptShape = whole.extend({
    episodeId: text.optional(),
    sections: z.array(section),
    drafting: drafting.optional(),
    /** Of all sections, the removed ones too. */
    history: historyOf(sectionVersion, { sectionId: text }),
    /** The script that this one replaced, its sections being in `history`. */
    previous: whole.extend({ versionIds: z.array(z.int()) }).optional(),
});

/** The finished sections of a script whose writing broke off, and the request that began it. */
export const partialScriptShape = z.object({
    generationId: text,
    request: text,
    written,
    isDismissed: flag,
});
