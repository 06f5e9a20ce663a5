import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { brief, startRelay } from "./support/relay.js";
import { sampleReply } from "./support/sampleReplies.js";

const env = { RELAY_TIMEOUT_SECONDS: "1" };
const pace = { firstTokenMs: 0, tokensPerSecond: 400 };
const thinkingFor = (tokens) => (call) => ({
    reasoning: "想".repeat(tokens),
    text: sampleReply(call),
});

describe("the deadline", { concurrency: true }, () => {
    test("spares a model that is still thinking, and the caller hears progress", async (t) => {
        const relay = await startRelay(t, { env, pace, reply: thinkingFor(800) });
        const events = await relay.events("/outline", brief);
        assert.deepEqual(events[0], { type: "progress" });
        assert.equal(events.at(-1).type, "done");
        assert.ok(events.filter(({ type }) => type === "progress").length < 200);
    });

    for (const [name, reply] of [
        ["in mid-reply", () => ({ text: '{"mode":', hang: true })],
        ["before it answers", () => new Promise(() => {})],
    ]) {
        test(`ends a call that stalls ${name}`, async (t) => {
            const relay = await startRelay(t, { env, reply });
            assert.equal((await relay.post("/outline", brief)).body.error.code, "model_timeout");
            await Promise.all(relay.calls.map(({ closed }) => closed));
        });
    }

    test("has an overall cap, which progress does not lift", async (t) => {
        const capped = { RELAY_MAX_REQUEST_SECONDS: "1" };
        const relay = await startRelay(t, { env: capped, pace, reply: thinkingFor(20_000) });
        assert.equal((await relay.post("/outline", brief)).body.error.code, "model_timeout");
        await Promise.all(relay.calls.map(({ closed }) => closed));
    });
});
