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

const partNamed = (name) => {
    if (!(name in PARTS)) throw new ReferenceError(`There is no prompt part named ${name}.`);
    return PARTS[name];
};

/** Mustache would render a misspelt variable as a blank. One that is absent on purpose is null. */
class StrictContext extends Mustache.Context {
    push(view) {
        return new StrictContext(view, this);
    }

    lookup(name) {
        const value = super.lookup(name);
        if (value === undefined) throw new ReferenceError(`The prompt was given no ${name}.`);
        return value;
    }
}

/** Text goes in as typed, except that it cannot open or close the tags that fence it. */
const escape = (value) => String(value).replace(/<(?=[\s/]*material|\|)/gi, "＜");

const numbered = (items) => items.map((item, index) => ({ number: index + 1, ...item }));

const outlineView = ({ mode, thread = null, sections, ...lines }) => ({
    ...lines,
    thread,
    isDepth: mode === "depth",
    sections: numbered(sections),
});

const sectionView = ({ hostText = "", ...section }) => {
    const isOwn = hostText !== "" && hostText.trim() === section.body.trim();
    return { ...section, isOwn, hostText: isOwn ? "" : hostText };
};

/**
 * Fills a prompt file, whose `=== user ===` line parts the system message from the user's. The
 * host's text only ever goes into the user message, inside `<material>` tags.
 */
export const renderPrompt = (name, { brief, outline, script, ...view }) => {
    const context = new StrictContext({
        ...view,
        brief,
        mustCover: numbered(brief.mustCover.map((point) => ({ point }))),
        outline: outline ? outlineView(outline) : null,
        draft: numbered(script?.sections.map(sectionView) ?? []),
    });
    const [system, user] = PROMPTS[name]
        .split(/^=== user ===\r?\n/m)
        .map((template) => Mustache.render(template, context, partNamed, { escape }).trim());
    return [
        { role: "system", content: system },
        { role: "user", content: user },
    ];
};
