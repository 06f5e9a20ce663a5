import { create } from "zustand";
import { getStrings } from "./useSettingsStore";

/** The one dialog that is open, if any. */
export const useDialogStore = create(() => ({ dialog: null, serial: 0 }));

export const answerDialog = (answer) => {
    const { dialog } = useDialogStore.getState();
    useDialogStore.setState({ dialog: null });
    dialog?.resolve(answer);
};

const openDialog = (dialog) =>
    new Promise((resolve) => {
        answerDialog(null);
        useDialogStore.setState(({ serial }) => ({
            dialog: { ...dialog, resolve },
            serial: serial + 1,
        }));
    });

/**
 * Asks a yes-or-no question. Dismissing it, or opening another dialog, answers no.
 *
 * @param {{title: string, message?: string, confirmLabel: string, cancelLabel?: string,
 *     icon?: string, tone?: string}} dialog `icon` names an Ionicon and `tone` a palette colour.
 * @returns {Promise<boolean>}
 */
export const askToConfirm = async (dialog) => (await openDialog(dialog)) !== null;

export const askToDelete = (title, message) =>
    askToConfirm({ icon: "trash", title, message, confirmLabel: getStrings().common.delete });

/**
 * Asks for one line of text that is not blank, as `askToConfirm` with a field.
 *
 * @param {{field: {label: string, value: string, max: number}}} dialog
 * @returns {Promise<?string>} The trimmed text, or null when dismissed.
 */
export const askForText = openDialog;

/** Tells the host something, with one button. */
export const tell = (dialog) => openDialog({ ...dialog, isMessage: true });
export const tellProblem = (dialog) => tell({ icon: "alert-circle", ...dialog });
export const tellDone = (dialog) => tell({ icon: "checkmark-circle", tone: "success", ...dialog });
