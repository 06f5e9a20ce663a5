import { changeRecord, getRecord } from "../context/useRecordsStore";
import { getStrings } from "../context/useSettingsStore";
import { offerUndo } from "../context/useUndoStore";
import { changeById, insertAt, removeAt } from "../rules/lists";
import { editedOutline } from "../rules/outline";
import { newId } from "../services/ids";

/** `change` gives the fields to replace. */
export const editOutline = (episodeId, change) =>
    changeRecord(episodeId, "outline", (outline) => editedOutline(outline, change(outline)));

export const editOutlineSections = (episodeId, change) =>
    editOutline(episodeId, ({ sections }) => ({ sections: change(sections) }));

export const editOutlineSection = (episodeId, id, changes) =>
    editOutlineSections(episodeId, (sections) =>
        changeById(sections, id, (section) => ({ ...section, ...changes })),
    );

export const addOutlineSection = (episodeId) =>
    editOutlineSections(episodeId, (sections) => [
        ...sections,
        { id: newId(), heading: "", points: [""] },
    ]);

export const removeOutlineSection = (episodeId, at) => {
    const { list, outline } = getStrings();
    const removed = getRecord(episodeId, "outline").sections[at];
    editOutlineSections(episodeId, (sections) => removeAt(sections, at));
    offerUndo(list.removed(outline.section(at + 1)), () =>
        editOutlineSections(episodeId, (sections) => insertAt(sections, at, removed)),
    );
};
