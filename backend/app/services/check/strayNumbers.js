import { splitPlaceholders } from "@youliao/contract";
import { createNumberCheck } from "../text/numbers.js";

/** Characters on each side of a number that show the model which one is meant. */
const AROUND = 8;

const numbersIn = ({ index, body }, findIn) =>
    splitPlaceholders(body).flatMap(({ text, isPlaceholder }) => {
        let at = -1;
        return (isPlaceholder ? [] : findIn(text)).map(({ quote }) => {
            at = text.indexOf(quote, at + 1);
            const around = text.slice(Math.max(0, at - AROUND), at + quote.length + AROUND);
            return {
                sectionIndex: index,
                quote,
                around: around.replace(/\s+/g, " ").toWellFormed(),
            };
        });
    });

/**
 * The numbers outside placeholders that match nothing that the host gave. Only the check's model
 * can tell whether one is a claim.
 *
 * @param {{index: number, body: string}[]} sections
 */
export const findStrayNumbers = (sections, { isSourced, hostText }) => {
    if (!isSourced) return [];
    const findIn = createNumberCheck(hostText);
    return sections.flatMap((section) => numbersIn(section, findIn));
};

/** What the host should confirm before recording, each number once a section. */
export const notesOn = (numbers) => [
    ...new Map(
        numbers.map(({ sectionIndex, quote }) => [
            `${sectionIndex} ${quote}`,
            { kind: "unsourced-number", sectionIndex, quote },
        ]),
    ).values(),
];
