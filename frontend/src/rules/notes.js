import { countTyped, isFilled, LIMITS } from "@youliao/contract";

/** The length that the notes' shared limit applies to. Blank notes are never sent. */
export const countNotes = (notes) =>
    notes.reduce((sum, { text }) => sum + (isFilled(text) ? countTyped(text) : 0), 0);

/** The notes with one more. When there is no room for another, the last one takes its text. */
export const withNote = (notes, note) => {
    if (notes.length < LIMITS.noteItems) return [...notes, note];
    const last = notes[notes.length - 1];
    return [...notes.slice(0, -1), { ...last, text: `${last.text}\n\n${note.text}` }];
};
