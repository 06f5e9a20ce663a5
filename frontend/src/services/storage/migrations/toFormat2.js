import { isFilled } from "@youliao/contract";

// This describes two released formats, so it uses none of the app's rules, which may change.

/** Format 1 added each answer to the end of the experience field, under this line. */
const FILED_ANSWER =
    /(?:^|\n\n?)（關於「(.*?)」）問：(.*)\r?\n答：(.*(?:\r?\n(?!（關於「.*」）問：).+)*)/g;

const splitAnswers = (experience) => {
    const found = [...experience.matchAll(FILED_ANSWER)];
    return {
        rest: found.length ? experience.replace(FILED_ANSWER, "").trim() : experience,
        answers: found.map(([, about, question, answer]) => ({ about, question, answer })),
    };
};

const unfiledAnswers = (script) =>
    [script, script?.previous]
        .flatMap((version) => version?.sections ?? [])
        .flatMap(({ heading, passages = [] }) =>
            passages
                .filter(({ answer = "", isAnswered }) => isFilled(answer) && !isAnswered)
                .map(({ question, answer }) => ({ about: heading, question, answer })),
        );

/** Adds nothing twice, since a kill can leave the answers saved and their source unchanged. */
const joinAnswer = (answers, item) => {
    const known = answers.find(({ question }) => question === item.question);
    if (!known) return [...answers, item];
    if (`\n${known.answer}\n`.includes(`\n${item.answer}\n`)) return answers;
    const joined = { ...known, answer: `${known.answer}\n${item.answer}` };
    return answers.map((other) => (other === known ? joined : other));
};

/** Format 1 did not insist on a time or an order. */
const completed = (version, timeField) =>
    version && {
        ...version,
        [timeField]: version[timeField] ?? new Date().toISOString(),
        sections: version.sections?.map((item, order) => ({ ...item, order })),
    };

const withBothVersions = (timeField, change) => (old) =>
    change(completed(old, timeField), completed(old.previous, timeField), timeField);

const asVersion = (content, savedAt, id = 1) => ({
    id,
    savedAt,
    isEdited: content.isEdited,
    content,
});

const withHistory = (record, previous, timeField) => ({
    ...record,
    history: previous ? [asVersion(previous, previous[timeField])] : [],
});

const section = ({ notes = [], passages = [], ...old }) => ({
    ...old,
    passages: passages.map(({ answer, isAnswered, ...passage }) => passage),
    unsourcedNumbers: notes.map(({ quote }) => quote),
    // Which sentences the host typed was not kept, so all of an edited section counts as theirs.
    modelBody: old.isEdited ? "" : undefined,
});

const judgedBy = ({ blandStatus, isVerdictStale, sections }) =>
    blandStatus && !isVerdictStale ? sections : undefined;

const draftingOf = ({ blandStatus, generationId, sections, checkProgress }) => {
    if (blandStatus) return undefined;
    const { check, rewritten } = checkProgress ?? {};
    const flagged =
        rewritten && [...sections.keys()].filter((at) => rewritten[at] !== sections[at].body);
    return {
        generationId,
        sectionIds: sections.map(({ id }) => id),
        draft: sections,
        check,
        flagged,
        rewritten: flagged && Object.fromEntries(flagged.map((at) => [at, rewritten[at]])),
    };
};

const script = (old, previous) => {
    const history = (previous?.sections ?? []).map((earlier, at) => ({
        ...asVersion(section(earlier), previous.generatedAt, at + 1),
        sectionId: (old.sections[at] ?? earlier).id,
    }));
    return {
        ...old,
        sections: old.sections.map(section),
        judged: judgedBy(old),
        drafting: draftingOf(old),
        history,
        previous: previous
            ? { ...previous, judged: judgedBy(previous), versionIds: history.map(({ id }) => id) }
            : undefined,
    };
};

export const toFormat2 = {
    /** A kind that is not named here needs only its shape's defaults. */
    change: {
        background: (old) => ({ ...old, experience: splitAnswers(old.experience).rest }),
        outline: withBothVersions("generatedAt", withHistory),
        script: withBothVersions("generatedAt", script),
        showNotes: withBothVersions("updatedAt", withHistory),
    },
    add: (old, current) => {
        const found = [
            ...splitAnswers(old.background?.experience ?? "").answers,
            ...unfiledAnswers(old.script),
        ];
        return found.length ? { answers: found.reduce(joinAnswer, current.answers ?? []) } : {};
    },
};
