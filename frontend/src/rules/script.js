import { countSpoken } from "@youliao/contract";
import { changeById } from "./lists";

// A script's shape is in shapes/script.js. Its changes are pure functions: typing is here, whatever
// replaces text is in scriptVersions.js, and what a check says is in verdict.js.

export const withBody = (section, body) => ({ ...section, body, charCount: countSpoken(body) });

/** A section that a model wrote, with nothing said about it yet. */
export const modelSection = ({ id, heading, body }) => ({
    ...withBody({ id, heading }, body),
    isEdited: false,
    hostSaid: [],
    passages: [],
    unsourcedNumbers: [],
    confirmedNumbers: [],
});

/** A section that the host added or pasted. */
export const hostSection = (fields) => ({ ...modelSection(fields), isEdited: true, modelBody: "" });

export const findSection = (script, id) => script?.sections.find((section) => section.id === id);

export const changeSection = (script, id, change) => ({
    ...script,
    sections: changeById(script.sections, id, change),
});

export const withTypedBody = (script, id, body) =>
    changeSection(script, id, (section) => ({
        ...withBody(section, body),
        isEdited: true,
        modelBody: section.modelBody ?? section.body,
    }));
