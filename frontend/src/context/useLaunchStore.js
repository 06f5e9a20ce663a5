import { create } from "zustand";
import { loadLibrary } from "./useLibraryStore";
import { loadSettings } from "./useSettingsStore";

/** `status` is loading, ready or failed. */
export const useLaunchStore = create(() => ({ status: "loading" }));

/** Reads what the first screen needs. */
export const launch = async () => {
    if (useLaunchStore.getState().status === "ready") return;
    try {
        await Promise.all([loadSettings(), loadLibrary()]);
        useLaunchStore.setState({ status: "ready" });
    } catch {
        useLaunchStore.setState({ status: "failed" });
    }
};
