import { RECORDS } from "../../rules/records";
import { toFormat2 } from "./migrations/toFormat2";

/**
 * The steps from format 1 to 2, 2 to 3, and so on. A step has:
 *
 * - `change[kind](old)`: that record in the next format. It may leave fields that the shape drops.
 * - `add(old, current)`: records made out of others. `old` has those that this step changes and
 *   `current` those that are past it, both by kind. Running it again must add nothing twice.
 */
const MIGRATIONS = [toFormat2];

export const FORMAT = MIGRATIONS.length + 1;

/** Stands in for a record that is stored but can't be understood. */
export const UNREADABLE = Symbol("unreadable");

export const encodeRecord = (data) => JSON.stringify({ format: FORMAT, data });

const orUnreadable = (read) => {
    try {
        return read();
    } catch {
        return UNREADABLE;
    }
};

const mapValues = (object, change) =>
    Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

const dataWhere = (rows, test) =>
    Object.fromEntries(
        Object.entries(rows)
            .filter(([, row]) => test(row?.format))
            .map(([kind, { data }]) => [kind, data]),
    );

const migrate = (rows, { change, add }, index) => {
    const from = index + 1;
    const upgraded = (data) => ({ format: from + 1, data, isUpgraded: true });
    const changed = mapValues(rows, (row, kind) =>
        row?.format === from
            ? orUnreadable(() => upgraded(change[kind] ? change[kind](row.data) : row.data))
            : row,
    );
    const old = dataWhere(
        mapValues(rows, (row, kind) => changed[kind] !== UNREADABLE && row),
        (format) => format === from,
    );
    const current = dataWhere(rows, (format) => format > from);
    const added = mapValues(add(old, current), upgraded);
    // Added records come first, since they have to be saved before those that they were made from.
    return { ...added, ...changed, ...added };
};

/**
 * Brings records that belong together, such as an episode's, to today's format.
 *
 * @param {Record<string, ?{format: number, data: unknown}>} rows By kind.
 * @returns {{records: object, upgraded: string[]}} Each kind's data, null or UNREADABLE, and the
 *     kinds that came from an earlier format, in the order in which to save them.
 */
export const upgradeRecords = (rows) => {
    const migrated = MIGRATIONS.reduce(migrate, rows);
    const records = mapValues(migrated, (row, kind) => {
        if (row === null) return null;
        if (row?.format !== FORMAT) return UNREADABLE;
        return orUnreadable(() => RECORDS[kind].shape.parse(row.data));
    });
    const isUpgraded = (kind) => migrated[kind]?.isUpgraded && records[kind] !== UNREADABLE;
    return { records, upgraded: Object.keys(records).filter(isUpgraded) };
};

/** A stored string as a row for `upgradeRecords`. */
export const parseRow = (raw) =>
    raw === null ? null : orUnreadable(() => JSON.parse(raw) ?? UNREADABLE);

/** The one record in `raw`, null when there is none, or UNREADABLE. */
export const decodeRecord = (kind, raw) => {
    const row = parseRow(raw);
    if (row?.format !== FORMAT) return upgradeRecords({ [kind]: row }).records[kind];
    return orUnreadable(() => RECORDS[kind].shape.parse(row.data));
};

const undeclaredIn = (data, parsed, path) =>
    Object.entries(typeof data === "object" ? (data ?? {}) : {})
        .filter(([, value]) => value !== undefined)
        .flatMap(([key, value]) =>
            key in parsed ? undeclaredIn(value, parsed[key], `${path}.${key}`) : `${path}.${key}`,
        );

/** Throws unless `data` would be read back with all of its fields. */
export const assertDeclared = (kind, data) => {
    const fields = undeclaredIn(data, RECORDS[kind].shape.parse(data), kind);
    if (fields.length)
        throw new TypeError(`Not declared in rules/records.js: ${fields.join(", ")}`);
};
