import { countSpoken, isFilled } from "./counting.js";

/** What a show says word for word in every episode. Code places them; no model touches them. */
export const FIXED_LINES = ["opening", "sponsor", "signOff"];

/** How many sections come before the sponsor, unless the host moves it. The writer pauses there. */
export const usualSponsorPlace = (sectionCount) => Math.floor(sectionCount / 2);

export const countFixedLines = (lines) =>
    FIXED_LINES.reduce((total, name) => total + countSpoken(lines[name] ?? ""), 0);

/** The sections in reading order, with each filled fixed line among them as `{fixed, body}`. */
export const withFixedLines = (
    sections,
    lines,
    sponsorPlace = usualSponsorPlace(sections.length),
) => {
    const line = (fixed) => (isFilled(lines[fixed] ?? "") ? [{ fixed, body: lines[fixed] }] : []);
    return [
        ...line("opening"),
        ...sections.slice(0, sponsorPlace),
        ...line("sponsor"),
        ...sections.slice(sponsorPlace),
        ...line("signOff"),
    ];
};
