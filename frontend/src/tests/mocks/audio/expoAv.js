import { Platform } from "react-native";
import { device } from "./device";

const isIos = () => Platform.OS === "ios";

/** Follows expo-av 16's EXAV.m and AVManager.java, their faults included. */
class Recording {
    isRunning = false;
    startedAt = 0;
    reportedMs = 0;

    static async createAsync(options) {
        if (device.recorder) throw new Error("Only one Recording object can be prepared.");
        if (!device.microphoneGranted) throw new Error("Missing audio recording permission.");
        const recording = new Recording();
        const folder = `file:///cache/${isIos() ? "AV" : "Audio"}`;
        recording.options = options[Platform.OS];
        recording.uri = `${folder}/recording-${Math.random()}${recording.options.extension}`;
        recording.file = { audioMs: 0, finished: false };
        await recording.startAsync();
        device.folders.add(folder);
        device.files.set(recording.uri, recording.file);
        device.recorder = recording;
        return { recording };
    }

    /** Ends the running stretch, and returns its length. */
    halt() {
        const stretchMs = this.isRunning ? Date.now() - this.startedAt : 0;
        this.file.audioMs += stretchMs;
        this.isRunning = false;
        return stretchMs;
    }

    /** A call. iOS pauses with no event and forgets the stretch; Android records on. */
    interrupt() {
        if (isIos()) this.halt();
    }

    /** The native recorder goes away, closing its file. JavaScript is not told. */
    fail() {
        this.halt();
        this.file.finished = true;
        this.isGone = true;
    }

    getURI() {
        return this.uri;
    }

    async getStatusAsync() {
        if (this.isGone) throw new Error("Recorder does not exist.");
        const durationMillis = this.reportedMs + (this.isRunning ? Date.now() - this.startedAt : 0);
        return { canRecord: true, isRecording: this.isRunning, durationMillis };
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
        this.file.finished = this.file.audioMs > 0;
        if (!this.file.finished && !isIos()) throw new Error("No valid audio data was received.");
        return { isDoneRecording: true, durationMillis: isIos() ? 0 : this.reportedMs };
    }
}

class Sound {
    static async createAsync({ uri }, { shouldPlay } = {}, onStatus) {
        const file = device.files.get(uri);
        if (!file?.finished) throw new Error("The file could not be loaded.");
        const status = { isLoaded: true, durationMillis: file.audioMs, positionMillis: 0 };
        const sound = new Sound();
        if (shouldPlay) {
            const throughEarpiece = isIos() && Boolean(device.audioMode.allowsRecordingIOS);
            device.sounds.push(Object.assign(sound, { uri, throughEarpiece }));
            sound.timer = setTimeout(
                () => onStatus({ ...status, isPlaying: false, didJustFinish: true }),
                file.audioMs,
            );
        }
        return { sound, status };
    }

    async unloadAsync() {
        clearTimeout(this.timer);
        device.sounds = device.sounds.filter((sound) => sound !== this);
    }
}

export const Audio = {
    ...jest.requireActual("expo-av/build/Audio/RecordingConstants"),
    Recording,
    Sound,
    requestPermissionsAsync: async () => ({ granted: device.microphoneGranted }),
    setAudioModeAsync: async (mode) => {
        Object.assign(device.audioMode, mode);
        if (!device.audioMode.allowsRecordingIOS) device.recorder?.interrupt();
    },
};

export const { InterruptionModeIOS } = jest.requireActual("expo-av/build/Audio.types");
