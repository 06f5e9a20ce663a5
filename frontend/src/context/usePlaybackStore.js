import { create } from "zustand";

export const NO_PLAYBACK = {
    /** The take that is in the player, playing or paused. */
    take: null,
    isPlaying: false,
    positionMs: 0,
    /** Resolves to what `openPlayer` gives. */
    player: null,
};

/** The one player. actions/playback.js drives it. */
export const usePlaybackStore = create(() => NO_PLAYBACK);
