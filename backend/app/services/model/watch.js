import { RelayError } from "../../errors.js";

const LONGEST_TICK_MS = 2000;

/**
 * Progress is reported for a few ticks after the model falls silent. A caller that waits as long as
 * the relay does therefore hears the cause, or the next call's progress, before it gives up.
 */
const LINGER_TICKS = 3;

/**
 * The parts of one model call, which fails as `model_timeout` after `timeoutMs` without one.
 * `onProgress` is called every two seconds at most, however fast they come.
 *
 * @param {import("./chatModel.js").Model} model
 */
export async function* watchedStream(model, call, { timeoutMs, onProgress }) {
    call.signal.throwIfAborted();
    const controller = new AbortController();
    const cancel = () => controller.abort(call.signal.reason);
    call.signal.addEventListener("abort", cancel);

    let quietTicks = 0;
    const tick = () => (quietTicks += 1) <= LINGER_TICKS && onProgress?.();
    const ticker = setInterval(tick, Math.min(LONGEST_TICK_MS, timeoutMs / 10));
    const stall = setTimeout(() => controller.abort(new RelayError("model_timeout")), timeoutMs);
    try {
        for await (const part of model.stream({ ...call, signal: controller.signal })) {
            quietTicks = 0;
            stall.refresh();
            yield part;
        }
        controller.signal.throwIfAborted();
    } catch (error) {
        throw controller.signal.reason ?? error;
    } finally {
        clearInterval(ticker);
        clearTimeout(stall);
        call.signal.removeEventListener("abort", cancel);
    }
}
