import { create } from "zustand";

/**
 * Generation outlives screens here, one job to an episode. Read it with `useJob` and `useFailure`.
 *
 * - `running[episodeId]`: a Job.
 * - `failed[episodeId]`: `{task, code}`, the task being the one that Try again runs.
 * - `awaitingPurchase`: the task that opened the Paywall.
 *
 * @typedef {object} Job
 * @property {object} task
 * @property {object} retryTask What is left to do if it fails now.
 * @property {object} request Its first request.
 * @property {string} [generationId] The generation that it reserves, if it costs one.
 * @property {AbortController} controller
 * @property {number} startedAt
 * @property {string} step A key of the strings' `generation.doing`.
 * @property {boolean} [isWaiting] The relay is busy, and has said when to come back.
 * @property {object} [liveOutline] The outline so far.
 * @property {Record<string, string>} liveText The text so far: of a new script by section index, of
 *     a rewrite by section id, and of show notes at 0.
 */
export const useJobsStore = create(() => ({ running: {}, failed: {}, awaitingPurchase: null }));

export const getJob = (episodeId) => useJobsStore.getState().running[episodeId];
export const getFailure = (episodeId) => useJobsStore.getState().failed[episodeId];

const setIn = (name) => (episodeId, value) =>
    useJobsStore.setState((state) => {
        const { [episodeId]: replaced, ...others } = state[name];
        return { [name]: value ? { ...others, [episodeId]: value } : others };
    });

export const setJob = setIn("running");
export const setFailure = setIn("failed");

export const setAwaitingPurchase = (task) => useJobsStore.setState({ awaitingPurchase: task });

/** The generations that running jobs reserve. */
export const selectReservedIds = ({ running }) =>
    Object.values(running).flatMap(({ generationId }) => generationId ?? []);

/** Ends an episode's job at once. Nothing more is saved or counted. */
export const abortJob = (episodeId) => {
    const job = getJob(episodeId);
    setJob(episodeId, null);
    setFailure(episodeId, null);
    job?.controller.abort();
};
