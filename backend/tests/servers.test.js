import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { NOTHING_ARRIVED, readEvent } from "@youliao/contract";
import { brief, scriptJob, startRelay } from "./support/relay.js";
import * as servers from "./support/servers.js";

const notes = ["那天下午我躲在公司廁所，把基金全部賣掉。".repeat(600)];
const longBrief = { ...brief, background: { notes } };

/** Gives each of `first` once, and samples after them. */
const inTurn =
    (...first) =>
    () =>
        first.shift();

const codeOf = async (relay, request = brief) =>
    (await relay.post("/outline", request)).body.error?.code;

describe("with only its address, name and key set", { concurrency: 4 }, () => {
    for (const [name, reply, options] of [
        ["Anthropic", servers.anthropic],
        ["DeepSeek", servers.deepSeek],
        ["Groq", servers.groq],
        ["OpenAI", servers.openAi(1e6)],
        ["Gemini", servers.gemini(4000)],
        ["Azure", servers.azure, { query: "?api-version=2024-10-21" }],
        ["Ollama", servers.ollama(16384)],
        ["llama.cpp", servers.llamaCpp(16384)],
        ["LM Studio", servers.lmStudio],
    ]) {
        test(`${name} gives an outline, then the next in one call, and a script`, async (t) => {
            const relay = await startRelay(t, { ...options, reply });
            assert.equal(await codeOf(relay), undefined);
            relay.calls.length = 0;
            assert.equal(await codeOf(relay), undefined);
            assert.equal(relay.calls.length, 1);
            assert.equal((await relay.post("/script", scriptJob)).status, 200);
        });
    }
});

describe("a refused request", () => {
    test("keeps as much of its schema as the server takes", async (t) => {
        const relay = await startRelay(t, { reply: servers.anthropic });
        await codeOf(relay);
        assert.equal(relay.calls.at(-1).schema.properties.sections.type, "array");
    });

    test("that no wording helps is named, and changes no later call", async (t) => {
        let answer = { status: 400, error: { message: "No." } };
        const relay = await startRelay(t, { reply: () => answer });
        assert.equal(await codeOf(relay), "model_request_refused");
        answer = undefined;
        await codeOf(relay);
        assert.deepEqual(relay.calls.at(-1).body, relay.calls[0].body);
    });

    test("over the account's tokens a minute goes again with a lower limit", async (t) => {
        const relay = await startRelay(t, { reply: servers.openAi(10_000) });
        assert.equal(await codeOf(relay), undefined);
        assert.equal(await codeOf(relay, longBrief), "too_large");
    });
});

describe("a small context", () => {
    for (const name of ["vllm", "llamaCpp", "ollama"]) {
        test(`on ${name} serves what fits, and is named for what does not`, async (t) => {
            const relay = await startRelay(t, { reply: servers[name](8192) });
            assert.equal(await codeOf(relay), undefined);
            const { error } = (await relay.post("/outline", longBrief)).body;
            assert.equal(error.code, "too_large");
            assert.match(error.message, /context/);
        });
    }

    test("voids the sections that were written from a cut prompt", async (t) => {
        const relay = await startRelay(t, { reply: servers.ollama(4096) });
        const events = await relay.events("/script", { ...scriptJob, ...longBrief });
        const { whole, ending } = events.reduce(readEvent, NOTHING_ARRIVED);
        assert.ok(events.some(({ type }) => type === "whole"));
        assert.deepEqual([whole, ending.error.code], [[], "too_large"]);
    });

    test("of an unusual size is noticed when far too little was read", async (t) => {
        const relay = await startRelay(t, { reply: servers.ollama(3000) });
        assert.equal(await codeOf(relay, longBrief), "too_large");
    });

    test("is not blamed for a prompt that only happens to count 4,096", async (t) => {
        const counts = [4096, 4500];
        const reply = (call) => ({ ...servers.ollama(0)(call), promptTokens: counts.shift() });
        assert.equal(await codeOf(await startRelay(t, { reply })), undefined);
    });

    test("is named when the reply runs into its end", async (t) => {
        const reply = () => ({
            text: "{",
            promptTokens: 4090,
            finishReason: "length",
            reasoning: "想想想想想",
        });
        assert.equal(await codeOf(await startRelay(t, { reply })), "too_large");
    });
});

