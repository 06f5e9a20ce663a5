import { MODES, TARGET_MINUTES } from "@youliao/contract";
import { z } from "zod";
import { LANGUAGES, PROMPTER_FONT, PROMPTER_SPEED } from "../../constants/preferences";

const FORMAT = 1;

// Shapes only. Text is stored as typed, so no length limit applies here.
const record = z.looseObject;
const text = z.string();
const moment = text.refine((value) => !Number.isNaN(Date.parse(value)));
const within = ({ min, max }) => z.int().min(min).max(max);

/** Generated work carries the version that it replaced, so that one write changes both. */
const withPrevious = (version) => version.extend({ previous: version.nullish() });

const background = record({
    audience: text,
    stance: text,
    experience: text,
    mustCover: z.array(text),
    avoid: text,
    hostPersona: text,
    targetMinutes: z.literal(TARGET_MINUTES),
    approach: z.enum(["auto", ...MODES]),
});

const outlineContent = record({
    sections: z.array(record({ heading: text, points: z.array(text) })),
});

const scriptSection = record({
    id: text,
    heading: text,
    body: text,
    charCount: z.int(),
    passages: z.array(record({ quote: text, reason: text, question: text })).default([]),
    notes: z.array(record({ kind: text, quote: text })).default([]),
});

const entitlement = z.enum(["free", "paid"]);

const SHAPES = {
    episode: record({ id: text, title: text, createdAt: moment, updatedAt: moment }),
    background,
    outline: withPrevious(
        record({
            mode: z.enum(MODES),
            modeSource: z.enum(["auto", "user"]),
            modeReason: text,
            forWhom: text,
            takeaway: text,
            claim: text,
            sections: z.array(record({ id: text, heading: text, points: z.array(text) })),
        }),
    ),
    script: withPrevious(
        record({
            sections: z.array(scriptSection),
            blandStatus: z.enum(["passed", "rewritten", "failed"]).optional(),
            attempts: z.literal([1, 2]),
            outline: outlineContent.optional(),
        }),
    ),
    showNotes: withPrevious(record({ body: text })),
    recordings: z.array(
        record({ id: text, name: text, fileUri: text, durationMs: z.number(), createdAt: moment }),
    ),
    newEpisode: record({ id: text, title: text, background }),
    quota: record({
        periodStart: text,
        generationsUsed: z.int().min(0),
        countedIds: z.array(text).default([]),
        entitlement,
        lastVerified: moment.nullable(),
    }),
    settings: record({
        fontSize: within(PROMPTER_FONT),
        scrollSpeed: within(PROMPTER_SPEED),
        uiLanguage: z.enum(LANGUAGES),
    }),
    testPurchase: entitlement,
};

/** Stands in for a record that is stored but can't be understood. */
export const UNREADABLE = Symbol("unreadable");

export const encodeRecord = (data) => JSON.stringify({ format: FORMAT, data });

/** The record in `raw`, null when there is none, or UNREADABLE. */
export const decodeRecord = (kind, raw) => {
    if (raw === null) return null;
    try {
        const { format, data } = JSON.parse(raw);
        return format === FORMAT ? SHAPES[kind].parse(data) : UNREADABLE;
    } catch {
        return UNREADABLE;
    }
};
