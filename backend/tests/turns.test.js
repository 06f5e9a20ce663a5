import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as settle } from "node:timers/promises";
import { NDJSON } from "@youliao/contract";
import { createTurns } from "../app/services/model/turns.js";
import { brief, scriptJob, scriptOf, startRelay, until } from "./support/relay.js";

/** Calls that run until `finishOne` ends the oldest, on a clock that the test moves. */
const setUp = (t, maxCalls) => {
    t.mock.timers.enable({ apis: ["setInterval"] });
    const turnsFor = createTurns(maxCalls);
    const seen = { started: [], failed: [], waits: 0 };
    const running = [];
    const request = (rank) => {
        const inTurn = turnsFor(rank, () => (seen.waits += 1));
        return (name = rank, signal = new AbortController().signal) => {
            const work = () => seen.started.push(name) && new Promise((end) => running.push(end));
            inTurn(work, signal).catch(({ code }) => seen.failed.push(code));
            return settle();
        };
    };
    const start = async (rank, count) => {
        for (let made = 0; made < count; made += 1) await request(rank)();
    };
    return { seen, request, start, finishOne: () => settle(running.shift()()) };
};

test("fresh work leaves room for begun work, and that for checks", async (t) => {
    const { seen, start } = setUp(t, 8);
    await start("fresh", 8);
    await start("begun", 2);
    await start("check", 1);
    assert.deepEqual(seen.started, [...Array(6).fill("fresh"), "begun", "check"]);

    await settle(t.mock.timers.tick(1000));
    assert.deepEqual(seen.failed, ["model_busy", "model_busy"]);
    assert.equal(seen.waits, 1);
});

test("a freed turn goes to a check, then to a request's next call, then to fresh work", async (t) => {
    const { seen, request, start, finishOne } = setUp(t, 1);
    const script = request("fresh");
    await script("first");
    await start("fresh", 1);
    await script("continuation");
    await start("check", 1);
    for (let turn = 0; turn < 3; turn += 1) await finishOne();
    assert.deepEqual(seen.started, ["first", "check", "continuation", "fresh"]);
});

test("a full queue is told busy at once, and a cancelled call gives up its place", async (t) => {
    const { seen, request, start } = setUp(t, 1);
    const leaving = new AbortController();
    await start("check", 16);
    await request("check")("leaving", leaving.signal);
    await start("check", 1);
    assert.deepEqual(seen.failed, ["model_busy"]);

    await settle(leaving.abort({ code: "left" }));
    await start("check", 1);
    assert.deepEqual(seen.failed, ["model_busy", "left"]);
});

test("a full relay says busy with Retry-After, yet takes a resume and a check", async (t) => {
    const reply = () => ({ hang: true });
    const relay = await startRelay(t, { reply, env: { RELAY_MAX_MODEL_CALLS: "8" } });
    const begin = (path, body) => relay.send(path, body).catch(() => {});
    for (let count = 0; count < 6; count += 1) begin("/outline", brief);
    await until(() => relay.calls.length === 6);

    const busy = await relay.post("/script", scriptJob, { headers: { accept: NDJSON } });
    assert.deepEqual([busy.status, busy.body.error.code], [503, "model_busy"]);
    assert.equal(busy.headers.get("retry-after"), "10");

    const script = scriptOf("那天我全賣了。");
    begin("/script", { ...scriptJob, written: script.sections });
    await until(() => relay.calls.length === 7);
    begin("/bland", { script });
    await until(() => relay.calls.length === 8);
});
