import assert from "node:assert/strict";
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { runBrief } from "../briefs.js";
import { openFolder } from "../folder.js";
import { startMeteredRelay } from "../metered.js";
import { askModel } from "../prompts.js";
import { createTrial } from "../trial.js";

const newFolder = (t) => {
    const path = mkdtempSync(join(tmpdir(), "eval-"));
    t.after(() => rmSync(path, { recursive: true }));
    return path;
};
const replyPath = ({ path }) => path.replace(".prompt.", ".reply.");

/** Asks once on a freshly opened folder, as a new run would. */
const askIn = async (path, id, prompt) => {
    const folder = openFolder(path);
    folder.enter(id, "write");
    const reply = await askModel(folder.model, prompt).catch(() => undefined);
    return { folder, reply, waiting: folder.waiting() };
};

test("a prompt waits for its reply, which is then replayed for any identical prompt", async (t) => {
    const path = newFolder(t);
    const { waiting } = await askIn(path, "b1", "題目");
    assert.equal(readFileSync(waiting[0].path, "utf8"), "=== user ===\n題目\n");

    writeFileSync(replyPath(waiting[0]), "回答");
    const again = await askIn(path, "b2", "題目");
    assert.deepEqual([again.reply, again.waiting], ["回答", []]);
});

test("a changed prompt waits again, and pruning spares the cases that did not run", async (t) => {
    const path = newFolder(t);
    const [stale] = (await askIn(path, "b1", "舊題目")).waiting;
    const [other] = (await askIn(path, "b2", "別的題目")).waiting;
    for (const prompt of [stale, other]) writeFileSync(replyPath(prompt), "回答");

    const { folder, reply, waiting } = await askIn(path, "b1", "新題目");
    folder.prune();
    assert.equal(reply, undefined);
    assert.deepEqual(
        [stale.path, replyPath(stale), replyPath(other), waiting[0].path].map(existsSync),
        [false, false, true, true],
    );
});

test("a brief stops at its missing replies without a failure, and a rerun goes on", async (t) => {
    const path = newFolder(t);
    const run = async () => {
        const folder = openFolder(path);
        const relay = await startMeteredRelay(folder.model);
        t.after(relay.close);
        const trial = createTrial({ relay, folder, seed: "1" });
        const item = { id: "b1", title: "考駕照", expect: { facts: [], banned: [] } };
        const { arms } = await runBrief(trial, item);
        return { arms, waiting: folder.waiting(), problems: trial.problems };
    };

    const first = await run();
    assert.deepEqual(first.problems, []);
    assert.deepEqual(
        first.waiting.map(({ step }) => step),
        ["plain", "outline"],
    );

    writeFileSync(replyPath(first.waiting[0]), "我考了五次。");
    const second = await run();
    assert.equal(second.arms[0].sections[0].body, "我考了五次。");
    assert.deepEqual(second.waiting, [first.waiting[1]]);
});
