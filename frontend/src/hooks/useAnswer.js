import { LIMITS } from "@youliao/contract";
import { saveAnswer, savedForm } from "../actions/backgroundEdits";
import { overflowToNotes } from "../actions/notes";
import { getRecord, selectIsUnreadable, useRecordsStore } from "../context/useRecordsStore";
import { answerTo } from "../rules/answers";
import { useField } from "./useField";
import { useStrings } from "./useStrings";

/** The props of the field for one question's answer. `about` is its section's heading. */
export const useAnswer = (episodeId, question, about) => {
    const { groups, storage } = useStrings();
    const isUnreadable = useRecordsStore(selectIsUnreadable(episodeId, "answers"));
    const write = (answer) => saveAnswer(episodeId, { question, answer, about });
    const field = useField(() => answerTo(getRecord(episodeId, "answers"), question), write);
    if (isUnreadable) {
        return { ...field, editable: false, error: storage.unreadableTitle(groups.answers) };
    }
    const overflow = overflowToNotes(savedForm(episodeId), write, question);
    return { ...field, max: LIMITS.answer, overflow };
};
