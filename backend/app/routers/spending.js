import { createHash } from "node:crypto";
import { normalizeIP } from "@fastify/rate-limit";
import { RelayError } from "../errors.js";
import { connectRedis, createCounter } from "./counters.js";

const DAY_MS = 86_400_000;

/**
 * An address (IPv6: a /64) as one of a million tags that change daily. Thousands of addresses have
 * each tag, so none can be read back, and yet two of a day's callers seldom share one.
 */
const tagOf = (address, day) =>
    createHash("sha256")
        .update(`${day} ${normalizeIP(address)}`)
        .digest("hex")
        .slice(0, 5);

/** Scripts outlast the minute, so by that limit alone one address could fill every model call. */
const limitOpenRequests = (app, max) => {
    const open = new Map();
    app.addHook("onRequest", async ({ caller: { tag } }, reply) => {
        if (open.get(tag) >= max) throw new RelayError("rate_limited", { retryAfter: 60 });
        if (reply.raw.destroyed) return;
        open.set(tag, (open.get(tag) ?? 0) + 1);
        reply.raw.once("close", () => {
            if (open.get(tag) > 1) open.set(tag, open.get(tag) - 1);
            else open.delete(tag);
        });
    });
};

/**
 * Limits each address by the minute, and valid requests by the UTC day, for each address and in all.
 * `request.refund()` takes a request that cost nothing off the day's counts.
 */
export const guardSpending = async (app, config, log) => {
    const redis = config.redisUrl && (await connectRedis(app, config.redisUrl, log));
    const counter = (name, max, timeWindow, keyOf) =>
        createCounter(app, name, {
            max,
            timeWindow,
            redis,
            keyGenerator: ({ caller }) => keyOf(caller),
        });
    const countMinute = await counter("minute", config.ratePerMinute, 60_000, ({ tag }) => tag);
    const countDay = {
        address_daily_limit: await counter(
            "share",
            config.addressDailyLimit,
            DAY_MS,
            ({ day, tag }) => `${day}:${tag}`,
        ),
        daily_limit: await counter("day", config.dailyLimit, DAY_MS, ({ day }) => String(day)),
    };

    app.decorateRequest("caller", null);
    app.decorateRequest("refund", null);

    app.addHook("onRequest", async (request) => {
        const day = Math.floor(Date.now() / DAY_MS);
        request.caller = { day, tag: tagOf(request.ip ?? "", day) };
        const { isExceeded, secondsLeft } = await countMinute(request);
        if (isExceeded) throw new RelayError("rate_limited", { retryAfter: secondsLeft });
    });

    limitOpenRequests(app, config.ratePerMinute);

    app.addHook("preHandler", async (request) => {
        const counts = [];
        request.refund = () => Promise.all(counts.splice(0).map(({ refund }) => refund()));
        for (const [code, count] of Object.entries(countDay)) {
            counts.push(await count(request));
            if (!counts.at(-1).isExceeded) continue;
            await request.refund();
            throw new RelayError(code, { retryAfter: (DAY_MS - (Date.now() % DAY_MS)) / 1000 });
        }
    });
};
