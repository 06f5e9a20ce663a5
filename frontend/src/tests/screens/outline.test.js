import { fireEvent, screen } from "expo-router/testing-library";
import { disk } from "../mocks/disk";
import { relay } from "../mocks/relay";
import {
    button,
    choose,
    meanwhile,
    openApp,
    press,
    restoreVersion,
    settle,
    tap,
    tapInDialog,
    type,
    waitASecond,
    zh,
} from "../support/app";
import { generationsUsed, OUTLINE, seedEpisode } from "../support/seeds";

const FAILED = "產生失敗,請再試一次";
const stored = () => disk.record("outline/e1");

const openOutline = async (outline) => {
    seedEpisode(outline && { outline });
    await openApp("/outline?id=e1");
};

test("acceptance 3: an outline opens with its approach and reason, then the three lines", async () => {
    seedEpisode();
    await openApp("/background?id=e1");
    await tap(zh.outline.generate);

    const lines = screen.getAllByText(
        /^這一集走.+理由。$|^講給誰聽$|^聽完帶走什麼$|^這一集的主張$|^段落$/,
    );
    ["這一集走深度：選depth的理由。", "講給誰聽", "聽完帶走什麼", "這一集的主張", "段落"].forEach(
        (text, index) => expect(lines[index]).toHaveTextContent(text),
    );
    expect(screen.getByLabelText(zh.outline.forWhom)).toHaveDisplayValue("新手投資人");
    expect(screen.getByLabelText(zh.outline.takeaway)).toHaveDisplayValue("算出預備金");
    expect(screen.getByLabelText(zh.outline.claim)).toHaveDisplayValue("先留錢再投資");
    expect(disk.record("episode/e1").stage).toBe("outlined");
    expect(generationsUsed()).toBe(1);
});

test("acceptance 4: switching to Breadth regenerates with the host's mode, which is kept", async () => {
    await openOutline(OUTLINE);
    await choose(zh.modes.breadth);
    expect(screen.getByText(zh.generation.switchTitle)).toBeOnTheScreen();
    await tapInDialog(zh.generation.regenerate);
    expect(stored()).toMatchObject({ mode: "breadth", modeSource: "user" });

    await tap(zh.outline.regenerate);
    expect(relay.to("/outline").map(({ body }) => body.mode)).toEqual(["breadth", "breadth"]);
});

test("declining the switch puts the toggle back", async () => {
    await openOutline(OUTLINE);
    await choose(zh.modes.breadth);
    await tapInDialog(zh.common.cancel);
    expect(screen.getByRole("radio", { name: zh.modes.depth })).toBeChecked();
    expect(relay.to("/outline")).toEqual([]);
});

test("the script is written from the outline as the host left it", async () => {
    await openOutline(OUTLINE);
    await type(zh.outline.claim, "我的主張");
    await tap(zh.outline.addSection);
    await tap(zh.script.generate);
    expect(screen.getByText("大綱的「第 4 段標題」不能空白。")).toBeOnTheScreen();
    await tapInDialog(zh.common.ok);

    await type(zh.outline.heading(4), "新的一段");
    await tap(zh.list.moveUp(zh.outline.section(4)));
    await tap(zh.list.remove(zh.outline.section(1)));
    await tap(zh.script.generate);
    const { outline } = relay.last("/script").body;
    expect(outline.claim).toBe("我的主張");
    expect(outline.sections).toEqual([
        { heading: "真正怕的事", points: ["真正怕的事的重點"] },
        { heading: "新的一段", points: [] },
        { heading: "現在的規矩", points: ["現在的規矩的重點"] },
    ]);
    expect(stored().sections.map(({ order }) => order)).toEqual([0, 1, 2]);
});

test("regenerating over edits asks first, and the edited version can be restored free", async () => {
    await openOutline(OUTLINE);
    await type(zh.outline.claim, "我的主張");
    await tap(zh.outline.regenerate);
    expect(relay.to("/outline")).toEqual([]);
    await tapInDialog(zh.generation.regenerate);
    expect(screen.getByLabelText(zh.outline.claim)).toHaveDisplayValue("先留錢再投資");

    await restoreVersion();
    expect(screen.getByLabelText(zh.outline.claim)).toHaveDisplayValue("我的主張");
    expect(generationsUsed()).toBe(1);
});

