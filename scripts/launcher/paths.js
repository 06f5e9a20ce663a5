import path from "node:path";

export const ROOT = path.resolve(import.meta.dirname, "../..");
export const FRONTEND = path.join(ROOT, "frontend");

/** Everything here can be deleted, and is made or fetched again when needed. */
export const CACHE = path.join(ROOT, ".cache");
