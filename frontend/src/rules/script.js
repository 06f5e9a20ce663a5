import { countSpoken } from "@youliao/contract";
import { changeById } from "./lists";

// A section carries what the check said about it: `passages` to improve and `notes` to confirm.

const withBody = (section, body) => ({ ...section, body, charCount: countSpoken(body) });

const forSection = (items, index) =>
    items.filter((item) => item.sectionIndex === index).map(({ sectionIndex, ...item }) => item);

/** The relay's sections as a draft that has no verdict yet. */
export const draftFromReply = (reply, newId) => ({
    sections: reply.sections.map(({ heading, body }, order) =>
        withBody({ id: newId(), order, heading, passages: [], notes: [] }, body),
    ),
    attempts: 1,
});

export const bodiesOf = (script) => script.sections.map(({ body }) => body);

export const hasSameText = (a, b) =>
    a.sections.length === b.sections.length &&
    a.sections.every(({ body }, index) => body === b.sections[index].body);

export const findSection = (script, id) => script?.sections.find((section) => section.id === id);

export const changeSection = (script, id, change) => ({
    ...script,
    sections: changeById(script.sections, id, change),
});

/** New text outdates the verdict, and whatever an unfinished check had found. */
const changeText = (script, id, change) => ({
    ...changeSection(script, id, change),
    isVerdictStale: Boolean(script.blandStatus),
    checkProgress: undefined,
});

export const withTypedBody = (script, id, body) =>
    changeText(script, id, (section) => ({ ...withBody(section, body), isEdited: true }));

export const withRegeneratedSection = (script, id, { body, notes = [] }) =>
    changeText(script, id, (section) => ({
        ...withBody(section, body),
        isEdited: false,
        passages: [],
        notes: notes.map(({ kind, quote }) => ({ kind, quote })),
    }));

/**
 * Applies the outcome of checking `checked`. A section that the host has changed since then keeps
 * their text, whatever the rewrite made of it.
 */
export const withVerdict = (script, checked, { bodies, check, blandStatus, attempts }) => ({
    ...script,
    sections: script.sections.map((section, index) => ({
        ...withBody(
            section,
            section.body === checked.sections[index].body ? bodies[index] : section.body,
        ),
        passages: forSection(check.passages, index),
        notes: forSection(check.notes, index),
    })),
    blandStatus,
    attempts,
    score: check.score,
    isVerdictStale: !hasSameText(script, checked),
    checkProgress: undefined,
});

export const totalCount = (script) =>
    script.sections.reduce((total, { charCount }) => total + charCount, 0);

export const scriptAsText = (script) =>
    script.sections.map(({ heading, body }) => `${heading}\n\n${body.trim()}`).join("\n\n\n");
