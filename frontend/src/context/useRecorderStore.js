import { create } from "zustand";
import { describeSpace, LOW_SPACE_BYTES } from "../rules/takes";
import { startLiveTake } from "../services/audio/liveTake";
import { askForMicrophone, takeExtension } from "../services/audio/soundEngine";
import { freeBytes } from "../services/audio/takeFiles";
import { takePath } from "../services/audio/takePaths";
import { newId } from "../services/ids";
import { noteTake, recoverEpisodeTakes, saveTake } from "./takeRecovery";
import { askToConfirm } from "./useDialogStore";
import { stopPlaying } from "./usePlaybackStore";
import { getStrings } from "./useSettingsStore";

const IDLE = { phase: "idle", elapsedMs: 0, live: null, note: null };

/**
 * `phase` is idle, starting, recording, paused or saving. `notice` names an entry of the strings'
 * `studio.notices`, and `visit` is `{episodeId}` while a Studio is in front. `hasUnsaved` is true
 * while one of its takes has stopped and could not be stored.
 */
export const useRecorderStore = create(() => ({
    ...IDLE,
    notice: null,
    visit: null,
    hasUnsaved: false,
}));

const { getState, setState } = useRecorderStore;

export const selectIsMidTake = ({ phase }) => phase === "recording" || phase === "paused";

export const showNotice = (notice) => setState({ notice });

/**
 * Stops and saves the take, if there is one. Resolves to false if it could not be saved.
 *
 * @param {?string} reason The notice to show when it was not the host who stopped it.
 */
export const stopTake = async (reason = null) => {
    const { live, note } = getState();
    if (!selectIsMidTake(getState())) return true;
    setState({ phase: "saving", notice: null });
    try {
        const hasAudio = await saveTake(note, await live.close());
        setState({ ...IDLE, notice: hasAudio ? reason : "noAudio" });
        return true;
    } catch {
        setState({ ...IDLE, hasUnsaved: true });
        return false;
    }
};

const follow = ({ isRunning, elapsedMs, wasInterrupted }) => {
    if (!selectIsMidTake(getState())) return;
    const phase = isRunning ? "recording" : "paused";
    setState({ phase, elapsedMs });
    if (isRunning) showNotice(null);
    else if (wasInterrupted && !getState().notice) showNotice("interrupted");
};

const hasRoom = async () => {
    const free = await freeBytes();
    if (free >= LOW_SPACE_BYTES) return true;
    const space = describeSpace(free);
    if (space.minutes === 0) {
        showNotice("noSpace");
        return false;
    }
    const { title, message, confirmLabel } = getStrings().studio.lowSpace;
    const dialog = { title, message: message(space), confirmLabel };
    return askToConfirm({ ...dialog, icon: "warning", tone: "warning" });
};

const begin = async (visit) => {
    const { episodeId } = visit;
    const hasLeft = () => getState().visit !== visit;
    await stopPlaying();
    if (!(await askForMicrophone())) return showNotice("denied");
    if (hasLeft() || !(await hasRoom())) return;

    const id = newId();
    const fileUri = takePath(episodeId, id, takeExtension());
    const live = await startLiveTake(fileUri, { onChange: follow, onMustStop: stopTake });
    const createdAt = new Date().toISOString();
    const note = { id, episodeId, fileUri, createdAt, cachePath: live.cachePath };
    await noteTake(note);
    setState({ phase: "recording", live, note });
    if (hasLeft()) await stopTake();
};

export const startTake = async () => {
    const { phase, visit } = getState();
    if (phase !== "idle" || !visit) return;
    setState({ phase: "starting", notice: null });
    await begin(visit).catch(() => showNotice("microphoneBusy"));
    if (getState().phase === "starting") setState(IDLE);
};

export const pauseTake = () => getState().live?.pause();

export const resumeTake = () =>
    getState()
        .live?.resume()
        .catch(() => showNotice("microphoneBusy"));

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
