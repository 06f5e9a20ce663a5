import { DEFAULT_MINUTES, splitPlaceholders, withoutQuestions } from "@youliao/contract";
import { createNumberCheck } from "./text/numbers.js";
import { createConverter } from "./text/traditional.js";

const TEXT_FIELDS = ["audience", "stance", "experience", "avoid", "hostPersona"];

/**
 * What the host gave, as every step needs it. Blank fields are left out and the rest stay as typed.
 * `isSourced` is false when the request has no background at all, so that nothing can be traced.
 */
export const readBrief = ({ title = "", background }) => {
    const fields = Object.fromEntries(
        TEXT_FIELDS.map((name) => [name, background?.[name]?.trim() ? background[name] : ""]),
    );
    const mustCover = background?.mustCover?.filter((point) => point.trim()) ?? [];
    const minutes = background?.targetMinutes ?? DEFAULT_MINUTES;
    const hostText = withoutQuestions([title, ...Object.values(fields), ...mustCover].join("\n"));
    const unsourcedIn = createNumberCheck(`${hostText}\n${minutes}`);

    return {
        ...fields,
        title,
        mustCover,
        minutes,
        hostText,
        isSourced: background !== undefined,
        toTraditional: createConverter(hostText),
        /** The numbers outside placeholders that are in neither the title nor the background. */
        unsourcedNumbers: (text) =>
            splitPlaceholders(text).flatMap((run) =>
                run.isPlaceholder ? [] : unsourcedIn(run.text),
            ),
    };
};
