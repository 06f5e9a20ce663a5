const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

const never = () => new Promise(() => {});

/** The phone's key-value storage, with the ways in which it goes wrong. */
export const disk = {
    /** Key to stored string. */
    rows: new Map(),
    /** The keys read and written, in order. */
    reads: [],
    writes: [],
    /** Whether writing a key fails, as on a full disk. Removing one still works. */
    refuses: () => false,
    /** How many more writes land before the app dies. After that, no call returns. */
    writesLeft: Infinity,
    isDead: false,

    /** Brings storage back to health, keeping its rows. */
    revive() {
        Object.assign(disk, { reads: [], writes: [], writesLeft: Infinity, isDead: false });
        disk.refuses = () => false;
    },
    /** The data of a stored record, such as `disk.record("script/e1")`. */
    record: (name) => JSON.parse(disk.rows.get(`youliao/${name}`) ?? "{}").data,
    store: (name, data, format = 2) =>
        disk.rows.set(`youliao/${name}`, JSON.stringify({ format, data })),
};

const read = async (key) => {
    disk.reads.push(key);
    if (Buffer.byteLength(disk.rows.get(key) ?? "") > ANDROID_ROW_BYTES)
        throw new Error("Row too big");
    return disk.rows.get(key) ?? null;
};

const write = async (key, apply) => {
    if (disk.writesLeft-- <= 0) disk.isDead = true;
    if (disk.isDead) return never();
    apply();
    disk.writes.push(key);
};

const removeItem = (key) => write(key, () => disk.rows.delete(key));

export const asyncStorage = {
    getAllKeys: async () => [...disk.rows.keys()],
    getItem: read,
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await read(key)])),
    setItem: (key, value) =>
        write(key, () => {
            if (disk.refuses(key)) throw new Error("database or disk is full");
            disk.rows.set(key, value);
        }),
    removeItem,
    multiRemove: async (keys) => {
        for (const key of keys) await removeItem(key);
    },
};
