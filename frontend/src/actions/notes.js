import { isFilled } from "@youliao/contract";
import { askToConfirm } from "../context/useDialogStore";
import { getStrings } from "../context/useSettingsStore";
import { offerUndo } from "../context/useUndoStore";
import { BACKGROUND_FIELDS } from "../rules/background";
import { formatCount } from "../rules/formatting";
import { changeById, insertAt, removeAt } from "../rules/lists";
import { withNote } from "../rules/notes";
import { newId } from "../services/ids";

// `form` is a BackgroundForm.

const changeNotes = (form, change) => form.change({ notes: change(form.read().notes) });

export const addNote = (form, text = "") =>
    changeNotes(form, (notes) => withNote(notes, { id: newId(), text }));

export const writeNote = (form, id, text) =>
    changeNotes(form, (notes) => changeById(notes, id, () => ({ id, text })));

export const removeNote = (form, at) => {
    const { list, background } = getStrings();
    const note = form.read().notes[at];
    changeNotes(form, (notes) => removeAt(notes, at));
    if (!isFilled(note.text)) return;
    offerUndo(list.removed(background.notes.item(at + 1)), () =>
        changeNotes(form, (notes) => insertAt(notes, at, note)),
    );
};

/**
 * A TextField's `overflow`, which moves text to the notes and gives `write` the rest. The note
 * begins with `heading`, so that what the host said to avoid is not then taken for material.
 */
export const overflowToNotes = (form, write, heading) => ({
    label: getStrings().background.notes.move,
    onMove: ({ moved, kept }) => {
        addNote(form, heading ? `【${heading}】\n${moved}` : moved);
        write(kept);
    },
});

/** The `overflow` of one of the background's own text fields. */
export const fieldOverflow = (form, name) =>
    overflowToNotes(
        form,
        (kept) => form.change({ [name]: kept }),
        name !== "experience" && getStrings().background[name].label,
    );

/** Whether a request's problem is a text field whose excess the notes could take. */
export const canMoveToNotes = ({ rule, path: [part, name] }) =>
    rule === "tooLong" && part === "background" && Boolean(BACKGROUND_FIELDS[name]?.overflows);

/** Offers to move that field's text. Resolves to whether it has moved. */
export const offerMoveToNotes = async (form, { path: [, name], limit }) => {
    const { background } = getStrings();
    const question = background.notes.moveQuestion(background[name].label, formatCount(limit));
    const look = { icon: "arrow-redo", tone: "warning", isRefusal: true };
    if (!(await askToConfirm({ ...look, ...question }))) return false;
    fieldOverflow(form, name).onMove({ moved: form.read()[name], kept: "" });
    return true;
};
