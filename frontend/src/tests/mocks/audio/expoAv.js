import { Platform } from "react-native";
import { mp4Lasting, playableMs, streamLasting } from "./audioBytes";
import { device } from "./device";

const isIos = () => Platform.OS === "ios";

const CONSTANTS = jest.requireActual("expo-av/build/Audio/RecordingConstants");

const isStream = ({ extension, outputFormat }) =>
    isIos() ? extension === ".aac" : outputFormat === CONSTANTS.AndroidOutputFormat.AAC_ADTS;

/** iOS gives decibels. Android takes a natural logarithm by mistake, and drops the fraction. */
const meter = () => {
    const share = device.amplitude / 32_767;
    if (share === 0) return -160;
    return isIos() ? 20 * Math.log10(share) : Math.trunc(20 * Math.log(share));
};

const describeInput = (type) => ({ type, name: type, uid: type });

/** Follows expo-av 16's EXAV.m and AVManager.java, their faults included. */
class Recording {
    isRunning = false;
    startedAt = 0;
    reportedMs = 0;
    audioMs = 0;
    file = { bytes: Buffer.alloc(0) };

    static async createAsync(options) {
        if (device.recorder) throw new Error("Only one Recording object can be prepared.");
        if (!device.microphoneGranted) throw new Error("Missing audio recording permission.");
        const recording = new Recording();
        const folder = `file:///cache/${isIos() ? "AV" : "Audio"}`;
        recording.options = options[Platform.OS];
        recording.uri = `${folder}/recording-${Math.random()}${recording.options.extension}`;
        recording.isMetered = options.isMeteringEnabled;
        await recording.startAsync();
        device.folders.add(folder);
        device.files.set(recording.uri, recording.file);
        device.recorder = recording;
        return { recording };
    }

    /** Ends the running stretch, and returns its length. */
    halt() {
        const stretchMs = this.isRunning ? Date.now() - this.startedAt : 0;
        this.audioMs += stretchMs;
        this.isRunning = false;
        return stretchMs;
    }

    write({ isClosed }) {
        this.file.bytes =
            isStream(this.options) && !device.recordsMp4
                ? streamLasting(this.audioMs)
                : mp4Lasting(this.audioMs, { isClosed });
    }

    /** The app's process ends, in the middle of a write. */
    kill() {
        this.halt();
        this.write({ isClosed: false });
        this.file.bytes = this.file.bytes.subarray(0, -1);
        this.isGone = true;
    }

    /** A call. iOS pauses with no event and forgets the stretch; Android records on. */
    interrupt() {
        if (isIos()) this.halt();
    }

    /** The native recorder goes away, closing its file. JavaScript is not told. */
    fail() {
        this.halt();
        this.write({ isClosed: true });
        this.isGone = true;
    }

    getURI() {
        return this.uri;
    }

    async getStatusAsync() {
        if (this.isGone) throw new Error("Recorder does not exist.");
        const durationMillis = this.reportedMs + (this.isRunning ? Date.now() - this.startedAt : 0);
        const metering = this.isMetered ? meter() : undefined;
        return { canRecord: true, isRecording: this.isRunning, durationMillis, metering };
    }

    async getAvailableInputs() {
        return device.inputs.map(describeInput);
    }

    /** Android ignores the route in use, and switches the take to the built-in microphone. */
    async getCurrentInput() {
        if (!isIos()) this.preferredInput = "MicrophoneBuiltIn";
        const type = this.preferredInput ?? device.inputs.at(-1);
        if (!type) throw new Error("No input port found.");
        return describeInput(type);
    }

    async startAsync() {
        if (isIos() && !device.audioMode.allowsRecordingIOS) throw new Error("Not allowed on iOS.");
        if (device.microphoneBusy) throw new Error("Start encountered an error.");
        if (this.isRunning && !isIos()) throw new Error("Start encountered an error.");
        if (!this.isRunning) this.startedAt = Date.now();
        this.isRunning = true;
        return this.getStatusAsync();
    }

    async pauseAsync() {
        this.reportedMs += this.halt();
        return this.getStatusAsync();
    }

    async stopAndUnloadAsync() {
        device.beforeWrite("finish", this.uri);
        device.recorder = null;
        if (this.isGone) throw new Error("Recorder does not exist.");
        this.reportedMs += this.halt();
        this.write({ isClosed: this.audioMs > 0 });
        if (this.audioMs === 0 && !isIos()) throw new Error("No valid audio data was received.");
        return { isDoneRecording: true, durationMillis: isIos() ? 0 : this.reportedMs };
    }
}

/** Follows Sound.ts, which reports a status before loading, after each call and while playing. */
class Sound {
    isLoaded = true;
    isPlaying = false;
    positionMillis = 0;

    static async createAsync({ uri }, initial = {}, onStatus = () => {}) {
        onStatus({ isLoaded: false });
        const bytes = device.files.get(uri)?.bytes;
        const lengthMs = bytes && playableMs(bytes);
        if (!lengthMs) throw new Error("The file could not be loaded.");
        const sound = Object.assign(new Sound(), {
            uri,
            onStatus,
            durationMillis: lengthMs + (uri.endsWith(".m4a") ? device.measuringErrorMs : 0),
            intervalMs: initial.progressUpdateIntervalMillis ?? 500,
            throughEarpiece: isIos() && Boolean(device.audioMode.allowsRecordingIOS),
        });
        device.sounds.push(sound);
        return { sound, status: sound.change({ isPlaying: Boolean(initial.shouldPlay) }) };
    }

    change(changes) {
        if (!this.isLoaded) throw new Error("Cannot complete operation: sound is not loaded.");
        if (this.isPlaying) this.positionMillis += Date.now() - this.changedAt;
        Object.assign(this, changes, { changedAt: Date.now() });
        const { positionMillis, durationMillis } = this;
        const didJustFinish = this.isPlaying && positionMillis >= durationMillis;
        const isPlaying = (this.isPlaying &&= !didJustFinish);
        clearTimeout(this.timer);
        if (isPlaying) {
            const untilNextMs = Math.min(this.intervalMs, durationMillis - positionMillis);
            this.timer = setTimeout(() => this.change({}), untilNextMs);
        }
        const status = { isLoaded: true, shouldPlay: isPlaying, isPlaying, didJustFinish };
        this.onStatus({ ...status, positionMillis, durationMillis });
        return { ...status, positionMillis, durationMillis };
    }

    async playAsync() {
        return this.change({ isPlaying: true });
    }

    async pauseAsync() {
        return this.change({ isPlaying: false });
    }

    async setPositionAsync(positionMillis) {
        return this.change({ positionMillis });
    }

    async unloadAsync() {
        clearTimeout(this.timer);
        this.isLoaded = false;
        device.sounds = device.sounds.filter((sound) => sound !== this);
        this.onStatus({ isLoaded: false });
    }
}

export const Audio = {
    ...CONSTANTS,
    Recording,
    Sound,
    requestPermissionsAsync: async () => ({ granted: device.microphoneGranted }),
    setAudioModeAsync: async (mode) => {
        Object.assign(device.audioMode, mode);
        if (!device.audioMode.allowsRecordingIOS) device.recorder?.interrupt();
    },
};

export const { InterruptionModeIOS } = jest.requireActual("expo-av/build/Audio.types");
