import { eraseEpisode, eraseEverything } from "../services/storage/episodes";
import { askToDelete, tellProblem } from "../context/useDialogStore";
import { abortJob, useJobsStore } from "../context/useJobsStore";
import { getEpisode, unlistEpisode, useLibraryStore } from "../context/useLibraryStore";
import { resetCount } from "../context/useQuotaStore";
import { discardRecord, forgetRecords, useRecordsStore } from "../context/useRecordsStore";
import { flushSaves } from "../context/useSaveStore";
import { getStrings } from "../context/useSettingsStore";
import { dismissFailure } from "./jobs";
import { loadStoredState } from "./launch";

const reportFailure = () => {
    tellProblem(getStrings().storage.deleteFailed);
    return false;
};

export const confirmEpisodeDeletion = (episodeId) => {
    const { library } = getStrings();
    const title = getEpisode(episodeId).title || library.unreadable;
    return askToDelete(library.deleteTitle, library.deleteMessage(title));
};

export const deleteEpisode = (episodeId) => {
    abortJob(episodeId);
    return eraseEpisode(episodeId, () => {
        unlistEpisode(episodeId);
        forgetRecords(episodeId);
    }).catch(reportFailure);
};

/** Deletes an outline, a script or show notes, with its history. */
export const deleteWork = (episodeId, group) => {
    dismissFailure(episodeId);
    discardRecord(episodeId, group);
};

/** Deletes everything but the entitlement. Resolves to whether it all went. */
export const deleteAllData = async () => {
    const { running, failed } = useJobsStore.getState();
    Object.keys({ ...running, ...failed }).forEach(abortJob);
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
