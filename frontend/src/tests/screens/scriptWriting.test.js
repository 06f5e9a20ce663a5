import { screen } from "expo-router/testing-library";
import { disk } from "../mocks/disk";
import { draftBody, GENERIC, relay, rewrittenBody } from "../mocks/relay";
import {
    button,
    meanwhile,
    openApp,
    relaunch,
    settle,
    tap,
    type,
    waitASecond,
    zh,
} from "../support/app";
import { generationsUsed, OUTLINE, scriptOf, seedEpisode, storedBodies } from "../support/seeds";

const FAILED = "產生失敗,請再試一次";
const HEADINGS = OUTLINE.sections.map(({ heading }) => heading);
const DRAFT = HEADINGS.map(draftBody);
const REWRITE = [DRAFT[0], rewrittenBody(HEADINGS[1]), DRAFT[2]];
const OLD = scriptOf().sections.map(({ body }) => body);

const stored = () => disk.record("script/e1");
const fail = (call) => call.refuse(502, "model_unavailable");
const pathsCalled = () =>
    relay.exchanges.map(({ path }) => path).filter((path) => path !== "/health");

const write = async (scores, script) => {
    relay.scores = scores;
    seedEpisode({ outline: OUTLINE, ...(script && { script }) });
    await openApp("/script?id=e1");
    await tap(script ? zh.script.regenerateAll : zh.script.generate);
};

test("acceptance 5: scores of 3 then 8 give Rewritten once and two attempts", async () => {
    await write([3, 8]);
    expect(screen.getByText(zh.verdicts.rewritten)).toBeOnTheScreen();
    expect(stored()).toMatchObject({ blandStatus: "rewritten", attempts: 2 });
    expect(pathsCalled()).toEqual(["/script", "/bland", "/script", "/bland"]);
    expect(relay.last("/script").body.feedback).toMatchObject([
        { sectionIndex: 1, quote: GENERIC },
    ]);
    expect(storedBodies()).toEqual(REWRITE);
    expect(generationsUsed()).toBe(1);
    expect(JSON.stringify(relay.exchanges.map(({ body }) => body))).not.toMatch(/"(id|\w+Id)"/);
});

test("a score of 6 passes with no rewrite", async () => {
    await write([6]);
    expect(stored()).toMatchObject({ blandStatus: "passed", attempts: 1 });
    expect(pathsCalled()).toEqual(["/script", "/bland"]);
});

test.each([
    ["worse", [4, 2], DRAFT],
    ["better but still generic", [2, 4], REWRITE],
])("after a rewrite that is %s, the better draft is kept", async (_name, scores, kept) => {
    await write(scores);
    expect(storedBodies()).toEqual(kept);
    expect(stored()).toMatchObject({ blandStatus: "failed", attempts: 2, score: 4 });
    expect(screen.getByText(zh.verdicts.failed)).toBeOnTheScreen();
    expect(button(zh.generation.regenerate)).toBeEnabled();
    expect(relay.to("/script")).toHaveLength(2);
});

test("text shows while it is written, and nothing is stored until the draft is whole", async () => {
    relay.hold("/script");
    await write([]);
    for (const [index, text] of [
        [2, "最後一段。"],
        [0, "第一句。"],
        [0, "第二句。"],
    ]) {
        await meanwhile(() => relay.last("/script").line({ type: "text", index, text }));
    }
    await waitASecond();
    expect(screen.getByText("第一句。第二句。")).toBeOnTheScreen();
    expect(screen.getByText("最後一段。")).toBeOnTheScreen();
    expect(stored()).toBeUndefined();
});

test("Cancel while writing leaves the old script and counts nothing", async () => {
    relay.hold("/script");
    await write([], scriptOf());
    await tap(zh.common.cancel);
    expect(relay.last("/script").isAborted).toBe(true);

    await meanwhile(() => relay.last("/script").answer());
    await waitASecond();
    expect(storedBodies()).toEqual(OLD);
    expect(screen.getByText(zh.verdicts.passed)).toBeOnTheScreen();
    expect(generationsUsed()).toBe(0);
});

