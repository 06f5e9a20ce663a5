import { setImmediate as letOthersRun } from "node:timers/promises";
import { RelayError } from "../errors.js";
import { readBrief } from "./brief.js";
import { checkScript } from "./check/check.js";
import { createAsker } from "./model/ask.js";
import { createTurns } from "./model/turns.js";
import { writeOutline } from "./outline.js";
import { draftScript } from "./script/draft.js";
import { regenerateSection, rewriteScript } from "./script/revise.js";
import { writeShowNotes } from "./showNotes.js";

const isRewrite = ({ script, feedback }) => script && feedback;

/**
 * The relay's five calls on a real model. Each takes a validated request and `{signal, emit}`.
 *
 * @param {import("./model/chatModel.js").Model} model
 * @param {{maxModelCalls: number, timeoutMs: number}} limits
 */
export const createWriter = (model, { maxModelCalls, timeoutMs }) => {
    const turnsFor = createTurns(maxModelCalls);

    const asCall =
        (step, rankOf = () => "fresh") =>
        async (request, { signal, emit }) => {
            const onProgress = () => emit({ type: "progress" });
            const takeTurn = turnsFor(rankOf(request), onProgress);
            let paidCalls = 0;
            const counted = (work) => {
                paidCalls += 1;
                return work().catch((error) => {
                    if (error.isFree) paidCalls -= 1;
                    throw error;
                });
            };
            const inTurn = (work, until) => takeTurn(() => counted(work), until);
            const ask = createAsker(model, { inTurn, timeoutMs, onProgress });
            try {
                const brief = readBrief(request);
                await letOthersRun();
                return await step(request, { ask, signal, emit, brief });
            } catch (error) {
                if (error instanceof RelayError) error.isFree = paidCalls === 0;
                throw error;
            }
        };

    return {
        standIn: false,
        outline: asCall(writeOutline),
        script: asCall(
            (request, job) => (isRewrite(request) ? rewriteScript : draftScript)(request, job),
            (request) => (isRewrite(request) || request.written?.length ? "begun" : "fresh"),
        ),
        section: asCall(regenerateSection, () => "begun"),
        bland: asCall(checkScript, () => "check"),
        showNotes: asCall(writeShowNotes),
    };
};
