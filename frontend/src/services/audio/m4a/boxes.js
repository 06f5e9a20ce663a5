import { durationMsOf, SAMPLES_PER_FRAME } from "./adts.js";

/*
 * The boxes of an .m4a with one AAC track (ISO/IEC 14496-12 and -14). A box is kept as a list of
 * byte arrays, so that nesting it copies nothing.
 */

const zeros = (count) => new Uint8Array(count);
const letters = (text) => Uint8Array.from(text, (letter) => letter.charCodeAt(0));
const uint8 = (...values) => Uint8Array.from(values);
const uint16 = (...values) => uint8(...values.flatMap((value) => [value >> 8, value]));

export const uint32s = (values) => {
    const view = new DataView(new ArrayBuffer(values.length * 4));
    for (let index = 0; index < values.length; index += 1) view.setUint32(index * 4, values[index]);
    return new Uint8Array(view.buffer);
};

const uint32 = (...values) => uint32s(values);
const lengthOf = (parts) => parts.reduce((total, part) => total + part.length, 0);

const join = (parts) => {
    const bytes = zeros(lengthOf(parts));
    let at = 0;
    for (const part of parts) {
        bytes.set(part, at);
        at += part.length;
    }
    return bytes;
};

const boxHeader = (type, contentBytes) => [uint32(contentBytes + 8), letters(type)];

const box = (type, ...content) => {
    const parts = content.flat();
    return [...boxHeader(type, lengthOf(parts)), ...parts];
};

/** A box that begins with a version and flags, all zero. */
const fullBox = (type, ...content) => box(type, zeros(4), ...content);

const descriptor = (tag, ...content) => [uint8(tag, lengthOf(content.flat())), ...content.flat()];

const ONE = 0x10000;
const IDENTITY_MATRIX = uint32(ONE, 0, 0, 0, ONE, 0, 0, 0, 0x40000000);
const FULL_VOLUME = uint16(0x100, 0);
const NO_DATES = zeros(8);
const NO_LANGUAGE = uint16(0x55c4, 0);
const TRACK_ID = 1;
const TRACK_IS_PLAYED = uint32(3);
const IN_THIS_FILE = box("url ", uint32(1));
const MPEG4_AUDIO_STREAM = uint8(0x40, 0x15);
const DECODER_BUFFER_SIZE = uint8(0, 0x18, 0);

const decoderSetup = ({ objectType, rateIndex, channels }, bitRate) =>
    descriptor(
        3,
        zeros(3),
        descriptor(
            4,
            [MPEG4_AUDIO_STREAM, DECODER_BUFFER_SIZE, uint32(bitRate, bitRate)],
            descriptor(5, uint16((objectType << 11) | (rateIndex << 7) | (channels << 3))),
        ),
        descriptor(6, uint8(2)),
    );

const sampleEntry = (format, bitRate) =>
    box(
        "mp4a",
        [zeros(6), uint16(1), zeros(8), uint16(format.channels, 16, 0, 0, format.sampleRate, 0)],
        fullBox("esds", decoderSetup(format, bitRate)),
    );

const sampleTable = ({ format, chunks, frameCount, audioBytes }) => {
    const bitRate = Math.round((audioBytes * 8000) / durationMsOf(frameCount, format));
    const chunkRows = (row) => [uint32(chunks.length), uint32s(chunks.flatMap(row))];
    return box(
        "stbl",
        fullBox("stsd", uint32(1), sampleEntry(format, bitRate)),
        fullBox("stts", uint32(1, frameCount, SAMPLES_PER_FRAME)),
        fullBox(
            "stsc",
            chunkRows((chunk, index) => [index + 1, chunk.frameCount, 1]),
        ),
        fullBox(
            "stsz",
            uint32(0, frameCount),
            chunks.map((chunk) => chunk.frameSizes),
        ),
        fullBox(
            "stco",
            chunkRows((chunk) => chunk.offset),
        ),
    );
};

const media = (track) =>
    box(
        "mdia",
        fullBox(
            "mdhd",
            NO_DATES,
            uint32(track.format.sampleRate, track.frameCount * SAMPLES_PER_FRAME),
            NO_LANGUAGE,
        ),
        fullBox("hdlr", zeros(4), letters("soun"), zeros(13)),
        box(
            "minf",
            fullBox("smhd", zeros(4)),
            box("dinf", fullBox("dref", uint32(1), IN_THIS_FILE)),
            sampleTable(track),
        ),
    );

/** What comes before the audio. Its own length is the same for any `audioBytes`. */
export const fileStart = (audioBytes) =>
    join([
        ...box("ftyp", letters("M4A "), zeros(4), letters("M4A mp42isom")),
        ...boxHeader("mdat", audioBytes),
    ]);

/**
 * What comes after the audio, and says where each frame is.
 *
 * @param {{format: object, frameCount: number, audioBytes: number,
 *     chunks: {offset: number, frameCount: number, frameSizes: Uint8Array}[]}} track
 */
export const fileIndex = (track) => {
    const durationMs = durationMsOf(track.frameCount, track.format);
    const movieHeader = fullBox(
        "mvhd",
        [NO_DATES, uint32(1000, durationMs, ONE), FULL_VOLUME, zeros(8)],
        [IDENTITY_MATRIX, zeros(24), uint32(TRACK_ID + 1)],
    );
    const trackHeader = box(
        "tkhd",
        [TRACK_IS_PLAYED, NO_DATES, uint32(TRACK_ID, 0, durationMs), zeros(12), FULL_VOLUME],
        [IDENTITY_MATRIX, zeros(8)],
    );
    return join(box("moov", movieHeader, box("trak", trackHeader, media(track))));
};

export const isMp4 = (firstBytes) => String.fromCharCode(...firstBytes.subarray(4, 8)) === "ftyp";
