import { RelayError } from "../../errors.js";

/** Most urgent first, each with the share of the calls in flight that it leaves to those above. */
const KEPT_FREE = { check: 0, begun: 1 / 8, fresh: 1 / 4 };

const FRESH_WAIT_MS = 1000;
const SHORTEST_QUEUE = 16;
const RETRY_AFTER_SECONDS = 10;

const busy = () => new RelayError("model_busy", { retryAfter: RETRY_AFTER_SECONDS });

/**
 * Shares `maxCalls` model calls among requests. Fresh work starts within a second or is told "busy".
 * Checks and work that has begun wait their turn, unless a whole round of them is waiting already.
 */
export const createTurns = (maxCalls) => {
    const queues = Object.fromEntries(Object.keys(KEPT_FREE).map((rank) => [rank, new Set()]));
    let inFlight = 0;

    const startWaiting = () => {
        for (const [rank, queue] of Object.entries(queues)) {
            for (const start of queue) {
                if (inFlight >= maxCalls - Math.floor(maxCalls * KEPT_FREE[rank])) return;
                inFlight += 1;
                start();
            }
        }
    };

    /**
     * The turns of one request. `onWait` is called every second for which one is kept waiting.
     *
     * @param {keyof typeof KEPT_FREE} firstRank
     * @returns {(work: () => Promise, signal: AbortSignal) => Promise}
     */
    return (firstRank, onWait) => {
        let hasBegun = false;

        const wait = (rank, signal) =>
            new Promise((resolve, reject) => {
                const leave = () => {
                    queues[rank].delete(start);
                    clearInterval(ticker);
                    signal.removeEventListener("abort", cancel);
                };
                const fail = (error) => {
                    leave();
                    reject(error);
                };
                const start = () => {
                    leave();
                    hasBegun = true;
                    resolve();
                };
                const cancel = () => fail(signal.reason);
                const tick = () => (rank === "fresh" && !hasBegun ? fail(busy()) : onWait());
                const ticker = setInterval(tick, FRESH_WAIT_MS);
                signal.addEventListener("abort", cancel);
                queues[rank].add(start);
                startWaiting();
            });

        return async (work, signal) => {
            signal.throwIfAborted();
            const rank = hasBegun && firstRank === "fresh" ? "begun" : firstRank;
            if (!hasBegun && queues[rank].size >= Math.max(maxCalls, SHORTEST_QUEUE)) throw busy();
            await wait(rank, signal);
            try {
                return await work();
            } finally {
                inFlight -= 1;
                startWaiting();
            }
        };
    };
};
