import { askToConfirm, tell } from "../context/useDialogStore";
import { getJob, selectReservedIds, useJobsStore } from "../context/useJobsStore";
import { getEpisode } from "../context/useLibraryStore";
import { useQuotaStore } from "../context/useQuotaStore";
import {
    getRecord,
    loadRecords,
    selectIsUnreadable,
    useRecordsStore,
} from "../context/useRecordsStore";
import { useRelayStore } from "../context/useRelayStore";
import { getStrings } from "../context/useSettingsStore";
import { generationsLeft } from "../rules/allowance";
import { describeProblem } from "../rules/messages";
import { savedForm } from "./backgroundEdits";
import { runJob } from "./jobs";
import { canMoveToNotes, offerMoveToNotes } from "./notes";
import { prepareRequest, TASKS } from "./tasks";
import { getWork } from "./work";

/** Says what keeps something from being generated. A field that is at fault scrolls into view. */
export const explainRefusal = (message) => {
    const title = getStrings().generation.notYet;
    tell({ icon: "create", tone: "warning", title, message, isRefusal: true });
    return "refused";
};

/** Explains a request's problem, or offers the way out of it. Resolves to whether it is gone. */
export const settleProblem = async (problem, form) => {
    if (canMoveToNotes(problem)) return offerMoveToNotes(form, problem);
    explainRefusal(describeProblem(problem, getStrings()));
    return false;
};

const hasAllowance = () => {
    const reservedIds = selectReservedIds(useJobsStore.getState());
    return generationsLeft(useQuotaStore.getState(), reservedIds, new Date()) > 0;
};

const questionBefore = (task, work) => {
    const { generation, groups } = getStrings();
    const { group, replacesEdits } = TASKS[task.kind];
    const hasEdits = replacesEdits?.(work, task);
    if (!hasEdits && !task.mode) return null;
    return {
        icon: "sparkles",
        tone: "generation",
        title: task.mode ? generation.switchTitle : generation.replaceTitle,
        message: hasEdits ? generation.replaceMessage(groups[group]) : generation.switchMessage,
        confirmLabel: generation.regenerate,
    };
};

/**
 * Starts a task if it can run and the host agrees to whatever it replaces. One with `opensResult`
 * never replaces anything: where its result exists already, nothing starts.
 *
 * @returns {Promise<"started" | "exists" | "paywall" | "refused">}
 */
export const requestGeneration = async ({ opensResult, ...task }) => {
    const { episodeId, kind } = task;
    const { group, isFree } = TASKS[kind];
    await loadRecords(episodeId);
    if (opensResult && getEpisode(episodeId)?.groups.includes(group)) return "exists";
    if (!getEpisode(episodeId) || getJob(episodeId)) return "refused";
    if (!useRelayStore.getState().isOnline) return "refused";

    const strings = getStrings();
    const unreadable = ["background", "answers", group].find((name) =>
        selectIsUnreadable(episodeId, name)(useRecordsStore.getState()),
    );
    if (unreadable)
        return explainRefusal(strings.storage.unreadableTitle(strings.groups[unreadable]));

    const work = getWork(episodeId);
    const { request, problem } = prepareRequest(task, work);
    if (problem) {
        return (await settleProblem(problem, savedForm(episodeId)))
            ? requestGeneration(task)
            : "refused";
    }
    if (!isFree && !hasAllowance()) return "paywall";

    // Consent covers the record as it stood, so a retry asks again only after further edits.
    const question = task.agreedTo === work[group] ? null : questionBefore(task, work);
    if (question) {
        if (!(await askToConfirm(question))) return "refused";
        return requestGeneration({ ...task, agreedTo: getRecord(episodeId, group) });
    }

    runJob(task, request, work);
    return "started";
};
