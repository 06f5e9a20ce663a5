import { countTyped, isFilled, LIMITS } from "@youliao/contract";
import { EMPTY_BACKGROUND, withAnswer } from "../rules/background";
import { changeById, replaceAt } from "../rules/lists";
import { editedOutline } from "../rules/outline";
import { withoutNote } from "../rules/review";
import { changeSection, findSection, withTypedBody } from "../rules/script";
import { swapVersions } from "../rules/versions";
import { newId } from "../services/ids";
import { KEYSTROKE } from "../context/redraws";
import { setFailure } from "../context/useJobsStore";
import { changeRecord, discardRecord, getRecord } from "../context/useRecordsStore";
import { flushSaves } from "../context/useSaveStore";

// The host's changes to an episode's records. Each is saved within a second.

export const getBackground = (episodeId) => getRecord(episodeId, "background") ?? EMPTY_BACKGROUND;

export const changeBackground = (episodeId, changes, options) =>
    changeRecord(
        episodeId,
        "background",
        () => ({ ...getBackground(episodeId), episodeId, ...changes }),
        options,
    );

/** `change` gives the fields to replace. */
export const editOutline = (episodeId, change, options) =>
    changeRecord(
        episodeId,
        "outline",
        (outline) => editedOutline(outline, change(outline)),
        options,
    );

export const editOutlineSections = (episodeId, change, options) =>
    editOutline(episodeId, ({ sections }) => ({ sections: change(sections) }), options);

export const editOutlineSection = (episodeId, id, change, options) =>
    editOutlineSections(
        episodeId,
        (sections) => changeById(sections, id, (section) => ({ ...section, ...change(section) })),
        options,
    );

export const addOutlineSection = (episodeId) =>
    editOutlineSections(episodeId, (sections) => [
        ...sections,
        { id: newId(), heading: "", points: [""] },
    ]);

export const typeInSection = (episodeId, sectionId, body) =>
    changeRecord(
        episodeId,
        "script",
        (script) => withTypedBody(script, sectionId, body),
        KEYSTROKE,
    );

const annotate = (episodeId, sectionId, change) =>
    changeRecord(episodeId, "script", (script) => changeSection(script, sectionId, change));

export const confirmNumber = (episodeId, sectionId, quote) =>
    annotate(episodeId, sectionId, (section) => withoutNote(section, quote));

export const typeAnswer = (episodeId, sectionId, index, answer) =>
    annotate(episodeId, sectionId, (section) => ({
        ...section,
        passages: replaceAt(section.passages, index, { ...section.passages[index], answer }),
    }));

const isWaiting = ({ answer = "", isAnswered }) => isFilled(answer) && !isAnswered;

/**
 * Adds the answers typed under a section to the experience field.
 *
 * @returns {boolean} Whether they have taken that field over its limit.
 */
export const fileAnswers = (episodeId, sectionId) => {
    const { heading, passages } = findSection(getRecord(episodeId, "script"), sectionId);
    const waiting = passages.filter(isWaiting);
    if (!waiting.length) return false;
    const { experience } = waiting.reduce(
        (background, passage) => withAnswer(background, heading, passage),
        getBackground(episodeId),
    );
    if (!changeBackground(episodeId, { experience })) return false;
    annotate(episodeId, sectionId, (section) => ({
        ...section,
        passages: passages.map((item) => (isWaiting(item) ? { ...item, isAnswered: true } : item)),
    }));
    flushSaves();
    return countTyped(experience) > LIMITS.field;
};

export const fileAllAnswers = (episodeId) =>
    getRecord(episodeId, "script")?.sections.forEach(({ id }) => fileAnswers(episodeId, id));

export const typeShowNotes = (episodeId, body) =>
    changeRecord(
        episodeId,
        "showNotes",
        (notes) => ({
            ...notes,
            body,
            updatedAt: new Date().toISOString(),
            isEdited: true,
        }),
        KEYSTROKE,
    );

// A failed job's retry refers to the version that was showing, so it goes with that version.

export const restorePrevious = (episodeId, group) => {
    setFailure(episodeId, null);
    changeRecord(episodeId, group, swapVersions);
    if (group === "outline") {
        const { mode, modeSource } = getRecord(episodeId, group);
        changeBackground(episodeId, { approach: modeSource === "user" ? mode : "auto" });
    }
    flushSaves();
};

export const deleteWork = (episodeId, group) => {
    setFailure(episodeId, null);
    discardRecord(episodeId, group);
};
