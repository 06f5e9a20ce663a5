import {
    CHARS_PER_MINUTE,
    countFixedLines,
    DEFAULT_MINUTES,
    FIXED_LINES,
    isFilled,
} from "@youliao/contract";
import { createConverter } from "./text/traditional.js";

const TEXT_FIELDS = ["audience", "stance", "experience", "avoid", "hostPersona", ...FIXED_LINES];
const FIXED_LABELS = { opening: "開場白", sponsor: "贊助口播", signOff: "結尾語" };

/** However long the fixed lines are, this share of the episode is left to write. */
const LEAST_WRITTEN = 0.25;

/**
 * What the host gave, as every step needs it. Blank fields are left out and the rest stay as typed.
 * `hostText` is all that counts as true, so it has their answers but not the model's questions.
 * `isSourced` is false when the request has no background at all, so that nothing can be traced.
 */
export const readBrief = ({ title = "", background, script, instruction = "" }) => {
    const { targetMinutes: minutes = DEFAULT_MINUTES, ...given } = background ?? {};
    const fields = Object.fromEntries(
        TEXT_FIELDS.map((name) => [name, isFilled(given[name] ?? "") ? given[name] : ""]),
    );
    const mustCover = given.mustCover?.filter(isFilled) ?? [];
    const notes = given.notes?.filter(isFilled) ?? [];
    const answers = given.answers?.filter(({ answer }) => isFilled(answer)) ?? [];
    const hostText = [
        title,
        ...Object.values(fields),
        ...mustCover,
        ...notes,
        ...answers.map(({ answer }) => answer),
        ...(script?.sections.map((section) => section.hostText ?? "") ?? []),
        instruction,
    ].join("\n");
    const wholeLength = minutes * CHARS_PER_MINUTE;

    return {
        ...fields,
        title,
        mustCover,
        notes,
        answers,
        fixedLines: FIXED_LINES.filter((name) => fields[name]).map((name) => ({
            label: FIXED_LABELS[name],
            line: fields[name],
        })),
        minutes,
        charsToWrite: Math.max(wholeLength - countFixedLines(fields), wholeLength * LEAST_WRITTEN),
        hostText,
        isSourced: background !== undefined,
        toTraditional: createConverter(hostText),
    };
};
