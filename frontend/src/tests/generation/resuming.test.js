import { screen } from "expo-router/testing-library";
import * as outlineRules from "../../rules/outline";
import { device } from "../mocks/audio/device";
import { bugs } from "../mocks/bugs";
import { disk } from "../mocks/disk";
import { draftBody, GENERIC, relay } from "../mocks/relay";
import {
    meanwhile,
    openApp,
    relaunch,
    setAppState,
    settle,
    tap,
    type,
    waitASecond,
    zh,
} from "../support/app";
import { generationsUsed, OUTLINE, seedEpisode, storedBodies } from "../support/seeds";

const HEADINGS = OUTLINE.sections.map(({ heading }) => heading);
const PAID_FOR = ["已經寫好的第一段。", "已經寫好的第二段。"];
const writtenIn = ({ body }) => (body.written ?? []).map((section) => section.body);

const write = async () => {
    seedEpisode({ outline: OUTLINE });
    await openApp("/script?id=e1");
    await tap(zh.script.generate);
};

/** Streams that section to its end and some of the next, and leaves the request open. */
const writing = (index) => (call) => {
    call.section(index, PAID_FOR[index]);
    call.line({ type: "text", index: index + 1, text: "寫到一半" });
};

const dropLast = async (path) => {
    await waitASecond();
    await meanwhile(() => relay.last(path).drop());
    await waitASecond();
};

afterEach(() => jest.restoreAllMocks());

test("the retry and Try again each go on from the last whole section", async () => {
    relay.plan("/script", writing(0), writing(1));
    await write();
    await dropLast("/script");
    expect(screen.getByText(PAID_FOR[0])).toBeOnTheScreen();
    await dropLast("/script");
    expect(generationsUsed()).toBe(0);

    await tap(zh.common.retry);
    expect(relay.to("/script").map(writtenIn)).toEqual([[], [PAID_FOR[0]], PAID_FOR]);
    expect(storedBodies()).toEqual([...PAID_FOR, draftBody(HEADINGS[2])]);
    expect(disk.record("partialScript/e1")).toBeUndefined();
    expect(generationsUsed()).toBe(1);
});

describe("after a kill in mid-script", () => {
    beforeEach(async () => {
        relay.plan("/script", writing(0));
        await write();
        await waitASecond();
        await relaunch("/script?id=e1");
    });

    test("the app says so, sends nothing unasked, and goes on from what was stored", async () => {
        expect(screen.getByText(zh.causes.interrupted)).toBeOnTheScreen();
        expect(relay.to("/script")).toHaveLength(1);
        await tap(zh.common.retry);
        expect(storedBodies()[0]).toBe(PAID_FOR[0]);
        expect(generationsUsed()).toBe(1);
    });

    test("a closed notice stays closed, and other material means a fresh start", async () => {
        await tap(zh.common.close);
        await waitASecond();
        await relaunch("/background?id=e1");
        await type(zh.background.avoid.label, "不要提公司");
        await waitASecond();
        await relaunch("/script?id=e1");
        await tap(zh.script.generate);
        expect(writtenIn(relay.last("/script"))).toEqual([]);
    });
});

test("requests dropped in the background go on when the host returns, at no cost", async () => {
    relay.plan("/script", writing(0), writing(1), (call) => call.refuse(502, "model_empty"));
    await write();
    for (const requests of [1, 2]) {
        await setAppState("background");
        await dropLast("/script");
        await settle(600_000);
        expect(relay.to("/script")).toHaveLength(requests);
        await setAppState("active");
        await waitASecond();
    }
    await waitASecond();
    expect(screen.queryByText(zh.generation.failed)).toBeNull();
    expect(storedBodies().slice(0, 2)).toEqual(PAID_FOR);
    expect(generationsUsed()).toBe(1);
});

test("a request that went silent in the background is made again too", async () => {
    relay.plan("/script", writing(0));
    await write();
    await setAppState("background");
    await setAppState("active");
    await settle(92_000);
    expect(storedBodies()[0]).toBe(PAID_FOR[0]);
});

test.each([
    ["its end", () => meanwhile(() => relay.last("/script").answer())],
    ["Cancel", () => tap(zh.common.cancel)],
    ["a failure", () => meanwhile(() => relay.last("/script").refuse(413, "too_large"))],
])("the screen stays on while generating, until %s", async (_name, end) => {
    relay.hold("/script");
    await write();
    expect(device.awakeTags.size).toBe(1);
    await end();
    expect(device.awakeTags.size).toBe(0);
});

test("the 90 seconds are time without progress", async () => {
    relay.hold("/script");
    await write();
    for (let minute = 0; minute < 4; minute += 1) {
        await settle(80_000);
        await meanwhile(() => relay.last("/script").line({ type: "progress" }));
    }
    await settle(89_000);
    expect(relay.last("/script").isAborted).toBe(false);
    await settle(2000);
    expect(screen.getByText(zh.causes.timeout)).toBeOnTheScreen();
});

test("a busy relay is left alone for as long as it asks", async () => {
    relay.plan("/script", (call) =>
        Object.assign(call, { retryAfter: 8 }).refuse(503, "model_busy"),
    );
    await write();
    await settle(7900);
    expect(screen.getByText(zh.generation.waiting)).toBeOnTheScreen();
    expect(relay.to("/script")).toHaveLength(1);
    await settle(200);
    expect(generationsUsed()).toBe(1);
});

test("a verdict shows and counts before its line edits, and stands if they break off", async () => {
    const edit = {
        sectionIndex: 0,
        quote: GENERIC,
        reason: "多餘。",
        question: "",
        replacement: "",
    };
    const verdict = (passages) => ({ type: "verdict", check: { score: 8, passages, notes: [] } });
    relay.plan("/bland", (call) => call.line(verdict([])));
    await write();
    expect(screen.getByText(zh.verdicts.passed)).toBeOnTheScreen();
    expect(generationsUsed()).toBe(1);

    await meanwhile(() => relay.last("/bland").line(verdict([edit])));
    await dropLast("/bland");
    expect(relay.to("/bland")).toHaveLength(1);
    expect(screen.queryByText(zh.generation.failed)).toBeNull();
    expect(disk.record("script/e1").sections[0].passages).toMatchObject([{ state: "open" }]);
    expect(generationsUsed()).toBe(1);
});

test.each([200, 302, 511])(
    "a Wi-Fi sign-in page (%i) is not blamed on the model",
    async (status) => {
        const page = (call) =>
            Object.assign(call, { contentType: "text/html", responseText: "<h1>登入</h1>" }).end(
                status,
            );
        relay.plan("/script", page, page);
        await write();
        await waitASecond();
        expect(screen.getByText(zh.causes.sign_in_page)).toBeOnTheScreen();
    },
);

test("a mistake in the app is reported as one, and is not retried as the relay's", async () => {
    const mistake = new TypeError("undefined is not a function");
    jest.spyOn(outlineRules, "outlineFromReply").mockImplementation(() => {
        throw mistake;
    });
    seedEpisode();
    await openApp("/outline?id=e1");
    await tap(zh.outline.generate);
    await waitASecond();
    expect(bugs.splice(0)).toEqual([mistake]);
    expect(screen.getByText(zh.causes.bug)).toBeOnTheScreen();
    expect(relay.to("/outline")).toHaveLength(1);
    expect(generationsUsed()).toBe(0);
});
