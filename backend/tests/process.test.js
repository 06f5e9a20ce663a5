import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { readConfig, readModelConfig } from "../app/index.js";
import { startModelServer } from "./support/modelServer.js";
import { brief } from "./support/relay.js";

const startProcess = (t, env) => {
    const cwd = import.meta.dirname;
    const relay = spawn(process.execPath, [join(cwd, "../app/main.js")], { cwd, env });
    t.after(() => relay.kill("SIGKILL"));
    return relay;
};

test("with no model the relay stops and names the settings", async (t) => {
    const relay = startProcess(t, { MODEL_BASE_URL: "" });
    const [message, [code]] = await Promise.all([text(relay.stderr), once(relay, "exit")]);
    assert.equal(code, 1);
    assert.match(message, /MODEL_BASE_URL must be.*\nMODEL_NAME must/);
});

test("a bad setting is named, and its value is not repeated", () => {
    for (const [name, value] of [
        ["RELAY_PORT", "eighty"],
        ["RELAY_DAILY_LIMIT", "0"],
        ["RELAY_ALLOWED_ORIGINS", "*"],
        ["RELAY_TRUST_PROXY", "maybe"],
        ["RELAY_REDIS_URL", "localhost"],
    ]) {
        assert.throws(() => readConfig({ [name]: value }), {
            message: new RegExp(`^${name} must`),
        });
    }
    const model = {
        MODEL_BASE_URL: "http://127.0.0.1/v1",
        MODEL_NAME: "m",
        MODEL_API_KEY: "sk 秘密",
    };
    assert.throws(() => readModelConfig(model), { message: /^MODEL_API_KEY must[^秘]*$/ });
});

test("the guards are on by default", () => {
    assert.deepEqual(readConfig({ RELAY_HOST: " " }), {
        port: 8787,
        host: "127.0.0.1",
        ratePerMinute: 60,
        dailyLimit: 2000,
        addressDailyLimit: 500,
        redisUrl: undefined,
        maxModelCalls: 128,
        allowedOrigins: [],
        trustProxy: false,
        timeoutMs: 90_000,
        maxRequestMs: 3_600_000,
    });
});

test("SIGTERM lets a running request finish, then exits", { timeout: 30_000 }, async (t) => {
    const reply = async () => {
        relay.kill("SIGTERM");
        await sleep(200);
    };
    const model = await startModelServer({ reply });
    t.after(model.close);
    const relay = startProcess(t, { RELAY_PORT: "0", MODEL_BASE_URL: model.url, MODEL_NAME: "m" });
    const exited = once(relay, "exit");
    const [url] = String(await once(relay.stdout, "data")).match(/http\S+/);

    const response = await fetch(`${url}/outline`, {
        method: "POST",
        headers: { "content-type": "application/json" },
        body: JSON.stringify(brief),
    });
    assert.equal((await response.json()).mode, "depth");
    assert.deepEqual(await exited, [0, null]);
});
