export const LANGUAGES = ["zh-Hant", "en"];
export const PROMPTER_FONT = { min: 24, max: 48 };
export const PROMPTER_SPEED = { min: 0, max: 5 };
export const DEFAULT_SETTINGS = { fontSize: 32, scrollSpeed: 3, uiLanguage: "zh-Hant" };
