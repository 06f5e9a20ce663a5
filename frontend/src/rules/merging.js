import { isFilled } from "@youliao/contract";
import { byField, fieldNames, filledFields, textsOf } from "./background";
import { outlineVersions } from "./outline";
import { withTextKept } from "./scriptVersions";
import { bodyVersions } from "./versions";

// How a backup's records join those on the phone. Of two records the newer stands, and what the
// host typed in the older one goes into its history. A background has none, so the phone keeps its
// notes, and any field that the backup leaves blank.

const withoutThoseIn = (items, others, keyOf) => {
    const known = new Set(others.map(keyOf));
    return items.filter((item) => !known.has(keyOf(item)));
};

/** `versionsOf` gives a record's history with its present text in it. */
const keepingVersions = (versionsOf) => (newer, older, isOlderOnPhone) => {
    const wanted = versionsOf(older).filter(({ isEdited }) => isEdited || isOlderOnPhone);
    const added = withoutThoseIn(wanted, versionsOf(newer), ({ content }) =>
        JSON.stringify([content.heading, content.body ?? content]),
    );
    if (!added.length) return newer;
    const lastId = Math.max(0, ...newer.history.map(({ id }) => id));
    const numbered = added.map((version, at) => ({ ...version, id: lastId + at + 1 }));
    return { ...newer, history: [...newer.history, ...numbered] };
};

const ofWhole = ({ replace }) => keepingVersions((record) => replace(record, record).history);

const JOINS = {
    background: (newer, older, isOlderOnPhone) => {
        if (!isOlderOnPhone) return newer;
        const blank = withoutThoseIn(fieldNames(), filledFields(newer), String);
        const kept = byField(filledFields(older, blank), (name) => older[name]);
        const added = withoutThoseIn(older.notes, newer.notes, ({ id }) => id);
        return { ...newer, ...kept, notes: [...newer.notes, ...added] };
    },
    answers: (newer, older) => {
        const added = withoutThoseIn(older, newer, ({ question }) => question);
        return added.length ? [...newer, ...added] : newer;
    },
    outline: ofWhole(outlineVersions),
    script: keepingVersions(
        (script) => script.sections.reduce((all, { id }) => withTextKept(all, id), script).history,
    ),
};

/** Whether one of an episode's records was edited later under `head` than under `other`. */
export const isEditedLater = (kind, head, other) => {
    const [time, otherTime] = [head, other].map(({ editedAt }) => editedAt?.[kind] ?? "");
    return time || otherTime ? time > otherTime : head.updatedAt > other.updatedAt;
};

/** The record to keep, which is `own` itself if the backup adds nothing. Either may be null. */
export const joinRecords = (kind, own, backedUp, isBackupNewer) => {
    if (!own || !backedUp) return own ?? backedUp;
    const [newer, older] = isBackupNewer ? [backedUp, own] : [own, backedUp];
    return (JOINS[kind] ?? ofWhole(bodyVersions))(newer, older, isBackupNewer);
};

const typedIn = ({ background, answers }) =>
    [
        ...(background ? textsOf(background) : []),
        ...(answers ?? []).map(({ answer }) => answer),
    ].filter(isFilled);

/** Whether going from one `{background, answers}` to another would drop typed text for good. */
export const dropsTyping = (before, after) => {
    const kept = typedIn(after);
    return typedIn(before).some((text) => !kept.some((other) => other.includes(text.trim())));
};
