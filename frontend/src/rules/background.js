import { DEFAULT_MINUTES, formatAnswer, isFilled } from "@youliao/contract";

const TEXT_FIELDS = ["audience", "stance", "experience", "avoid", "hostPersona"];

export const EMPTY_BACKGROUND = {
    ...Object.fromEntries(TEXT_FIELDS.map((name) => [name, ""])),
    mustCover: [],
    targetMinutes: DEFAULT_MINUTES,
    approach: "auto",
};

export const BACKGROUND_FIELD_COUNT = TEXT_FIELDS.length + 1;

export const countFilledFields = (background) =>
    TEXT_FIELDS.filter((name) => isFilled(background[name])).length +
    Number(background.mustCover.some(isFilled));

export const withAnswer = (background, heading, passage) => {
    const entry = formatAnswer(heading, passage);
    const earlier = background.experience.trimEnd();
    return { ...background, experience: earlier ? `${earlier}\n\n${entry}` : entry };
};
