import { askToConfirm } from "../context/useDialogStore";
import { touchEpisode } from "../context/useLibraryStore";
import { discardRecord } from "../context/useRecordsStore";
import { useStrings } from "../hooks/useStrings";
import Notice from "./ui/Notice";

/** Says that a record is damaged. It stays untouched unless the host gives it up here. */
const UnreadableNotice = ({ episodeId, group }) => {
    const { storage, groups } = useStrings();

    const discard = async () => {
        const isSure = await askToConfirm({
            icon: "trash",
            title: storage.discardTitle,
            message: storage.discardMessage,
            confirmLabel: storage.discardConfirm,
        });
        if (!isSure) return;
        if (group !== "episode") discardRecord(episodeId, group);
        else touchEpisode(episodeId, { isUnreadable: false, createdAt: new Date().toISOString() });
    };

    return (
        <Notice
            tone="danger"
            title={storage.unreadableTitle(groups[group])}
            message={storage.unreadableMessage}
            action={{ label: storage.discard, onPress: discard }}
        />
    );
};

export default UnreadableNotice;
