const fresh = () => ({
    /** Path to `{text}` or `{audioMs, finished}`. An unfinished .m4a has no index and cannot play. */
    files: new Map(),
    folders: new Set(["file:///documents", "file:///cache", "file:///picked", "content://picked"]),
    freeBytes: 8e9,
    /** Called with `(operation, path)` before each change to the disk. It may throw. */
    beforeWrite: () => {},
    cancelsPicker: false,
    microphoneGranted: true,
    microphoneBusy: false,
    audioMode: {},
    /** The prepared recording, with `interrupt()` and `fail()` for tests to call. */
    recorder: null,
    sounds: [],
    awakeTags: new Set(),
});

/** The phone behind the audio mocks. It outlives `jest.resetModules`, as a disk outlives the app. */
export const device = (globalThis.audioDevice ??= fresh());

export const resetDevice = () => Object.assign(device, fresh());

/** The paths of all audio under a folder. */
export const audioFiles = (folder = "") =>
    [...device.files.keys()].filter((path) => path.startsWith(folder) && path.endsWith(".m4a"));
