import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { describe, test } from "node:test";
import { Redis } from "ioredis";
import { startRedis } from "./support/redis.js";
import { brief, forwardedFor, startRelay, until } from "./support/relay.js";

const isMissing = Boolean(spawnSync("redis-server", ["--version"]).error);
const skip = isMissing && "redis-server is not installed";

const redisFor = async (t, port) => {
    const redis = await startRedis(port);
    t.after(() => redis.process.kill("SIGKILL"));
    return redis;
};

const startCopies = async (t, redis, limits, reply) => {
    const env = { RELAY_REDIS_URL: redis.url, RELAY_TRUST_PROXY: "true", ...limits };
    return [await startRelay(t, { env, reply }), await startRelay(t, { env, reply })];
};

/** The outcome of one request to each copy in turn. */
const outcomes = async (copies, address = "192.0.2.1") => {
    const codes = [];
    for (const copy of copies) {
        const { body } = await copy.post("/outline", brief, forwardedFor(address));
        codes.push(body.error?.code ?? "ok");
    }
    return codes;
};

describe("two copies on one Redis", { skip, timeout: 60_000 }, () => {
    test("share the minute's limit", async (t) => {
        const [a, b] = await startCopies(t, await redisFor(t), { RELAY_RATE_PER_MINUTE: "2" });
        assert.deepEqual(await outcomes([a, b, a, b]), [
            "ok",
            "ok",
            "rate_limited",
            "rate_limited",
        ]);
        assert.deepEqual(await outcomes([b], "192.0.2.2"), ["ok"]);
    });

    test("share the day's limits, and what the model's server refused is in neither", async (t) => {
        const refusals = [{ status: 500 }];
        const limits = { RELAY_DAILY_LIMIT: "3", RELAY_ADDRESS_DAILY_LIMIT: "2" };
        const [a, b] = await startCopies(t, await redisFor(t), limits, () => refusals.pop());
        assert.deepEqual(await outcomes([a, b, a, b]), [
            "model_unavailable",
            "ok",
            "ok",
            "address_daily_limit",
        ]);
        assert.deepEqual(await outcomes([a, b], "192.0.2.2"), ["ok", "daily_limit"]);
    });

    test("leave only expiring counters there, under no address", async (t) => {
        const redis = await redisFor(t);
        await outcomes(await startCopies(t, redis));
        const client = new Redis(redis.url);
        const keys = await client.keys("*");
        const kept = await Promise.all(keys.map((key) => client.multi().get(key).ttl(key).exec()));
        client.disconnect();

        assert.equal(keys.length, 3);
        for (const key of keys) assert.match(key, /^youliao:[a-z]+(?::[\da-f]{1,5}){1,2}$/);
        for (const [[, count], [, ttl]] of kept) assert.ok(count === "2" && ttl > 0);
    });

    for (const signal of ["SIGKILL", "SIGSTOP"]) {
        test(`keep their own limits when it gets ${signal}`, async (t) => {
            const redis = await redisFor(t);
            const [a, b] = await startCopies(t, redis, { RELAY_RATE_PER_MINUTE: "2" });
            await outcomes([a]);
            redis.process.kill(signal);
            assert.deepEqual(await outcomes([a, a, b, b]), ["ok", "rate_limited", "ok", "ok"]);
            assert.ok(a.logs.some((entry) => entry.redis === "down"));
        });
    }

    test("start without it, and share again once it is back", async (t) => {
        const gone = await redisFor(t);
        gone.process.kill();
        await once(gone.process, "exit");
        const copies = await startCopies(t, gone, { RELAY_RATE_PER_MINUTE: "1" });
        assert.deepEqual(await outcomes(copies), ["ok", "ok"]);

        await redisFor(t, gone.port);
        await until(() => copies.every(({ logs }) => logs.some(({ redis }) => redis === "up")));
        assert.deepEqual(await outcomes(copies, "192.0.2.2"), ["ok", "rate_limited"]);
    });
});
