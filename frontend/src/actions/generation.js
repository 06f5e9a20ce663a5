import { generationHeldBy, mayGenerate } from "../rules/allowance";
import { describeProblem } from "../rules/messages";
import { prepareRequest, TASKS } from "../rules/tasks";
import { newId } from "../services/ids";
import { getBackground } from "./edits";
import { RUNNERS } from "./jobRunners";
import { askToConfirm, tell } from "../context/useDialogStore";
import { getJob, selectRunningIds, setFailure, setJob, useJobsStore } from "../context/useJobsStore";
import { getEpisode, selectHeldIds, useLibraryStore } from "../context/useLibraryStore";
import { countGeneration, useQuotaStore } from "../context/useQuotaStore";
import {
    changeRecord,
    getRecord,
    loadRecords,
    selectIsUnreadable,
    useRecordsStore,
} from "../context/useRecordsStore";
import { identifyRelay, useRelayStore } from "../context/useRelayStore";
import { flushSaves } from "../context/useSaveStore";
import { getStrings } from "../context/useSettingsStore";

const workOf = (episodeId) => ({
    title: getEpisode(episodeId).title,
    background: getBackground(episodeId),
    outline: getRecord(episodeId, "outline"),
    script: getRecord(episodeId, "script"),
    showNotes: getRecord(episodeId, "showNotes"),
});

const runJob = async (task, request, work, generationId) => {
    const { episodeId, kind } = task;
    const controller = new AbortController();
    const { signal } = controller;
    const whileRunning =
        (action) =>
        (...values) =>
            !signal.aborted && action(...values);
    const update = whileRunning((changes) =>
        setJob(episodeId, { ...getJob(episodeId), ...changes }),
    );
    const change = (changeData) => {
        const isChanged = changeRecord(episodeId, TASKS[kind].group, changeData);
        flushSaves();
        return isChanged;
    };

    setFailure(episodeId, null);
    update({
        task,
        retryTask: task,
        request,
        generationId,
        controller,
        startedAt: Date.now(),
        step: kind,
        liveText: {},
    });
    identifyRelay();
    try {
        await RUNNERS[kind]({
            task,
            request,
            work,
            generationId,
            signal,
            update,
            showText: (liveText) => update({ liveText }),
            save: whileRunning(change),
            undo: change,
            count: whileRunning(() => countGeneration(generationId)),
        });
    } catch ({ code }) {
        if (!signal.aborted) setFailure(episodeId, { task: getJob(episodeId).retryTask, code });
    }
    if (!signal.aborted) setJob(episodeId, null);
};

/** Says what keeps something from being generated. A field that is at fault scrolls into view. */
export const explainRefusal = (message) => {
    const title = getStrings().generation.notYet;
    tell({ icon: "create", tone: "warning", title, message, isRefusal: true });
    return "refused";
};

/** Finishing or replacing an unchecked draft carries on the generation that it holds. */
const generationIdFor = ({ kind }, { script }) => {
    const held = generationHeldBy(script);
    const isUncounted = !useQuotaStore.getState().countedIds.includes(held);
    const carriesOn = kind === "check" || (kind === "script" && isUncounted);
    return (carriesOn && held) || newId();
};

const hasAllowanceFor = (generationId) => {
    const heldIds = [
        ...selectHeldIds(useLibraryStore.getState()),
        ...selectRunningIds(useJobsStore.getState()),
    ];
    return mayGenerate(useQuotaStore.getState(), heldIds, generationId, new Date());
};

const questionBefore = (task, work) => {
    const { generation, groups } = getStrings();
    const { group, replacesEdits } = TASKS[task.kind];
    const hasEdits = replacesEdits(work, task);
    if (!hasEdits && !task.mode) return null;
    const name = task.kind === "section" ? generation.thisSection : groups[group];
    return {
        icon: "sparkles",
        tone: "generation",
        title: task.mode ? generation.switchTitle : generation.replaceTitle,
        message: hasEdits ? generation.replaceMessage(name) : generation.switchMessage,
        confirmLabel: generation.regenerate,
    };
};

/**
 * Starts a task if it can run and the host agrees to whatever it replaces.
 *
 * @returns {Promise<"started" | "paywall" | "refused">}
 */
export const requestGeneration = async (task) => {
    const { episodeId, kind } = task;
    const { group } = TASKS[kind];
    await loadRecords(episodeId);
    if (!getEpisode(episodeId) || getJob(episodeId)) return "refused";
    if (!useRelayStore.getState().isOnline) return "refused";

    const strings = getStrings();
    const unreadable = ["background", group].find((name) =>
        selectIsUnreadable(episodeId, name)(useRecordsStore.getState()),
    );
    if (unreadable)
        return explainRefusal(strings.storage.unreadableTitle(strings.groups[unreadable]));

    const work = workOf(episodeId);
    const { request, problem } = prepareRequest(task, work);
    if (problem) return explainRefusal(describeProblem(problem, strings));

    const generationId = generationIdFor(task, work);
    if (!hasAllowanceFor(generationId)) return "paywall";

    // Consent covers the record as it stood, so a retry asks again only after further edits.
    const question = task.agreedTo === work[group] ? null : questionBefore(task, work);
    if (question) {
        if (!(await askToConfirm(question))) return "refused";
        return requestGeneration({ ...task, agreedTo: getRecord(episodeId, group) });
    }

    runJob(task, request, work, generationId);
    return "started";
};
