import { listNotes } from "../services/audio/takeFiles";

/** The takes that the last run left half saved or half deleted. */
export const recoverTakes = () => listNotes();
