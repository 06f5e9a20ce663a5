import { LIMITS } from "@youliao/contract";

const times = (length, make) => Array.from({ length }, (_, index) => make(index));

/**
 * One `[call, request]` of each kind, with every field at its limit.
 *
 * @param {(max: number) => string} text Makes a text of that many characters.
 * @param {number} [pieces] How many sections or notes share a limit, at most.
 */
export const fullRequests = (text, pieces = Infinity) => {
    const shared = (most, make) => {
        const count = Math.min(most, pieces);
        return times(count, () => make((max) => text(Math.floor(max / count))));
    };
    const fields = (max, ...names) => Object.fromEntries(names.map((name) => [name, text(max)]));

    const background = {
        ...fields(LIMITS.field, "audience", "stance", "experience", "avoid", "hostPersona"),
        ...fields(LIMITS.fixedLine, "opening", "signOff", "sponsor"),
        mustCover: times(LIMITS.mustCoverItems, () => text(LIMITS.mustCoverItem)),
        targetMinutes: 30,
        notes: shared(LIMITS.noteItems, (share) => share(LIMITS.notes)),
        answers: times(LIMITS.answerItems, () =>
            fields(LIMITS.answers / LIMITS.answerItems / 2, "question", "answer"),
        ),
    };
    const outline = {
        mode: "breadth",
        ...fields(LIMITS.outlineLine, "modeReason", "forWhom", "takeaway", "claim"),
        ...fields(LIMITS.outlineLine, "thread", "shortfall"),
        sections: times(LIMITS.maxSections, () => ({
            heading: text(LIMITS.heading),
            minutes: 30 / LIMITS.maxSections,
            points: times(LIMITS.points, () => text(LIMITS.point)),
        })),
        questions: times(LIMITS.questions, () => ({
            sectionIndex: 0,
            question: text(LIMITS.passageText),
        })),
    };
    const section = (share) => ({ heading: text(LIMITS.heading), body: share(LIMITS.script) });
    const written = shared(LIMITS.maxSections - 1, section);
    const script = {
        sections: shared(LIMITS.scriptSections, (share) => ({
            ...section(share),
            hostText: share(LIMITS.hostText),
        })),
    };
    const feedback = times(LIMITS.passages, (index) => ({
        sectionIndex: index % script.sections.length,
        kind: "invented",
        ...fields(LIMITS.passageText, "quote", "reason", "question", "replacement"),
    }));

    const brief = { title: text(LIMITS.title), background };
    const instruction = text(LIMITS.instruction);
    return [
        ["outline", brief],
        ["script", { ...brief, outline, written }],
        ["script", { ...brief, outline, written, script, feedback }],
        ["section", { ...brief, outline, script, index: 0, instruction, feedback }],
        ["bland", { ...brief, script }],
        ["showNotes", { ...brief, script }],
    ];
};
