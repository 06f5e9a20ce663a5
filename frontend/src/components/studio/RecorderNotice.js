import { openSettings } from "expo-linking";
import { tell } from "../../context/useDialogStore";
import { retryUnsaved } from "../../context/useRecorderStore";
import { useStrings } from "../../hooks/useStrings";
import Notice from "../ui/Notice";

const TONES = {
    copied: "success",
    interrupted: "warning",
    timeLimit: "warning",
    spaceRanOut: "warning",
};

const RecorderNotice = ({ notice }) => {
    const { common, studio } = useStrings();

    const goToSettings = async () => {
        try {
            await openSettings();
        } catch {
            tell({ ...studio.settingsByHand, icon: "mic-off" });
        }
    };

    const actions = {
        denied: { label: studio.openSettings, onPress: goToSettings },
        unsaved: { label: common.retry, onPress: retryUnsaved },
    };

    return (
        <Notice
            tone={TONES[notice] ?? "danger"}
            message={studio.notices[notice]}
            action={actions[notice]}
        />
    );
};

export default RecorderNotice;
