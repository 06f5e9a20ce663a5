/** The palette colour of each thing that can be marked in a script. */
export const MARK_TONES = {
    placeholder: "warning",
    number: "info",
    invented: "danger",
    passage: "generation",
};
