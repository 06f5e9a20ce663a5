import { clipText, LIMITS } from "@youliao/contract";
import { tellDone, tellProblem } from "../context/useDialogStore";
import { getEpisode, relistEpisode } from "../context/useLibraryStore";
import { keepForm, useNewEpisodeStore } from "../context/useNewEpisodeStore";
import { getProfile, getProfileFields, replaceProfile } from "../context/useProfileStore";
import { getRecord, loadRecords, replaceRecord } from "../context/useRecordsStore";
import { flushSaves } from "../context/useSaveStore";
import { getStrings } from "../context/useSettingsStore";
import { byField, EMPTY_BACKGROUND } from "../rules/background";
import { dropsTyping, isEditedLater, joinRecords } from "../rules/merging";
import { newId } from "../services/ids";
import { pickFile } from "../services/pickedFiles";
import { BACKED_UP_GROUPS, decodeBackup } from "../services/storage/backupFile";
import { writeHead, writeNewEpisode } from "../services/storage/episodes";

/** Far more than text ever comes to. It keeps a video that was picked by mistake out of memory. */
const LARGEST_FILE_BYTES = 200_000_000;

// Each of these resolves to whether storage took it. `counts` gathers what to tell the host.

const addEpisode = async ({ episode: head, ...groups }) => {
    if (!(await writeNewEpisode(head, groups))) return false;
    relistEpisode(
        head,
        BACKED_UP_GROUPS.filter((group) => groups[group]),
    );
    return true;
};

/** A background and answers have no history, so the phone's go into an episode of their own. */
const setAside = (title, { background, answers }, counts) => {
    const now = new Date().toISOString();
    const named = clipText(getStrings().backup.setAsideTitle(title), LIMITS.title);
    const episode = { id: newId(), title: named, createdAt: now, updatedAt: now };
    counts.setAside += 1;
    const copy = { ...EMPTY_BACKGROUND, ...background, episodeId: episode.id };
    return addEpisode({ episode, background: copy, answers });
};

const joinEpisode = async ({ episode: theirs, ...backedUp }, counts) => {
    const { id } = theirs;
    await loadRecords(id);
    const { groups, isUnreadable, ...own } = getEpisode(id);
    const isNewer = (kind) => !isUnreadable && isEditedLater(kind, theirs, own);
    const current = (group) => getRecord(id, group);
    const join = (group) => joinRecords(group, current(group), backedUp[group], isNewer(group));
    const [before, after] = [current, join].map((read) => byField(["background", "answers"], read));
    if (dropsTyping(before, after) && !(await setAside(own.title, before, counts))) return false;

    const changed = BACKED_UP_GROUPS.filter((group) => {
        const joined = join(group);
        return joined !== current(group) && replaceRecord(id, group, joined);
    });
    const title = isNewer("episode") ? theirs.title : own.title;
    const isSame = !changed.length && title === own.title;
    counts[isSame ? "same" : "updated"] += 1;
    if (isSame) return true;

    const taken = Object.entries(theirs.editedAt ?? {}).filter(([kind]) => isNewer(kind));
    const head = {
        ...own,
        title,
        updatedAt: theirs.updatedAt > own.updatedAt ? theirs.updatedAt : own.updatedAt,
        editedAt: { ...own.editedAt, ...Object.fromEntries(taken) },
    };
    relistEpisode({ ...head, isUnreadable }, [...new Set([...groups, ...changed])]);
    // The head says how new the records are, so it must not be stored ahead of them.
    if (!(await flushSaves())) return false;
    return isUnreadable || writeHead(head);
};

const joinAppRecords = async ({ profile, newEpisode }, counts) => {
    if (profile?.fields && profile.updatedAt > (getProfile().updatedAt ?? "")) {
        const [own, theirs] = [getProfileFields(), profile.fields].map((fields) => ({
            background: { ...EMPTY_BACKGROUND, ...fields },
        }));
        const { title } = getStrings().profile;
        if (dropsTyping(own, theirs) && !(await setAside(title, own, counts))) return false;
        replaceProfile(profile);
    }
    const isWanted = newEpisode && !useNewEpisodeStore.getState().unsaved;
    if (isWanted && !getEpisode(newEpisode.id)) keepForm(newEpisode);
    return true;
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

    const counts = { added: 0, updated: 0, same: 0, setAside: 0 };
    for (const records of backup.episodes) {
        const isNew = !getEpisode(records.episode.id);
        if (isNew) counts.added += 1;
        const isStored = await (isNew ? addEpisode(records) : joinEpisode(records, counts));
        if (!isStored) return void tellProblem(text.notRestored);
    }
    if (!(await joinAppRecords(backup.app, counts))) return void tellProblem(text.notRestored);
    await flushSaves();
    tellDone(text.restored(counts));
};
