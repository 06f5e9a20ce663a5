import assert from "node:assert/strict";
import { test } from "node:test";
import { startModelServer } from "../../backend/tests/support/modelServer.js";
import { deepSeek, llamaCpp } from "../../backend/tests/support/servers.js";
import { examine } from "../doctor/examine.js";

/** Repeats the code words in the last `context` characters of a prompt that has some. */
const reading = (context) => (call) =>
    call.prompt
        .slice(-context)
        .match(/暗號是「.+?」/g)
        ?.join("");

const examined = async (t, reply) => {
    const model = await startModelServer({ reply });
    t.after(model.close);
    const env = { MODEL_BASE_URL: model.url, MODEL_NAME: "writer", MODEL_API_KEY: "sk-secret" };
    const lines = [];
    const isWell = await examine(env, (line) => lines.push(line));
    return { isWell, report: lines.join("\n"), calls: model.calls };
};

test("a working model is timed, and what its server refused is noted", async (t) => {
    const { isWell, report, calls } = await examined(
        t,
        (call) => deepSeek(call) ?? reading(1e6)(call),
    );
    assert.ok(isWell);
    assert.match(report, /ok +A small outline: first words after [\d.]+ s.*\nok +A prompt/);
    assert.match(report, /allows 8192 output tokens[^]*takes no JSON schema/);
    assert.ok(calls.at(-1).prompt.length > 19_000);
});

test("a wrong key is named after one call, and never printed", async (t) => {
    const reply = ({ headers }) => ({ status: 401, error: { message: headers.authorization } });
    const { isWell, report, calls } = await examined(t, reply);
    assert.deepEqual([isWell, calls.length], [false, 1]);
    assert.match(report, /FAIL.*MODEL_API_KEY.*401/);
    assert.doesNotMatch(report, /secret/);
});

test("a small context is found, whether the server says so or not", async (t) => {
    for (const reply of [llamaCpp(8192), reading(8192)]) {
        const { isWell, report } = await examined(t, reply);
        assert.equal(isWell, false);
        assert.match(report, /ok +A small outline.*\nFAIL A prompt.*context/);
    }
});
