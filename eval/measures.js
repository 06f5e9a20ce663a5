import { CHARS_PER_MINUTE, countSpoken } from "@youliao/contract";
import { minutesOf } from "./prompts.js";

/** Holds all that is read aloud, fixed lines included, against the brief's expectations. */
export const measureScript = (sections, { expect, ...episode }) => {
    const text = sections.map(({ body }) => body).join("\n");
    const has = (spelling) => text.replace(/\s/g, "").includes(spelling.replace(/\s/g, ""));
    return {
        facts: expect.facts.length,
        factsUnused: expect.facts.filter((fact) => !fact.some(has)).map(([first]) => first),
        banned: expect.banned.filter(has),
        lengthError: countSpoken(text) / (minutesOf(episode) * CHARS_PER_MINUTE) - 1,
    };
};
