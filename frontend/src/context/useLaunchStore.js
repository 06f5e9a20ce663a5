import { create } from "zustand";

/** `status` is loading, ready or failed. */
export const useLaunchStore = create(() => ({ status: "loading" }));
