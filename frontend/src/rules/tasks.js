import { CALLS } from "@youliao/contract";
import { outlineContent } from "./outline";
import { standingPassages } from "./review";
import { findSection } from "./script";

// A task is something to generate: `{episodeId, kind}`, with `sectionId` for a section and `mode`
// for an outline whose approach the host is switching. `work` is the episode's title and records.

const briefOf = ({ title, background }) => ({ title, background });

const sectionRequest = (work, { sectionId }) => {
    const { outline, script } = work;
    const index = script.sections.findIndex(({ id }) => id === sectionId);
    return {
        ...briefOf(work),
        outline: outline ?? script.outline,
        script,
        index,
        feedback: standingPassages(script.sections[index]).map((passage) => ({
            ...passage,
            sectionIndex: index,
        })),
    };
};

/** For each kind: the group that it writes, its first call, and whether it would replace edits. */
export const TASKS = {
    outline: {
        group: "outline",
        call: "outline",
        request: (work, { mode }) => {
            const approach = mode ?? work.background.approach;
            return { ...briefOf(work), mode: approach === "auto" ? undefined : approach };
        },
        replacesEdits: ({ outline }) => outline?.isEdited,
    },
    script: {
        group: "script",
        call: "script",
        request: (work) => ({ ...briefOf(work), outline: work.outline }),
        replacesEdits: ({ script }) => script?.sections.some(({ isEdited }) => isEdited),
    },
    check: {
        group: "script",
        call: "bland",
        request: (work) => ({ ...briefOf(work), script: work.script }),
        replacesEdits: () => false,
    },
    section: {
        group: "script",
        call: "section",
        request: sectionRequest,
        replacesEdits: ({ script }, { sectionId }) => findSection(script, sectionId).isEdited,
    },
    showNotes: {
        group: "showNotes",
        call: "showNotes",
        request: ({ title, background, script }) => ({
            title,
            background: { avoid: background.avoid },
            script,
        }),
        replacesEdits: ({ showNotes }) => showNotes?.isEdited,
    },
};

const problemOf = ({ path, params, code, maximum, minimum }) => {
    if (params?.rule) return { path, rule: params.rule, limit: params.max };
    if (code === "too_big") return { path, rule: "tooMany", limit: maximum };
    if (code === "too_small") return { path, rule: "tooFew", limit: minimum };
    return { path, rule: "missing" };
};

/**
 * The first request of a task, holding only what the contract names and so no id, or else the
 * first thing that is wrong with it.
 *
 * @returns {{request: object} | {problem: {path: Array, rule: string, limit?: number}}}
 */
export const prepareRequest = (task, work) => {
    const { call, request } = TASKS[task.kind];
    const { data, error } = CALLS[call].request.safeParse(request(work, task));
    if (error) return { problem: problemOf(error.issues[0]) };
    // Empty points go only now, so that a problem numbers points as the host sees them.
    return { request: data.outline ? { ...data, outline: outlineContent(data.outline) } : data };
};
