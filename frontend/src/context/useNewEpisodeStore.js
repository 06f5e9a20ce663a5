import { isFilled } from "@youliao/contract";
import { create } from "zustand";
import { EMPTY_BACKGROUND, filledFields } from "../rules/background";
import { newId } from "../services/ids";
import { writeNewEpisode } from "../services/storage/episodes";
import { keyOf } from "../services/storage/keys";
import { readAppRecord } from "../services/storage/records";
import { queueWrite } from "../services/storage/writeQueue";
import { getEpisode, listEpisode } from "./useLibraryStore";
import { getProfileFields } from "./useProfileStore";

/** `unsaved` is what the New episode form holds, kept until it is saved or cleared. */
export const useNewEpisodeStore = create(() => ({ unsaved: null }));

export const blankForm = () => ({
    id: newId(),
    title: "",
    background: { ...EMPTY_BACKGROUND, ...getProfileFields() },
});

const hasOwnText = ({ title, background }) =>
    isFilled(title) ||
    filledFields(background).some((name) => background[name] !== getProfileFields()[name]);

export const keepForm = (form) => {
    const unsaved = form && hasOwnText(form) ? form : null;
    useNewEpisodeStore.setState({ unsaved });
    queueWrite(keyOf("newEpisode"), unsaved);
};

/** Call it after the library has loaded: a form whose episode exists was saved just before a kill. */
export const loadUnsavedForm = async () => {
    const unsaved = await readAppRecord("newEpisode");
    if (unsaved && getEpisode(unsaved.id)) keepForm(null);
    else useNewEpisodeStore.setState({ unsaved });
};

/** Resolves to whether the episode now exists. If not, the form is kept. */
export const createEpisode = async ({ id, title, background }) => {
    const createdAt = new Date().toISOString();
    const head = { id, title: title.trim(), createdAt, updatedAt: createdAt, stage: "draft" };
    if (!(await writeNewEpisode(head, { background: { ...background, episodeId: id } })))
        return false;
    listEpisode(head, ["background"]);
    keepForm(null);
    return true;
};
