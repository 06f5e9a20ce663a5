import { bytesFor } from "../../rules/takes";
import { ensureFolder, remove } from "./diskEntries";
import { isMp4 } from "./m4a/boxes";
import { streamToM4a } from "./m4a/streamToM4a";
import { measureSound, takeExtension } from "./soundEngine";
import { audioFile, cachedFile } from "./takeFiles";
import { STREAM_EXTENSION, withExtension } from "./takePaths";

/** How long the work holds JavaScript's thread before the screen gets a turn. */
const SLICE_MS = 12;

/** How far an .m4a may differ from its stream, and still replace it. */
const TOLERANCE_MS = 1000;

const runInSlices = async (steps) => {
    for (let sliceStart = performance.now(); ;) {
        const { done, value } = steps.next();
        if (done) return value;
        if (performance.now() - sliceStart >= SLICE_MS) {
            await new Promise((resolve) => setTimeout(resolve, 0));
            sliceStart = performance.now();
        }
    }
};

const whileOpen = async (file, work) => {
    const handle = file.open();
    try {
        return await work(handle);
    } finally {
        handle.close();
    }
};

/** The system may empty the cache, so a recording leaves it before anything slow is done. */
const leaveCache = async (recorded, m4a, stream) => {
    const firstBytes = await whileOpen(recorded, (handle) => handle.readBytes(8));
    const target = isMp4(firstBytes) ? m4a : stream;
    ensureFolder(target.parentDirectory);
    // Android 7 moves by copying, so a part of an earlier try may be in the way.
    remove(target);
    recorded.move(target);
};

/** Resolves to whether the new file holds the whole stream, as the phone's own player measures it. */
const writeM4a = async (stream, m4a) => {
    m4a.create({ overwrite: true });
    const written = await whileOpen(stream, (source) =>
        whileOpen(m4a, (target) => runInSlices(streamToM4a(source, target))),
    );
    return (
        written !== null &&
        written.fileBytes === m4a.size &&
        written.strayBytes < bytesFor(TOLERANCE_MS) &&
        Math.abs((await measureSound(m4a.uri)) - written.durationMs) < TOLERANCE_MS
    );
};

const describe = async (fileUri) => {
    const file = audioFile(fileUri);
    const measuredMs = file.exists ? await measureSound(file.uri) : 0;
    return { fileUri, measuredMs, bytes: file.exists ? file.size : 0 };
};

/**
 * Makes what the recorder wrote into an .m4a in the document folder. It can be killed and run
 * again, because an .m4a counts as unfinished for as long as its stream is beside it. A stream that
 * gives no good .m4a is kept as it is. Rejects, with the stream safe, if a write fails.
 *
 * @returns {Promise<{fileUri: string, measuredMs: number, bytes: number}>} What there is to keep.
 *     `measuredMs` is 0 if it cannot be played.
 */
export const keepAudio = async ({ fileUri, cachePath }) => {
    const m4aUri = withExtension(fileUri, takeExtension());
    const streamUri = withExtension(fileUri, STREAM_EXTENSION);
    const [m4a, stream] = [m4aUri, streamUri].map(audioFile);
    const recorded = cachedFile(cachePath);
    if (recorded?.exists) await leaveCache(recorded, m4a, stream);
    if (!stream.exists) return describe(m4aUri);

    let isWhole = false;
    try {
        isWhole = await writeM4a(stream, m4a);
    } finally {
        remove(isWhole ? stream : m4a);
    }
    return describe(isWhole ? m4aUri : streamUri);
};
