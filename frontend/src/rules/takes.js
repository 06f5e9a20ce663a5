const MB = 1_000_000;

export const TAKE_BIT_RATE = 128_000;
export const MAX_TAKE_MS = 3 * 60 * 60 * 1000;
export const MAX_TAKE_NAME = 80;

/** Under this, the host is warned before recording. */
export const LOW_SPACE_BYTES = 200 * MB;

/** Left over once a take is finished, for its record and the rest of the app. */
const RESERVED_BYTES = 20 * MB;

/** A take pauses after this long with no signal at all. A quiet room still has one. */
export const SILENCE_LIMIT_MS = 5000;

const BYTES_PER_MS = TAKE_BIT_RATE / 8000;

/** An .m4a against the audio in it, with its index and the encoder's drift. */
const INDEX_ALLOWANCE = 1.05;

export const bytesFor = (durationMs) => durationMs * BYTES_PER_MS;

export const durationMsFor = (bytes) => bytes / BYTES_PER_MS;

/** The free space that a take of this length needs at Stop, when it is on disk twice for a moment. */
export const bytesToFinish = (durationMs) =>
    RESERVED_BYTES + bytesFor(durationMs) * INDEX_ALLOWANCE;

/** What `freeBytes` means to a host: megabytes, and the whole minutes that can be recorded. */
export const describeSpace = (freeBytes) => {
    const durationMs = durationMsFor(freeBytes - RESERVED_BYTES) / (1 + INDEX_ALLOWANCE);
    return {
        megabytes: Math.floor(freeBytes / MB),
        minutes: Math.max(0, Math.floor(durationMs / 60_000)),
    };
};

/** How much of the level meter to fill, from 0 to 1. It spans the top 60 decibels. */
export const meterShare = (decibels) =>
    decibels === null ? 0 : Math.min(1, Math.max(0, 1 + decibels / 60));

/** The first of `nameFor(n)` that is not taken, counting on from the number of takes. */
export const nextTakeName = (takes, nameFor) => {
    const taken = new Set(takes.map((take) => take.name));
    let number = takes.length + 1;
    while (taken.has(nameFor(number))) number += 1;
    return nameFor(number);
};

/**
 * A name that every file system accepts: 60 code points stay under its 255 bytes. With a bare [, ]
 * or ^ in an address, iOS would encode the rest of the name twice.
 */
export const toFileName = (text) =>
    Array.from(
        text
            .replace(/\[/g, "(")
            .replace(/\]/g, ")")
            .replace(/[\p{Cc}\s/\\:*?"<>|%#^]+/gu, " ")
            .replace(/^[. ]+/, ""),
    )
        .slice(0, 60)
        .join("")
        .trim() || "take";
