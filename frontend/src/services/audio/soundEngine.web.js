import { TAKE_BIT_RATE } from "../../rules/takes";
import { CHUNKS, openTakes } from "./takeDatabase";

/*
 * expo-av's web recorder holds the whole take in memory until Stop. This one stores each second as
 * it comes, so that a reload loses at most that second.
 */

const CHUNK_MS = 1000;
const AAC = { mimeType: "audio/mp4;codecs=mp4a.40.2", extension: ".m4a" };
const OPUS = { mimeType: "audio/webm;codecs=opus", extension: ".webm" };

/** A browser tells only the microphone's name. */
const EARPHONES = /airpods|buds|bluetooth|hands-free|head(set|phone)|earphone|耳機|藍牙/i;

const format = () => (MediaRecorder.isTypeSupported(OPUS.mimeType) ? OPUS : AAC);
const openMicrophone = () => navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
const release = (stream) => stream.getTracks().forEach((track) => track.stop());
const warnBeforeUnload = (event) => event.preventDefault();

const nextEvent = (target, type) =>
    new Promise((resolve, reject) => {
        target.addEventListener(type, resolve, { once: true });
        target.addEventListener("error", reject, { once: true });
    });

/** The peak of the last third of a second, which covers the time between two readings. */
const openMeter = (stream) => {
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: 16_384 });
    const samples = new Float32Array(analyser.fftSize);
    context.createMediaStreamSource(stream).connect(analyser);
    return {
        read: () => {
            // A suspended context gives zeros whatever the microphone hears.
            if (context.state !== "running") return null;
            analyser.getFloatTimeDomainData(samples);
            const peak = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
            return 20 * Math.log10(peak);
        },
        close: () => context.close(),
    };
};

export const takeExtension = () => format().extension;

export const askForMicrophone = async () => {
    try {
        release(await openMicrophone());
        return true;
    } catch (error) {
        if (error.name === "NotAllowedError") return false;
        throw error;
    }
};

export const openRecorder = async (fileUri) => {
    const stream = await openMicrophone();
    const recorder = new MediaRecorder(stream, {
        mimeType: format().mimeType,
        audioBitsPerSecond: TAKE_BIT_RATE,
    });
    const meter = openMeter(stream);
    const stopped = new Promise((resolve) => recorder.addEventListener("stop", resolve));
    let position = 0;
    let writes = Promise.resolve();
    let hasFailed = false;

    // After a failed write nothing more is stored, since a gap would spoil what follows it.
    recorder.addEventListener("dataavailable", ({ data }) => {
        if (data.size === 0) return;
        const key = [fileUri, position++];
        writes = writes.then(openTakes).then((database) => database.put(CHUNKS, data, key));
        writes.catch(() => (hasFailed = true));
    });
    recorder.start(CHUNK_MS);
    window.addEventListener("beforeunload", warnBeforeUnload);

    return {
        inspect: async () => {
            if (hasFailed || recorder.state === "inactive") throw new Error("The recorder failed");
            return { isRunning: recorder.state === "recording", decibels: meter.read() };
        },
        isOnEarphones: async () => stream.getTracks().some(({ label }) => EARPHONES.test(label)),
        pause: async () => {
            recorder.pause();
            // A paused recorder would hold back its last part of a second until it goes on.
            recorder.requestData();
        },
        resume: async () => recorder.resume(),
        close: async () => {
            recorder.stop();
            await stopped;
            meter.close();
            release(stream);
            window.removeEventListener("beforeunload", warnBeforeUnload);
            await writes;
        },
    };
};

const load = (source) => {
    const url = URL.createObjectURL(source);
    const audio = new Audio(url);
    const unload = async () => {
        audio.pause();
        URL.revokeObjectURL(url);
    };
    return { audio, unload };
};

export const measureSound = async (source) => {
    const { audio, unload } = load(source);
    try {
        await nextEvent(audio, "loadedmetadata");
        if (!Number.isFinite(audio.duration)) {
            // A streamed file states no length; seeking past its end makes the browser find it.
            audio.currentTime = Number.MAX_SAFE_INTEGER;
            await nextEvent(audio, "seeked");
        }
        return audio.duration * 1000;
    } catch {
        return 0;
    } finally {
        unload();
    }
};

export const openPlayer = async (source, { onProgress, onEnd }) => {
    const { audio, unload } = load(source);
    const report = () =>
        onProgress({ isPlaying: !audio.paused, positionMs: audio.currentTime * 1000 });
    ["timeupdate", "play", "pause"].forEach((type) => audio.addEventListener(type, report));
    await audio.play();
    nextEvent(audio, "ended").then(
        () => onEnd(false),
        () => onEnd(true),
    );
    return {
        pause: async () => audio.pause(),
        resume: () => audio.play(),
        seek: async (positionMs) => void (audio.currentTime = positionMs / 1000),
        close: unload,
    };
};
