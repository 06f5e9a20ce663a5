import { create } from "zustand";
import { nextTakeName } from "../rules/takes";
import { measureSound } from "../services/audio/soundEngine";
import {
    findAudio,
    keepAudio,
    listAudio,
    listNotes,
    removeAudio,
    removeNote,
    writeNote,
} from "../services/audio/takeFiles";
import { takeIdOf } from "../services/audio/takePaths";
import { addRecording, readRecordings, removeRecording } from "./recordings";
import { getEpisode } from "./useLibraryStore";
import { flushSaves } from "./useSaveStore";
import { getStrings } from "./useSettingsStore";

/*
 * Saving or deleting a take changes both a file and a record. A note, `{id, episodeId, fileUri,
 * createdAt, cachePath?, isDeleted?}`, is written before the first change and removed after the
 * last. Every step can be repeated, so recovering is just doing again what the notes say.
 */

/** The takes that this run is working on, which recovery leaves alone. */
const inHand = create(() => ({}));
const setInHand = (id, isInHand) => inHand.setState({ [id]: isInHand });

/** A recorder that stops sooner than this may have received no sound at all. */
const SURELY_AUDIBLE_MS = 1000;

const discard = async (note) => {
    await removeAudio(note);
    await removeNote(note.id);
};

const finishSaving = async (note, recordedMs = 0) => {
    const { id, episodeId, fileUri, createdAt } = note;
    const takes = await readRecordings(episodeId);
    if (takes.some((take) => take.id === id)) {
        if (await flushSaves()) await removeNote(id);
        return true;
    }

    const audio = await findAudio(note);
    const measuredMs = audio && (await measureSound(audio.source).catch(() => 0));
    // What is left in the cache by a crash in mid-take has no index, and no player can open it.
    const isWorthKeeping = measuredMs > 0 || audio?.isKept || recordedMs >= SURELY_AUDIBLE_MS;
    if (!audio || !isWorthKeeping || !getEpisode(episodeId)) {
        await discard(note);
        return false;
    }

    await keepAudio(note);
    const name = nextTakeName(takes, getStrings().studio.takeName);
    const durationMs = Math.round(measuredMs || recordedMs);
    const take = { id, name, fileUri, durationMs, createdAt };
    if (await addRecording(episodeId, take)) await removeNote(id);
    return true;
};

/** The audio goes first, so that nothing is left from which the take could come back. */
const finishDeleting = async (note) => {
    await removeAudio(note);
    const isGone = await removeRecording(note.episodeId, note.id);
    if (isGone || !getEpisode(note.episodeId)) await removeNote(note.id);
};

const finish = async (note, recordedMs) => {
    setInHand(note.id, true);
    try {
        return await (note.isDeleted ? finishDeleting(note) : finishSaving(note, recordedMs));
    } finally {
        setInHand(note.id, false);
    }
};

/** Call before changing a take. On a full disk the note is refused, and the change goes ahead. */
export const noteTake = (note) => {
    setInHand(note.id, true);
    return writeNote(note).catch(() => {});
};

/**
 * Stores a take that has stopped, and resolves to whether it held any audio. It rejects if the
 * file could not be stored, which leaves the take to `recoverTakes`.
 */
export const saveTake = (note, recordedMs) =>
    finish(note, recordedMs).catch(async (error) => {
        await writeNote(note).catch(() => {});
        throw error;
    });

export const deleteTake = async ({ id, episodeId, fileUri }) => {
    const note = { id, episodeId, fileUri, isDeleted: true };
    await noteTake(note);
    await finish(note);
};

const finishAll = async (findNotes) => {
    let isDone = true;
    const fail = () => void (isDone = false);
    for (const note of (await findNotes().catch(fail)) ?? []) {
        if (!inHand.getState()[note.id]) await finish(note).catch(fail);
    }
    return isDone;
};

/** Finishes what an earlier run left half saved or half deleted. It lists one folder. */
export const recoverTakes = () => finishAll(listNotes);

/**
 * Recovers one episode's takes, and lists again any audio whose record has been lost.
 *
 * @returns {Promise<boolean>} Whether nothing is left to recover.
 */
export const recoverEpisodeTakes = (episodeId) =>
    finishAll(async () => {
        const notes = (await listNotes()).filter((note) => note.episodeId === episodeId);
        const known = [...notes, ...(await readRecordings(episodeId))];
        const createdAt = new Date().toISOString();
        const unlisted = (await listAudio(episodeId))
            .filter((fileUri) => !known.some((take) => take.fileUri === fileUri))
            .map((fileUri) => ({ id: takeIdOf(fileUri), episodeId, fileUri, createdAt }));
        return [...notes, ...unlisted];
    });
