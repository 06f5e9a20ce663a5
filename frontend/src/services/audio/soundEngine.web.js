import { TAKE_BIT_RATE } from "../../rules/takes";
import { inStore } from "./takeDatabase";

/*
 * expo-av's web recorder holds the whole take in memory until Stop. This one stores each second as
 * it comes, so that a reload loses at most that second.
 */

const CHUNK_MS = 1000;
const AAC = { mimeType: "audio/mp4;codecs=mp4a.40.2", extension: ".m4a" };
const OPUS = { mimeType: "audio/webm;codecs=opus", extension: ".webm" };

const format = () => (MediaRecorder.isTypeSupported(OPUS.mimeType) ? OPUS : AAC);
const openMicrophone = () => navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
const release = (stream) => stream.getTracks().forEach((track) => track.stop());
const warnBeforeUnload = (event) => event.preventDefault();

const nextEvent = (target, type) =>
    new Promise((resolve, reject) => {
        target.addEventListener(type, resolve, { once: true });
        target.addEventListener("error", reject, { once: true });
    });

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
    const stopped = new Promise((resolve) => recorder.addEventListener("stop", resolve));
    let position = 0;
    let writes = Promise.resolve();
    let hasFailed = false;

    // After a failed write nothing more is stored, since a gap would spoil what follows it.
    recorder.addEventListener("dataavailable", ({ data }) => {
        if (data.size === 0) return;
        const key = [fileUri, position++];
        writes = writes.then(() => inStore("chunks", (chunks) => chunks.put(data, key)));
        writes.catch(() => (hasFailed = true));
    });
    recorder.start(CHUNK_MS);
    window.addEventListener("beforeunload", warnBeforeUnload);

    return {
        isRunning: async () => {
            if (hasFailed || recorder.state === "inactive") throw new Error("The recorder failed");
            return recorder.state === "recording";
        },
        pause: async () => recorder.pause(),
        resume: async () => recorder.resume(),
        close: async () => {
            recorder.stop();
            await stopped;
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
    } finally {
        unload();
    }
};

export const playSound = async (source, onEnd) => {
    const { audio, unload } = load(source);
    await audio.play();
    nextEvent(audio, "ended").then(onEnd, onEnd);
    return unload;
};
