import { z } from "zod";
import { GROUPS, kindsWith } from "../../rules/records";
import { FORMAT, parseRow, UNREADABLE, upgradeRecords } from "./recordFormat";

// A backup is `{episodes, app}`: for each episode its head and groups by kind, and the app's own
// records by kind. The file adds its mark and the format that they are in.

const MARK = "youliao-backup";

export const BACKED_UP_GROUPS = kindsWith("isBackedUp").filter((kind) => GROUPS.includes(kind));

const EPISODE_KINDS = ["episode", ...BACKED_UP_GROUPS];
const APP_KINDS = kindsWith("isBackedUp").filter((kind) => !EPISODE_KINDS.includes(kind));

const anyRecords = z.record(z.string(), z.unknown());
const fileShape = z.object({
    format: z.int().min(1),
    episodes: z.array(anyRecords),
    app: anyRecords,
});

export const encodeBackup = ({ episodes, app }) =>
    JSON.stringify({ kind: MARK, format: FORMAT, episodes, app });

/** Reads only these kinds, whatever else the file holds. Null if one of them is unreadable. */
const readKinds = (kinds, format, found) => {
    const rows = kinds.map((kind) => [kind, found[kind] ? { format, data: found[kind] } : null]);
    const { records } = upgradeRecords(Object.fromEntries(rows));
    return Object.values(records).includes(UNREADABLE) ? null : records;
};

/** An id becomes part of a key and of a folder's name. */
const hasSoundId = (records) => /^[\w-]+$/.test(records?.episode?.id ?? "");

/** @returns {{backup: object} | {problem: "foreign" | "newer" | "damaged"}} */
export const decodeBackup = (text) => {
    const parsed = parseRow(text);
    if (parsed?.kind !== MARK) {
        return { problem: text.slice(0, 100).includes(MARK) ? "damaged" : "foreign" };
    }
    if (parsed.format > FORMAT) return { problem: "newer" };
    const file = fileShape.safeParse(parsed).data;
    const episodes = file?.episodes.map((found) => readKinds(EPISODE_KINDS, file.format, found));
    const app = file && readKinds(APP_KINDS, file.format, file.app);
    return app && episodes.every(hasSoundId)
        ? { backup: { episodes, app } }
        : { problem: "damaged" };
};
