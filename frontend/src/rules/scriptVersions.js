import { isFilled } from "@youliao/contract";
import { hostSaidAfter } from "./hostText";
import { numbered } from "./lists";
import { changeSection, findSection, modelSection, withBody } from "./script";
import { withVersion } from "./versions";

// Every change that replaces or removes a section's text, other than typing. Each one first puts
// that text into the script's history.

const textOf = ({ heading, body }) => `${heading}\n${body}`;

const keeping = (history, { id, charCount, isEdited, rewrite, ...content }) =>
    withVersion(history, { sectionId: id, isEdited, content }, textOf);

const sectionOf = ({ sectionId, isEdited, content }) =>
    withBody({ ...content, id: sectionId, isEdited }, content.body);

/** The script with a section's present text in its history. Call it before changing that text. */
export const withTextKept = (script, id) => {
    const section = findSection(script, id);
    return section ? { ...script, history: keeping(script.history, section) } : script;
};

/** A section as it would be with a model's new body. */
export const rewrittenSection = (section, { body, instruction, unsourcedNumbers = [] }) => ({
    ...modelSection({ ...section, body }),
    order: section.order,
    hostSaid: hostSaidAfter(section, instruction),
    unsourcedNumbers,
    confirmedNumbers: section.confirmedNumbers,
});

/** Puts a model's new body in place at once. */
export const withModelBody = (script, id, rewrite) =>
    changeSection(withTextKept(script, id), id, (section) => rewrittenSection(section, rewrite));

/** The host keeps their text. The rewrite that was waiting goes into the history. */
export const withoutRewrite = (script, id) => {
    const section = findSection(script, id);
    if (!section?.rewrite) return script;
    const history = keeping(script.history, rewrittenSection(section, section.rewrite));
    return changeSection({ ...script, history }, id, ({ rewrite, ...kept }) => kept);
};

/** Has a new body wait beside a section's text. If the section has gone, `gone` is what it was. */
export const withRewrite = (script, id, rewrite, gone) =>
    findSection(script, id)
        ? changeSection(withoutRewrite(script, id), id, (section) => ({
              ...section,
              rewrite: { unsourcedNumbers: [], ...rewrite },
          }))
        : { ...script, history: keeping(script.history, rewrittenSection(gone, rewrite)) };

const putAway = (script, id) => withTextKept(withoutRewrite(script, id), id);

export const withoutSection = (script, id) => ({
    ...putAway(script, id),
    sections: numbered(script.sections.filter((section) => section.id !== id)),
});

const replacing = (script, fresh) => {
    const ids = script.sections.map(({ id }) => id);
    const { episodeId, sections, drafting, previous, history, ...whole } = ids.reduce(
        putAway,
        script,
    );
    const versionIds = ids.map((id) => history.find(({ sectionId }) => sectionId === id)?.id ?? 0);
    return { episodeId, ...fresh, history, previous: { ...whole, versionIds } };
};

/** Each new section takes over the card of the old one with its heading, or else of one left over. */
const withInheritedIds = (sections, old) => {
    const unclaimed = [...old];
    const claim = (index) => (index < 0 ? undefined : unclaimed.splice(index, 1)[0]);
    const namesakes = sections.map(({ heading }) =>
        claim(unclaimed.findIndex((other) => other.heading === heading)),
    );
    return sections.map((section, index) => ({
        ...section,
        id: (namesakes[index] ?? claim(0) ?? section).id,
    }));
};

/**
 * Puts a whole new script in place of `script`, which may be null.
 *
 * @param {{episodeId, generatedAt, sections, outline?}} fresh See `modelSection`, `hostSection`.
 */
export const withNewScript = (script, fresh) => {
    const sections = numbered(withInheritedIds(fresh.sections, script?.sections ?? []));
    const next = { attempts: 1, ...fresh, sections };
    return script ? replacing(script, next) : { ...next, history: [] };
};

const findVersion = (script, id) => script.history.find((version) => version.id === id);

export const hasPreviousScript = (script) =>
    Boolean(script.previous?.versionIds.every((id) => findVersion(script, id)));

/** Undoes Regenerate all. Doing it again brings the newer script back. */
export const withPreviousScript = (script) => {
    if (!hasPreviousScript(script)) return script;
    const { versionIds, ...whole } = script.previous;
    const sections = numbered(versionIds.map((id) => sectionOf(findVersion(script, id))));
    return replacing(script, { ...whole, sections });
};

/** Brings back one version of one section, and that section too if it was removed. */
export const withSectionVersion = (script, versionId) => {
    const version = findVersion(script, versionId);
    if (!version) return script;
    const restored = sectionOf(version);
    const { id, order } = restored;
    const { sections } = script;
    if (!findSection(script, id)) {
        const longer = [...sections.slice(0, order), restored, ...sections.slice(order)];
        return { ...script, sections: numbered(longer) };
    }
    return changeSection(withTextKept(script, id), id, (section) => ({
        ...restored,
        order: section.order,
        rewrite: section.rewrite,
    }));
};

const hasText = ({ content }) => isFilled(textOf(content));

/** A section's versions that differ from its present text. */
export const sectionVersions = (script, id) => {
    const section = findSection(script, id);
    return script.history.filter(
        (version) =>
            version.sectionId === id &&
            hasText(version) &&
            !(section && textOf(version.content) === textOf(section)),
    );
};

/** The versions of sections that the script no longer has. */
export const removedVersions = (script) =>
    script.history.filter((version) => hasText(version) && !findSection(script, version.sectionId));
