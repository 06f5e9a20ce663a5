import assert from "node:assert/strict";
import { once } from "node:events";
import path from "node:path";
import { test } from "node:test";
import { locateDefaultWeights } from "../embedded/weights.js";
import { ModelUnavailableError } from "../launcher/errors.js";
import { chooseMode } from "../launcher/mode.js";
import { openModel } from "../launcher/model.js";
import { serverAnswering, temporaryFolder } from "./support.js";

const START = { demo: false, scores: [3, 8] };
const ENDPOINT = { MODEL_BASE_URL: "http://127.0.0.1:8080/v1", MODEL_NAME: "writer" };
const WEIGHTS = "Qwen3-4B-Q4_K_M.gguf";

test("a configured endpoint runs the real writer with the usual timeout", async () => {
    const { writer, config, appEnv, summary } = await chooseMode(START, ENDPOINT);
    assert.equal(writer.standIn, false);
    assert.equal(config.timeoutMs, 90_000);
    assert.deepEqual(appEnv, { EXPO_PUBLIC_RELAY_TIMEOUT_MS: "90000" });
    assert.deepEqual(summary, ["Model: writer, at http://127.0.0.1:8080"]);
});

test("a half-configured endpoint stops the start and never falls back", async () => {
    await assert.rejects(chooseMode(START, { ...ENDPOINT, MODEL_NAME: "" }), /MODEL_NAME/);
    await assert.rejects(chooseMode(START, { MODEL_NAME: "writer" }), /MODEL_BASE_URL/);
    await assert.rejects(chooseMode(START, { MODEL_API_KEY: "key" }), /MODEL_BASE_URL/);
});

test("a MODEL_FILE that is absent, or beside an endpoint, stops the start", async () => {
    await assert.rejects(chooseMode(START, { MODEL_FILE: "absent.gguf" }), /absent\.gguf/);
    await assert.rejects(chooseMode(START, { ...ENDPOINT, MODEL_FILE: "a.gguf" }), /both set/);
});

test("the app waits as long as the relay: an hour for the embedded model, or what is set", async (t) => {
    const embedded = { MODEL_FILE: path.join(temporaryFolder(t, { [WEIGHTS]: "" }), WEIGHTS) };
    const open = (env) => openModel(env, async () => ({}));
    for (const [env, milliseconds] of [
        [embedded, 3_600_000],
        [{ ...embedded, RELAY_TIMEOUT_SECONDS: "20" }, 20_000],
        [{ ...ENDPOINT, RELAY_TIMEOUT_SECONDS: "600" }, 600_000],
    ]) {
        const { config, appEnv } = await chooseMode(START, env, open);
        assert.equal(config.timeoutMs, milliseconds);
        assert.deepEqual(appEnv, { EXPO_PUBLIC_RELAY_TIMEOUT_MS: String(milliseconds) });
    }
});

test("an embedded model that can't be had starts the demo, and says why", async () => {
    const open = () => Promise.reject(new ModelUnavailableError("The disk is full."));
    const { writer, appEnv, summary } = await chooseMode(START, {}, open);
    assert.equal(writer.standIn, true);
    assert.deepEqual(appEnv, { EXPO_PUBLIC_DEMO: "1" });
    assert.match(summary.join("\n"), /sample text[^]*The disk is full/);
});

test("the demo opens no model, and gives the scripted scores", async () => {
    const { writer } = await chooseMode({ demo: true, scores: [7] }, ENDPOINT, assert.fail);
    const script = { sections: [{ heading: "開場", body: "大家好。" }] };
    assert.equal((await writer.bland({ script }, { emit() {} })).score, 7);
});

test("weights that the hub offers are located with one request and no download", async (t) => {
    const hub = await serverAnswering(t, 200);
    const folder = temporaryFolder(t);
    const address = `/Qwen/Qwen3-4B-GGUF/resolve/main/${WEIGHTS}`;
    assert.deepEqual(await locateDefaultWeights({ HF_ENDPOINT: `${hub.url}/` }, folder), {
        file: path.join(folder, WEIGHTS),
        url: hub.url + address,
    });
    assert.deepEqual(hub.requests, [`HEAD ${address}`]);
});

test("weights that were fetched once need no hub", async (t) => {
    const hub = await serverAnswering(t, 200);
    const folder = temporaryFolder(t, { [WEIGHTS]: "" });
    const weights = await locateDefaultWeights({ HF_ENDPOINT: hub.url }, folder);
    assert.deepEqual(weights, { file: path.join(folder, WEIGHTS) });
    assert.deepEqual(hub.requests, []);
});

test("a hub that refuses or is down makes the model unavailable", async (t) => {
    const hub = await serverAnswering(t, 403);
    const locate = () => locateDefaultWeights({ HF_ENDPOINT: hub.url }, temporaryFolder(t));
    await assert.rejects(locate, { name: "ModelUnavailableError", message: /answered 403/ });
    await once(hub.server.close(), "close");
    await assert.rejects(locate, { name: "ModelUnavailableError", message: /not be reached/ });
});
