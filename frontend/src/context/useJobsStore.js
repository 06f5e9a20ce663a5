import { create } from "zustand";

/**
 * Generation outlives screens here, one job to an episode.
 *
 * - `running[episodeId]`: `{task, retryTask, request, generationId, controller, startedAt, step,
 *   liveText}`, where `liveText` is the text streamed so far, by section index.
 * - `failed[episodeId]`: `{task, code}`, the task being the one that a retry should run.
 * - `awaitingPurchase`: the task that opened the Paywall.
 */
export const useJobsStore = create(() => ({ running: {}, failed: {}, awaitingPurchase: null }));

export const getJob = (episodeId) => useJobsStore.getState().running[episodeId];

const setIn = (name) => (episodeId, value) =>
    useJobsStore.setState((state) => {
        const { [episodeId]: replaced, ...others } = state[name];
        return { [name]: value ? { ...others, [episodeId]: value } : others };
    });

export const setJob = setIn("running");
export const setFailure = setIn("failed");

export const setAwaitingPurchase = (task) => useJobsStore.setState({ awaitingPurchase: task });

export const selectRunningIds = ({ running }) =>
    Object.values(running).map(({ generationId }) => generationId);

/** Ends an episode's job at once. Nothing is counted, and what it would replace stays. */
export const cancelJob = (episodeId) => {
    const job = getJob(episodeId);
    setJob(episodeId, null);
    setFailure(episodeId, null);
    job?.controller.abort();
};
