import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { BODY_LIMIT_BYTES, CALLS, NDJSON } from "@youliao/contract";
import { fullRequests } from "./support/fullRequests.js";
import { brief, forwardedFor, scriptJob, scriptOf, startRelay, until } from "./support/relay.js";

const statusesOf = async (relay, requests) => {
    const statuses = [];
    for (const options of requests)
        statuses.push((await relay.post("/outline", brief, options)).status);
    return statuses;
};

test("bad input is refused, with its cause, before any model call", async (t) => {
    const relay = await startRelay(t);
    const script = scriptOf("一。");
    const stray = { sectionIndex: 5, quote: "", reason: "", question: "" };
    for (const [path, body, cause] of [
        ["/outline", { title: "　\n" }, /^title: must not be blank/],
        ["/outline", { title: "字".repeat(81) }, /^title: .*80/],
        [
            "/outline",
            { ...brief, background: { avoid: "字".repeat(2001) } },
            /background\.avoid: .*2000/,
        ],
        ["/outline", { ...brief, background: { mustCover: Array(11).fill("點") } }, /mustCover/],
        ["/outline", { ...brief, background: { targetMinutes: 7 } }, /targetMinutes/],
        ["/outline", { ...brief, mode: "wide" }, /^mode/],
        ["/outline", '{"title": "秘密', /JSON/],
        ["/outline", { ...brief, background: { notes: Array(100_000).fill(0) } }, /too many items/],
        ["/script", brief, /^outline/],
        ["/script", { ...scriptJob, script, feedback: [stray] }, /^feedback/],
        ["/script/section", { ...scriptJob, script, index: 1 }, /^index/],
        ["/bland", { script: scriptOf(" ") }, /blank/],
    ]) {
        const answer = await relay.post(path, body);
        assert.equal(answer.status, 400);
        assert.match(answer.body.error.message, cause);
    }
    const huge = await relay.post("/outline", { ...brief, padding: "x".repeat(BODY_LIMIT_BYTES) });
    assert.equal(huge.body.error.code, "too_large");
    assert.equal(relay.calls.length, 0);
});

test("text at its limit is taken, counting an emoji and a CRLF as one", async (t) => {
    const relay = await startRelay(t);
    const request = { title: "😭".repeat(80), background: { experience: "字\r\n".repeat(1000) } };
    assert.equal((await relay.post("/outline", request)).status, 200);
});

test("a request with every field at its limit fits, in the characters that take most bytes", () => {
    for (const unit of ["\u0001", "\ud83d", "😭", "\r\n"]) {
        const text = (max) => `字${unit.repeat(max - 1)}`;
        for (const [name, request] of fullRequests(text)) {
            assert.ok(CALLS[name].request.safeParse(request).success);
            assert.ok(Buffer.byteLength(JSON.stringify(request)) <= BODY_LIMIT_BYTES);
        }
    }
});

test("a forged forwarding header does not dodge the rate limit", async (t) => {
    const relay = await startRelay(t, { env: { RELAY_RATE_PER_MINUTE: "2" } });
    const forged = ["192.0.2.1", "192.0.2.2", "192.0.2.3"].map(forwardedFor);
    assert.deepEqual(await statusesOf(relay, forged), [200, 200, 429]);
    assert.equal((await relay.post("/bland", {})).body.error.code, "rate_limited");
    assert.equal((await fetch(`${relay.url}/health`)).status, 200);
});

for (const proxy of ["true", "127.0.0.0/8"]) {
    test(`behind the proxy ${proxy}, only the address that it added counts`, async (t) => {
        const env = { RELAY_RATE_PER_MINUTE: "1", RELAY_TRUST_PROXY: proxy };
        const chains = ["192.0.2.1", "192.0.2.2", "192.0.2.9, 192.0.2.1"].map(forwardedFor);
        assert.deepEqual(await statusesOf(await startRelay(t, { env }), chains), [200, 200, 429]);
    });
}

test("the daily ceiling counts valid requests only, and lifts the next day", async (t) => {
    t.mock.timers.enable({ apis: ["Date"] });
    const relay = await startRelay(t, { env: { RELAY_DAILY_LIMIT: "1" } });
    await relay.post("/outline", {});
    assert.deepEqual(await statusesOf(relay, [{}, {}]), [200, 429]);
    t.mock.timers.tick(86_400_000);
    assert.deepEqual(await statusesOf(relay, [{}]), [200]);
});

