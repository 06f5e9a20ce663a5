import { changeRecord } from "../context/useRecordsStore";

export const typeShowNotes = (episodeId, body) =>
    changeRecord(episodeId, "showNotes", (showNotes) => ({
        ...showNotes,
        body,
        updatedAt: new Date().toISOString(),
        isEdited: true,
    }));
