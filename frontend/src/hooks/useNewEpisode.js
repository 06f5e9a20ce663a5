import { router } from "expo-router";
import { useRef, useState } from "react";
import { settleProblem } from "../actions/generation";
import { declineProfile } from "../actions/profile";
import { prepareRequest } from "../actions/tasks";
import { tellProblem } from "../context/useDialogStore";
import { useLibraryStore } from "../context/useLibraryStore";
import {
    blankForm,
    createEpisode,
    keepForm,
    useNewEpisodeStore,
} from "../context/useNewEpisodeStore";
import { getProfile, getProfileFields } from "../context/useProfileStore";
import { followingProfile, profileOf } from "../rules/profile";
import { announceChange, whileTyping } from "../services/redraws";
import { episodeRoute } from "./navigation";
import { generate } from "./useJob";
import { useProfileOffer } from "./useProfileOffer";
import { useStrings } from "./useStrings";
import { useWatched } from "./useWatched";

/** The New episode form. What is typed is kept, so leaving and coming back finds it again. */
export const useNewEpisode = () => {
    const strings = useStrings();
    const [resumed] = useState(() => useNewEpisodeStore.getState().unsaved);
    const typed = useRef(null);
    typed.current ??= resumed ?? blankForm();
    const [id, setId] = useState(typed.current.id);
    const isSaving = useRef(false);
    const [lastEpisodeId] = useState(() => useLibraryStore.getState().episodes[0]?.id);
    const isProfileOffered = useProfileOffer(lastEpisodeId);
    const hasProfile = useWatched(() => Boolean(getProfile().fields));

    const change = (changes) => {
        typed.current = { ...typed.current, ...changes };
        setId(typed.current.id);
        keepForm(typed.current);
        announceChange();
    };

    const form = {
        id,
        read: () => typed.current.background,
        change: (changes) => change({ background: { ...typed.current.background, ...changes } }),
    };

    const save = async () => {
        if (isSaving.current) return false;
        isSaving.current = true;
        if (await createEpisode(typed.current)) {
            // Passing the offer by answers it.
            if (isProfileOffered) declineProfile();
            router.replace(episodeRoute("episode", id));
            return true;
        }
        isSaving.current = false;
        tellProblem(strings.storage.createFailed);
        return false;
    };

    const saveAndGenerate = async () => {
        const task = { episodeId: id, kind: "outline", opensResult: true };
        const { title, background } = typed.current;
        const { problem } = prepareRequest(task, { title: title.trim(), background });
        if (problem) return (await settleProblem(problem, form)) && saveAndGenerate();
        return (await save()) && generate(task);
    };

    return {
        form,
        lastEpisodeId,
        hasProfile,
        isResumed: id === resumed?.id,
        title: typed.current.title,
        setTitle: (title) => whileTyping(() => change({ title })),
        clear: () => change(blankForm()),
        takeProfile: () =>
            form.change(followingProfile(form.read(), profileOf(), getProfileFields())),
        save,
        saveAndGenerate,
    };
};
