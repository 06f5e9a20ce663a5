import { z } from "zod";
import { LANGUAGES, PROMPTER_FONT, PROMPTER_SPEED } from "../constants/preferences";
import { PROFILE_FIELDS } from "./background";
import { answersShape, backgroundShape, fieldsShape } from "./shapes/background";
import { flag, historyOf, list, moment, text } from "./shapes/common";
import { outlineShape } from "./shapes/outline";
import { partialScriptShape, scriptShape } from "./shapes/script";

const within = ({ min, max }) => z.int().min(min).max(max);
const entitlement = z.enum(["free", "paid"]);
const showNotesVersion = z.object({
    body: text,
    updatedAt: moment,
    /** Lines that the relay kept out of the body, and why. */
    heldBack: list(z.object({ line: text, reason: text })),
});

/**
 * Every kind of stored record, with every field that it may hold.
 *
 * - `isGroup`: an episode has one, beside its head, the `episode` record. The rest are the app's.
 * - `screen`, `icon`: it has a row on the hub, in this order.
 * - `stage`: an episode that has it has reached that stage.
 * - `isQuiet`: changing it is no edit of the episode.
 * - `isBackedUp`: it goes into a backup file.
 * - `outlivesErasing`: Delete all data leaves it.
 */
export const RECORDS = {
    episode: {
        isBackedUp: true,
        shape: z.object({
            id: text,
            title: text,
            createdAt: moment,
            updatedAt: moment,
            stage: text.optional(),
            /** By kind, to the minute. A record not edited since format 1 has none. */
            editedAt: z.record(text, moment).optional(),
        }),
    },
    background: {
        isGroup: true,
        screen: "background",
        icon: "person",
        isBackedUp: true,
        shape: backgroundShape,
    },
    answers: { isGroup: true, isBackedUp: true, shape: answersShape },
    outline: {
        isGroup: true,
        screen: "outline",
        icon: "list",
        stage: "outlined",
        isBackedUp: true,
        shape: outlineShape,
    },
    partialScript: { isGroup: true, isQuiet: true, shape: partialScriptShape },
    pastedScript: { isGroup: true, isQuiet: true, shape: z.object({ text }) },
    script: {
        isGroup: true,
        screen: "script",
        icon: "document-text",
        stage: "scripted",
        isBackedUp: true,
        shape: scriptShape,
    },
    showNotes: {
        isGroup: true,
        screen: "show-notes",
        icon: "reader",
        isBackedUp: true,
        shape: showNotesVersion.extend({
            episodeId: text.optional(),
            isEdited: flag,
            history: historyOf(showNotesVersion),
        }),
    },
    recordings: {
        isGroup: true,
        screen: "studio",
        icon: "mic",
        stage: "recorded",
        shape: z.array(
            z.object({
                id: text,
                episodeId: text.optional(),
                name: text,
                fileUri: text,
                durationMs: z.number(),
                createdAt: moment,
            }),
        ),
    },
    prompterPlace: {
        isGroup: true,
        isQuiet: true,
        shape: z.object({ sectionId: text, share: z.number() }),
    },
    newEpisode: {
        isBackedUp: true,
        shape: z.object({ id: text, title: text, background: fieldsShape() }),
    },
    profile: {
        isBackedUp: true,
        shape: z.object({
            /** Null until the host has made a profile. */
            fields: fieldsShape(PROFILE_FIELDS).nullable(),
            wasOffered: flag,
            updatedAt: moment.nullable(),
        }),
    },
    quota: {
        outlivesErasing: true,
        shape: z.object({
            periodStart: text,
            generationsUsed: z.int().min(0),
            countedIds: list(text),
            entitlement,
            lastVerified: moment.nullable(),
        }),
    },
    settings: {
        shape: z.object({
            fontSize: within(PROMPTER_FONT),
            scrollSpeed: within(PROMPTER_SPEED),
            uiLanguage: z.enum(LANGUAGES),
        }),
    },
    testPurchase: { outlivesErasing: true, shape: entitlement },
};

/** The kinds of record that have this property. */
export const kindsWith = (property) =>
    Object.keys(RECORDS).filter((kind) => RECORDS[kind][property]);

export const GROUPS = kindsWith("isGroup");

/** @param {string[]} groups The record groups that an episode has. */
export const stageOf = (groups) =>
    RECORDS[
        kindsWith("stage")
            .filter((kind) => groups.includes(kind))
            .pop()
    ]?.stage ?? "draft";
