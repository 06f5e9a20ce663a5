import { askForText, askToDelete } from "../context/useDialogStore";
import { getEpisode } from "../context/useLibraryStore";
import { usePlaybackStore } from "../context/usePlaybackStore";
import { showNotice } from "../context/useRecorderStore";
import { getStrings } from "../context/useSettingsStore";
import { MAX_TAKE_NAME, toFileName } from "../rules/takes";
import { copyAudioOut } from "../services/audio/copyAudioOut";
import { stopPlaying } from "./playback";
import { renameRecording } from "./recordings";
import { deleteTake } from "./takeRecovery";

/* What the host can do with a listed take. Each says so on screen when it fails. */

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
    if (usePlaybackStore.getState().take?.id === take.id) await stopPlaying();
    await deleteTake(take).catch(() => showNotice("notDeleted"));
};
