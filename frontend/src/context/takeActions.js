import { MAX_TAKE_NAME, toFileName } from "../rules/takes";
import { copyAudioOut } from "../services/audio/takeFiles";
import { renameRecording } from "./recordings";
import { deleteTake } from "./takeRecovery";
import { askForText, askToDelete } from "./useDialogStore";
import { getEpisode } from "./useLibraryStore";
import { playTake, stopPlaying, usePlaybackStore } from "./usePlaybackStore";
import { showNotice } from "./useRecorderStore";
import { getStrings } from "./useSettingsStore";

/* What the host can do with a listed take. Each says so on screen when it fails. */

const isPlaying = (take) => usePlaybackStore.getState().playingId === take.id;

export const togglePlaying = (take) =>
    isPlaying(take) ? stopPlaying() : playTake(take).catch(() => showNotice("unplayable"));

export const askToRenameTake = async (take) => {
    const { label, ...dialog } = getStrings().studio.renaming;
    const field = { label, value: take.name, max: MAX_TAKE_NAME };
    const name = await askForText({ ...dialog, icon: "pencil", tone: "info", field });
    if (name) await renameRecording(take.episodeId, take.id, name);
};

export const copyTakeOut = (take) =>
    copyAudioOut(take.fileUri, toFileName(`${take.name} ${getEpisode(take.episodeId).title}`)).then(
        (isCopied) => isCopied && showNotice("copied"),
        () => showNotice("notCopied"),
    );

export const askToDeleteTake = async (take) => {
    const { title, message } = getStrings().studio.deleting;
    if (!(await askToDelete(title(take.name), message))) return;
    if (isPlaying(take)) await stopPlaying();
    await deleteTake(take).catch(() => showNotice("notDeleted"));
};
