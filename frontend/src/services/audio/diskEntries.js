/* expo-file-system throws when a file or folder is already as asked. These do not. */

export const entriesOf = (folder) => (folder.exists ? folder.list() : []);

export const remove = (entry) => {
    if (entry?.exists) entry.delete();
};

export const ensureFolder = (folder) => folder.create({ intermediates: true, idempotent: true });
