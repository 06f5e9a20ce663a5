import { isFilled } from "@youliao/contract";
import { sectionsToSend } from "../../rules/hostText";
import { briefOf, outlineFor } from "../../rules/requests";
import { standingPassages } from "../../rules/review";
import { findSection } from "../../rules/script";
import { withRewrite } from "../../rules/scriptVersions";
import { getWork } from "../work";
import { reviewRewrite } from "./check";

/**
 * Rewrites the section `sectionId`, following an optional `instruction`. The result counts as soon
 * as it is there, is checked, and waits beside the old text.
 */
export const sectionTask = {
    group: "script",
    call: "section",
    steps: ["section", "check"],
    request: (work, { sectionId, instruction = "" }) => {
        const sections = work.script?.sections ?? [];
        const index = sections.findIndex(({ id }) => id === sectionId);
        const passages = index < 0 ? [] : standingPassages(sections[index]);
        return {
            ...briefOf(work),
            outline: outlineFor(sections, work.outline, work.script?.outline),
            script: { sections: sectionsToSend(sections) },
            index,
            instruction: isFilled(instruction) ? instruction : undefined,
            feedback: passages.map((passage) => ({ ...passage, sectionIndex: index })),
        };
    },

    run: async (job) => {
        const { task, request, work, ask, show, save, count } = job;
        const { episodeId, sectionId } = task;
        const { body, notes = [] } = await ask("section", request, ({ texts }) =>
            show({ liveText: { [sectionId]: Object.values(texts).join("") } }),
        );
        const unsourcedNumbers = notes.map(({ quote }) => quote);
        const rewrite = { body, instruction: request.instruction, unsourcedNumbers };
        const asked = findSection(work.script, sectionId);
        save("script", (script) => script && withRewrite(script, sectionId, rewrite, asked));
        count();

        const now = getWork(episodeId);
        if (!findSection(now.script, sectionId)) return;
        show({ retryTask: { episodeId, kind: "check", sectionId } });
        await reviewRewrite(job, now, sectionId);
    },
};
