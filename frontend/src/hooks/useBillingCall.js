import { useCallback, useState } from "react";

/**
 * Runs calls to the app store, one at a time. `status` is idle, busy, failed, or what the last
 * call resolved to; `retry` repeats that call.
 */
export const useBillingCall = () => {
    const [{ status, call }, setState] = useState({ status: "idle" });

    const run = useCallback(async (next) => {
        setState({ status: "busy", call: next });
        const outcome = await next().catch(() => "failed");
        setState((state) => (state.call === next ? { status: outcome, call: next } : state));
    }, []);

    return { status, run, retry: () => run(call) };
};
