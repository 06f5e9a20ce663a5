import { router } from "expo-router";
import { useRef, useState } from "react";
import { explainRefusal } from "../actions/generation";
import { prepareRequest } from "../actions/tasks";
import { tell } from "../context/useDialogStore";
import {
    blankForm,
    createEpisode,
    keepForm,
    useNewEpisodeStore,
} from "../context/useNewEpisodeStore";
import { describeProblem } from "../rules/messages";
import { announceChange, whileTyping } from "../services/redraws";
import { episodeRoute } from "./navigation";
import { generate } from "./useJob";
import { useStrings } from "./useStrings";

/** The New episode form. What is typed is kept, so leaving and coming back finds it again. */
export const useNewEpisode = () => {
    const strings = useStrings();
    const [resumed] = useState(() => useNewEpisodeStore.getState().unsaved);
    const typed = useRef(null);
    typed.current ??= resumed ?? blankForm();
    const [id, setId] = useState(typed.current.id);
    const isSaving = useRef(false);

    const change = (changes) => {
        typed.current = { ...typed.current, ...changes };
        setId(typed.current.id);
        keepForm(typed.current);
        announceChange();
    };

    const save = async () => {
        if (isSaving.current) return false;
        isSaving.current = true;
        if (await createEpisode(typed.current)) {
            router.replace(episodeRoute("episode", id));
            return true;
        }
        isSaving.current = false;
        tell({ icon: "alert-circle", ...strings.storage.createFailed });
        return false;
    };

    const saveAndGenerate = async () => {
        const task = { episodeId: id, kind: "outline", opensResult: true };
        const { title, background } = typed.current;
        const { problem } = prepareRequest(task, { title: title.trim(), background });
        if (problem) explainRefusal(describeProblem(problem, strings));
        else if (await save()) generate(task);
    };

    return {
        form: {
            id,
            read: () => typed.current.background,
            change: (changes) =>
                change({ background: { ...typed.current.background, ...changes } }),
        },
        isResumed: id === resumed?.id,
        title: typed.current.title,
        setTitle: (title) => whileTyping(() => change({ title })),
        clear: () => change(blankForm()),
        save,
        saveAndGenerate,
    };
};
