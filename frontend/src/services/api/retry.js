import { AppState } from "react-native";
import { untilInFront } from "../audio/foreground";
import { RelayError } from "./RelayError";

const PAUSE_MS = 500;
const LONGEST_PAUSE_MS = 60_000;

/** How a request ends when the system has taken its connection away. */
const DROPPED = ["unreachable", "cut_off", "timeout"];
const FINAL = [
    "cancelled",
    "timeout",
    "not_configured",
    "insecure",
    "model_timeout",
    "model_key_refused",
    "model_quota_spent",
    "model_not_found",
    "model_request_refused",
    "model_reasoning_limit",
    "daily_limit",
    "address_daily_limit",
];

const isWorthRetrying = ({ code, status, retryAfterMs = 0 }) =>
    !FINAL.includes(code) && ![400, 413].includes(status) && retryAfterMs <= LONGEST_PAUSE_MS;

const pause = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

/** Runs `attempt`, and says with a failure whether the app left the screen meanwhile. */
const watched = async (attempt) => {
    let wasAway = AppState.currentState === "background";
    const watcher = AppState.addEventListener("change", (state) => {
        wasAway ||= state === "background";
    });
    try {
        return { result: await attempt() };
    } catch (failure) {
        if (!(failure instanceof RelayError)) throw failure;
        return { failure, wasAway };
    } finally {
        watcher?.remove();
    }
};

/**
 * Runs `attempt` with the one automatic retry. A request that was dropped in the background is made
 * again when the host returns, and that is not the retry. `onWait` hears when a wait that the
 * relay asked for begins and ends.
 */
export const withRetry = async (attempt, onWait) => {
    let hasRetried = false;
    for (;;) {
        const { result, failure, wasAway } = await watched(attempt);
        if (!failure) return result;
        if (wasAway && DROPPED.includes(failure.code)) await untilInFront();
        else if (hasRetried || !isWorthRetrying(failure)) throw failure;
        else hasRetried = true;
        onWait(failure.retryAfterMs > 0);
        await pause(failure.retryAfterMs || PAUSE_MS);
        onWait(false);
    }
};
