import { create } from "zustand";
import { IS_RELEASE } from "../constants/build";
import { recoverTakes } from "./takeRecovery";
import { verifyEntitlement } from "./useBillingStore";
import { loadLibrary } from "./useLibraryStore";
import { loadUnsavedForm } from "./useNewEpisodeStore";
import { loadQuota } from "./useQuotaStore";
import { identifyRelay } from "./useRelayStore";
import { loadSettings } from "./useSettingsStore";

/** `status` is loading, ready or failed. */
export const useLaunchStore = create(() => ({ status: "loading" }));

export const loadStoredState = () =>
    Promise.all([loadSettings(), loadLibrary().then(loadUnsavedForm)]);

const keepLastKnown = () => {};

/** Reads what the first screen needs, then starts what can wait. */
export const launch = async () => {
    if (useLaunchStore.getState().status === "ready") return;
    try {
        await Promise.all([loadStoredState(), loadQuota()]);
    } catch {
        useLaunchStore.setState({ status: "failed" });
        return;
    }
    useLaunchStore.setState({ status: "ready" });
    recoverTakes();
    verifyEntitlement().catch(keepLastKnown);
    // A release contacts the relay only when the host generates.
    if (!IS_RELEASE) identifyRelay();
};
