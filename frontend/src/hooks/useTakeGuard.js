import { pauseTake, resumeTake, stopTake } from "../actions/recorder";
import { askToConfirm } from "../context/useDialogStore";
import { selectIsMidTake, useRecorderStore } from "../context/useRecorderStore";
import { getStrings } from "../context/useSettingsStore";
import { useLeaveGuard } from "./useLeaveGuard";

/** Holds the take while the host decides, and resolves to whether it is saved and they may go. */
const askToLeave = async () => {
    const wasRecording = useRecorderStore.getState().phase === "recording";
    await pauseTake();
    if (await askToConfirm({ ...getStrings().studio.leaving, icon: "mic" })) return stopTake();
    if (wasRecording) await resumeTake();
    return false;
};

/** Asks before the screen is left in mid-take, and saves the take. */
export const useTakeGuard = () => useLeaveGuard(useRecorderStore(selectIsMidTake), askToLeave);
