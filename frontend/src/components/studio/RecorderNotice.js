import { openSettings } from "expo-linking";
import { retryUnsaved } from "../../actions/recorder";
import { tell } from "../../context/useDialogStore";
import { showNotice } from "../../context/useRecorderStore";
import { useStrings } from "../../hooks/useStrings";
import Button from "../ui/Button";
import Notice from "../ui/Notice";

const TONES = {
    copied: "success",
    interrupted: "warning",
    silent: "warning",
    earphones: "info",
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
            isAnnounced
            action={actions[notice]}
        >
            {notice === "denied" && (
                <Button variant="quiet" label={common.ok} onPress={() => showNotice(null)} />
            )}
        </Notice>
    );
};

export default RecorderNotice;