describe("a busy server", { concurrency: true }, () => {
    const limited = (seconds) => ({ status: 429, headers: { "retry-after": seconds }, error: {} });

    test("is waited for as long as it asks", async (t) => {
        const relay = await startRelay(t, { reply: inTurn(limited("1")) });
        assert.equal((await relay.post("/script", scriptJob)).status, 200);
        assert.ok(relay.calls[1].at - relay.calls[0].at > 990);
    });

    test("is asked again when it says so inside the stream, as OpenRouter does", async (t) => {
        const reply = inTurn({ error: { code: 429, message: "Provider returned error" } });
        assert.equal(await codeOf(await startRelay(t, { reply })), undefined);
    });

    test("that asks for a long wait is passed on with it", async (t) => {
        const relay = await startRelay(t, { reply: () => limited("120") });
        const { status, headers } = await relay.post("/outline", brief);
        assert.deepEqual([status, headers.get("retry-after"), relay.calls.length], [503, "120", 1]);
    });

    test("that stays busy is given up on", async (t) => {
        const relay = await startRelay(t, { reply: () => limited("0") });
        assert.equal(await codeOf(relay), "model_busy");
        assert.equal(relay.calls.length, 5);
    });

    test("with 429 on a fifth of its calls delivers all of 100 scripts", async (t) => {
        let seed = 1;
        const isLimited = () => (seed = (seed * 48271) % 2147483647) % 5 === 0;
        const relay = await startRelay(t, {
            reply: () => (isLimited() ? limited("0") : undefined),
            env: { RELAY_RATE_PER_MINUTE: "100", RELAY_MAX_MODEL_CALLS: "1000" },
        });
        const answers = await Promise.all(
            Array.from({ length: 100 }, () => relay.post("/script", scriptJob)),
        );
        assert.equal(answers.filter(({ status }) => status === 200).length, 100);
        assert.ok(relay.calls.length > 110);
    });
});

describe("the cause is named, after one call", { concurrency: 4 }, () => {
    const failure = (status, error) => ({ status, error });
    const inList = (code, message) => ({ status: code, body: [{ error: { code, message } }] });
    for (const [name, answer, code] of [
        ["a wrong key", failure(401, { code: "invalid_api_key" }), "model_key_refused"],
        ["Gemini's wrong key", inList(400, "API key not valid."), "model_key_refused"],
        ["OpenAI's quota", failure(429, { code: "insufficient_quota" }), "model_quota_spent"],
        ["DeepSeek's balance", failure(402, {}), "model_quota_spent"],
        [
            "Anthropic's credit",
            failure(400, { message: "Your credit balance is too low" }),
            "model_quota_spent",
        ],
        [
            "Gemini's daily quota",
            inList(429, "GenerateRequestsPerDayPerProject"),
            "model_quota_spent",
        ],
        ["a wrong model", failure(404, { message: 'model "x" not found' }), "model_not_found"],
        [
            "a wrong path",
            { status: 200, body: { error: "Unexpected endpoint" } },
            "model_not_found",
        ],
        ["Azure's filter", failure(400, { code: "content_filter" }), "model_refused"],
        [
            "Gemini's filter",
            { finishReason: "content_filter: PROHIBITED_CONTENT" },
            "model_refused",
        ],
        [
            "thinking past the limit",
            { reasoning: "想", finishReason: "length" },
            "model_reasoning_limit",
        ],
        ["a 429 in mid-reply", { text: '{"mode":', error: { code: 429 } }, "model_busy"],
    ]) {
        test(`${name}: ${code}`, async (t) => {
            const relay = await startRelay(t, { reply: () => answer });
            assert.equal(await codeOf(relay), code);
            assert.equal(relay.calls.length, 1);
        });
    }
});
