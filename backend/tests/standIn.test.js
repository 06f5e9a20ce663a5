import assert from "node:assert/strict";
import { test } from "node:test";
import { buildRelay, createStandIn, readConfig } from "../app/index.js";
import { brief, startRelay } from "./support/relay.js";

test("the stand-in serves every call, scoring 3 and then 8", async () => {
    const app = buildRelay({ config: readConfig({}), writer: createStandIn() });
    const post = async (url, body) => (await app.inject({ method: "POST", url, body })).json();

    const outline = await post("/outline", { ...brief, mode: "breadth" });
    const script = await post("/script", { ...brief, outline });
    const first = await post("/bland", { ...brief, script });
    const rewrite = await post("/script", { ...brief, outline, script, feedback: first.passages });
    const second = await post("/bland", { ...brief, script: rewrite });

    assert.deepEqual([outline.mode, first.score, second.score], ["breadth", 3, 8]);
    assert.ok(script.sections[0].body.includes(first.passages[0].quote));
    assert.notEqual(rewrite.sections[0].body, script.sections[0].body);
    assert.deepEqual(rewrite.sections.slice(1), script.sections.slice(1));
    assert.match(
        (await post("/script/section", { ...brief, outline, script, index: 1 })).body,
        /示範/,
    );
    assert.match((await post("/shownotes", { ...brief, script })).body, /示範/);
});

test("health says whether this is the stand-in", async (t) => {
    const standIn = buildRelay({ config: readConfig({}), writer: createStandIn() });
    assert.equal((await standIn.inject("/health")).json().standIn, true);
    const real = await fetch(`${(await startRelay(t)).url}/health`);
    assert.deepEqual(await real.json(), { status: "ok", standIn: false });
});
