import { openTakes } from "./takeDatabase";
import { JOURNAL } from "./takePaths";

export const writeEntry = async (entry) => (await openTakes()).put(JOURNAL, entry);

export const removeEntry = async (id) => (await openTakes()).delete(JOURNAL, id);

export const listEntries = async () => (await openTakes()).getAll(JOURNAL);
