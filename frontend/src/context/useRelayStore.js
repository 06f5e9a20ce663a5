import { create } from "zustand";
import { IS_DEMO } from "../constants/build";

/** Whether the phone is online, and whether the relay answers with sample text. */
export const useRelayStore = create(() => ({ isOnline: true, isStandIn: IS_DEMO }));
