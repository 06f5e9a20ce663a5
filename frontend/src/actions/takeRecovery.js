import { tell } from "../context/useDialogStore";
import { getEpisode } from "../context/useLibraryStore";
import { isTakeBusy, setTakeBusy } from "../context/useRecorderStore";
import { flushSaves } from "../context/useSaveStore";
import { getStrings } from "../context/useSettingsStore";
import { formatClock } from "../rules/formatting";
import { durationMsFor, nextTakeName } from "../rules/takes";
import { reportIfBug } from "../services/audio/failures";
import { keepAudio } from "../services/audio/keepAudio";
import { listAudio, removeAudio } from "../services/audio/takeFiles";
import { listEntries, removeEntry, writeEntry } from "../services/audio/takeJournal";
import { takeIdOf } from "../services/audio/takePaths";
import { addRecording, readRecordings, removeRecording } from "./recordings";

/*
 * Saving or deleting a take changes both a file and a record. A journal entry, `{id, episodeId,
 * fileUri, createdAt, cachePath?, isDeleted?}`, is written before the first change and removed after
 * the last. Every step can be repeated, so recovering is just doing again what the journal says.
 */

/** A file that cannot be played, and is too small for this much sound, has nothing to repair. */
const WORTH_KEEPING_MS = 1000;

const discard = async (entry) => {
    await removeAudio(entry);
    await removeEntry(entry.id);
    return null;
};

/** Resolves with `{take, isPlayable}` if it listed the take, and otherwise with null. */
const finishSaving = async (entry, recordedMs) => {
    const { id, episodeId, createdAt } = entry;
    if ((await readRecordings(episodeId)).some((take) => take.id === id)) {
        if (await flushSaves()) await removeEntry(id);
        return null;
    }
    if (!getEpisode(episodeId)) return discard(entry);

    const { fileUri, measuredMs, bytes } = await keepAudio(entry);
    const isWorthKeeping = measuredMs > 0 || durationMsFor(bytes) >= WORTH_KEEPING_MS;
    if (!isWorthKeeping || !getEpisode(episodeId)) return discard(entry);

    const name = nextTakeName(await readRecordings(episodeId), getStrings().studio.takeName);
    const durationMs = Math.round(measuredMs || recordedMs || durationMsFor(bytes));
    const take = { id, episodeId, name, fileUri, durationMs, createdAt };
    if (await addRecording(episodeId, take)) await removeEntry(id);
    return { take, isPlayable: measuredMs > 0 };
};

/** The audio goes first, so that nothing is left from which the take could come back. */
const finishDeleting = async (entry) => {
    await removeAudio(entry);
    const isGone = await removeRecording(entry.episodeId, entry.id);
    if (isGone || !getEpisode(entry.episodeId)) await removeEntry(entry.id);
    return null;
};

const finish = async (entry, recordedMs) => {
    setTakeBusy(entry.id, true);
    try {
        return await (entry.isDeleted ? finishDeleting(entry) : finishSaving(entry, recordedMs));
    } catch (error) {
        reportIfBug(error);
        throw error;
    } finally {
        setTakeBusy(entry.id, false);
    }
};

/** Call before changing a take. On a full disk the entry is refused, and the change goes ahead. */
export const beginTakeChange = (entry) => {
    setTakeBusy(entry.id, true);
    return writeEntry(entry).catch(() => {});
};

/**
 * Stores a take that has stopped, and resolves to null if it held no audio. It rejects if the file
 * could not be stored, which leaves the take to be recovered.
 */
export const saveTake = (entry, recordedMs) =>
    finish(entry, recordedMs).catch(async (error) => {
        await writeEntry(entry).catch(() => {});
        throw error;
    });

export const deleteTake = async ({ id, episodeId, fileUri }) => {
    const entry = { id, episodeId, fileUri, isDeleted: true };
    await beginTakeChange(entry);
    await finish(entry);
};

const tellRecovered = (recovered, isAnyLeft) => {
    const { title, troubleTitle, playable, damaged, left } = getStrings().studio.recovery;
    const lines = recovered.map(({ take, isPlayable }) =>
        (isPlayable ? playable : damaged)({
            episode: getEpisode(take.episodeId)?.title,
            name: take.name,
            length: formatClock(take.durationMs),
        }),
    );
    const isAllWell = !isAnyLeft && recovered.every(({ isPlayable }) => isPlayable);
    tell({
        icon: "mic",
        tone: isAllWell ? "success" : "warning",
        title: isAllWell ? title : troubleTitle,
        message: [...lines, ...(isAnyLeft ? [left] : [])].join("\n"),
    });
};

/** Resolves with the takes that it listed, and with the entries that it could not finish. */
const finishAll = async (entries) => {
    const recovered = [];
    const unfinished = [];
    for (const entry of entries) {
        if (isTakeBusy(entry.id)) continue;
        const saved = await finish(entry).catch(() => void unfinished.push(entry));
        if (saved) recovered.push(saved);
    }
    return { recovered, unfinished };
};

/** Finishes what an earlier run left half saved or half deleted, and says so. It lists one folder. */
export const recoverTakes = async () => {
    const { recovered, unfinished } = await finishAll(await listEntries().catch(() => []));
    const isAnyLeft = unfinished.some((entry) => !entry.isDeleted);
    if (recovered.length > 0 || isAnyLeft) tellRecovered(recovered, isAnyLeft);
};

/** An episode's journal entries, and one more for each take whose audio has no record. */
const findUnfinished = async (episodeId) => {
    const entries = (await listEntries()).filter((entry) => entry.episodeId === episodeId);
    const known = new Set([...entries, ...(await readRecordings(episodeId))].map(({ id }) => id));
    const createdAt = new Date().toISOString();
    const unlisted = (await listAudio(episodeId))
        .map((fileUri) => ({ id: takeIdOf(fileUri), episodeId, fileUri, createdAt }))
        .filter(({ id }) => !known.has(id));
    return [...entries, ...unlisted];
};

/**
 * Recovers one episode's takes, and lists again any audio whose record has been lost.
 *
 * @returns {Promise<boolean>} Whether nothing is left to recover.
 */
export const recoverEpisodeTakes = async (episodeId) => {
    const entries = await findUnfinished(episodeId).catch(() => null);
    if (!entries) return false;
    const { recovered, unfinished } = await finishAll(entries);
    if (recovered.length > 0) tellRecovered(recovered, false);
    return unfinished.length === 0;
};
