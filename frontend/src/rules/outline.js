import { isFilled } from "@youliao/contract";
import { numbered } from "./lists";
import { wholeVersions } from "./versions";

export const OPENING_LINES = ["forWhom", "takeaway", "claim"];

/** The relay's outline as a version. `mode` is the approach that the host chose, if they did. */
export const outlineFromReply = ({ questions = [], ...reply }, mode, newId) => {
    const sections = numbered(reply.sections.map((section) => ({ id: newId(), ...section })));
    return {
        ...reply,
        mode: mode ?? reply.mode,
        modeSource: mode ? "user" : "auto",
        sections,
        questions: questions.map(({ question, sectionIndex }) => ({
            question,
            sectionId: sections[sectionIndex]?.id,
        })),
    };
};

export const editedOutline = (outline, changes) => ({
    ...outline,
    ...changes,
    sections: numbered(changes.sections ?? outline.sections),
    isEdited: true,
});

/** What an outline says, without its ids, questions, history or empty points. */
export const outlineContent = (outline) => ({
    mode: outline.mode,
    modeReason: outline.modeReason,
    forWhom: outline.forWhom,
    takeaway: outline.takeaway,
    claim: outline.claim,
    thread: outline.thread,
    sections: outline.sections.map(({ heading, minutes, points }) => ({
        heading,
        minutes,
        points: points.filter(isFilled),
    })),
});

const textOf = (outline) => JSON.stringify(outlineContent(outline));

export const outlineVersions = wholeVersions(textOf);

/** What the sections' minutes are multiplied by, once the host has chosen another length. */
export const lengthScale = (outline, { targetMinutes }) =>
    targetMinutes / (outline?.basis?.targetMinutes ?? targetMinutes);

/** Whether `outline` now differs from the one that a script was written from. */
export const hasOutlineChanged = (outline, writtenFrom) =>
    Boolean(outline && writtenFrom) && textOf(outline) !== textOf(writtenFrom);
