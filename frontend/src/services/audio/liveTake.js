import { bytesToFinish, MAX_TAKE_MS, SILENCE_LIMIT_MS } from "../../rules/takes";
import { allowSleep, stayAwake } from "../keepAwake";
import { reportIfBug } from "./failures";
import { onCovered, untilInFront } from "./foreground";
import { openRecorder } from "./soundEngine";
import { freeBytes } from "./takeFiles";

const POLL_MS = 250;
const INPUT_POLL_MS = 1000;
const SPACE_POLL_MS = 5000;
const AWAKE_TAG = "take";

/**
 * Starts a take and watches over it, since the system announces neither a call nor a full disk and
 * sets no time limit. The clock is our own: iOS drops an interrupted stretch from the recorder's.
 *
 * @param {string} fileUri
 * @param {object} listeners
 * @param {(state: {isRunning: boolean, elapsedMs: number, decibels: ?number, isOnEarphones: boolean,
 *     pausedBy: ?("interrupted" | "silent")}) => void} listeners.onChange
 * @param {(reason: "timeLimit" | "spaceRanOut" | "recorderFailed") => void} listeners.onMustStop
 */
export const startLiveTake = async (fileUri, { onChange, onMustStop }) => {
    await untilInFront();
    const recorder = await openRecorder(fileUri);
    const state = {
        isRunning: true,
        elapsedMs: 0,
        decibels: null,
        isOnEarphones: false,
        pausedBy: null,
    };
    let countedTo = performance.now();
    let spaceCheckedAt = countedTo;
    let inputCheckedAt = -Infinity;
    let heardAtMs = 0;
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

    const fail = (error) => {
        reportIfBug(error);
        onMustStop("recorderFailed");
    };

    const halt = async (pausedBy) => {
        Object.assign(state, { isRunning: false, decibels: null, pausedBy });
        await recorder.pause();
    };

    const pause = (pausedBy) =>
        inTurn(async () => {
            count();
            if (state.isRunning) await halt(pausedBy);
        }).catch(fail);

    /** During a call Android records on, and gives the recorder nothing but zeros. */
    const listen = async (decibels) => {
        state.decibels = decibels;
        if (decibels !== -Infinity) heardAtMs = state.elapsedMs;
        if (state.elapsedMs - heardAtMs >= SILENCE_LIMIT_MS) {
            await halt("silent");
        } else if (countedTo - inputCheckedAt >= INPUT_POLL_MS) {
            inputCheckedAt = countedTo;
            state.isOnEarphones = await recorder.isOnEarphones();
        }
    };

    const inspect = async () => {
        const { isRunning, decibels } = await recorder.inspect();
        if (state.isRunning && !isRunning) await halt("interrupted");
        count();
        if (state.isRunning) await listen(decibels);
        if (state.elapsedMs >= MAX_TAKE_MS) {
            onMustStop("timeLimit");
        } else if (countedTo - spaceCheckedAt >= SPACE_POLL_MS) {
            spaceCheckedAt = countedTo;
            if ((await freeBytes()) < bytesToFinish(state.elapsedMs)) onMustStop("spaceRanOut");
        }
    };

    const poll = async () => {
        await inTurn(inspect).catch(fail);
        if (!isClosed) timer = setTimeout(poll, POLL_MS);
    };

    const stopListening = onCovered(() => pause("interrupted"));
    timer = setTimeout(poll, POLL_MS);
    stayAwake(AWAKE_TAG);

    return {
        cachePath: recorder.cachePath,
        pause: () => pause(null),

        /** Rejects while something else, such as a call, holds the microphone. */
        resume: () =>
            inTurn(async () => {
                if (state.isRunning) return;
                await recorder.resume();
                count();
                heardAtMs = state.elapsedMs;
                Object.assign(state, { isRunning: true, pausedBy: null });
                stayAwake(AWAKE_TAG);
            }),

        /** Resolves with the time recorded, also when the recorder fails: its file may be good. */
        close: async () => {
            await inTurn(async () => {
                isClosed = true;
                count();
                clearTimeout(timer);
                stopListening();
                allowSleep(AWAKE_TAG);
                await recorder.close();
            }).catch(() => {});
            return state.elapsedMs;
        },
    };
};
