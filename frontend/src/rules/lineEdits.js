import { applyLineEdit, isApplicable } from "@youliao/contract";
import { standingPassages } from "./review";
import { changeSection, findSection, withBody } from "./script";
import { withTextKept } from "./scriptVersions";
import { isSamePassage } from "./verdict";

/** How much of the text on each side finds an edit's place again after the host has typed. */
const ANCHOR_LENGTH = 12;

export const openEdits = (section) =>
    standingPassages(section).filter((passage) => isApplicable(section.body, passage));

const marked = (section, passage, state) => ({
    ...section,
    passages: section.passages.map((other) =>
        isSamePassage(other, passage) ? { ...other, state } : other,
    ),
});

export const withPassageState = (script, id, passage, state) =>
    changeSection(script, id, (section) => marked(section, passage, state));

/** Whether the section's last version, with the edits applied since, gives its present text. */
const isKeptAlready = ({ history }, { id, body, passages }) => {
    const last = history.find(({ sectionId }) => sectionId === id);
    const applied = passages.filter(({ state }) => state === "applied");
    return last && applied.reduce(applyLineEdit, last.content.body) === body;
};

/** The edit is made in `modelBody` too, so that the editor's words don't pass for the host's. */
const edited = (section, passage) => ({
    ...withBody(marked(section, passage, "applied"), applyLineEdit(section.body, passage)),
    modelBody: section.modelBody && applyLineEdit(section.modelBody, passage),
});

/**
 * Makes those of the `edits`, each `{sectionId, passage}`, that still fit. The text before a run of
 * edits goes into its section's history.
 *
 * @returns {{script: object, made: object[]}} `made` is for `withEditsUndone`.
 */
export const applyEdits = (start, edits) =>
    edits.reduce(
        ({ script, made }, { sectionId, passage }) => {
            const before = findSection(script, sectionId);
            if (!before || !isApplicable(before.body, passage)) return { script, made };
            const after = edited(before, passage);
            const kept = isKeptAlready(script, before) ? script : withTextKept(script, sectionId);
            return {
                script: changeSection(kept, sectionId, () => after),
                made: [...made, { passage, before, after }],
            };
        },
        { script: start, made: [] },
    );

/** `now` without the change from `before` to `after`, or as it is if that place was typed over. */
const reverted = (now, before, after) => {
    if (now === after) return before;
    const shortest = Math.min(before.length, after.length);
    let [head, tail] = [0, 0];
    while (head < shortest && before[head] === after[head]) head += 1;
    const endsAlike = () => before[before.length - tail - 1] === after[after.length - tail - 1];
    while (head + tail < shortest && endsAlike()) tail += 1;

    const around = ([left, right]) => {
        const cut = (text) => text.slice(Math.max(0, head - left), text.length - tail + right);
        return { quote: cut(after), replacement: cut(before) };
    };
    const undoing = [
        [ANCHOR_LENGTH, ANCHOR_LENGTH],
        [ANCHOR_LENGTH, 0],
        [0, ANCHOR_LENGTH],
    ]
        .map(around)
        .find((edit) => isApplicable(after, edit) && isApplicable(now, edit));
    return undoing ? applyLineEdit(now, undoing) : now;
};

/** Takes edits back and opens them again. Whatever the host has typed since stays. */
export const withEditsUndone = (script, made) =>
    made.reduceRight(
        (current, { passage, before, after }) =>
            changeSection(current, before.id, (section) => ({
                ...withBody(
                    marked(section, passage, "open"),
                    reverted(section.body, before.body, after.body),
                ),
                modelBody:
                    section.modelBody &&
                    reverted(
                        section.modelBody,
                        before.modelBody ?? before.body,
                        after.modelBody ?? after.body,
                    ),
            })),
        script,
    );