test("a double tap starts one job, which goes on when the host changes screen", async () => {
    relay.hold("/outline");
    seedEpisode();
    await openApp();
    await tap(/^我在最低點/);
    const start = button(zh.outline.generate);
    await meanwhile(() => [start, start].forEach((target) => fireEvent.press(target)));
    await tap(zh.common.back);
    await tap(zh.common.back);
    expect(screen.getByText(zh.hub.working)).toBeOnTheScreen();

    await meanwhile(() => relay.last("/outline").answer());
    expect(screen.getByText(zh.stages.outlined)).toBeOnTheScreen();
    expect(relay.to("/outline")).toHaveLength(1);
    expect(generationsUsed()).toBe(1);
});

test("Cancel ends the call, keeps the old outline and counts nothing", async () => {
    relay.hold("/outline");
    await openOutline(OUTLINE);
    await tap(zh.outline.regenerate);
    await tap(zh.common.cancel);
    await waitASecond();
    expect(relay.to("/outline").map(({ isAborted }) => isAborted)).toEqual([true]);
    expect(stored().claim).toBe(OUTLINE.claim);
    expect(screen.queryByText(FAILED)).toBeNull();
    expect(generationsUsed()).toBe(0);
});

test.each([
    ["JSON of the wrong shape", (call) => call.json({ thinking: "…" }), "model_wrong_shape", 2],
    [
        "two sections",
        (call) => call.json({ ...OUTLINE, sections: OUTLINE.sections.slice(1) }),
        "model_wrong_shape",
        2,
    ],
    ["an empty reply", (call) => call.end(), "model_wrong_shape", 2],
    ["an unreachable relay", (call) => call.drop(), "unreachable", 2],
    ["a rate limit", (call) => call.refuse(429, "rate_limited"), "rate_limited", 2],
    ["an unknown code", (call) => call.refuse(502, "constructor"), "internal", 2],
    ["a refused request", (call) => call.refuse(400, "invalid_request"), "invalid_request", 1],
    ["too large a request", (call) => call.refuse(413, "too_large"), "too_large", 1],
])("%s fails with its cause and counts nothing", async (_name, respond, cause, tries) => {
    relay.plan("/outline", ...Array(tries).fill(respond));
    await openOutline();
    await tap(zh.outline.generate);
    await waitASecond();
    expect(relay.to("/outline")).toHaveLength(tries);
    expect(screen.getByText(FAILED)).toBeOnTheScreen();
    expect(screen.getByText(zh.causes[cause])).toBeOnTheScreen();
    expect(stored()).toBeUndefined();
    expect(generationsUsed()).toBe(0);

    await tap(zh.common.retry);
    expect(stored().claim).toBe("先留錢再投資");
});

test("one bad reply is retried without the host seeing it", async () => {
    relay.plan("/outline", (call) => call.refuse(502, "model_empty"));
    await openOutline();
    await tap(zh.outline.generate);
    await waitASecond();
    expect(screen.queryByText(FAILED)).toBeNull();
    expect(generationsUsed()).toBe(1);
});

test("after 90 seconds the call ends and goes straight to the retry button", async () => {
    relay.hold("/outline");
    await openOutline();
    await tap(zh.outline.generate);
    await settle(89_000);
    expect(screen.getByText("01:29")).toBeOnTheScreen();
    await settle(3000);
    expect(screen.getByText(zh.causes.timeout)).toBeOnTheScreen();
    expect(button(zh.common.retry)).toBeEnabled();
    expect(relay.to("/outline").map(({ isAborted }) => isAborted)).toEqual([true]);
    expect(generationsUsed()).toBe(0);
});

test("changes to a section with no pause between them all stay", async () => {
    await openOutline(OUTLINE);
    const count = OUTLINE.sections[0].points.length;
    await type(zh.outline.point(1, 1), "甲");
    await press(screen.getAllByRole("button", { name: zh.outline.addPoint })[0]);
    await type(zh.outline.point(1, count + 1), "乙");
    await type(zh.outline.point(1, 1), "甲甲");
    await waitASecond();
    const { points } = stored().sections[0];
    expect([points[0], points[count]]).toEqual(["甲甲", "乙"]);
});
