import * as fc from "fast-check";
import { execFileSync, spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { streamLasting } from "../../../tests/mocks/audio/audioBytes";
import { audioFiles, device } from "../../../tests/mocks/audio/device";
import { keepAudio } from "../keepAudio";

/* Real AAC from ffmpeg goes through the app's own code, and ffprobe and ffmpeg judge the result. */

const ENTRY = { fileUri: "takes/e1/t1.m4a", cachePath: "t1.aac" };
const FRAME_SECONDS = 1024 / 44_100;
const folder = mkdtempSync(path.join(tmpdir(), "takes-"));

afterAll(() => rmSync(folder, { recursive: true }));

const run = (program, options, ...files) =>
    execFileSync(program, ["-v", "error", ...options.split(" "), ...files], { maxBuffer: 1e8 });

const onDisk = (name, bytes) => {
    writeFileSync(path.join(folder, name), bytes);
    return path.join(folder, name);
};

const encode = (sound, format = "-ac 1 -ar 44100 -b:a 128k") =>
    run("ffmpeg", `-f lavfi -i ${sound} -c:a aac ${format} -f adts -`);

const probe = (file, entries) => JSON.parse(run("ffprobe", `-of json ${entries}`, file));

/** Where each of a stream's frames ends, as ffprobe reads it. */
const frameEnds = (stream) =>
    probe(onDisk("whole.aac", stream), "-show_entries packet=pos,size").packets.map(
        ({ pos, size }) => Number(pos) + Number(size),
    );

const decode = (file) => {
    const options = ["-v", "error", "-i", file, "-f", "s16le", "-"];
    const { stdout, stderr } = spawnSync("ffmpeg", options, { maxBuffer: 1e8 });
    expect(String(stderr)).toBe("");
    return stdout;
};

const keep = (bytes) => {
    device.files.set("file:///cache/t1.aac", { bytes });
    return keepAudio(ENTRY);
};

/** Recovers a take from these bytes, and describes the file as ffprobe finds it. */
const recover = async (bytes) => {
    const { measuredMs } = await keep(bytes);
    expect(audioFiles()).toEqual([`file:///documents/${ENTRY.fileUri}`]);
    const file = onDisk("take.m4a", device.files.get(audioFiles()[0]).bytes);
    const { streams, format } = probe(file, "-show_streams -show_format");
    expect(format.format_name).toContain("m4a");
    expect(streams).toMatchObject([{ codec_name: "aac", profile: "LC" }]);
    expect(measuredMs / 1000).toBeCloseTo(Number(format.duration), 1);
    return { ...streams[0], seconds: Number(format.duration), file };
};

test.each([
    ["noise", "anoisesrc=d=30:seed=1"],
    ["a tone between silences", "aevalsrc=sin(2000*t)*floor(t/8-2*floor(t/16)):d=40"],
])("%s, cut at any byte, gives an .m4a of the very same sound", async (_name, sound) => {
    const stream = encode(sound);
    const ends = frameEnds(stream);
    const wholeSound = decode(onDisk("whole.aac", stream));
    const anywhere = fc.noBias(fc.integer({ min: ends[0], max: stream.length }));
    const edges = [ends[0], ends[9] + 3, ends[9] + 7, stream.length];

    for (const cut of [...edges, ...fc.sample(anywhere, { seed: 14, numRuns: 8 })]) {
        const take = await recover(stream.subarray(0, cut));
        const frameCount = ends.filter((end) => end <= cut).length;
        expect(take).toMatchObject({ channels: 1, sample_rate: "44100" });
        expect(take.seconds).toBeCloseTo(frameCount * FRAME_SECONDS, 2);
        const heard = decode(take.file);
        expect(heard.length).toBe(frameCount * 1024 * 2);
        expect(heard.equals(wholeSound.subarray(0, heard.length))).toBe(true);
    }
});

test("a phone that records in another format gets a file that says so", async () => {
    const take = await recover(encode("sine=d=3", "-ac 2 -ar 48000"));
    expect(take).toMatchObject({ channels: 2, sample_rate: "48000" });
    expect(take.seconds).toBeCloseTo(3, 0);
});

test("the zeros that a power cut leaves cost only their own stretch", async () => {
    const stream = encode("anoisesrc=d=20:seed=2");
    const ends = frameEnds(stream);
    stream.fill(0, ends[99], ends[199]);
    const take = await recover(Buffer.concat([stream, Buffer.alloc(300_000)]));
    expect(take.seconds).toBeCloseTo((ends.length - 100) * FRAME_SECONDS, 2);
    expect(decode(take.file).length).toBe((ends.length - 100) * 1024 * 2);
});

test.each([
    ["an unknown container", () => Buffer.alloc(50_000, "caff")],
    [
        "a stream that changes format",
        () => Buffer.concat([encode("sine=d=2"), encode("anoisesrc=d=5", "-ar 16000")]),
    ],
])("%s is kept whole, not cut down to what could be read", async (_name, make) => {
    const bytes = make();
    const { fileUri } = await keep(bytes);
    expect(audioFiles()).toEqual([`file:///documents/${fileUri}`]);
    expect(device.files.get(audioFiles()[0]).bytes).toBe(bytes);
});

test("a three-hour take is read in small pieces, with turns for the screen between them", async () => {
    const hours = 3 * 3_600_000;
    let now = 0;
    const clock = jest.spyOn(performance, "now").mockImplementation(() => (now += 7));
    const turns = jest.spyOn(globalThis, "setTimeout");
    const [kept] = await Promise.all([keep(streamLasting(hours)), jest.runAllTimersAsync()]);

    expect(kept.measuredMs / 1000).toBeCloseTo(hours / 1000, 1);
    expect(device.largestRead).toBeLessThanOrEqual(128 * 1024);
    expect(turns.mock.calls.length).toBeGreaterThan(10);
    [clock, turns].forEach((spy) => spy.mockRestore());
});
