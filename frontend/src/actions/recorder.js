import { askToConfirm } from "../context/useDialogStore";
import {
    NO_TAKE,
    selectIsMidTake,
    showNotice,
    useRecorderStore,
} from "../context/useRecorderStore";
import { getStrings } from "../context/useSettingsStore";
import { describeSpace, LOW_SPACE_BYTES } from "../rules/takes";
import { reportIfBug } from "../services/audio/failures";
import { startLiveTake } from "../services/audio/liveTake";
import { askForMicrophone, takeExtension } from "../services/audio/soundEngine";
import { freeBytes } from "../services/audio/takeFiles";
import { takePath } from "../services/audio/takePaths";
import { newId } from "../services/ids";
import { stopPlaying } from "./playback";
import { beginTakeChange, recoverEpisodeTakes, saveTake } from "./takeRecovery";

const { getState, setState } = useRecorderStore;

const tellMicrophoneBusy = (error) => {
    reportIfBug(error);
    showNotice("microphoneBusy");
};

const noticeAfter = (saved, reason) => {
    if (!saved) return "noAudio";
    return saved.isPlayable ? reason : "unplayable";
};

/**
 * Stops and saves the take, if there is one. Resolves to false if it could not be saved.
 *
 * @param {?string} reason The notice to show when it was not the host who stopped it.
 */
export const stopTake = async (reason = null) => {
    const { liveTake, entry } = getState();
    if (!selectIsMidTake(getState())) return true;
    setState({ phase: "saving", notice: null, decibels: null });
    try {
        const saved = await saveTake(entry, await liveTake.close());
        setState({ ...NO_TAKE, notice: noticeAfter(saved, reason) });
        return true;
    } catch {
        setState({ ...NO_TAKE, hasUnsaved: true });
        return false;
    }
};

const follow = ({ isRunning, pausedBy, ...readings }) => {
    if (!selectIsMidTake(getState())) return;
    const notice = isRunning ? null : (getState().notice ?? pausedBy);
    setState({ ...readings, phase: isRunning ? "recording" : "paused", notice });
};

const warn = ({ title, message, confirmLabel }, details) =>
    askToConfirm({
        title,
        message: message(details),
        confirmLabel,
        icon: "warning",
        tone: "warning",
    });

const hasRoom = async () => {
    const free = await freeBytes();
    if (free >= LOW_SPACE_BYTES) return true;
    const space = describeSpace(free);
    if (space.minutes > 0) return warn(getStrings().studio.lowSpace, space);
    showNotice("noSpace");
    return false;
};

const acceptsPlaceholders = async (episodeId, count) => {
    const { warnedEpisodeIds } = getState();
    if (count === 0 || warnedEpisodeIds.includes(episodeId)) return true;
    setState({ warnedEpisodeIds: [...warnedEpisodeIds, episodeId] });
    return warn(getStrings().studio.unfilled, count);
};

const begin = async (visit, placeholderCount) => {
    const { episodeId } = visit;
    const hasLeft = () => getState().visit !== visit;
    await stopPlaying();
    if (!(await askForMicrophone())) return showNotice("denied");
    if (hasLeft() || !(await acceptsPlaceholders(episodeId, placeholderCount))) return;
    if (!(await hasRoom())) return;

    const id = newId();
    const fileUri = takePath(episodeId, id, takeExtension());
    const liveTake = await startLiveTake(fileUri, { onChange: follow, onMustStop: stopTake });
    const createdAt = new Date().toISOString();
    const entry = { id, episodeId, fileUri, createdAt, cachePath: liveTake.cachePath };
    await beginTakeChange(entry);
    setState({ phase: "recording", liveTake, entry });
    if (hasLeft()) await stopTake();
};

/** @param {number} placeholderCount How many gaps the script on screen still has. */
export const startTake = async (placeholderCount) => {
    const { phase, visit } = getState();
    if (phase !== "idle" || !visit) return;
    setState({ phase: "starting", notice: null });
    await begin(visit, placeholderCount).catch(tellMicrophoneBusy);
    if (getState().phase === "starting") setState(NO_TAKE);
};

export const pauseTake = () => getState().liveTake?.pause();

export const resumeTake = () => getState().liveTake?.resume().catch(tellMicrophoneBusy);

export const retryUnsaved = async () => {
    const { visit } = getState();
    const isRecovered = await recoverEpisodeTakes(visit.episodeId);
    if (getState().visit === visit) setState({ hasUnsaved: !isRecovered });
};

/** Returns a function for leaving, which saves a take that is still going. */
export const enterStudio = (episodeId) => {
    const visit = { episodeId };
    setState({ visit, notice: null, hasUnsaved: false });
    retryUnsaved();
    return () => {
        if (getState().visit === visit) setState({ visit: null });
        stopPlaying();
        stopTake();
    };
};
