import { NO_PLAYBACK, usePlaybackStore } from "../context/usePlaybackStore";
import { showNotice } from "../context/useRecorderStore";
import { openPlayer } from "../services/audio/soundEngine";
import { sourceOf } from "../services/audio/takeFiles";

const { getState, setState } = usePlaybackStore;

/** A call that a later one overtakes is rejected, and the player goes on to report its true state. */
const control = (act) =>
    getState()
        .player?.then(act)
        .catch(() => {});

export const stopPlaying = async () => {
    const closing = control((player) => player.close());
    setState(NO_PLAYBACK);
    await closing;
};

/** Plays a take in place of any other, and says so if its audio is missing or damaged. */
const playTake = (take) => {
    const isCurrent = () => getState().player === player;
    const onProgress = (progress) => isCurrent() && setState(progress);
    const onEnd = (hasFailed) => {
        if (!isCurrent()) return;
        stopPlaying();
        if (hasFailed) showNotice("unplayable");
    };
    const player = stopPlaying().then(async () =>
        openPlayer(await sourceOf(take.fileUri), { onProgress, onEnd }),
    );
    setState({ take, isPlaying: true, player });
    player.catch(() => onEnd(true));
};

export const togglePlaying = (take) => {
    const { take: loaded, isPlaying } = getState();
    if (loaded?.id !== take.id) return playTake(take);
    setState({ isPlaying: !isPlaying });
    return control((player) => (isPlaying ? player.pause() : player.resume()));
};

export const seekTo = (wantedMs) => {
    const { take } = getState();
    if (!take) return;
    const positionMs = Math.round(Math.min(take.durationMs, Math.max(0, wantedMs)));
    setState({ positionMs });
    control((player) => player.seek(positionMs));
};

export const seekBy = (changeMs) => seekTo(getState().positionMs + changeMs);
