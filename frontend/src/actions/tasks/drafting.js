import { isFilled, outcomeOf, runDrafting } from "@youliao/contract";
import { changeRecord, getRecord } from "../../context/useRecordsStore";
import { countGeneration } from "../../context/useQuotaStore";
import { flushSaves } from "../../context/useSaveStore";
import { isUntouched, withOutcomeText, withOutcomeVerdict } from "../../rules/verdict";
import { RelayError } from "../../services/api/RelayError";

// What the script task and the check task share: the contract's loop, saved as it goes.

export const DRAFTING_STEPS = ["write", "check", "rewrite", "recheck"];

/** Whether a reply of /script has text for every section that was asked for. */
const isComplete = ({ outline, script, feedback }, { sections }) =>
    sections.length === (script ?? outline).sections.length &&
    (feedback?.map(({ sectionIndex }) => sections[sectionIndex]) ?? sections).every(({ body }) =>
        isFilled(body),
    );

const onlyRequested = ({ outline, script }, arrived) => ({
    ...arrived,
    whole: arrived.whole.filter((at) => (script ?? outline).sections[at] && arrived.texts[at]),
});

const callFor = (job) => async (name, request, onArrived) => {
    if (name !== "script") return job.call(name, request, onArrived);
    const reply = await job.call(name, request, (arrived) =>
        onArrived(onlyRequested(request, arrived)),
    );
    if (!isComplete(request, reply)) throw new RelayError("model_wrong_shape");
    return reply;
};

/**
 * The contract's `runDrafting` for a job. `onProgress` gets each state that holds more than the one
 * before. Once there is an outcome, a broken stream costs only its remaining line edits.
 */
export const driveDrafting = async (job, episode, { onProgress, onLive, ...options }) => {
    let latest = options.from ?? {};
    let reported = JSON.stringify(latest);
    const onChange = (state) => {
        latest = state.drafting;
        const serialized = JSON.stringify(latest);
        if (serialized !== reported) onProgress(latest);
        reported = serialized;
        job.show({
            step: outcomeOf(latest) ? "lineEdits" : state.step,
            liveText: onLive?.(state) ?? {},
        });
    };
    try {
        await runDrafting(episode, { ...options, call: callFor(job), retry: job.retry, onChange });
    } catch (error) {
        if (!(error instanceof RelayError && outcomeOf(latest))) throw error;
    }
};

const getScript = (episodeId) => getRecord(episodeId, "script");

/** The options of `driveDrafting` that keep a stored draft in step until it has its verdict. */
export const followDraft = (job, { generationId, sectionIds, draft }) => ({
    mayRewrite: (index) => isUntouched(getScript(job.task.episodeId), { sectionIds, draft }, index),

    onProgress: (progress) => {
        const outcome = outcomeOf(progress);
        job.save("script", (script) => {
            const drafting = { ...progress, generationId, sectionIds };
            if (!script) return script;
            if (!outcome) return { ...script, drafting };
            const finished = script.drafting
                ? withOutcomeText({ ...script, drafting }, outcome)
                : script;
            return withOutcomeVerdict(finished, outcome, sectionIds);
        });
        if (outcome && generationId) job.count(generationId);
    },

    onLive: ({ step, drafting: { flagged, rewritten = {} }, arrived }) =>
        step === "rewrite"
            ? Object.fromEntries(
                  flagged.map((at) => [sectionIds[at], rewritten[at] ?? arrived?.texts[at]]),
              )
            : {},
});

/** The host skips the check of a whole draft: it stays, unchecked, and counts. */
export const skipCheck = (episodeId) => {
    const { generationId, ...drafting } = getScript(episodeId)?.drafting ?? {};
    if (!generationId) return;
    changeRecord(episodeId, "script", (script) => ({ ...script, drafting }));
    flushSaves();
    countGeneration(generationId);
};
