import { MODES, TARGET_MINUTES } from "@youliao/contract";
import { z } from "zod";
import { BACKGROUND_FIELDS, byField, EMPTY_BACKGROUND, fieldNames } from "../background";
import { text } from "./common";

const KINDS = {
    text,
    points: z.array(text),
    notes: z.array(z.object({ id: text, text })),
    minutes: z.literal(TARGET_MINUTES),
    approach: z.enum(["auto", ...MODES]),
};

/** An object of these background fields. One that is absent reads as empty. */
export const fieldsShape = (names = fieldNames()) =>
    z.object(
        byField(names, (name) =>
            KINDS[BACKGROUND_FIELDS[name].kind].default(EMPTY_BACKGROUND[name]),
        ),
    );

export const backgroundShape = fieldsShape().extend({ episodeId: text.optional() });

export const answersShape = z.array(
    z.object({ question: text, answer: text, about: text.optional() }),
);
