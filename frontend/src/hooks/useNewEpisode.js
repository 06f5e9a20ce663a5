import { router } from "expo-router";
import { useRef, useState } from "react";
import { explainRefusal } from "../context/generation";
import { tell } from "../context/useDialogStore";
import {
    blankForm,
    createEpisode,
    keepForm,
    useNewEpisodeStore,
} from "../context/useNewEpisodeStore";
import { describeProblem } from "../rules/messages";
import { prepareRequest } from "../rules/tasks";
import { episodeRoute } from "./navigation";
import { generate } from "./useJob";
import { useStrings } from "./useStrings";

/** The New episode form. What is typed is kept, so leaving and coming back finds it again. */
export const useNewEpisode = () => {
    const strings = useStrings();
    const [resumed] = useState(() => useNewEpisodeStore.getState().unsaved);
    const [form, setForm] = useState(() => resumed ?? blankForm());
    const isSaving = useRef(false);

    const change = (next) => {
        setForm(next);
        keepForm(next);
    };

    const save = async () => {
        if (isSaving.current) return false;
        isSaving.current = true;
        if (await createEpisode(form)) {
            router.replace(episodeRoute("episode", form.id));
            return true;
        }
        isSaving.current = false;
        tell({ icon: "alert-circle", ...strings.storage.createFailed });
        return false;
    };

    const saveAndGenerate = async () => {
        const task = { episodeId: form.id, kind: "outline", opensResult: true };
        const { problem } = prepareRequest(task, { ...form, title: form.title.trim() });
        if (problem) explainRefusal(describeProblem(problem, strings));
        else if (await save()) generate(task);
    };

    return {
        form,
        isResumed: form.id === resumed?.id,
        setTitle: (title) => change({ ...form, title }),
        changeBackground: (changes) =>
            change({ ...form, background: { ...form.background, ...changes } }),
        clear: () => change(blankForm()),
        save,
        saveAndGenerate,
    };
};
