const MB = 1_000_000;

export const TAKE_BIT_RATE = 128_000;
export const MAX_TAKE_MS = 3 * 60 * 60 * 1000;
export const MAX_TAKE_NAME = 80;

/** Under this, the host is warned before recording. */
export const LOW_SPACE_BYTES = 200 * MB;

/** A take stops here, which leaves room to close its file and to save its record. */
export const RESERVED_BYTES = 20 * MB;

/** What `freeBytes` means to a host: megabytes, and the whole minutes that can be recorded. */
export const describeSpace = (freeBytes) => ({
    megabytes: Math.floor(freeBytes / MB),
    minutes: Math.max(0, Math.floor(((freeBytes - RESERVED_BYTES) * 8) / TAKE_BIT_RATE / 60)),
});

/** The first of `nameFor(n)` that is not taken, counting on from the number of takes. */
export const nextTakeName = (takes, nameFor) => {
    const taken = new Set(takes.map((take) => take.name));
    let number = takes.length + 1;
    while (taken.has(nameFor(number))) number += 1;
    return nameFor(number);
};

/** A name that every file system accepts: 60 code points stay under its 255 bytes. */
export const toFileName = (text) =>
    Array.from(text.replace(/[\p{Cc}\s/\\:*?"<>|%#]+/gu, " ").replace(/^[. ]+/, ""))
        .slice(0, 60)
        .join("")
        .trim() || "take";
