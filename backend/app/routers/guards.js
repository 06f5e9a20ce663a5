import cors from "@fastify/cors";
import { RelayError } from "../errors.js";

/** Several times what a request with every list full holds. */
const MOST_VALUES = 5000;

/** Refuses unlisted browser origins outright, since CORS alone would only hide the reply. */
export const guardOrigins = async (app, { allowedOrigins }) => {
    app.addHook("onRequest", async ({ headers: { origin } }) => {
        if (origin && !allowedOrigins.includes(origin)) throw new RelayError("origin_not_allowed");
    });
    await app.register(cors, {
        origin: allowedOrigins,
        methods: ["GET", "POST"],
        exposedHeaders: ["retry-after"],
        maxAge: 600,
    });
};

/** Validation describes every bad item, which for a list of a million would hold everyone up. */
export const guardValueCount = async ({ body }) => {
    const values = [body];
    for (const value of values) {
        if (typeof value !== "object" || value === null) continue;
        const inner = Array.isArray(value) ? value : Object.values(value);
        if (values.length + inner.length > MOST_VALUES)
            throw new RelayError("invalid_request", { message: "body: has too many items" });
        values.push(...inner);
    }
};
