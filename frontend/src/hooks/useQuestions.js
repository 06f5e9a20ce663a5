import { isFilled } from "@youliao/contract";
import { getBackground } from "../actions/backgroundEdits";
import { answerTo } from "../rules/answers";
import { standingShortfall } from "../rules/shortfall";
import { useRecord } from "./useEpisode";

/** The outline's questions, how many of them have an answer, and its shortfall. */
export const useQuestions = (episodeId) => {
    const questions = useRecord(episodeId, "outline", (outline) => outline?.questions) ?? [];
    const shortfall = useRecord(episodeId, "outline", (outline) =>
        standingShortfall(outline, getBackground(episodeId)),
    );
    const answered = useRecord(
        episodeId,
        "answers",
        (answers) =>
            questions.filter(({ question }) => isFilled(answerTo(answers, question))).length,
    );
    return { questions, answered, shortfall };
};
