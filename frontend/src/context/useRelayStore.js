import { create } from "zustand";
import { IS_DEMO } from "../constants/build";
import { watchConnection } from "../services/api/connectivity";
import { askIfStandIn } from "../services/api/relayClient";

/** Whether the phone is online, and whether the relay answers with sample text, once known. */
export const useRelayStore = create(() => ({ isOnline: true, isStandIn: IS_DEMO || undefined }));

export const followConnection = () =>
    watchConnection((isOnline) => useRelayStore.setState({ isOnline }));

export const identifyRelay = async () => {
    if (useRelayStore.getState().isStandIn !== undefined) return;
    const isStandIn = await askIfStandIn();
    if (isStandIn !== undefined) useRelayStore.setState({ isStandIn });
};
