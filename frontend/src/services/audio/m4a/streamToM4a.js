// Imports in this folder name their extension, so that the benchmark can load it in Node.
import { durationMsOf, frameLengthAt, HEADER_BYTES, readFormat } from "./adts.js";
import { fileIndex, fileStart, uint32s } from "./boxes.js";

/** About eight seconds of a take. */
const BLOCK_BYTES = 128 * 1024;

/** Moves the audio of a block's whole frames to its front, without their headers. */
const packFrames = (block, format) => {
    const frameSizes = [];
    let packedBytes = 0;
    let strayBytes = 0;
    let at = 0;
    while (at + HEADER_BYTES <= block.length) {
        const length = frameLengthAt(block, at, format);
        if (at + length > block.length) break;
        if (length === 0) {
            // A power cut leaves zeros where the last writes should be, and they were never sound.
            if (block[at] !== 0) strayBytes += 1;
            at += 1;
        } else {
            block.copyWithin(packedBytes, at + format.headerBytes, at + length);
            frameSizes.push(length - format.headerBytes);
            packedBytes += length - format.headerBytes;
            at += length;
        }
    }
    return { audio: block.slice(0, packedBytes), frameSizes, strayBytes, usedBytes: at };
};

/**
 * Writes the frames of an ADTS stream, unchanged, as an .m4a. It yields after each block, and holds
 * only that block and four bytes a frame. Both files are expo-file-system handles.
 *
 * @returns {?{durationMs: number, fileBytes: number, strayBytes: number}} Null if the source holds
 *     no frame. `strayBytes` were in no frame, and are left out.
 */
export function* streamToM4a(source, target) {
    const format = readFormat(source.readBytes(HEADER_BYTES));
    if (!format) return null;
    const track = { format, chunks: [], frameCount: 0, audioBytes: 0 };
    const start = fileStart(0);
    target.writeBytes(start);

    let strayBytes = 0;
    for (let position = 0; ;) {
        source.offset = position;
        const packed = packFrames(source.readBytes(BLOCK_BYTES), format);
        if (packed.usedBytes === 0) break;
        position += packed.usedBytes;
        strayBytes += packed.strayBytes;
        const frameCount = packed.frameSizes.length;
        if (frameCount > 0) {
            target.writeBytes(packed.audio);
            const offset = start.length + track.audioBytes;
            track.chunks.push({ offset, frameCount, frameSizes: uint32s(packed.frameSizes) });
            track.frameCount += frameCount;
            track.audioBytes += packed.audio.length;
        }
        yield;
    }
    if (track.frameCount === 0) return null;

    const index = fileIndex(track);
    target.writeBytes(index);
    target.offset = 0;
    target.writeBytes(fileStart(track.audioBytes));
    return {
        durationMs: durationMsOf(track.frameCount, format),
        fileBytes: start.length + track.audioBytes + index.length,
        strayBytes,
    };
}
