import { saveAnswer } from "../actions/backgroundEdits";
import { getRecord, selectIsUnreadable, useRecordsStore } from "../context/useRecordsStore";
import { answerTo } from "../rules/answers";
import { useField } from "./useField";
import { useStrings } from "./useStrings";

/** The props of the field for one question's answer. `about` is its section's heading. */
export const useAnswer = (episodeId, question, about) => {
    const { groups, storage } = useStrings();
    const isUnreadable = useRecordsStore(selectIsUnreadable(episodeId, "answers"));
    const field = useField(
        () => answerTo(getRecord(episodeId, "answers"), question),
        (answer) => saveAnswer(episodeId, { question, answer, about }),
    );
    return isUnreadable
        ? { ...field, editable: false, error: storage.unreadableTitle(groups.answers) }
        : field;
};
