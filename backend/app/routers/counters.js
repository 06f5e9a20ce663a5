import rateLimit from "@fastify/rate-limit";
import { Redis } from "ioredis";

const REDIS_PATIENCE_MS = 1000;
const KEYS_IN_MEMORY = 50_000;

/** A client that fails at once while Redis is away, and keeps trying to get back. */
export const connectRedis = async (app, url, log) => {
    const redis = new Redis(url, {
        lazyConnect: true,
        enableOfflineQueue: false,
        maxRetriesPerRequest: 0,
        connectTimeout: REDIS_PATIENCE_MS,
        socketTimeout: REDIS_PATIENCE_MS,
    });
    let state;
    const report = (now) => () => {
        if (now !== state) log({ redis: now });
        state = now;
    };
    // Its errors can hold the address and the password.
    redis.on("error", () => {});
    redis.on("ready", report("up")).on("reconnecting", report("down"));
    app.addHook("onClose", async () => redis.disconnect());
    await redis.connect().catch(() => {});
    return redis;
};

const limiterIn = async (app, options) => {
    let limiter;
    await app.register(async (scope) => {
        await scope.register(rateLimit, { ...options, global: false, cache: KEYS_IN_MEMORY });
        limiter = scope.createRateLimit();
    });
    return limiter;
};

/**
 * A limit that is counted in memory and, where there is one, in Redis as well. Either can refuse,
 * so the copy's own limit holds while Redis is away.
 *
 * @param {{max: number, timeWindow: number, keyGenerator: Function, redis?: object}} options
 * @returns {Promise<(request: object) => Promise<{isExceeded: boolean, secondsLeft: number,
 *   refund: () => Promise}>>} Counts one request.
 */
export const createCounter = async (app, name, { redis, ...options }) => {
    const limiters = [await limiterIn(app, options)];
    if (redis)
        limiters.push(await limiterIn(app, { ...options, redis, nameSpace: `youliao:${name}:` }));

    return async (request) => {
        const counts = await Promise.all(limiters.map((count) => count(request).catch(() => {})));
        const counted = limiters.filter((_, index) => counts[index]);
        const exceeded = counts.findLast((count) => count?.isExceeded);
        return {
            isExceeded: Boolean(exceeded),
            secondsLeft: exceeded?.ttlInSeconds,
            refund: () =>
                Promise.allSettled(counted.map((count) => count(request, { refund: true }))),
        };
    };
};
