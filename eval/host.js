import { askForJson, briefOf, render } from "./prompts.js";

/** About what a hurried host types on a phone. A longer answer is cut, so that it gains nothing. */
const MAX_CHARS = 70;

/** A model plays the host, and answers the outline's questions. Only it sees `memory`. */
export const playHost = async (model, episode, memory, questions) => {
    const view = { brief: briefOf(episode), memory, questions, maxChars: MAX_CHARS };
    const { answers } = await askForJson(model, render("host", view));
    if (answers?.length !== questions.length) throw new Error("not one answer a question");
    return questions
        .map(({ question }, index) => ({
            question,
            answer: Array.from(answers[index].trim()).slice(0, MAX_CHARS).join(""),
        }))
        .filter(({ answer }) => answer);
};
