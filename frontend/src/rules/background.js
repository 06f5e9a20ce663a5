import { countSpoken, DEFAULT_MINUTES, isFilled, LIMITS, titleSchema } from "@youliao/contract";

const SPEC_TEXT = { kind: "text", max: LIMITS.field, isCounted: true, overflows: true };

/**
 * Every field of a background. `kind` decides its stored shape and `max` is its limit.
 *
 * - `isCounted`: one of the six that the hub counts.
 * - `overflows`: text over its limit is offered a move to the notes.
 * - `isMaterial`: what this episode has to say, as against how to say it.
 * - `isInProfile`: a new episode starts with the show profile's value.
 * - `isLocal`: never sent as part of a request's `background`.
 */
export const BACKGROUND_FIELDS = {
    audience: { ...SPEC_TEXT, isInProfile: true },
    stance: { ...SPEC_TEXT, isMaterial: true },
    experience: { ...SPEC_TEXT, isMaterial: true },
    mustCover: { kind: "points", max: LIMITS.mustCoverItem, isCounted: true, isMaterial: true },
    avoid: { ...SPEC_TEXT, isInProfile: true },
    hostPersona: { ...SPEC_TEXT, isInProfile: true },
    notes: { kind: "notes", max: LIMITS.notes, isMaterial: true },
    targetMinutes: { kind: "minutes", isInProfile: true },
    approach: { kind: "approach", isLocal: true },
    opening: { kind: "text", max: LIMITS.fixedLine, isInProfile: true },
    sponsor: { kind: "text", max: LIMITS.fixedLine, isInProfile: true },
    signOff: { kind: "text", max: LIMITS.fixedLine, isInProfile: true },
    footer: { kind: "text", max: LIMITS.fixedLine, isInProfile: true, isLocal: true },
};

const KINDS = {
    text: { empty: "", texts: (text) => [text] },
    points: { empty: [], texts: (points) => points },
    notes: { empty: [], texts: (notes) => notes.map(({ text }) => text) },
    minutes: { empty: DEFAULT_MINUTES, texts: () => [] },
    approach: { empty: "auto", texts: () => [] },
};

const kindOf = (name) => KINDS[BACKGROUND_FIELDS[name].kind];

/** The names of the fields that pass `test`, or of all. */
export const fieldNames = (test = () => true) =>
    Object.keys(BACKGROUND_FIELDS).filter((name) => test(BACKGROUND_FIELDS[name]));

/** An object with `valueOf(name)` for each of the names. */
export const byField = (names, valueOf) =>
    Object.fromEntries(names.map((name) => [name, valueOf(name)]));

export const PROFILE_FIELDS = fieldNames(({ isInProfile }) => isInProfile);
export const COUNTED_FIELDS = fieldNames(({ isCounted }) => isCounted);
const MATERIAL_FIELDS = fieldNames(({ isMaterial }) => isMaterial);

export const EMPTY_BACKGROUND = byField(fieldNames(), (name) => kindOf(name).empty);

/** Every text in these fields. */
export const textsOf = (background, names = fieldNames()) =>
    names.flatMap((name) => kindOf(name).texts(background[name]));

/** Those of these fields that hold some text. */
export const filledFields = (background, names = fieldNames()) =>
    names.filter((name) => textsOf(background, [name]).some(isFilled));

/** How many spoken characters of material the background holds. */
export const materialCount = (background) =>
    textsOf(background, MATERIAL_FIELDS).reduce((count, text) => count + countSpoken(text), 0);

/** Whether an episode can be saved with what was typed as its title. */
export const isTitle = (typed) => titleSchema.safeParse(typed.trim()).success;

/** The background as the relay takes it, with the answers that have been given. */
export const backgroundToSend = (background, answers) => ({
    ...byField(
        fieldNames(({ isLocal }) => !isLocal),
        (name) => background[name],
    ),
    notes: KINDS.notes.texts(background.notes).filter(isFilled),
    answers: answers.filter(({ answer }) => isFilled(answer)),
});
