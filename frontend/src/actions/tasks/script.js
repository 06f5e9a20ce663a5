import { discardRecord, getRecord } from "../../context/useRecordsStore";
import { outlineContent } from "../../rules/outline";
import { briefOf } from "../../rules/requests";
import { modelSection } from "../../rules/script";
import { withNewScript } from "../../rules/scriptVersions";
import { standingShortfall } from "../../rules/shortfall";
import { newId } from "../../services/ids";
import { DRAFTING_STEPS, driveDrafting, followDraft, skipCheck } from "./drafting";

/** Stores the whole draft before its check, so that neither a failure nor a kill loses it. */
const saveDraft = ({ task: { episodeId }, request, generationId, save, show }, draft) => {
    const fresh = {
        episodeId,
        generatedAt: new Date().toISOString(),
        outline: outlineContent(request.outline),
        sections: draft.map((section) => modelSection({ ...section, id: newId() })),
    };
    save("script", (current) => {
        const script = withNewScript(current, fresh);
        const sectionIds = script.sections.map(({ id }) => id);
        return { ...script, drafting: { generationId, sectionIds, draft } };
    });
    save("partialScript", () => null);
    show({ retryTask: { episodeId, kind: "check" } });
    return getRecord(episodeId, "script").drafting;
};

/** Writes, checks, and rewrites once if needed. It counts when its verdict arrives. */
export const scriptTask = {
    group: "script",
    call: "script",
    steps: DRAFTING_STEPS,
    // The outline's questions are for the host. The writer gets those that have an answer.
    request: ({ outline, ...work }) => ({
        ...briefOf(work),
        outline: outline && {
            ...outline,
            questions: undefined,
            shortfall: standingShortfall(outline, work.background),
        },
    }),
    replacesEdits: ({ script }) => script?.sections.some(({ isEdited }) => isEdited),

    run: (job) => {
        const { request, work, generationId, save } = job;
        // Finished sections are used again only for the very same material and outline.
        const partial = { generationId, request: JSON.stringify(request), isDismissed: false };
        const isResumed = work.partialScript?.request === partial.request;
        const keepWritten = (written) =>
            save("partialScript", () => (written?.length ? { ...partial, written } : null));
        let stored;
        if (work.partialScript && !isResumed) keepWritten([]);

        return driveDrafting(job, request, {
            from: { written: isResumed ? work.partialScript.written : undefined },
            mayRewrite: (index) => stored.mayRewrite(index),
            onProgress: (progress) => {
                if (stored) stored.onProgress(progress);
                else if (progress.draft) stored = followDraft(job, saveDraft(job, progress.draft));
                else keepWritten(progress.written);
            },
            onLive: (state) =>
                stored?.onLive(state) ?? {
                    ...state.arrived?.texts,
                    ...state.drafting.written?.map(({ body }) => body),
                },
        });
    },

    onCancel: (episodeId, { step }) =>
        step === "write" ? discardRecord(episodeId, "partialScript") : skipCheck(episodeId),
};
