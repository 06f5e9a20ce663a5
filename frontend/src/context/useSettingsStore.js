import { create } from "zustand";
import { DEFAULT_SETTINGS, PROMPTER_FONT, PROMPTER_SPEED } from "../constants/preferences";
import { STRINGS } from "../constants/strings";
import { keyOf } from "../services/storage/keys";
import { readAppRecord } from "../services/storage/records";
import { writeNow } from "../services/storage/writeQueue";

/** `{fontSize, scrollSpeed, uiLanguage}` */
export const useSettingsStore = create(() => DEFAULT_SETTINGS);

export const loadSettings = async () =>
    useSettingsStore.setState((await readAppRecord("settings")) ?? DEFAULT_SETTINGS);

const clamp = (value, { min, max }) => Math.min(max, Math.max(min, Math.round(value)));

/** Changes and saves some settings. A number outside its range becomes the nearest inside. */
export const changeSettings = (changes) => {
    const { fontSize, scrollSpeed, uiLanguage } = { ...useSettingsStore.getState(), ...changes };
    const settings = {
        fontSize: clamp(fontSize, PROMPTER_FONT),
        scrollSpeed: clamp(scrollSpeed, PROMPTER_SPEED),
        uiLanguage,
    };
    useSettingsStore.setState(settings);
    return writeNow(keyOf("settings"), settings);
};

/** The string table, for code outside React. Components call `useStrings`. */
export const getStrings = () => STRINGS[useSettingsStore.getState().uiLanguage];
