import { changeBackground, getBackground } from "./edits";

/**
 * @typedef {object} BackgroundForm What the background's fields read and write.
 * @property {string} id The episode's.
 * @property {() => object} read The background as it is now.
 * @property {(changes: object, options?: object) => void} change
 */

/** @returns {BackgroundForm} */
export const savedForm = (id) => ({
    id,
    read: () => getBackground(id),
    change: (changes, options) => changeBackground(id, changes, options),
});
