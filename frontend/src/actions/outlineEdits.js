import { changeRecord } from "../context/useRecordsStore";
import { changeById } from "../rules/lists";
import { editedOutline } from "../rules/outline";
import { newId } from "../services/ids";

/** `change` gives the fields to replace. */
export const editOutline = (episodeId, change) =>
    changeRecord(episodeId, "outline", (outline) => editedOutline(outline, change(outline)));

export const editOutlineSections = (episodeId, change) =>
    editOutline(episodeId, ({ sections }) => ({ sections: change(sections) }));

export const editOutlineSection = (episodeId, id, change) =>
    editOutlineSections(episodeId, (sections) =>
        changeById(sections, id, (section) => ({ ...section, ...change(section) })),
    );

export const addOutlineSection = (episodeId) =>
    editOutlineSections(episodeId, (sections) => [
        ...sections,
        { id: newId(), heading: "", points: [""] },
    ]);
