import { saveAnswer } from "../actions/backgroundEdits";
import { getRecord } from "../context/useRecordsStore";
import { answerTo } from "../rules/answers";
import { useField } from "./useField";

/** The props of the field for one question's answer. `about` is its section's heading. */
export const useAnswer = (episodeId, question, about) =>
    useField(
        () => answerTo(getRecord(episodeId, "answers"), question),
        (answer) => saveAnswer(episodeId, { question, answer, about }),
    );
