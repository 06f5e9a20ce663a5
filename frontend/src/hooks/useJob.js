import { router } from "expo-router";
import { Keyboard } from "react-native";
import { fileAllAnswers } from "../actions/edits";
import { requestGeneration } from "../actions/generation";
import { setAwaitingPurchase, useJobsStore } from "../context/useJobsStore";
import { TASKS } from "../rules/tasks";
import { GROUP_SCREENS, openEpisodeScreen } from "./navigation";

/** What `pick` takes from an episode's running job, or undefined when it has none. */
export const useJob = (episodeId, pick) =>
    useJobsStore(({ running }) => running[episodeId] && pick(running[episodeId]));

export const useFailure = (episodeId) => useJobsStore(({ failed }) => failed[episodeId]);

/** The record group that a job or a failure is about. */
export const groupOf = ({ task }) => TASKS[task.kind].group;

/**
 * Asks for a generation, opening the Paywall when none is left. With `opensResult`, a task that
 * starts also leads to the screen where its result will be.
 */
export const generate = async ({ opensResult, ...task }) => {
    Keyboard.dismiss();
    // Answers typed under the old script would otherwise go with it, unused.
    if (task.kind === "script") fileAllAnswers(task.episodeId);
    const outcome = await requestGeneration(task);
    if (outcome === "paywall") {
        setAwaitingPurchase({ ...task, opensResult });
        router.navigate("/paywall");
    }
    if (outcome === "started" && opensResult) {
        openEpisodeScreen(GROUP_SCREENS[groupOf({ task })], task.episodeId);
    }
};
