import { flushWrites, writeQueue } from "../services/storage/writeQueue";

/** `hasFailed` is true while storage refuses a save. The save is retried until it is taken. */
export const useSaveStore = writeQueue;

/** Writes every edit now. Resolves to whether all of it reached storage. */
export const flushSaves = () => flushWrites();
