import { commitRecord, getRecord, loadRecords } from "../context/useRecordsStore";

// A recording is `{id, episodeId, name, fileUri, durationMs, createdAt}`. Each change resolves to
// whether it has reached storage. One that storage refused still shows, and is retried.

const changeRecordings = (episodeId, change) =>
    commitRecord(episodeId, "recordings", (current) => {
        const recordings = change(current ?? []);
        return recordings.length ? recordings : null;
    });

const otherThan = (id) => (recording) => recording.id !== id;

/** An episode's recordings, oldest first, without reading its other records. */
export const readRecordings = async (episodeId) => {
    await loadRecords(episodeId, ["recordings"]);
    return getRecord(episodeId, "recordings") ?? [];
};

/** Adds a recording, or replaces the one with its id. */
export const addRecording = (episodeId, recording) =>
    changeRecordings(episodeId, (all) => [
        ...all.filter(otherThan(recording.id)),
        { ...recording, episodeId },
    ]);

export const renameRecording = (episodeId, id, name) =>
    changeRecordings(episodeId, (all) =>
        all.map((recording) => (recording.id === id ? { ...recording, name } : recording)),
    );

export const removeRecording = (episodeId, id) =>
    changeRecordings(episodeId, (all) => all.filter(otherThan(id)));
