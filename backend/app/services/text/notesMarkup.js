import { applyRules, MARKDOWN_LINK, stripMarkup } from "./markup.js";
import { findNumbers } from "./numbers.js";

const LINE_START = [
    [/^#{1,6}\s+/, ""],
    [/^(?:[-*+]\s|[•・●‧])\s*/, "・"],
];

/** The form of a chapter mark: 00:45 or 0:45 opening a line and set off from its words. */
const CHAPTER_MARK =
    /(?<=^・?)[（([]?((\d\d|0)(?::\d\d){1,2})(?:[）)\]]| ?[-–—|｜]| )[-–—|｜ ]*(?![-–—|｜ \d的到至~～])/;

/**
 * Makes the clean-up for show notes, which keep their lists and links. The model has no recording
 * to time, so a chapter mark goes, unless the source names that hour and it may be a time of day.
 */
export const createNotesCleaner = (source) => {
    let values;
    const isInSource = (stamp, hour) => {
        if (source.includes(stamp)) return true;
        values ??= findNumbers(source);
        const isHour = ({ value, unit }) =>
            unit === "點" ? Math.floor(value) % 12 === hour % 12 : !unit && value === hour;
        return hour > 0 && values.some(isHour);
    };
    return (sentence, startsLine) => {
        const text = stripMarkup(sentence.replace(MARKDOWN_LINK, "$1 $2 "), startsLine);
        if (!startsLine) return text;
        return applyRules(text, LINE_START).replace(CHAPTER_MARK, (mark, stamp, hour) =>
            isInSource(stamp, Number(hour)) ? mark : "",
        );
    };
};
