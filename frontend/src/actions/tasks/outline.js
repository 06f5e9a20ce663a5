import { outlineFromReply, outlineVersions } from "../../rules/outline";
import { briefOf } from "../../rules/requests";
import { basisOf } from "../../rules/shortfall";
import { newId } from "../../services/ids";
import { changeBackground } from "../backgroundEdits";

/** With `mode`, the host is switching the approach. That choice stands whatever comes of the job. */
export const outlineTask = {
    group: "outline",
    call: "outline",
    steps: ["outline"],
    request: (work, { mode = work.background.approach }) => ({
        ...briefOf(work),
        mode: mode === "auto" ? undefined : mode,
    }),
    replacesEdits: ({ outline }) => outline?.isEdited,

    run: async ({ task: { episodeId, mode }, request, work, ask, show, save, count }) => {
        if (mode) changeBackground(episodeId, { approach: mode });
        const reply = await ask("outline", request, ({ outline }) =>
            show({ liveOutline: outline }),
        );
        const fresh = {
            ...outlineFromReply(reply, request.mode, newId),
            episodeId,
            basis: basisOf(work.background),
            generatedAt: new Date().toISOString(),
        };
        save("outline", (current) => outlineVersions.replace(current, fresh));
        count();
    },
};
