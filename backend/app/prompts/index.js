import { readdirSync, readFileSync } from "node:fs";
import Mustache from "mustache";

const readTemplates = (folder) =>
    Object.fromEntries(
        readdirSync(folder)
            .filter((file) => file.endsWith(".txt"))
            .map((file) => [file.slice(0, -4), readFileSync(new URL(file, folder), "utf8")]),
    );

const PROMPTS = readTemplates(new URL("./", import.meta.url));
const PARTS = readTemplates(new URL("./parts/", import.meta.url));

/** Text goes in as typed, except that it cannot open or close the tags that fence it. */
const escape = (value) => String(value).replace(/<(?=\s*\/?\s*material|\|)/gi, "＜");

const numbered = (items = []) => items.map((item, index) => ({ ...item, number: index + 1 }));

/**
 * Fills a prompt file, whose `=== user ===` line parts the system message from the user's. The
 * host's text only ever goes into the user message, inside `<material>` tags.
 */
export const renderPrompt = (name, { brief, outline, script, order, ...view }) => {
    const filled = {
        ...view,
        brief,
        mustCover: numbered(brief.mustCover.map((point) => ({ point }))),
        outline: outline && {
            ...outline,
            isDepth: outline.mode === "depth",
            sections: numbered(outline.sections),
        },
        draft: numbered(script?.sections),
        order: numbered(order),
    };
    const [system, user] = PROMPTS[name]
        .split(/^=== user ===\r?\n/m)
        .map((template) => Mustache.render(template, filled, PARTS, { escape }).trim());
    return [
        { role: "system", content: system },
        { role: "user", content: user },
    ];
};
