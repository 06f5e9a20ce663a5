import pLimit from "p-limit";
import { readBrief } from "./brief.js";
import { checkScript } from "./check/check.js";
import { createAsker } from "./model/ask.js";
import { writeOutline } from "./outline.js";
import { draftScript } from "./script/draft.js";
import { regenerateSection, rewriteScript } from "./script/revise.js";
import { writeShowNotes } from "./showNotes.js";

/**
 * The relay's five calls on a real model. Each takes a validated request and `{signal, emit}`.
 *
 * @param {import("./model/chatModel.js").Model} model
 * @param {{maxModelCalls: number, timeoutMs: number}} limits
 */
export const createWriter = (model, { maxModelCalls, timeoutMs }) => {
    const inTurn = pLimit(maxModelCalls);
    const asCall =
        (step) =>
        (request, { signal, emit }) => {
            const onProgress = () => emit({ type: "progress" });
            const ask = createAsker(model, { inTurn, timeoutMs, onProgress });
            return step(request, { ask, signal, emit, brief: readBrief(request) });
        };

    return {
        standIn: false,
        outline: asCall(writeOutline),
        script: asCall((request, job) =>
            (request.script && request.feedback ? rewriteScript : draftScript)(request, job),
        ),
        section: asCall(regenerateSection),
        bland: asCall(checkScript),
        showNotes: asCall(writeShowNotes),
    };
};
