const fresh = () => ({
    /** Path to `{text}` or `{bytes}`. */
    files: new Map(),
    folders: new Set(["file:///documents", "file:///cache", "file:///picked", "content://picked"]),
    freeBytes: 8e9,
    /** Called with `(operation, path)` before each change to the disk. It may throw. */
    beforeWrite: () => {},
    /** The most bytes that one call has read into JavaScript. */
    largestRead: 0,
    openHandles: 0,
    isExpoGo: false,
    cancelsPicker: false,
    /** The path that the file picker gives. */
    pickedFile: null,
    microphoneGranted: true,
    microphoneBusy: false,
    /** The input's loudest sample, out of 32,767. It is 0 when there is no signal at all. */
    amplitude: 3000,
    /** The types of the microphones that are there, the one that iOS uses last. */
    inputs: ["MicrophoneBuiltIn"],
    /** Whether the recorder writes an MP4 whatever it is asked for. */
    recordsMp4: false,
    /** Added to the length that the player finds in an MP4. */
    measuringErrorMs: 0,
    audioMode: {},
    /** The prepared recording, with `interrupt()`, `fail()` and `kill()` for tests to call. */
    recorder: null,
    sounds: [],
    awakeTags: new Set(),
});

/** The phone behind the audio mocks. It outlives `jest.resetModules`, as a disk outlives the app. */
export const device = (globalThis.audioDevice ??= fresh());

export const resetDevice = () => Object.assign(device, fresh());

/** The paths of all audio under a folder. */
export const audioFiles = (folder = "") =>
    [...device.files.keys()].filter((path) => path.startsWith(folder) && /\.(m4a|aac)$/.test(path));
