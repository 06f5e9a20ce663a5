import { tellDone, tellProblem } from "../context/useDialogStore";
import { useLibraryStore } from "../context/useLibraryStore";
import { useNewEpisodeStore } from "../context/useNewEpisodeStore";
import { getProfile } from "../context/useProfileStore";
import { peekRecords } from "../context/useRecordsStore";
import { getStrings } from "../context/useSettingsStore";
import { saveJsonFile } from "../services/pickedFiles";
import { BACKED_UP_GROUPS, encodeBackup } from "../services/storage/backupFile";
import { UNREADABLE } from "../services/storage/recordFormat";

const gatherEpisodes = async () => {
    const episodes = [];
    let unreadable = 0;
    for (const { groups, isUnreadable, ...head } of useLibraryStore.getState().episodes) {
        const found = Object.entries(await peekRecords(head.id, BACKED_UP_GROUPS));
        const readable = found.filter(([, data]) => data !== UNREADABLE);
        unreadable += found.length - readable.length;
        const now = new Date().toISOString();
        const episode = isUnreadable ? { ...head, createdAt: now, updatedAt: now } : head;
        episodes.push({ episode, ...Object.fromEntries(readable) });
    }
    return { episodes, unreadable };
};

const fileNameFor = (date) =>
    `youliao-${new Date(date - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 10)}`;

/** Saves all of the host's text as one file. */
export const backUp = async () => {
    const { backup: text } = getStrings();
    const { episodes, unreadable } = await gatherEpisodes();
    const app = { profile: getProfile(), newEpisode: useNewEpisodeStore.getState().unsaved };
    const file = encodeBackup({ episodes, app });
    await saveJsonFile(fileNameFor(new Date()), file).then(
        (isSaved) => isSaved && void tellDone(text.saved(episodes.length, unreadable)),
        () => void tellProblem(text.notSaved),
    );
};
