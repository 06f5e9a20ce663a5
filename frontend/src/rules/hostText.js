import { countTyped, isFilled, LIMITS } from "@youliao/contract";

const SENTENCE = /[^。！？!?\r\n]+[。！？!?」』]*/g;

/** What the host typed or pasted in a section's body: the sentences that the model did not write. */
export const typedText = ({ body, modelBody }) => {
    if (modelBody === undefined) return "";
    if (!isFilled(modelBody)) return body;
    const sentences = (body.match(SENTENCE) ?? []).map((sentence) => sentence.trim());
    return sentences.filter((sentence) => !modelBody.includes(sentence)).join("\n");
};

/** What stays the host's word once a rewrite has replaced the section's body. */
export const hostSaidAfter = (section, instruction = "") => [
    ...new Set([...section.hostSaid, typedText(section), instruction].filter(isFilled)),
];

/**
 * Sections as the relay takes them, each with the `hostText` that counts as true. The host can't
 * shorten what they said for earlier rewrites, so the oldest of that gives way to the limit.
 */
export const sectionsToSend = (sections) => {
    const typed = sections.map(typedText);
    let room = LIMITS.hostText - countTyped(typed.join(""));
    const fits = (text) => {
        const length = countTyped(text) + 1;
        if (length > room) return false;
        room -= length;
        return true;
    };
    return sections.map(({ heading, body, hostSaid }, index) => {
        const earlier = [...hostSaid].reverse().filter(fits).reverse();
        const hostText = [...earlier, typed[index]].filter(isFilled).join("\n");
        return hostText ? { heading, body, hostText } : { heading, body };
    });
};
