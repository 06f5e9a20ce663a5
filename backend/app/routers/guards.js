import cors from "@fastify/cors";
import rateLimit from "@fastify/rate-limit";
import { RelayError } from "../errors.js";

const DAY_MS = 86_400_000;

/** Refuses unlisted browser origins outright, since CORS alone would only hide the reply. */
export const guardOrigins = async (app, { allowedOrigins }) => {
    app.addHook("onRequest", async ({ headers: { origin } }) => {
        if (origin && !allowedOrigins.includes(origin)) throw new RelayError("origin_not_allowed");
    });
    await app.register(cors, { origin: allowedOrigins, methods: ["GET", "POST"], maxAge: 600 });
};

/** Limits each address by the minute, and all valid requests by the UTC day. */
export const guardSpending = async (app, { ratePerMinute, dailyLimit }) => {
    await app.register(rateLimit, {
        max: ratePerMinute,
        timeWindow: 60_000,
        errorResponseBuilder: () => new RelayError("rate_limited"),
    });

    let spent = { day: 0, requests: 0 };
    app.addHook("preHandler", async () => {
        const day = Math.floor(Date.now() / DAY_MS);
        if (day !== spent.day) spent = { day, requests: 0 };
        if (spent.requests >= dailyLimit) throw new RelayError("daily_limit");
        spent.requests += 1;
    });
};
