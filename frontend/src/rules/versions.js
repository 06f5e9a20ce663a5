// A history is a list of versions, newest first: `{id, savedAt, isEdited, content}`, and in a
// script also `sectionId`. It lives inside its record, so that one write changes both.

/** How many versions that the host never typed in are kept: of one thing, and in one record. */
const KEPT_OF_EACH = 10;
const KEPT_IN_ALL = 120;

const pruned = (history) => {
    const counts = new Map();
    let total = 0;
    return history.filter(({ isEdited, sectionId }) => {
        if (isEdited) return true;
        counts.set(sectionId, (counts.get(sectionId) ?? 0) + 1);
        return counts.get(sectionId) <= KEPT_OF_EACH && ++total <= KEPT_IN_ALL;
    });
};

/**
 * The history with `version` at its front. One that the host typed in is never dropped.
 *
 * @param {{content: object, isEdited: boolean, sectionId?: string}} version
 * @param {(content: object) => string} textOf Versions with the same text are kept once.
 */
export const withVersion = (history, version, textOf) => {
    const text = textOf(version.content);
    const twin = history.find(
        (other) => other.sectionId === version.sectionId && textOf(other.content) === text,
    );
    const id = twin?.id ?? Math.max(0, ...history.map((other) => other.id)) + 1;
    const kept = twin?.isEdited && !version.isEdited ? twin : version;
    return pruned([
        { ...kept, id, savedAt: new Date().toISOString() },
        ...history.filter((other) => other !== twin),
    ]);
};

/** The history of a record that is replaced whole: the outline or the show notes. */
export const wholeVersions = (textOf) => {
    const replace = (current, fresh, isEdited = false) => {
        if (!current) return { ...fresh, isEdited, history: [] };
        const { episodeId, history, isEdited: wasEdited, ...content } = current;
        const kept = withVersion(history, { content, isEdited: wasEdited }, textOf);
        return { episodeId, ...fresh, isEdited, history: kept };
    };
    return {
        /** Puts `fresh` in place, and what was there into the history. */
        replace,
        /** Brings a version back. It stays in the history, and what was there joins it. */
        restore: (current, versionId) => {
            const version = current.history.find(({ id }) => id === versionId);
            return version ? replace(current, version.content, version.isEdited) : current;
        },
        /** The versions that differ from the current one. */
        list: (current) =>
            current.history.filter(({ content }) => textOf(content) !== textOf(current)),
    };
};

/** The history of a record that is one text, its `body`, as the show notes are. */
export const bodyVersions = wholeVersions(({ body }) => body);
