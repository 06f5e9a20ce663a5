import { checkRequest } from "../../rules/requests";
import { checkTask } from "./check";
import { outlineTask } from "./outline";
import { scriptTask } from "./script";
import { sectionTask } from "./section";
import { showNotesTask } from "./showNotes";

/**
 * A task is something to generate: `{episodeId, kind}`, and what its module says besides. `work` is
 * the episode's title and records.
 *
 * @typedef {object} TaskKind
 * @property {string} group The record group that it writes, whose screen shows its progress.
 * @property {string} call The first of the contract's `CALLS` that it makes.
 * @property {(work, task) => object} request That call's request.
 * @property {boolean} [isFree] Otherwise it costs one generation.
 * @property {string[]} steps The first is where it starts. Each has a `generation.doing` string.
 * @property {(work, task) => boolean} [replacesEdits] If so, the host is asked first.
 * @property {(job: object) => Promise} run See `runJob` for what it gets.
 * @property {(episodeId: string, job: object) => void} [onCancel]
 */

/** @type {Record<string, TaskKind>} */
export const TASKS = {
    outline: outlineTask,
    script: scriptTask,
    check: checkTask,
    section: sectionTask,
    showNotes: showNotesTask,
};

/** A task's first request as `{request}`, or what is wrong with it as `{problem}`. */
export const prepareRequest = (task, work) => {
    const { call, request } = TASKS[task.kind];
    return checkRequest(call, request(work, task));
};
