import { IS_RELEASE } from "../constants/build";
import { recoverTakes } from "./takeRecovery";
import { verifyEntitlement } from "../context/useBillingStore";
import { useLaunchStore } from "../context/useLaunchStore";
import { loadLibrary } from "../context/useLibraryStore";
import { loadUnsavedForm } from "../context/useNewEpisodeStore";
import { loadProfile } from "../context/useProfileStore";
import { loadQuota } from "../context/useQuotaStore";
import { identifyRelay } from "../context/useRelayStore";
import { loadSettings } from "../context/useSettingsStore";

export const loadStoredState = () =>
    Promise.all([loadSettings(), loadProfile(), loadLibrary().then(loadUnsavedForm)]);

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
