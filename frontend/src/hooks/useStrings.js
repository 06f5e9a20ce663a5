import { STRINGS } from "../constants/strings";
import { useSettingsStore } from "../context/useSettingsStore";

/** The string table of the host's language. */
export const useStrings = () => STRINGS[useSettingsStore((state) => state.uiLanguage)];
