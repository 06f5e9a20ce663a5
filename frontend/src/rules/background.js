import { DEFAULT_MINUTES } from "@youliao/contract";

const TEXT_FIELDS = ["audience", "stance", "experience", "avoid", "hostPersona"];

export const EMPTY_BACKGROUND = {
    ...Object.fromEntries(TEXT_FIELDS.map((name) => [name, ""])),
    mustCover: [],
    targetMinutes: DEFAULT_MINUTES,
    approach: "auto",
};

export const isFilled = (text) => /[^\s\u200b]/.test(text);

export const BACKGROUND_FIELD_COUNT = TEXT_FIELDS.length + 1;

export const countFilledFields = (background) =>
    TEXT_FIELDS.filter((name) => isFilled(background[name])).length +
    Number(background.mustCover.some(isFilled));

/**
 * Adds an answer to the host's material with the section and question that prompted it, since
 * 「三萬二」 alone would mean nothing later. Material is Chinese whatever the interface language.
 */
export const withAnswer = (background, heading, { question, answer }) => {
    const entry = `（關於「${heading}」）問：${question.trim()}\n答：${answer.trim()}`;
    const earlier = background.experience.trimEnd();
    return { ...background, experience: earlier ? `${earlier}\n\n${entry}` : entry };
};
