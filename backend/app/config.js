import { CALL_TIMEOUT_MS } from "@youliao/contract";
import { z } from "zod";
import { SettingsError } from "./errors.js";

const whole = (min, max) => {
    const error = `must be a whole number from ${min} to ${max}`;
    return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};
const count = whole(1, 1e9);

const isOrigin = (value) => URL.canParse(value) && new URL(value).origin === value;
const origins = z
    .string()
    .transform((list) => list.split(",").map((origin) => origin.trim().replace(/\/$/, "")))
    .refine((list) => list.every(isOrigin), {
        error: "must be origins with commas between them, such as https://app.example.com",
    });

const network = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const isNetworkList = (list) =>
    list.split(",").every((item) => network.safeParse(item.trim()).success);
const proxies = z
    .string()
    .transform((value) => z.stringbool().safeParse(value).data ?? value)
    .refine((value) => typeof value === "boolean" || isNetworkList(value), {
        error: "must be true, false, or the proxies' addresses or CIDR ranges with commas between them",
    });

const relaySettings = z.object({
    RELAY_PORT: whole(0, 65535).default(8787),
    RELAY_HOST: z.string().default("127.0.0.1"),
    RELAY_RATE_PER_MINUTE: count.default(60),
    RELAY_DAILY_LIMIT: count.default(2000),
    RELAY_ADDRESS_DAILY_LIMIT: count.optional(),
    RELAY_MAX_MODEL_CALLS: count.default(128),
    RELAY_REDIS_URL: z
        .url({ protocol: /^rediss?$/, error: "must be a redis:// or rediss:// address" })
        .optional(),
    RELAY_ALLOWED_ORIGINS: origins.default([]),
    RELAY_TRUST_PROXY: proxies.default(false),
    RELAY_TIMEOUT_SECONDS: whole(1, 86400).default(CALL_TIMEOUT_MS / 1000),
    RELAY_MAX_REQUEST_SECONDS: whole(1, 1e6).optional(),
});

const modelSettings = z.object({
    MODEL_BASE_URL: z.url({
        protocol: /^https?$/,
        error: "must be the http(s) address of a chat-completions server, such as http://127.0.0.1:8080/v1",
    }),
    MODEL_NAME: z.string({ error: "must name a model on that server" }),
    MODEL_API_KEY: z
        .string()
        .regex(/^[!-~]+$/, { error: "must be printable ASCII with no spaces" })
        .optional(),
    MODEL_REASONING_TOKENS: whole(0, 100_000).default(8192),
});

/** A blank setting counts as unset. Messages name the setting and never repeat its value. */
const parseSettings = (schema, env) => {
    const values = Object.keys(schema.shape).map((name) => [name, env[name]?.trim() || undefined]);
    const { data, error } = schema.safeParse(Object.fromEntries(values));
    if (!error) return data;
    const lines = error.issues.map(({ path, message }) => `${path[0]} ${message}.`);
    throw new SettingsError([...new Set(lines)].join("\n"));
};

export const readConfig = (env) => {
    const settings = parseSettings(relaySettings, env);
    const maxRequestSeconds =
        settings.RELAY_MAX_REQUEST_SECONDS ?? Math.max(3600, 8 * settings.RELAY_TIMEOUT_SECONDS);
    return {
        port: settings.RELAY_PORT,
        host: settings.RELAY_HOST,
        ratePerMinute: settings.RELAY_RATE_PER_MINUTE,
        dailyLimit: settings.RELAY_DAILY_LIMIT,
        addressDailyLimit:
            settings.RELAY_ADDRESS_DAILY_LIMIT ?? Math.ceil(settings.RELAY_DAILY_LIMIT / 4),
        redisUrl: settings.RELAY_REDIS_URL,
        maxModelCalls: settings.RELAY_MAX_MODEL_CALLS,
        allowedOrigins: settings.RELAY_ALLOWED_ORIGINS,
        trustProxy: settings.RELAY_TRUST_PROXY,
        timeoutMs: settings.RELAY_TIMEOUT_SECONDS * 1000,
        maxRequestMs: maxRequestSeconds * 1000,
    };
};

export const readModelConfig = (env) => {
    const settings = parseSettings(modelSettings, env);
    return {
        baseUrl: settings.MODEL_BASE_URL,
        name: settings.MODEL_NAME,
        apiKey: settings.MODEL_API_KEY,
        reasoningTokens: settings.MODEL_REASONING_TOKENS,
    };
};
