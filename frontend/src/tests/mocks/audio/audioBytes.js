/* Audio files for the mocks: true headers around no real sound. */

const FRAME_MS = 1024 / 44.1;
const MP4_BYTES_PER_MS = 16;

/** AAC-LC, 44.1 kHz, mono, and one byte of audio. */
const FRAME = Buffer.from("fff15040011ffc21", "hex");

export const streamLasting = (ms) => Buffer.alloc(Math.ceil(ms / FRAME_MS) * FRAME.length, FRAME);

/** An MP4 gets the header that states its length only when the recorder closes it. */
export const mp4Lasting = (ms, { isClosed = true } = {}) => {
    const header = Buffer.alloc(24);
    header.write("mvhd");
    header.writeUInt32BE(1000, 16);
    header.writeUInt32BE(ms, 20);
    const audio = Buffer.alloc(ms * MP4_BYTES_PER_MS);
    return Buffer.concat([Buffer.from("\0\0\0\x08ftyp"), audio, ...(isClosed ? [header] : [])]);
};

const countFrames = (bytes) => {
    let count = 0;
    for (let at = 0; at + 7 <= bytes.length && bytes[at] === 0xff; count += 1) {
        at += (bytes.readUInt32BE(at + 3) >> 13) & 0x1fff;
    }
    return count;
};

/** The length that a player finds, or 0 if it cannot open the file. */
export const playableMs = (bytes) => {
    if (bytes.toString("latin1", 4, 8) !== "ftyp") return Math.round(countFrames(bytes) * FRAME_MS);
    const at = bytes.lastIndexOf("mvhd");
    if (at < 0) return 0;
    return Math.round((1000 * bytes.readUInt32BE(at + 20)) / bytes.readUInt32BE(at + 16));
};
