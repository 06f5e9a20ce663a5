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
 * @param {{maxModelCalls: number}} limits
 */
export const createWriter = (model, limits) => {
    const ask = createAsker(model, limits);
    const asCall =
        (step) =>
        (request, { signal, emit }) =>
            step(request, { ask, signal, emit, brief: readBrief(request) });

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
