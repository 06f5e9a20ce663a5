import { CHARS_PER_MINUTE, countSpoken, findPlaceholders } from "@youliao/contract";

/** Speed 3 is the usual pace of speech, each step is an eighth of it, and 0 stands still. */
export const readingRate = (speed) => (speed === 0 ? 0 : CHARS_PER_MINUTE * (1 + (speed - 3) / 8));

/** The script as paragraphs. The first of each section carries its heading, which is not spoken. */
export const toParagraphs = (sections) =>
    sections.flatMap(({ id, heading, body }) =>
        body
            .split("\n")
            .map((line) => line.trim())
            .filter(Boolean)
            .map((text, index) => ({ sectionId: id, text, heading: index === 0 ? heading : "" })),
    );

export const spokenLength = (paragraphs) =>
    paragraphs.reduce((count, { text }) => count + countSpoken(text), 0);

export const countPlaceholders = (paragraphs) =>
    paragraphs.reduce((count, { text }) => count + findPlaceholders(text).length, 0);

/*
 * A place in the script is a paragraph's index plus the fraction of it that has been read. Unlike a
 * scroll offset, it means the same words at every font size. `heights` are the paragraphs'.
 */

export const offsetOfPlace = (heights, place) =>
    heights.reduce(
        (offset, height, index) => offset + height * Math.min(1, Math.max(0, place - index)),
        0,
    );

export const placeAtOffset = (heights, offset) => {
    let left = Math.max(0, offset);
    for (let index = 0; index < heights.length; index += 1) {
        if (left === 0) return index;
        if (left < heights[index]) return index + left / heights[index];
        left -= heights[index];
    }
    return heights.length;
};

/** The place after reading for `ms`. The text moves evenly, and takes as long at any size. */
export const advancePlace = ({ heights, count, speed }, place, ms) => {
    const share = (readingRate(speed) * ms) / 60_000 / Math.max(1, count);
    const distance = share * offsetOfPlace(heights, heights.length);
    return placeAtOffset(heights, offsetOfPlace(heights, place) + distance);
};

/** Where each section begins, and how many paragraphs it has. */
const sectionStarts = (paragraphs) => {
    const starts = [];
    paragraphs.forEach((paragraph, place) => {
        if (paragraph.sectionId !== paragraphs[place - 1]?.sectionId) {
            starts.push({ sectionId: paragraph.sectionId, place, paragraphCount: 0 });
        }
        starts[starts.length - 1].paragraphCount += 1;
    });
    return starts;
};

/** A place as a section and the share of it that has been read, which outlives edits elsewhere. */
export const toBookmark = (paragraphs, place) => {
    const start = sectionStarts(paragraphs)
        .filter((section) => section.place <= place)
        .pop();
    const share = Math.min(1, (place - start.place) / start.paragraphCount);
    return { sectionId: start.sectionId, share };
};

/** The top, if there is no bookmark or its section is gone. */
export const placeOfBookmark = (paragraphs, bookmark) => {
    const start = sectionStarts(paragraphs).find(
        ({ sectionId }) => sectionId === bookmark?.sectionId,
    );
    return start ? start.place + bookmark.share * start.paragraphCount : 0;
};
