import { router } from "expo-router";
import { Keyboard } from "react-native";
import { requestGeneration } from "../actions/generation";
import { TASKS } from "../actions/tasks";
import { setAwaitingPurchase, useJobsStore } from "../context/useJobsStore";
import { RECORDS } from "../rules/records";
import { openEpisodeScreen } from "./navigation";

/** What `pick` takes from an episode's running job, or undefined when it has none. */
export const useJob = (episodeId, pick) =>
    useJobsStore(({ running }) => running[episodeId] && pick(running[episodeId]));

export const useFailure = (episodeId) => useJobsStore(({ failed }) => failed[episodeId]);

/** The record group that a job or a failure is about. */
export const groupOf = ({ task }) => TASKS[task.kind].group;

/**
 * Asks for a generation, opening the Paywall when none is left. With `opensResult` it leads to the
 * screen of the result, and generates only if there is none yet.
 */
export const generate = async (task) => {
    Keyboard.dismiss();
    const outcome = await requestGeneration(task);
    if (outcome === "paywall") {
        setAwaitingPurchase(task);
        router.navigate("/paywall");
    } else if (task.opensResult && outcome !== "refused") {
        openEpisodeScreen(RECORDS[groupOf({ task })].screen, task.episodeId);
    }
};
