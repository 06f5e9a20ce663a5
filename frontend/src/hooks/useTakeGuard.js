import { useNavigation } from "expo-router";
import { useEffect } from "react";
import { pauseTake, resumeTake, stopTake } from "../actions/recorder";
import { askToConfirm } from "../context/useDialogStore";
import { selectIsMidTake, useRecorderStore } from "../context/useRecorderStore";
import { getStrings } from "../context/useSettingsStore";

/** Holds the take while the host decides, and resolves to whether it is saved and they may go. */
const askToLeave = async () => {
    const wasRecording = useRecorderStore.getState().phase === "recording";
    await pauseTake();
    if (await askToConfirm({ ...getStrings().studio.leaving, icon: "mic" })) return stopTake();
    if (wasRecording) await resumeTake();
    return false;
};

/** Asks before the screen is left in mid-take, and saves the take. */
export const useTakeGuard = () => {
    const navigation = useNavigation();
    const isMidTake = useRecorderStore(selectIsMidTake);

    // The iOS back swipe has closed the screen before it can be refused, so it is off in mid-take.
    useEffect(() => {
        navigation.setOptions({ gestureEnabled: !isMidTake });
    }, [navigation, isMidTake]);

    useEffect(
        () =>
            navigation.addListener("beforeRemove", async (event) => {
                if (!selectIsMidTake(useRecorderStore.getState())) return;
                event.preventDefault();
                if (await askToLeave()) navigation.dispatch(event.data.action);
            }),
        [navigation],
    );
};
