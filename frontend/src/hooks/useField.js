import { whileTyping } from "../services/redraws";
import { useWatched } from "./useWatched";

/**
 * The props that tie a text input to the host's work:
 *
 *     <TextField {...useField(() => getBackground(id).stance, (stance) => changeBackground(id, { stance }))} />
 *
 * `write` runs at every keystroke, but what it changes is redrawn only at the next pause.
 */
export const useField = (read, write) => ({
    value: useWatched(read) ?? "",
    onChangeText: (text) => whileTyping(() => write(text)),
});
