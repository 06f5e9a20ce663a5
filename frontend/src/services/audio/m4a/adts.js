/*
 * ADTS is AAC as a bare stream: each frame follows a header that gives its length, so a stream cut
 * at any byte is good up to its last whole frame. ISO/IEC 14496-3, 1.A.2.
 */

export const HEADER_BYTES = 7;
export const SAMPLES_PER_FRAME = 1024;

const SAMPLE_RATES = [
    96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8000,
];

/** The first 26 bits of a header, which are the same in every frame of a stream. */
const signatureAt = (bytes, at) =>
    (bytes[at] << 18) | (bytes[at + 1] << 10) | (bytes[at + 2] << 2) | (bytes[at + 3] >> 6);

/** What a stream's first header says, or null if these bytes do not begin a stream. */
export const readFormat = (bytes) => {
    if (bytes.length < HEADER_BYTES || bytes[0] !== 0xff || (bytes[1] & 0xf6) !== 0xf0) return null;
    const rateIndex = (bytes[2] >> 2) & 0x0f;
    if (rateIndex >= SAMPLE_RATES.length) return null;
    const hasChecksum = (bytes[1] & 1) === 0;
    return {
        signature: signatureAt(bytes, 0),
        headerBytes: HEADER_BYTES + (hasChecksum ? 2 : 0),
        objectType: (bytes[2] >> 6) + 1,
        rateIndex,
        sampleRate: SAMPLE_RATES[rateIndex],
        channels: ((bytes[2] & 1) << 2) | (bytes[3] >> 6),
    };
};

/** The length, header included, of the frame that begins at `at`. It is 0 if none does. */
export const frameLengthAt = (bytes, at, format) => {
    const holdsOneFrame = (bytes[at + 6] & 3) === 0;
    if (!holdsOneFrame || signatureAt(bytes, at) !== format.signature) return 0;
    const length = ((bytes[at + 3] & 3) << 11) | (bytes[at + 4] << 3) | (bytes[at + 5] >> 5);
    return length > format.headerBytes ? length : 0;
};

export const durationMsOf = (frameCount, { sampleRate }) =>
    Math.round((frameCount * SAMPLES_PER_FRAME * 1000) / sampleRate);
