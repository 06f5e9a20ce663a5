import { CALLS, errorReply, healthReply, NDJSON } from "@youliao/contract";
import { create } from "axios";
import { IS_RELEASE, RELAY_TIMEOUT_MS, RELAY_URL } from "../../constants/build";
import { RelayError } from "./RelayError";
import { createStreamReader, parseJson } from "./streamReader";

const RETRY_PAUSE_MS = 500;

const http = create({
    baseURL: RELAY_URL,
    responseType: "text",
    transformResponse: [],
    validateStatus: null,
    withCredentials: false,
});

/** One request, with one deadline over all of it: axios's own differs between iOS and Android. */
const send = async (config, signal) => {
    if (!/^https?:\/\/./i.test(RELAY_URL)) throw new RelayError("not_configured");
    if (IS_RELEASE && !/^https:/i.test(RELAY_URL)) throw new RelayError("insecure");
    if (signal?.aborted) throw new RelayError("cancelled");

    const controller = new AbortController();
    const abort = () => controller.abort();
    const deadline = setTimeout(abort, RELAY_TIMEOUT_MS);
    signal?.addEventListener("abort", abort);
    try {
        return await http.request({ ...config, signal: controller.signal });
    } catch {
        if (signal?.aborted) throw new RelayError("cancelled");
        throw new RelayError(controller.signal.aborted ? "timeout" : "unreachable");
    } finally {
        clearTimeout(deadline);
        signal?.removeEventListener("abort", abort);
    }
};

const attempt = async (call, data, { signal, onText = () => {}, isUsable = () => true }) => {
    let isOpen = true;
    const reader = createStreamReader((texts) => isOpen && onText(texts));
    const onDownloadProgress = ({ event }) => reader.read(event.target?.responseText ?? "");
    onText({});

    const response = await send(
        {
            method: "post",
            url: call.path,
            data,
            headers: { Accept: NDJSON },
            onDownloadProgress,
        },
        signal,
    ).finally(() => {
        // axios delays progress events, so one can arrive after the next attempt has begun.
        isOpen = false;
    });

    if (response.status >= 300) {
        const refusal = errorReply.safeParse(parseJson(response.data)).data;
        throw new RelayError(refusal?.error.code ?? "internal", response.status);
    }
    const isStream = response.headers["content-type"]?.includes(NDJSON);
    const reply = call.reply.safeParse(
        isStream ? reader.finish(response.data) : parseJson(response.data),
    );
    if (!reply.success || !isUsable(reply.data)) throw new RelayError("model_wrong_shape");
    return reply.data;
};

const isWorthRetrying = ({ code, status }) =>
    !["cancelled", "timeout", "not_configured", "insecure"].includes(code) &&
    ![400, 413].includes(status);

/**
 * Makes one of the contract's `CALLS`, with the one automatic retry. Rejects with a RelayError.
 *
 * @param {{signal: AbortSignal, onText?: Function, isUsable?: Function}} options `onText` gets
 *     streamed text by section index. `isUsable` may refuse a reply that the schema allows.
 */
export const callRelay = async (name, request, options) => {
    const call = CALLS[name];
    // Parsing leaves out whatever the contract does not name, so no id leaves the phone.
    const { data, error } = call.request.safeParse(request);
    if (error) throw new RelayError("invalid_request");
    try {
        return await attempt(call, data, options);
    } catch (failure) {
        if (!isWorthRetrying(failure)) throw failure;
        await new Promise((resolve) => setTimeout(resolve, RETRY_PAUSE_MS));
        return attempt(call, data, options);
    }
};

/** Whether the relay is the stand-in, or undefined if it does not say. */
export const askIfStandIn = () =>
    send({ url: "/health" }).then(
        ({ data }) => healthReply.safeParse(parseJson(data)).data?.standIn,
        () => undefined,
    );
