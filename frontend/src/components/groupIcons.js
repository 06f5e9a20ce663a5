/** The Ionicon of each record group, in the order in which an episode is made. */
export const GROUP_ICONS = {
    background: "person",
    outline: "list",
    script: "document-text",
    showNotes: "reader",
    recordings: "mic",
};
