import { CHARS_PER_MINUTE } from "@youliao/contract";

/** Sections with more points run longer, within bounds, since the longest sets the waiting time. */
const weightOf = ({ points }) => 4 + Math.min(points.length, 5);

/** Each section's share of the episode, in spoken characters. */
export const shareLength = (sections, minutes) => {
    const total = sections.reduce((sum, section) => sum + weightOf(section), 0);
    const perWeight = (minutes * CHARS_PER_MINUTE) / total;
    return sections.map((section) => Math.round((weightOf(section) * perWeight) / 10) * 10);
};
