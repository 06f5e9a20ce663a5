/** What the host should confirm in one section before recording. */
export const notesFor = (brief, { body }, sectionIndex) => {
    const quotes = brief.isSourced ? brief.unsourcedNumbers(body).map(({ quote }) => quote) : [];
    return [...new Set(quotes)].map((quote) => ({ kind: "unsourced-number", sectionIndex, quote }));
};
