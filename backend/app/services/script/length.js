/**
 * Each section's share of what is left to write, in spoken characters. The outline's minutes give
 * the proportions only, since the host may have changed the length or the sections since then.
 */
export const shareLength = (sections, { charsToWrite }) => {
    const sum = (values) => values.reduce((total, value) => total + value, 0);
    const known = sections.map(({ minutes }) => minutes).filter(Boolean);
    const usual = sum(known) / known.length || 1;
    const weights = sections.map(({ minutes = usual }) => minutes);
    return weights.map((weight) => Math.round((charsToWrite * weight) / sum(weights) / 10) * 10);
};
