const ASIDE = /〔[^〕\n]*〕?|（[^）\n]*）?|\([^)\n]*\)?|\[[^\]\n]*\]?|【[^】\n]*】?/;
const SENTENCE = new RegExp(
    `\\n|(?=[^\\n])(?:${ASIDE.source}|[!?](?=[\\w/])|[^。！？!?\\n])*[。！？!?」』”]*`,
    "g",
);

/**
 * Cuts text into sentences and single line breaks that join back to it. Brackets are never cut,
 * and more text can only change the last piece, so a stream can be cut as it arrives.
 */
export const splitSentences = (text) => text.match(SENTENCE) ?? [];
