import { tell } from "../context/useDialogStore";
import { getEpisode, relistEpisode, useLibraryStore } from "../context/useLibraryStore";
import { keepForm, useNewEpisodeStore } from "../context/useNewEpisodeStore";
import { getProfile, replaceProfile } from "../context/useProfileStore";
import { getRecord, loadRecords, peekRecords, replaceRecord } from "../context/useRecordsStore";
import { flushSaves } from "../context/useSaveStore";
import { getStrings } from "../context/useSettingsStore";
import { isEditedLater, joinRecords } from "../rules/merging";
import { pickFile, saveJsonFile } from "../services/pickedFiles";
import { BACKED_UP_GROUPS, decodeBackup, encodeBackup } from "../services/storage/backupFile";
import { writeHead, writeNewEpisode } from "../services/storage/episodes";
import { UNREADABLE } from "../services/storage/recordFormat";

/** Far more than text ever comes to. It keeps a video that was picked by mistake out of memory. */
const LARGEST_FILE_BYTES = 200_000_000;

const tellProblem = (message) => tell({ icon: "alert-circle", ...message });
const tellDone = (message) => tell({ icon: "checkmark-circle", tone: "success", ...message });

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

// Each of these resolves to what came of one episode: added, updated, same or refused.

const addEpisode = async ({ episode: head, ...groups }) => {
    if (!(await writeNewEpisode(head, groups))) return "refused";
    relistEpisode(
        head,
        BACKED_UP_GROUPS.filter((group) => groups[group]),
    );
    return "added";
};

const joinEpisode = async ({ episode: theirs, ...backedUp }) => {
    const { id } = theirs;
    await loadRecords(id);
    const { groups, isUnreadable, ...own } = getEpisode(id);
    const isNewer = (kind) => !isUnreadable && isEditedLater(kind, theirs, own);
    const changed = BACKED_UP_GROUPS.filter((group) => {
        const current = getRecord(id, group);
        const joined = joinRecords(group, current, backedUp[group], isNewer(group));
        return joined !== current && replaceRecord(id, group, joined);
    });
    const title = isNewer("episode") ? theirs.title : own.title;
    if (!changed.length && title === own.title) return "same";

    const taken = Object.entries(theirs.editedAt ?? {}).filter(([kind]) => isNewer(kind));
    const head = {
        ...own,
        title,
        updatedAt: theirs.updatedAt > own.updatedAt ? theirs.updatedAt : own.updatedAt,
        editedAt: { ...own.editedAt, ...Object.fromEntries(taken) },
    };
    relistEpisode({ ...head, isUnreadable }, [...new Set([...groups, ...changed])]);
    // The head says how new the records are, so it must not be stored ahead of them.
    if (!(await flushSaves())) return "refused";
    return isUnreadable || (await writeHead(head)) ? "updated" : "refused";
};

const joinAppRecords = ({ profile, newEpisode }) => {
    if (profile?.fields && profile.updatedAt > (getProfile().updatedAt ?? "")) {
        replaceProfile(profile);
    }
    const isWanted = newEpisode && !useNewEpisodeStore.getState().unsaved;
    if (isWanted && !getEpisode(newEpisode.id)) keepForm(newEpisode);
};

/** Merges a backup into what is on the phone. Nothing changes unless all of the file is sound. */
export const restoreBackup = async () => {
    const { backup: text } = getStrings();
    let content;
    try {
        const file = await pickFile();
        if (!file) return;
        content = file.size > LARGEST_FILE_BYTES ? "" : await file.text();
    } catch {
        return void tellProblem(text.problems.unopened);
    }
    const { backup, problem } = decodeBackup(content);
    if (problem) return void tellProblem(text.problems[problem]);

    const counts = { added: 0, updated: 0, same: 0 };
    for (const records of backup.episodes) {
        const outcome = await (getEpisode(records.episode.id) ? joinEpisode : addEpisode)(records);
        if (outcome === "refused") return void tellProblem(text.notRestored);
        counts[outcome] += 1;
    }
    joinAppRecords(backup.app);
    await flushSaves();
    tellDone(text.restored(counts));
};
