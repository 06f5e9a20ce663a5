import { eraseEpisode, eraseEverything } from "../services/storage/episodes";
import { askToConfirm, tell } from "./useDialogStore";
import { cancelJob, useJobsStore } from "./useJobsStore";
import { loadStoredState } from "./useLaunchStore";
import { getEpisode, unlistEpisode, useLibraryStore } from "./useLibraryStore";
import { resetCount } from "./useQuotaStore";
import { forgetRecords, useRecordsStore } from "./useRecordsStore";
import { flushSaves } from "./useSaveStore";
import { getStrings } from "./useSettingsStore";

export const askToDelete = (title, message) =>
    askToConfirm({ icon: "trash", title, message, confirmLabel: getStrings().common.delete });

const reportFailure = () => {
    tell({ icon: "alert-circle", ...getStrings().storage.deleteFailed });
    return false;
};

export const confirmEpisodeDeletion = (episodeId) => {
    const { library } = getStrings();
    const title = getEpisode(episodeId).title || library.unreadable;
    return askToDelete(library.deleteTitle, library.deleteMessage(title));
};

export const deleteEpisode = (episodeId) => {
    cancelJob(episodeId);
    return eraseEpisode(episodeId, () => {
        unlistEpisode(episodeId);
        forgetRecords(episodeId);
    }).catch(reportFailure);
};

/** Deletes everything but the entitlement. Resolves to whether it all went. */
export const deleteAllData = async () => {
    const { running, failed } = useJobsStore.getState();
    Object.keys({ ...running, ...failed }).forEach(cancelJob);
    await flushSaves();
    useLibraryStore.setState({ episodes: [] });
    useRecordsStore.setState({}, true);
    try {
        await eraseEverything().then(resetCount).finally(loadStoredState);
        return true;
    } catch {
        return reportFailure();
    }
};
