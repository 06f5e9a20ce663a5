import { sectionsToSend } from "../../rules/hostText";
import { changeById } from "../../rules/lists";
import { briefOf, outlineFor } from "../../rules/requests";
import { changeSection } from "../../rules/script";
import { rewrittenSection } from "../../rules/scriptVersions";
import { isUntouched, judgedOf, withReview } from "../../rules/verdict";
import { driveDrafting, followDraft, skipCheck } from "./drafting";

/** The script's sections, with the rewrite that waits beside `sectionId`, if any, in place. */
const sectionsToCheck = (script, sectionId) =>
    changeById(script?.sections ?? [], sectionId, (section) =>
        section.rewrite ? rewrittenSection(section, section.rewrite) : section,
    );

/** One check and no rewrite. `withIt(script, review)` runs at the verdict and at each line edit. */
const review = (job, brief, sections, withIt) =>
    driveDrafting(job, brief, {
        from: { draft: sectionsToSend(sections) },
        mayRewrite: () => false,
        onProgress: ({ check }) =>
            job.save(
                "script",
                (script) => script && withIt(script, { check, judged: judgedOf(sections) }),
            ),
    });

/** Checks a waiting rewrite. If the host has taken it by then, the verdict is the script's. */
export const reviewRewrite = (job, work, sectionId) => {
    const sections = sectionsToCheck(work.script, sectionId);
    const { body } = sections.find(({ id }) => id === sectionId) ?? {};
    return review(job, briefOf(work), sections, (script, result) =>
        script.sections.some((section) => section.id === sectionId && section.body === body)
            ? withReview(script, result)
            : changeSection(script, sectionId, (section) =>
                  section.rewrite?.body === body
                      ? { ...section, rewrite: { ...section.rewrite, review: result } }
                      : section,
              ),
    );
};

/** Goes on with a generated draft. Its verdict is used again only if the text is still the same. */
const finishDrafting = (job, brief, script) => {
    const { generationId, sectionIds, ...progress } = script.drafting;
    const isSame =
        script.sections.length === sectionIds.length &&
        sectionIds.every(
            (id, at) => id === script.sections[at].id && isUntouched(script, script.drafting, at),
        );
    const stored = isSame
        ? script.drafting
        : {
              generationId,
              sectionIds: script.sections.map(({ id }) => id),
              draft: sectionsToSend(script.sections),
          };
    const follower = followDraft(job, stored);
    const hasHadRewrite = !isSame && Object.keys(progress.rewritten ?? {}).length > 0;
    job.show({ generationId });
    return driveDrafting(
        job,
        { ...brief, outline: outlineFor(stored.draft, script.outline) },
        {
            ...follower,
            from: isSame ? progress : { draft: stored.draft },
            mayRewrite: (index) => !hasHadRewrite && follower.mayRewrite(index),
        },
    );
};

/**
 * Checks the script as it stands, or with `sectionId` the rewrite that waits there. It rewrites
 * only where it finishes a generation that never got its verdict.
 */
export const checkTask = {
    group: "script",
    call: "bland",
    isFree: true,
    steps: ["check"],
    request: (work, { sectionId }) => ({
        ...briefOf(work),
        script: { sections: sectionsToSend(sectionsToCheck(work.script, sectionId)) },
    }),

    run: (job) => {
        const { task, work } = job;
        if (task.sectionId) return reviewRewrite(job, work, task.sectionId);
        return work.script.drafting && !work.script.blandStatus
            ? finishDrafting(job, briefOf(work), work.script)
            : review(job, briefOf(work), work.script.sections, withReview);
    },

    onCancel: (episodeId, { generationId }) => generationId && skipCheck(episodeId),
};
