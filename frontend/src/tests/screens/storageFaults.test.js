import { screen } from "expo-router/testing-library";
import * as sectionHeader from "../../components/script/SectionHeader";
import formatOne from "../fixtures/format1.json";
import { asyncStorage, disk } from "../mocks/disk";
import { relay } from "../mocks/relay";
import {
    button,
    choose,
    openApp,
    relaunch,
    settle,
    tap,
    tapInDialog,
    type,
    waitASecond,
    zh,
} from "../support/app";
import { generationsUsed, OUTLINE, scriptOf, seedEpisode, storedBodies } from "../support/seeds";

afterEach(() => jest.restoreAllMocks());

describe("a full store", () => {
    test("shows the failed save, keeps the text, and saves it once there is room", async () => {
        seedEpisode({ script: scriptOf(["舊的。"]) });
        await openApp("/script?id=e1");
        disk.refuses = () => true;
        await type(zh.script.body(1), "存不進去的。");
        await waitASecond();
        expect(screen.getByText(zh.storage.saveFailed)).toBeOnTheScreen();
        expect(screen.getByDisplayValue("存不進去的。")).toBeOnTheScreen();
        expect(storedBodies()).toEqual(["舊的。"]);

        disk.refuses = () => false;
        await settle(5000);
        expect(screen.queryByText(zh.storage.saveFailed)).toBeNull();
        expect(storedBodies()).toEqual(["存不進去的。"]);
    });

    test("keeps a new episode in its form rather than half saved", async () => {
        await openApp("/new-episode");
        await type(zh.groups.episode, "還沒存的");
        disk.refuses = (key) => key.includes("/episode/");
        await tap(zh.common.save);
        await tapInDialog(zh.common.ok);
        expect(screen).toHavePathname("/new-episode");

        disk.refuses = () => false;
        await tap(zh.common.save);
        await relaunch();
        expect(screen.getAllByText("還沒存的")).toHaveLength(1);
    });

    test("still lets an episode be deleted", async () => {
        seedEpisode({ script: scriptOf() });
        await openApp("/episode?id=e1");
        disk.refuses = () => true;
        await tap(zh.hub.delete);
        await tapInDialog(zh.common.delete);
        expect([...disk.rows.keys()]).toEqual(["youliao/quota"]);
    });

    test("that loses a verdict does not count its generation again", async () => {
        seedEpisode({ outline: OUTLINE });
        relay.plan("/bland", (call) => {
            disk.refuses = (key) => key.includes("/script/");
            setTimeout(() => call.answer(), 100);
        });
        await openApp("/script?id=e1");
        await tap(zh.script.generate);
        await waitASecond();
        expect(generationsUsed()).toBe(1);
        await relaunch("/script?id=e1");
        await tap(zh.review.finishCheck);
        expect(screen.getByText(zh.verdicts.passed)).toBeOnTheScreen();
        expect(generationsUsed()).toBe(1);
    });
});

describe("an unreadable record", () => {
    test.each([
        ["cut short", '{"format":1,"data":{"sect'],
        ["of the wrong shape", '{"format":1,"data":{"sections":7}}'],
        ["from a later format", JSON.stringify({ format: 3, data: scriptOf() })],
    ])("%s hides no other and is not overwritten until discarded", async (_name, raw) => {
        seedEpisode({ outline: OUTLINE });
        disk.rows.set("youliao/script/e1", raw);
        await openApp("/episode?id=e1");
        expect(button(`講稿，${zh.hub.unreadable}`)).toBeOnTheScreen();
        await tap(/^大綱/);
        await tap(zh.work.open(zh.groups.script));
        await waitASecond();
        expect(disk.rows.get("youliao/script/e1")).toBe(raw);

        await tap(zh.storage.discard);
        await tapInDialog(zh.storage.discardConfirm);
        expect(button(zh.script.generate)).toBeEnabled();
    });

    test("at an episode's head leaves its script reachable", async () => {
        seedEpisode({ script: scriptOf(["還在。"]) });
        seedEpisode({ id: "e2", title: "另一集" });
        disk.rows.set("youliao/episode/e1", "\u0000");
        await openApp();
        expect(screen.getByText("另一集")).toBeOnTheScreen();
        await tap(new RegExp(`^${zh.library.unreadable}`));
        await tap(/^講稿/);
        await type(zh.script.body(1), "還能改。");
        await waitASecond();
        expect(storedBodies()).toEqual(["還能改。"]);
        expect(disk.rows.get("youliao/episode/e1")).toBe("\u0000");
    });

    test("of settings is set aside before new settings are saved", async () => {
        disk.rows.set("youliao/settings", "{oops");
        await openApp("/settings");
        await choose("English");
        expect(disk.rows.get("youliao/settings.unreadable")).toBe("{oops");
        expect(disk.record("settings").uiLanguage).toBe("en");
    });
});

test("storage that can't be read at launch offers a retry, not an empty library", async () => {
    seedEpisode({ title: "還在" });
    jest.spyOn(asyncStorage, "getAllKeys").mockRejectedValueOnce(new Error("locked"));
    await openApp();
    expect(screen.getByText(zh.launchFailed.title)).toBeOnTheScreen();
    await tap(zh.common.retry);
    expect(screen.getByText("還在")).toBeOnTheScreen();
});

test("a render error shows a way back to the Library", async () => {
    seedEpisode({ title: "還在", script: scriptOf() });
    jest.spyOn(console, "error").mockImplementation(() => {});
    jest.spyOn(sectionHeader, "default").mockImplementation(() => {
        throw new Error("A bug");
    });
    await openApp();
    await tap(/^還在/);
    await tap(/^講稿/);
    expect(screen.getByText(zh.crash.title)).toBeOnTheScreen();
    await tap(zh.common.toLibrary);
    expect(button(zh.library.newEpisode)).toBeOnTheScreen();
});

// The fixture is what format 1 wrote. Never edit it: every later release has to open it as it is.
test("data stored in format 1 opens whole", async () => {
    jest.setSystemTime(new Date(2026, 2, 20));
    Object.entries(formatOne).forEach(([key, value]) => disk.rows.set(key, JSON.stringify(value)));
    const expectValue = (value) => expect(screen.getByDisplayValue(value)).toBeOnTheScreen();
    const visit = async (name, verify) => {
        await tap(name);
        await verify();
        await tap(zh.common.back);
    };
    await openApp();
    await visit(zh.library.newEpisode, () => expectValue("還沒存的下一集"));
    await tap(/^那碗滷肉飯，已錄音/);
    await visit("背景，已填 6 / 6 項", () => expectValue("阿母走了以後，我滷了23鍋。"));
    await visit("大綱，深度 · 3 段", () => expectValue("那張單子不是食譜"));
    await visit(/^節目筆記/, () => expectValue("一鍋滷肉，和一塊沒寫上去的豬皮。"));
    await visit("錄音，2 個錄音 · 10:15", () =>
        expect(screen.getByText(/第二次/)).toBeOnTheScreen(),
    );

    await tap(`講稿，3 段 · ${zh.verdicts.stale}`);
    expect(screen.getAllByText(zh.generation.left(2))).not.toHaveLength(0);
    expect(screen.getByText(zh.review.itemsLeft(2))).toBeOnTheScreen();
    await tap(zh.verdicts.stale);
    expectValue("他添了第二碗");
    await tap(zh.work.restore);
    expectValue("第一版的開頭。");
    expect([...disk.rows.keys()].filter((key) => key.endsWith(".unreadable"))).toEqual([]);
});
