import { withFooter } from "../../rules/showNotes";
import { bodyVersions } from "../../rules/versions";
import { getBackground } from "../backgroundEdits";

export const showNotesTask = {
    group: "showNotes",
    call: "showNotes",
    steps: ["showNotes"],
    request: ({ title, background: { audience, hostPersona, avoid }, script }) => ({
        title,
        background: { audience, hostPersona, avoid },
        script,
    }),
    replacesEdits: ({ showNotes }) => showNotes?.isEdited,

    run: async ({ task: { episodeId }, request, ask, show, save, count }) => {
        const reply = await ask("showNotes", request, ({ texts }) => show({ liveText: texts }));
        const body = withFooter(reply.body, getBackground(episodeId).footer);
        const { heldBack = [] } = reply;
        const fresh = { episodeId, body, heldBack, updatedAt: new Date().toISOString() };
        save("showNotes", (current) => bodyVersions.replace(current, fresh));
        count();
    },
};
