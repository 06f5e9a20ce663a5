import { NOTHING_ARRIVED } from "@youliao/contract";
import { abortJob, getFailure, getJob, setFailure, setJob } from "../context/useJobsStore";
import { countGeneration } from "../context/useQuotaStore";
import { changeRecord, getRecord, loadRecords } from "../context/useRecordsStore";
import { identifyRelay } from "../context/useRelayStore";
import { flushSaves } from "../context/useSaveStore";
import { callRelay } from "../services/api/relayClient";
import { RelayError } from "../services/api/RelayError";
import { withRetry } from "../services/api/retry";
import { reportBug } from "../services/bugs";
import { newId } from "../services/ids";
import { allowSleep, stayAwake } from "../services/keepAwake";
import { TASKS } from "./tasks";

/** What a task's `run` can do. After a cancel, nothing of it has any effect. */
const toolsFor = (episodeId, generationId, signal) => {
    const whileRunning =
        (action) =>
        (...values) => {
            if (signal.aborted) throw new RelayError("cancelled");
            return action(...values);
        };
    const call = (name, request, onArrived) => callRelay(name, request, { signal, onArrived });
    const show = whileRunning((changes) => setJob(episodeId, { ...getJob(episodeId), ...changes }));
    const retry = (attempt) => withRetry(attempt, (isWaiting) => show({ isWaiting }));
    return {
        /** Makes one of the contract's `CALLS` once. `onArrived` gets its `Arrived`. */
        call,
        retry,
        /** `call` with the one retry, each attempt starting from nothing. */
        ask: (name, request, onArrived) =>
            retry(() => {
                onArrived(NOTHING_ARRIVED);
                return call(name, request, onArrived);
            }),
        /** Changes the Job that screens see. */
        show,
        /** Changes a record of the episode, and writes it now. */
        save: whileRunning((group, change) => {
            changeRecord(episodeId, group, change);
            flushSaves();
        }),
        /** Call it after saving, so that a kill can miss a count but never charge for nothing. */
        count: whileRunning((id = generationId) => countGeneration(id)),
    };
};

/** Runs a task whose request is sound. `work` is the episode as it stood at the start. */
export const runJob = async (task, request, work) => {
    const { episodeId, kind } = task;
    const { isFree, steps, run } = TASKS[kind];
    const generationId = isFree ? undefined : newId();
    const controller = new AbortController();
    const { signal } = controller;
    const tools = toolsFor(episodeId, generationId, signal);
    const wakeTag = `job-${newId()}`;

    setFailure(episodeId, null);
    setJob(episodeId, {
        task,
        retryTask: task,
        request,
        generationId,
        controller,
        startedAt: Date.now(),
        step: steps[0],
        liveText: {},
    });
    identifyRelay();
    stayAwake(wakeTag);
    signal.addEventListener("abort", () => allowSleep(wakeTag));
    try {
        await run({ task, request, work, generationId, ...tools });
    } catch (error) {
        const isBug = !(error instanceof RelayError);
        if (isBug) reportBug(error);
        const code = isBug ? "bug" : error.code;
        if (!signal.aborted) setFailure(episodeId, { task: getJob(episodeId).retryTask, code });
    }
    if (signal.aborted) return;
    setJob(episodeId, null);
    allowSleep(wakeTag);
};

/** The host's Cancel. What has been saved stays. */
export const cancelJob = (episodeId) => {
    const job = getJob(episodeId);
    abortJob(episodeId);
    if (job) TASKS[job.task.kind].onCancel?.(episodeId, job);
};

/** Loads an episode. If the app was killed while writing its script, it offers to go on. */
export const openEpisode = async (episodeId) => {
    await loadRecords(episodeId);
    const partial = getRecord(episodeId, "partialScript");
    if (!partial || partial.isDismissed || getJob(episodeId) || getFailure(episodeId)) return;
    if (partial.generationId === getRecord(episodeId, "script")?.drafting?.generationId) return;
    setFailure(episodeId, { task: { episodeId, kind: "script" }, code: "interrupted" });
};

/** Closes a failure's notice. Finished sections stay, for the next try. */
export const dismissFailure = (episodeId) => {
    setFailure(episodeId, null);
    if (!getRecord(episodeId, "partialScript")) return;
    changeRecord(episodeId, "partialScript", (partial) => ({ ...partial, isDismissed: true }));
};
