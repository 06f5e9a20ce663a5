import { Audio, InterruptionModeIOS } from "expo-av";
import { TAKE_BIT_RATE } from "../../rules/takes";
import { cachePathOf } from "./takeFiles";

/* The only module that knows expo-av. A `source` is what `findAudio` gives. */

const FORMAT = {
    extension: ".m4a",
    sampleRate: 44_100,
    numberOfChannels: 1,
    bitRate: TAKE_BIT_RATE,
};

const RECORDING_OPTIONS = {
    android: {
        ...FORMAT,
        outputFormat: Audio.AndroidOutputFormat.MPEG_4,
        audioEncoder: Audio.AndroidAudioEncoder.AAC,
    },
    ios: {
        ...FORMAT,
        outputFormat: Audio.IOSOutputFormat.MPEG4AAC,
        audioQuality: Audio.IOSAudioQuality.HIGH,
    },
};

/** While recording is allowed iOS plays through the earpiece, and disallowing it pauses a take. */
const allowRecording = (allowsRecordingIOS) =>
    Audio.setAudioModeAsync({
        allowsRecordingIOS,
        playsInSilentModeIOS: true,
        interruptionModeIOS: InterruptionModeIOS.DoNotMix,
    });

export const takeExtension = () => FORMAT.extension;

export const askForMicrophone = async () => (await Audio.requestPermissionsAsync()).granted;

/**
 * Starts recording. `isRunning` is false after the system has paused the take, which it does not
 * announce, and rejects once the recorder has failed.
 */
export const openRecorder = async () => {
    await allowRecording(true);
    const { recording } = await Audio.Recording.createAsync(RECORDING_OPTIONS);
    return {
        cachePath: cachePathOf(recording.getURI()),
        isRunning: async () => (await recording.getStatusAsync()).isRecording,
        pause: () => recording.pauseAsync(),
        resume: () => recording.startAsync(),
        close: () => recording.stopAndUnloadAsync().finally(() => allowRecording(false)),
    };
};

/** The length of the audio itself, in milliseconds. Rejects if it cannot be played. */
export const measureSound = async (source) => {
    const { sound, status } = await Audio.Sound.createAsync({ uri: source });
    await sound.unloadAsync();
    return status.durationMillis;
};

/** Plays from the start, and resolves with a function that stops it. */
export const playSound = async (source, onEnd) => {
    await allowRecording(false);
    const { sound } = await Audio.Sound.createAsync(
        { uri: source },
        { shouldPlay: true },
        (status) => {
            if (status.didJustFinish || status.error) onEnd();
        },
    );
    return () => sound.unloadAsync();
};
