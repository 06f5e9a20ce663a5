import { Audio, InterruptionModeIOS } from "expo-av";
import { Platform } from "react-native";
import { TAKE_BIT_RATE } from "../../rules/takes";
import { cachePathOf } from "./takeFiles";
import { STREAM_EXTENSION } from "./takePaths";

/* The only module that knows expo-av. A `source` is what `sourceOf` gives. */

const FORMAT = {
    extension: STREAM_EXTENSION,
    sampleRate: 44_100,
    numberOfChannels: 1,
    bitRate: TAKE_BIT_RATE,
};

/** A take is recorded as an ADTS stream, which outlives a kill. iOS goes by the extension. */
const RECORDING_OPTIONS = {
    isMeteringEnabled: true,
    android: {
        ...FORMAT,
        outputFormat: Audio.AndroidOutputFormat.AAC_ADTS,
        audioEncoder: Audio.AndroidAudioEncoder.AAC,
    },
    ios: {
        ...FORMAT,
        outputFormat: Audio.IOSOutputFormat.MPEG4AAC,
        audioQuality: Audio.IOSAudioQuality.HIGH,
    },
};

const EARPHONES = ["MicrophoneWired", "BluetoothHFP", "BluetoothLE"];
const PROGRESS_MS = 250;

/** While recording is allowed iOS plays through the earpiece, and disallowing it pauses a take. */
const allowRecording = (allowsRecordingIOS) =>
    Audio.setAudioModeAsync({
        allowsRecordingIOS,
        playsInSilentModeIOS: true,
        interruptionModeIOS: InterruptionModeIOS.DoNotMix,
    });

/**
 * Android's figure uses a natural logarithm, so a quiet room reads below the -160 that stands for
 * no signal at all. No sample value gives -160 itself. On iOS no microphone is as quiet as -120.
 */
const toDecibels = (metering) => {
    if (Platform.OS === "android") return metering === -160 ? -Infinity : metering / Math.LN10;
    return metering <= -120 ? -Infinity : metering;
};

/**
 * On Android `getCurrentInput` switches the take to the built-in microphone, so it is never called.
 * There a wired headset takes over whenever it is plugged in, and Bluetooth never does.
 */
const isOnEarphones = async (recording) => {
    const inputs =
        Platform.OS === "android"
            ? await recording.getAvailableInputs()
            : [await recording.getCurrentInput()];
    return inputs.some(({ type }) => EARPHONES.includes(type));
};

export const takeExtension = () => ".m4a";

export const askForMicrophone = async () => (await Audio.requestPermissionsAsync()).granted;

/**
 * Starts recording. `inspect` gives `{isRunning, decibels}`, and rejects once the recorder has
 * failed. `isRunning` is false after the system has paused the take, which it does not announce.
 * `decibels` is the recent level against full scale: -Infinity for digital silence.
 */
export const openRecorder = async () => {
    await allowRecording(true);
    const { recording } = await Audio.Recording.createAsync(RECORDING_OPTIONS);
    return {
        cachePath: cachePathOf(recording.getURI()),
        inspect: async () => {
            const { isRecording, metering } = await recording.getStatusAsync();
            return { isRunning: isRecording, decibels: toDecibels(metering) };
        },
        isOnEarphones: () => isOnEarphones(recording).catch(() => false),
        pause: () => recording.pauseAsync(),
        resume: () => recording.startAsync(),
        close: () => recording.stopAndUnloadAsync().finally(() => allowRecording(false)),
    };
};

/** The length of the audio itself, in milliseconds. It is 0 if it cannot be played. */
export const measureSound = async (source) => {
    try {
        const { sound, status } = await Audio.Sound.createAsync({ uri: source });
        await sound.unloadAsync();
        return status.durationMillis ?? 0;
    } catch {
        return 0;
    }
};

/**
 * Plays from the start, and resolves with the player's controls. `onProgress` gets `{isPlaying,
 * positionMs}`, also when the system pauses it; `onEnd` gets whether it ended in an error.
 */
export const openPlayer = async (source, { onProgress, onEnd }) => {
    await allowRecording(false);
    const { sound } = await Audio.Sound.createAsync(
        { uri: source },
        { shouldPlay: true, progressUpdateIntervalMillis: PROGRESS_MS },
        ({
            isLoaded,
            isPlaying,
            isBuffering,
            shouldPlay,
            positionMillis,
            didJustFinish,
            error,
        }) => {
            if (didJustFinish || error) return onEnd(Boolean(error));
            if (!isLoaded) return;
            const isAboutToPlay = shouldPlay && isBuffering;
            onProgress({ isPlaying: isPlaying || isAboutToPlay, positionMs: positionMillis });
        },
    );
    return {
        pause: () => sound.pauseAsync(),
        resume: () => sound.playAsync(),
        seek: (positionMs) => sound.setPositionAsync(positionMs),
        close: () => sound.unloadAsync(),
    };
};