test.each([
    ["check", "/bland", 0],
    ["rewrite", "/script", 1],
    ["recheck", "/bland", 1],
])(
    "skipping at the %s step keeps the draft unchecked, and counts it once",
    async (step, path, skipped) => {
        relay.hold(path, skipped);
        await write([3, 8], scriptOf());
        expect(screen.getByText(zh.generation.doing[step])).toBeOnTheScreen();
        await tap(zh.generation.skipCheck);
        expect(relay.last(path).isAborted).toBe(true);
        expect(storedBodies()).toEqual(DRAFT);
        expect(screen.getByText(zh.verdicts.unchecked)).toBeOnTheScreen();
        expect(generationsUsed()).toBe(1);

        await tap(zh.review.finishCheck);
        expect(storedBodies()).toEqual(REWRITE);
        expect(generationsUsed()).toBe(1);
    },
);

test.each([
    [
        "errors after some text",
        (call) => call.line({ type: "error", error: { code: "model_cut_short", message: "" } }),
        "model_cut_short",
    ],
    ["just ends", () => {}, "cut_off"],
    [
        "ends a section short",
        (call) =>
            call.line({ type: "done", result: { sections: [{ heading: "一", body: "一段。" }] } }),
        "model_wrong_shape",
    ],
])("a stream that %s leaves the old script", async (_name, finish, cause) => {
    const respond = (call) => {
        call.line({ type: "text", index: 0, text: "寫到一半。" });
        finish(call);
        call.end();
    };
    relay.plan("/script", respond, respond);
    await write([], scriptOf());
    await waitASecond();
    expect(pathsCalled()).toEqual(["/script", "/script"]);
    expect(screen.getByText(zh.causes[cause])).toBeOnTheScreen();
    expect(screen.queryByText("寫到一半。")).toBeNull();
    expect(storedBodies()).toEqual(OLD);
    expect(generationsUsed()).toBe(0);
});

test("the automatic retry starts the streamed text again", async () => {
    const say = (text) => (call) => call.line({ type: "text", index: 0, text });
    relay.plan("/script", say("第一次。"), say("第二次。"));
    await write([]);
    await meanwhile(() => relay.last("/script").drop());
    await settle(2000);
    expect(screen.getByText("第二次。")).toBeOnTheScreen();
});

test("a check that fails keeps the draft, which is counted when the check is finished", async () => {
    relay.plan("/bland", fail, fail);
    await write([]);
    await waitASecond();
    expect(screen.getByText(FAILED)).toBeOnTheScreen();
    expect(storedBodies()).toEqual(DRAFT);
    expect(stored().blandStatus).toBeUndefined();
    expect(generationsUsed()).toBe(0);

    await relaunch("/script?id=e1");
    expect(screen.getByText(zh.verdicts.unchecked)).toBeOnTheScreen();
    await tap(zh.review.finishCheck);
    expect(stored().blandStatus).toBe("passed");
    expect(relay.to("/script")).toHaveLength(1);
    expect(generationsUsed()).toBe(1);
});

test("retrying a failed second check does not rewrite a second time", async () => {
    relay.plan("/bland", undefined, fail, fail);
    await write([3, 8]);
    await waitASecond();
    expect(storedBodies()).toEqual(DRAFT);

    await tap(zh.common.retry);
    expect(stored()).toMatchObject({ blandStatus: "rewritten", attempts: 2 });
    expect(storedBodies()).toEqual(REWRITE);
    expect(relay.to("/script")).toHaveLength(2);
});

test("a late rewrite does not overwrite what the host typed meanwhile", async () => {
    relay.hold("/script", 1);
    await write([3, 8]);
    await type(zh.script.body(2), "我自己改好了。");
    await meanwhile(() => relay.last("/script").answer());
    expect(storedBodies()).toEqual([DRAFT[0], "我自己改好了。", DRAFT[2]]);
    expect(screen.getByText(zh.verdicts.stale)).toBeOnTheScreen();
});

test("finishing a check never rewrites a section that the host has edited", async () => {
    relay.plan("/bland", fail, fail);
    await write([3]);
    await waitASecond();
    await type(zh.script.body(2), "我親手寫的。");
    await tap(zh.common.retry);
    expect(storedBodies()[1]).toBe("我親手寫的。");
    expect(stored()).toMatchObject({ blandStatus: "failed", attempts: 1 });
});
