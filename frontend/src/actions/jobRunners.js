import { outlineFromReply } from "../rules/outline";
import {
    draftFromReply,
    findSection,
    hasSameText,
    withRegeneratedSection,
    withVerdict,
} from "../rules/script";
import { supersede } from "../rules/versions";
import { callRelay } from "../services/api/relayClient";
import { reachVerdict, writeDraft } from "../services/drafting/scriptDrafting";
import { newId } from "../services/ids";
import { changeBackground } from "./edits";
import { getRecord } from "../context/useRecordsStore";

// What each kind of task does. A runner gets its `job`: the task, its first `request`, the `work`
// as it stood at the start, and functions that do nothing once the job has been cancelled.

const now = () => new Date().toISOString();

const outline = async ({ task, request, work, signal, save, count }) => {
    const reply = await callRelay("outline", request, { signal });
    const fresh = {
        ...outlineFromReply(reply, request.mode, newId),
        episodeId: task.episodeId,
        generatedAt: now(),
    };
    const isSaved = save((current) => supersede(current, fresh, current !== work.outline));
    if (isSaved && task.mode) changeBackground(task.episodeId, { approach: task.mode });
    count();
};

const check = async ({ task, request, signal, save, count, update, showText }) => {
    const draft = getRecord(task.episodeId, "script");
    const { title, background } = request;
    const verdict = await reachVerdict({ title, background }, draft, {
        signal,
        onStep: (step) => update({ step }),
        onText: showText,
        onProgress: (checkProgress) =>
            save((current) =>
                hasSameText(current, draft) ? { ...current, checkProgress } : current,
            ),
    });
    save((current) => withVerdict(current, draft, verdict));
    count();
};

const script = async (job) => {
    const { task, request, work, generationId, signal, save, update, showText } = job;
    const reply = await writeDraft(request, { signal, onText: showText });
    const draft = {
        ...draftFromReply(reply, newId),
        episodeId: task.episodeId,
        generatedAt: now(),
        generationId,
        outline: request.outline,
    };
    const replaced = getRecord(task.episodeId, "script");
    const hostHasTyped = Boolean(replaced && work.script) && !hasSameText(replaced, work.script);
    if (!save((current) => supersede(current, draft, hostHasTyped)) || hostHasTyped) return;

    // The draft is stored before its check, so that neither a failure nor a force-quit loses it.
    // Cancel takes it back out, unless the host has begun to edit it.
    signal.addEventListener("abort", () =>
        job.undo((current) => (hasSameText(current, draft) ? replaced : current)),
    );
    update({ retryTask: { episodeId: task.episodeId, kind: "check" }, liveText: {} });
    await check(job);
};

const section = async ({ task: { sectionId }, request, work, signal, save, count, showText }) => {
    const reply = await callRelay("section", request, {
        signal,
        onText: (texts) => showText({ [request.index]: Object.values(texts).join("") }),
    });
    const bodyIn = (version) => findSection(version, sectionId).body;
    save((current) =>
        supersede(
            current,
            withRegeneratedSection(current, sectionId, reply),
            bodyIn(current) !== bodyIn(work.script),
        ),
    );
    count();
};

const showNotes = async ({ task, request, work, signal, save, count }) => {
    const { body } = await callRelay("showNotes", request, { signal });
    const fresh = { episodeId: task.episodeId, body, updatedAt: now() };
    save((current) => supersede(current, fresh, current !== work.showNotes));
    count();
};

export const RUNNERS = { outline, script, check, section, showNotes };
