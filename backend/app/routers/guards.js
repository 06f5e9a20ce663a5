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

/** Counts what begins a value in JSON text, outside its strings. */
const hasTooManyValues = (json) => {
    let values = 0;
    let isInString = false;
    for (let at = 0; at < json.length && values <= MOST_VALUES; at += 1) {
        const char = json[at];
        if (char === '"') isInString = !isInString;
        else if (char === "\\") at += 1;
        else if (!isInString && (char === "," || char === "[" || char === "{")) values += 1;
    }
    return values > MOST_VALUES;
};

/** Parsing and validating a body of a million tiny values would hold everyone up. */
export const guardBodies = (app) => {
    const parse = app.getDefaultJsonParser("error", "error");
    app.addContentTypeParser("application/json", { parseAs: "string" }, (request, json, done) => {
        if (!hasTooManyValues(json)) return parse(request, json, done);
        return done(new RelayError("invalid_request", { message: "body: has too many items" }));
    });
};
