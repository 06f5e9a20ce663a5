import { create } from "zustand";
import { playSound } from "../services/audio/soundEngine";
import { findAudio } from "../services/audio/takeFiles";

/** The take that is playing. `playback` resolves to a function that stops it. */
export const usePlaybackStore = create(() => ({ playingId: null, playback: null }));

export const stopPlaying = async () => {
    const { playback } = usePlaybackStore.getState();
    usePlaybackStore.setState({ playingId: null, playback: null });
    await playback?.then((stop) => stop()).catch(() => {});
};

/** Plays a take in place of any other. Rejects if its audio is missing or damaged. */
export const playTake = async (take) => {
    const end = () => usePlaybackStore.getState().playback === playback && stopPlaying();
    const playback = stopPlaying().then(async () => playSound((await findAudio(take)).source, end));
    usePlaybackStore.setState({ playingId: take.id, playback });
    await playback.catch((error) => {
        end();
        throw error;
    });
};
