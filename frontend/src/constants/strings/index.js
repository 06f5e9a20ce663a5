import { en } from "./en";
import { zhHant } from "./zhHant";

/** One table for each of `LANGUAGES`. An entry is a string, or a function that makes one. */
export const STRINGS = { "zh-Hant": zhHant, en };
