import { changeRecord, getRecord } from "../context/useRecordsStore";
import { getStrings } from "../context/useSettingsStore";
import { offerUndo } from "../context/useUndoStore";
import { withAnswer } from "../rules/answers";
import { EMPTY_BACKGROUND } from "../rules/background";
import { insertAt, removeAt } from "../rules/lists";

export const getBackground = (episodeId) => getRecord(episodeId, "background") ?? EMPTY_BACKGROUND;

export const changeBackground = (episodeId, changes) =>
    changeRecord(episodeId, "background", () => ({
        ...getBackground(episodeId),
        episodeId,
        ...changes,
    }));

/**
 * @typedef {object} BackgroundForm What the background's fields read and write.
 * @property {string} id The episode's.
 * @property {() => object} read The background as it is now.
 * @property {(changes: object) => void} change
 */

/** @returns {BackgroundForm} */
export const savedForm = (id) => ({
    id,
    read: () => getBackground(id),
    change: (changes) => changeBackground(id, changes),
});

/** @param {{question: string, answer: string, about?: string}} answer */
export const saveAnswer = (episodeId, answer) =>
    changeRecord(episodeId, "answers", (answers) => withAnswer(answers ?? [], answer));

export const removeAnswer = (episodeId, at) => {
    const { list, background } = getStrings();
    const removed = getRecord(episodeId, "answers")[at];
    changeRecord(episodeId, "answers", (answers) => removeAt(answers, at));
    offerUndo(list.removed(background.answers.item(at + 1)), () =>
        changeRecord(episodeId, "answers", (answers) => insertAt(answers, at, removed)),
    );
};
