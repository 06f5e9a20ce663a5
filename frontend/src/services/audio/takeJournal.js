import { Directory, File, Paths } from "expo-file-system";
import { ensureFolder, entriesOf, remove } from "./diskEntries";
import { AUDIO_ROOT, JOURNAL } from "./takePaths";

/* The journal has one small file for each take whose recording or deleting has begun and not ended. */

const journalFolder = () => new Directory(Paths.document, AUDIO_ROOT, JOURNAL);
const entryFile = (id) => new File(journalFolder(), `${id}.json`);

export const writeEntry = async (entry) => {
    ensureFolder(journalFolder());
    entryFile(entry.id).write(JSON.stringify(entry));
};

export const removeEntry = async (id) => remove(entryFile(id));

export const listEntries = async () =>
    entriesOf(journalFolder()).flatMap((file) => {
        const text = file.textSync();
        try {
            return [JSON.parse(text)];
        } catch {
            // Cut off while being written, so the step that it announces never began.
            file.delete();
            return [];
        }
    });