test("an address has no more requests open than it may send in a minute", async (t) => {
    t.mock.timers.enable({ apis: ["Date"] });
    const replies = [{ hang: true }];
    const env = { RELAY_RATE_PER_MINUTE: "1" };
    const relay = await startRelay(t, { env, reply: () => replies.shift() });
    const first = new AbortController();
    relay.send("/outline", brief, { signal: first.signal }).catch(() => {});
    await until(() => relay.calls.length === 1);
    t.mock.timers.tick(60_000);
    assert.deepEqual(await statusesOf(relay, [{}]), [429]);

    first.abort();
    await relay.calls[0].closed;
    t.mock.timers.tick(60_000);
    assert.deepEqual(await statusesOf(relay, [{}]), [200]);
});

test("one address gets a quarter of the day, and being refused uses none of the rest", async (t) => {
    const relay = await startRelay(t, {
        env: { RELAY_DAILY_LIMIT: "8", RELAY_TRUST_PROXY: "true" },
    });
    const greedy = Array.from({ length: 9 }, (_, host) => forwardedFor(`2001:db8::${host}`));
    assert.deepEqual(await statusesOf(relay, greedy), [200, 200, ...Array(7).fill(429)]);

    const { body, headers } = await relay.post("/outline", brief, greedy[0]);
    assert.equal(body.error.code, "address_daily_limit");
    assert.ok(headers.get("retry-after") > 0);
    assert.deepEqual(await statusesOf(relay, [forwardedFor("192.0.2.1")]), [200]);
});

test("the day's limit counts a bad reply, but not what the model's server refused", async (t) => {
    const replies = [{ status: 401 }, { status: 500 }, "不是大綱"];
    const env = { RELAY_DAILY_LIMIT: "1" };
    const relay = await startRelay(t, { env, reply: () => replies.shift() });
    assert.deepEqual(await statusesOf(relay, [{}, {}, {}, {}]), [502, 502, 502, 429]);
});

test("only configured browser origins are served", async (t) => {
    const origin = "https://app.example.com";
    const closed = await startRelay(t);
    assert.equal((await closed.post("/outline", brief, { headers: { origin } })).status, 403);
    assert.equal(closed.calls.length, 0);

    const open = await startRelay(t, { env: { RELAY_ALLOWED_ORIGINS: `${origin}/` } });
    const { headers } = await open.send("/script", scriptJob, {
        headers: { origin, accept: NDJSON },
    });
    assert.equal(headers.get("access-control-allow-origin"), origin);
    assert.equal(headers.get("access-control-expose-headers"), "retry-after");
});

test("model calls over the cap wait their turn, and each has a token limit", async (t) => {
    let [inFlight, most] = [0, 0];
    const reply = async () => {
        most = Math.max(most, (inFlight += 1));
        await sleep(10);
        inFlight -= 1;
    };
    const relay = await startRelay(t, { reply, env: { RELAY_MAX_MODEL_CALLS: "2" } });
    const job = { ...scriptJob, script: scriptOf("一。"), index: 0 };
    const paths = ["/outline", "/script/section", "/bland", "/shownotes"];
    const answers = await Promise.all(paths.map((path) => relay.post(path, job)));
    answers.push(await relay.post("/script", scriptJob));

    assert.ok(answers.every(({ status }) => status === 200));
    assert.ok(most <= 2);
    assert.ok(relay.calls.every(({ body }) => body.max_tokens > 0));
});

for (const accept of ["application/json", NDJSON]) {
    test(`cancelling ends the model call, and is logged (${accept})`, async (t) => {
        const relay = await startRelay(t, { reply: () => ({ text: "那天。我", hang: true }) });
        const controller = new AbortController();
        relay
            .send("/script", scriptJob, { headers: { accept }, signal: controller.signal })
            .catch(() => {});
        await until(() => relay.calls.length > 0);
        controller.abort();
        await Promise.all(relay.calls.map(({ closed }) => closed));

        const [{ call, status, code }, ...others] = relay.logs;
        assert.deepEqual([call, status, code, others], ["/script", 499, "disconnected", []]);

        await fetch(`${relay.url}/health`);
        assert.equal(relay.calls.length, 1, "the script did not go on");
    });
}

test("neither logs nor errors carry the host's text, the key or an address", async (t) => {
    const reply = ({ prompt, headers }) => ({
        status: 401,
        error: { message: prompt + headers.authorization },
    });
    const relay = await startRelay(t, { reply, env: { MODEL_API_KEY: "sk-secret" } });
    const answers = [
        await relay.post("/outline?秘密=secret", { title: "秘密" }),
        await relay.post("/outline", { title: "秘密", mode: "秘密" }),
        await relay.post("/outline", '{"秘密'),
        await relay.post("/secret", {}),
        await relay.post("/secret%zz", {}),
    ];
    assert.equal(relay.calls[0].headers.authorization, "Bearer sk-secret");
    assert.equal(relay.logs[0].upstreamStatus, 401);
    assert.ok(answers.every(({ body }) => body.error.code && body.error.message));
    assert.doesNotMatch(JSON.stringify([answers, relay.logs]), /秘密|secret|127\.0/);
});
