import { setTimeout as sleep } from "node:timers/promises";
import { bodyIn, concessionTo, FULL_DIALECT } from "./dialect.js";
import { batchesOf, postJson } from "./http.js";
import { ServerError } from "./serverError.js";

const MOST_WAITS = 4;
const MOST_SECONDS_WAITED = 60;
const LONGEST_ERROR = 8000;

const REFUSAL = /^(?:content_filter|refusal|safety|prohibited|recitation|blocklist)/i;
const FINISHED = /^(?:stop|eos|end_turn)/i;

const finishOf = ({ delta, finish_reason: reason }) => {
    if (delta?.refusal || REFUSAL.test(reason)) return "content_filter";
    return FINISHED.test(reason) ? "stop" : reason;
};

const joinEvents = (events) => {
    const part = { text: "", reasoning: "" };
    for (const event of events) {
        const choice = event.choices?.[0] ?? {};
        const error = event.error ?? choice.error;
        if (error) {
            const status = typeof error.code === "number" ? error.code : undefined;
            return { ...part, error: new ServerError({ status, said: JSON.stringify(error) }) };
        }
        part.text += choice.delta?.content ?? "";
        part.reasoning += choice.delta?.reasoning_content ?? choice.delta?.reasoning ?? "";
        part.finishReason ||= finishOf(choice);
        part.usage = event.usage ?? part.usage;
    }
    return part;
};

const errorIn = async (response) => {
    let said = "";
    for await (const text of response) {
        said += text;
        if (said.length > LONGEST_ERROR) break;
    }
    const { statusCode: status, headers } = response;
    return new ServerError({ status, said, retryAfter: headers["retry-after"] });
};

/** Seconds to wait for a busy server, or nothing when it has had long enough. */
const nextWait = ({ cause, retryAfter }, waits) => {
    const seconds = (retryAfter ?? 2 ** waits.length / 2) + Math.random() / 4;
    const total = waits.reduce((sum, wait) => sum + wait, Math.floor(seconds));
    const isPatient = cause === "busy" && waits.length < MOST_WAITS && total <= MOST_SECONDS_WAITED;
    return isPatient ? seconds : undefined;
};

/** A chat-completions server, and what has been learnt of its dialect. */
export const connectChatServer = ({ baseUrl, name, apiKey }) => {
    const url = new URL(baseUrl);
    url.pathname = url.pathname.replace(/(?:\/chat\/completions)?\/?$/, "/chat/completions");
    const headers = apiKey && { authorization: `Bearer ${apiKey}` };
    const known = { ...FULL_DIALECT };

    async function* exchange(body, signal) {
        const response = await postJson(url, { model: name, ...body }, { headers, signal });
        if (response.statusCode >= 300) throw await errorIn(response);
        let isStream = response.headers["content-type"]?.includes("event-stream");
        for await (const events of batchesOf(response)) {
            isStream = true;
            const { error, ...part } = joinEvents(events);
            yield part;
            if (error) throw error;
        }
        // Some servers answer a wrong path with a page, or with JSON, and the status 200.
        if (!isStream) throw new ServerError({ status: response.statusCode, said: "" });
    }

    /**
     * The parts of a reply. Until the model has written something, a busy server is waited for and
     * a refused request is reworded. Only a wording that then works is kept for later calls.
     */
    async function* send({ signal, ...asked }) {
        const call = { ...asked };
        const changes = {};
        const waits = [];
        for (let hasBegun = false; ;) {
            const dialect = { ...known, ...changes };
            try {
                for await (const part of exchange(bodyIn(dialect, call), signal)) {
                    if (!hasBegun && (part.text || part.reasoning)) {
                        hasBegun = true;
                        Object.assign(known, changes);
                    }
                    yield Object.assign(part, { hasNoLimit: !call.limit });
                }
                return;
            } catch (error) {
                if (hasBegun || !(error instanceof ServerError)) throw error;
                const concession = concessionTo(error, dialect, call);
                const seconds = nextWait(error, waits);
                if (!concession && seconds === undefined) throw error;
                Object.assign(changes, concession?.dialect);
                Object.assign(call, concession?.call);
                if (concession) continue;
                waits.push(seconds);
                yield {};
                await sleep(seconds * 1000, undefined, { signal });
            }
        }
    }

    return { send, dialect: known };
};
