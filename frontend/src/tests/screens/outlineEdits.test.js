import { screen } from "expo-router/testing-library";
import { disk } from "../mocks/disk";
import { relay } from "../mocks/relay";
import {
    choose,
    meanwhile,
    openApp,
    relaunch,
    restoreVersion,
    tap,
    tapInDialog,
    type,
    waitASecond,
    zh,
} from "../support/app";
import { generationsUsed, OUTLINE, scriptOf, seedEpisode } from "../support/seeds";

const { outline: text } = zh;
const stored = () => disk.record("outline/e1");
const claim = () => screen.getByLabelText(text.claim);

const openOutline = async (groups) => {
    seedEpisode({ outline: OUTLINE, ...groups });
    await openApp("/outline?id=e1");
};

const withPoints = (points) => ({
    outline: { ...OUTLINE, sections: OUTLINE.sections.map((section) => ({ ...section, points })) },
});

const switchTo = async (mode) => {
    await choose(zh.modes[mode]);
    await tapInDialog(zh.generation.regenerate);
};

test.each([
    [
        "regenerating twice",
        0,
        async () => {
            await tap(text.regenerate);
            await tapInDialog(zh.generation.regenerate);
            await tap(text.regenerate);
        },
    ],
    [
        "switching to breadth and back",
        1,
        async () => {
            await switchTo("breadth");
            await switchTo("depth");
        },
    ],
])(
    "an edited claim can be restored after %s, and a restart",
    async (_name, position, replaceTwice) => {
        await openOutline();
        await type(text.claim, "我的主張");
        await replaceTwice();
        await relaunch("/outline?id=e1");
        await restoreVersion(position);
        expect(claim()).toHaveDisplayValue("我的主張");
        expect(generationsUsed()).toBe(2);
    },
);

test("after an edit during a switch, the new outline is on screen and is what gets written", async () => {
    relay.hold("/outline");
    await openOutline();
    await switchTo("breadth");
    await type(text.claim, "切換時改的");
    await meanwhile(() => relay.last("/outline").answer());
    expect(claim()).toHaveDisplayValue("先留錢再投資");
    expect(stored().history[0]).toMatchObject({ isEdited: true, content: { claim: "切換時改的" } });

    await tap(zh.script.generate);
    expect(relay.last("/script").body.outline.mode).toBe("breadth");
});

test.each([
    [
        "a failed switch",
        async () => {
            relay.plan("/outline", (call) => call.refuse(400, "invalid_request"));
            await switchTo("breadth");
            await tap(zh.common.close);
        },
    ],
    [
        "restoring the outline from before a switch",
        async () => {
            await switchTo("breadth");
            await restoreVersion();
        },
    ],
])("the chosen approach outlives %s, and the screen says so", async (_name, steps) => {
    await openOutline();
    await steps();
    expect(screen.getByText(text.otherChosen("廣度", "深度"))).toBeOnTheScreen();
    await tap(text.regenerate);
    expect(stored()).toMatchObject({ mode: "breadth", modeSource: "user" });
    expect(screen.queryByText(/^你選了/)).toBeNull();
});

test("with a script there, the outline's button opens it and spends nothing", async () => {
    await openOutline({ script: scriptOf() });
    await tap(zh.work.open(zh.groups.script));
    expect(screen).toHavePathname("/script");
    expect(relay.to("/script")).toEqual([]);
});

test("a removed point and a removed section come back in their places", async () => {
    const { outline } = withPoints(["一", "二"]);
    const fourth = { id: "o3", order: 3, heading: "第四", minutes: 2, points: [] };
    const sections = [...outline.sections, fourth];
    await openOutline({ outline: { ...outline, sections } });
    await tap(zh.list.remove(text.point(2, 1)));
    await tap(zh.list.remove(text.section(2)));
    await waitASecond();
    expect(stored().sections).toHaveLength(3);

    await tap(zh.list.undo);
    await tap(zh.list.undo);
    await waitASecond();
    expect(stored().sections).toEqual(sections);
    expect(screen.getByLabelText(text.point(2, 1))).toHaveDisplayValue("一");
});

test("what was removed from one outline is not offered back into the next", async () => {
    await openOutline();
    await tap(zh.list.remove(text.point(1, 1)));
    await switchTo("breadth");
    expect(screen.queryByRole("button", { name: zh.list.undo })).toBeNull();
});

test("a point that is removed straight after typing takes its input with it", async () => {
    await openOutline(withPoints(["", ""]));
    const [typedIn, neighbour] = [1, 2].map((at) => screen.getByLabelText(text.point(1, at)));
    await type(text.point(1, 1), "剛打的字");
    await tap(zh.list.remove(text.point(1, 1)));
    expect(typedIn).not.toBeOnTheScreen();
    expect(neighbour).toBeOnTheScreen();
    await waitASecond();
    expect(stored().sections[0].points).toEqual([""]);
});
