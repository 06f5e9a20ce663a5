import * as background from "./background";
import * as backup from "./backup";
import * as causes from "./causes";
import * as controls from "./controls";
import * as generation from "./generation";
import * as library from "./library";
import * as outline from "./outline";
import * as review from "./review";
import * as profile from "./profile";
import * as script from "./script";
import * as settings from "./settings";
import * as shared from "./shared";
import * as showNotes from "./showNotes";
import * as studio from "./studio";

const AREAS = [
    background,
    backup,
    causes,
    controls,
    generation,
    library,
    outline,
    profile,
    review,
    script,
    settings,
    shared,
    showNotes,
    studio,
];

/** An area may add entries to a group that another has begun. */
const merged = (table, additions) =>
    Object.entries(additions).reduce(
        (all, [name, entry]) => ({
            ...all,
            [name]: name in all ? merged(all[name], entry) : entry,
        }),
        table,
    );

const tableOf = (language) => AREAS.map((area) => area[language]).reduce(merged);

/** One table for each of `LANGUAGES`. An entry is a string, or a function that makes one. */
export const STRINGS = { "zh-Hant": tableOf("zhHant"), en: tableOf("en") };
