import { countSpoken, usualSponsorPlace, withFixedLines } from "@youliao/contract";
import { formatReadingTime } from "./readingTime";

/** How many sections come before the sponsor. */
export const sponsorPlaceOf = ({ sections, sponsorPlace = usualSponsorPlace(sections.length) }) =>
    Math.min(sponsorPlace, sections.length);

/**
 * All that the host reads aloud: the sections, and among them the background's fixed lines, word
 * for word. A fixed line has its name as both `id` and `fixed`.
 *
 * @returns {{id: string, heading: string, body: string, charCount: number, order?: number,
 *     fixed?: "opening" | "sponsor" | "signOff"}[]}
 */
export const readingOrder = (script, background) =>
    script
        ? withFixedLines(script.sections, background ?? {}, sponsorPlaceOf(script)).map((part) =>
              part.fixed
                  ? { ...part, id: part.fixed, heading: "", charCount: countSpoken(part.body) }
                  : part,
          )
        : [];

export const totalCount = (parts) => parts.reduce((total, { charCount }) => total + charCount, 0);

export const partsAsText = (parts) =>
    parts
        .map(({ fixed, heading, body }) => (fixed ? body : `${heading}\n\n${body.trim()}`.trim()))
        .join("\n\n\n");

export const FIXED_ICONS = {
    opening: "play-circle-outline",
    sponsor: "megaphone-outline",
    signOff: "flag-outline",
};

const firstWords = (body) => body.trim().match(/^.{0,16}/u)[0];

/** A part as a row of a jump list. A section with no heading goes by its first words. */
export const placeOf = ({ id, fixed, order, heading, body, charCount }, strings) => ({
    id,
    detail: formatReadingTime(charCount, strings),
    ...(fixed
        ? { title: strings.script.fixed[fixed], icon: FIXED_ICONS[fixed] }
        : {
              title: heading || firstWords(body) || strings.outline.section(order + 1),
              number: order + 1,
          }),
});
