// Run by `npm run test:pack`, and not by `npm test`, because it installs from the registry.
import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { readdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { createInterface } from "node:readline";
import { test } from "node:test";
import { CALLS } from "@youliao/contract";
import { startModelServer } from "../../backend/tests/support/modelServer.js";
import { brief } from "../../backend/tests/support/relay.js";
import { ROOT } from "../launcher/paths.js";
import { runNpm } from "../launcher/processes.js";
import { temporaryFolder } from "../tests/support.js";

const installPackedRelay = async (folder) => {
    await runNpm(["pack", "-w", "backend", "--pack-destination", folder, "--loglevel=error"], ROOT);
    const tarballs = readdirSync(folder).filter((name) => name.endsWith(".tgz"));
    assert.equal(tarballs.length, 1);
    await runNpm(["install", `./${tarballs[0]}`, "--omit=dev", "--loglevel=error"], folder);
};

const addressOf = async (relay) => {
    for await (const line of createInterface(relay.stdout)) {
        if (line.includes("listening")) return line.match(/http:\S+/)[0];
    }
    assert.fail("the relay ended before it listened");
};

const post = async (url, call, body) => {
    const response = await fetch(url + call.path, {
        method: "POST",
        headers: { "content-type": "application/json" },
        body: JSON.stringify(body),
    });
    assert.equal(response.status, 200);
    return call.reply.parse(await response.json());
};

test("the packed relay serves a script outside the checkout", { timeout: 300_000 }, async (t) => {
    const folder = temporaryFolder(t, { "package.json": { private: true } });
    await installPackedRelay(folder);

    const model = await startModelServer();
    t.after(model.close);
    const settings = ["RELAY_PORT=0", `MODEL_BASE_URL=${model.url}`, "MODEL_NAME=sample"];
    writeFileSync(path.join(folder, ".env"), settings.join("\n"));
    const relay = spawn(path.join(folder, "node_modules/.bin/youliao-relay"), {
        cwd: folder,
        env: { PATH: process.env.PATH },
        stdio: ["ignore", "pipe", "inherit"],
    });
    t.after(() => relay.kill());
    const url = await addressOf(relay);

    const outline = await post(url, CALLS.outline, brief);
    const script = await post(url, CALLS.script, { ...brief, outline });
    const headingsOf = ({ sections }) => sections.map(({ heading }) => heading);
    assert.deepEqual(headingsOf(script), headingsOf(outline));
    assert.ok(script.sections.every(({ body }) => /\p{Script=Han}/u.test(body)));

    relay.kill();
    assert.deepEqual(await once(relay, "exit"), [0, null]);
});
