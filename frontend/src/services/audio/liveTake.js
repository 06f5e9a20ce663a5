import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { MAX_TAKE_MS, RESERVED_BYTES } from "../../rules/takes";
import { onCovered, untilInFront } from "./foreground";
import { openRecorder } from "./soundEngine";
import { freeBytes } from "./takeFiles";

const POLL_MS = 250;
const SPACE_POLL_MS = 5000;
const AWAKE_TAG = "take";

/** A browser may refuse the wake lock, and recording goes on without it. */
const stayAwake = () => activateKeepAwakeAsync(AWAKE_TAG).catch(() => {});
const allowSleep = () => deactivateKeepAwake(AWAKE_TAG).catch(() => {});

/**
 * Starts a take and watches over it, since the system announces neither a call nor a full disk and
 * sets no time limit. The clock is our own: iOS drops an interrupted stretch from the recorder's.
 *
 * @param {string} fileUri
 * @param {object} listeners
 * @param {(state: {isRunning: boolean, elapsedMs: number, wasInterrupted: boolean}) => void} listeners.onChange
 * @param {(reason: "timeLimit" | "spaceRanOut" | "recorderFailed") => void} listeners.onMustStop
 */
export const startLiveTake = async (fileUri, { onChange, onMustStop }) => {
    await untilInFront();
    const recorder = await openRecorder(fileUri);
    const state = { isRunning: true, elapsedMs: 0, wasInterrupted: false };
    let countedTo = performance.now();
    let spaceCheckedAt = countedTo;
    let isClosed = false;
    let queue = Promise.resolve();
    let timer;

    const count = () => {
        const now = performance.now();
        if (state.isRunning) state.elapsedMs += now - countedTo;
        countedTo = now;
    };

    /** One call to the recorder at a time, and none once it is closed. */
    const inTurn = (step) => {
        const turn = queue.then(async () => {
            if (isClosed) return;
            await step();
            if (!isClosed) onChange({ ...state });
        });
        queue = turn.catch(() => {});
        return turn;
    };

    const fail = () => onMustStop("recorderFailed");

    const halt = async (wasInterrupted) => {
        Object.assign(state, { isRunning: false, wasInterrupted });
        await recorder.pause();
    };

    const pause = (wasInterrupted) =>
        inTurn(async () => {
            count();
            if (state.isRunning) await halt(wasInterrupted);
        }).catch(fail);

    const inspect = async () => {
        const isRunning = await recorder.isRunning();
        if (state.isRunning && !isRunning) await halt(true);
        count();
        if (state.elapsedMs >= MAX_TAKE_MS) {
            onMustStop("timeLimit");
        } else if (countedTo - spaceCheckedAt >= SPACE_POLL_MS) {
            spaceCheckedAt = countedTo;
            if ((await freeBytes()) < RESERVED_BYTES) onMustStop("spaceRanOut");
        }
    };

    const poll = async () => {
        await inTurn(inspect).catch(fail);
        if (!isClosed) timer = setTimeout(poll, POLL_MS);
    };

    const stopListening = onCovered(() => pause(true));
    timer = setTimeout(poll, POLL_MS);
    stayAwake();

    return {
        cachePath: recorder.cachePath,
        pause: () => pause(false),

        /** Rejects while something else, such as a call, holds the microphone. */
        resume: () =>
            inTurn(async () => {
                if (state.isRunning) return;
                await recorder.resume();
                count();
                Object.assign(state, { isRunning: true, wasInterrupted: false });
                stayAwake();
            }),

        /** Resolves with the time recorded, also when the recorder fails: its file may be good. */
        close: async () => {
            await inTurn(async () => {
                isClosed = true;
                count();
                clearTimeout(timer);
                stopListening();
                allowSleep();
                await recorder.close();
            }).catch(() => {});
            return state.elapsedMs;
        },
    };
};
