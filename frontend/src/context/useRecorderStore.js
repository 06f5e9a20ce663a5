import { create } from "zustand";

export const NO_TAKE = {
    /** idle, starting, recording, paused or saving. */
    phase: "idle",
    elapsedMs: 0,
    /** The input level against full scale, or null while nothing is being recorded. */
    decibels: null,
    isOnEarphones: false,
    /** What `startLiveTake` gave, and the take's journal entry. */
    liveTake: null,
    entry: null,
};

/** The recorder, as the Studio shows it. actions/recorder.js drives it. */
export const useRecorderStore = create(() => ({
    ...NO_TAKE,
    /** `{episodeId}` while a Studio is in front. */
    visit: null,
    /** Names an entry of the strings' `studio.notices`. */
    notice: null,
    /** Whether one of the visited episode's takes has stopped and could not be stored. */
    hasUnsaved: false,
    /** By take id: whether this run is saving or deleting it, so that recovery leaves it alone. */
    busyTakes: {},
    /** The episodes whose unfilled placeholders the host has been warned of. */
    warnedEpisodeIds: [],
}));

export const selectIsMidTake = ({ phase }) => phase === "recording" || phase === "paused";

export const showNotice = (notice) => useRecorderStore.setState({ notice });

export const isTakeBusy = (id) => Boolean(useRecorderStore.getState().busyTakes[id]);

export const setTakeBusy = (id, isBusy) =>
    useRecorderStore.setState(({ busyTakes }) => ({ busyTakes: { ...busyTakes, [id]: isBusy } }));
