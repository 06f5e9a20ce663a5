import { isFilled } from "@youliao/contract";

export const OPENING_LINES = ["forWhom", "takeaway", "claim"];

const numbered = (sections) =>
    sections.map((section, order) => (section.order === order ? section : { ...section, order }));

/** The relay's outline as a record. `mode` is the approach that the host chose, if they did. */
export const outlineFromReply = (reply, mode, newId) => ({
    ...reply,
    mode: mode ?? reply.mode,
    modeSource: mode ? "user" : "auto",
    sections: numbered(reply.sections.map((section) => ({ id: newId(), ...section }))),
});

export const editedOutline = (outline, changes) => ({
    ...outline,
    ...changes,
    sections: numbered(changes.sections ?? outline.sections),
    isEdited: true,
});

/** What an outline says, without its ids, history or empty points. */
export const outlineContent = ({ mode, modeReason, forWhom, takeaway, claim, sections }) => ({
    mode,
    modeReason,
    forWhom,
    takeaway,
    claim,
    sections: sections.map(({ heading, points }) => ({ heading, points: points.filter(isFilled) })),
});

/** Whether `outline` now differs from the one that a script was written from. */
export const hasOutlineChanged = (outline, writtenFrom) =>
    Boolean(outline && writtenFrom) &&
    JSON.stringify(outlineContent(outline)) !== JSON.stringify(outlineContent(writtenFrom));
