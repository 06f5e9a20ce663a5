import { CALLS, errorReply, healthReply, NDJSON } from "@youliao/contract";
import { create, isAxiosError } from "axios";
import { IS_RELEASE, RELAY_TIMEOUT_MS, RELAY_URL } from "../../constants/build";
import { RelayError } from "./RelayError";
import { createStreamReader, parseJson } from "./streamReader";

const http = create({
    baseURL: RELAY_URL,
    responseType: "text",
    transformResponse: [],
    validateStatus: null,
    withCredentials: false,
});

/**
 * One request. `onText` gets the reply so far and says whether it has got further; the request
 * ends when it has not for too long. axios's own timeout differs between iOS and Android.
 */
const send = async (config, { signal, onText } = {}) => {
    if (!/^https?:\/\/./i.test(RELAY_URL)) throw new RelayError("not_configured");
    if (IS_RELEASE && !/^https:/i.test(RELAY_URL)) throw new RelayError("insecure");
    if (signal?.aborted) throw new RelayError("cancelled");

    const controller = new AbortController();
    let reason;
    let deadline;
    let isOpen = true;
    const stop = (error) => {
        reason ??= error;
        controller.abort();
    };
    const cancel = () => stop(new RelayError("cancelled"));
    const extendDeadline = () => {
        clearTimeout(deadline);
        deadline = setTimeout(() => stop(new RelayError("timeout")), RELAY_TIMEOUT_MS);
    };
    // axios delays progress events, so one can arrive after the next attempt has begun.
    const onDownloadProgress = ({ event }) => {
        try {
            if (isOpen && onText?.(event.target?.responseText ?? "")) extendDeadline();
        } catch (error) {
            stop(error);
        }
    };

    extendDeadline();
    signal?.addEventListener("abort", cancel);
    try {
        const response = await http.request({
            ...config,
            onDownloadProgress,
            signal: controller.signal,
        });
        if (reason) throw reason;
        return response;
    } catch (error) {
        throw reason ?? (isAxiosError(error) ? new RelayError("unreachable") : error);
    } finally {
        isOpen = false;
        clearTimeout(deadline);
        signal?.removeEventListener("abort", cancel);
    }
};

/** A network that wants a sign-in answers every request with a page of its own. */
const isSignInPage = ({ status, headers }) =>
    status === 511 || (status < 404 && headers["content-type"]?.includes("html"));

const refusalIn = ({ status, headers, data }) => {
    const code = errorReply.safeParse(parseJson(data)).data?.error.code ?? "internal";
    return new RelayError(code, { status, retryAfterMs: headers["retry-after"] * 1000 || 0 });
};

/**
 * Makes one of the contract's `CALLS`, once. Rejects with a RelayError.
 *
 * @param {{signal: AbortSignal, onArrived?: Function}} options See `createStreamReader`.
 */
export const callRelay = async (name, request, { signal, onArrived = () => {} }) => {
    const call = CALLS[name];
    // Parsing leaves out whatever the contract does not name, so no id leaves the phone.
    const { data, error } = call.request.safeParse(request);
    if (error) throw new RelayError("invalid_request", { status: 400 });

    const reader = createStreamReader(onArrived);
    const response = await send(
        { method: "post", url: call.path, data, headers: { Accept: NDJSON } },
        { signal, onText: reader.read },
    );
    if (isSignInPage(response)) throw new RelayError("sign_in_page");
    if (response.status >= 300) throw refusalIn(response);

    const isStream = response.headers["content-type"]?.includes(NDJSON);
    const reply = call.reply.safeParse(
        isStream ? reader.finish(response.data) : parseJson(response.data),
    );
    if (!reply.success) throw new RelayError("model_wrong_shape");
    return reply.data;
};

/** Whether the relay is the stand-in, or undefined if it does not say. */
export const askIfStandIn = () =>
    send({ url: "/health" }).then(
        ({ data }) => healthReply.safeParse(parseJson(data)).data?.standIn,
        () => undefined,
    );
