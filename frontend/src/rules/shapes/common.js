import { z } from "zod";

// Shapes only. Text is stored as typed, so no length limit applies in this folder.

export const text = z.string();
export const moment = text.refine((value) => !Number.isNaN(Date.parse(value)));
export const flag = z.boolean().default(false);
export const list = (item) => z.array(item).default(() => []);

/** Earlier versions, newest first. See rules/versions.js. */
export const historyOf = (content, fields) =>
    list(z.object({ id: z.int(), savedAt: moment, isEdited: flag, content, ...fields }));
