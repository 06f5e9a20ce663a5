import { setStringAsync } from "expo-clipboard";
import { screen } from "expo-router/testing-library";
import { disk } from "../mocks/disk";
import { relay } from "../mocks/relay";
import { meanwhile, openApp, tap, type, waitASecond, zh } from "../support/app";
import { BACKGROUND, generationsUsed, scriptOf, seedEpisode } from "../support/seeds";

const openScript = async (groups) => {
    seedEpisode({ script: scriptOf(), ...groups });
    await openApp("/script?id=e1");
};

test("show notes come from the script as it stands, and can be edited and copied", async () => {
    await openScript();
    await type(zh.script.body(3), "最新的結尾。");
    await tap(zh.showNotes.generate);
    const { script, background } = relay.last("/shownotes").body;
    expect(script.sections[2].body).toBe("最新的結尾。");
    const { audience, hostPersona, avoid } = BACKGROUND;
    expect(background).toEqual({ audience, hostPersona, avoid });
    expect(screen.getByDisplayValue("「我在最低點全賣了」的節目筆記")).toBeOnTheScreen();

    await type(zh.groups.showNotes, "我的筆記");
    await tap(zh.common.copy);
    await waitASecond();
    expect(setStringAsync).toHaveBeenLastCalledWith("我的筆記");
    expect(disk.record("showNotes/e1").body).toBe("我的筆記");
});

test("they stream in, end in the show's footer, and say which lines were held back", async () => {
    const footer = "IG：@me\r\nhttps://example.com/抖內";
    const held = { line: "來源：https://example.org", reason: "講稿裡沒有這個網址。" };
    relay.hold("/shownotes");
    await openScript({ background: { ...BACKGROUND, footer } });
    await tap(zh.showNotes.generate);
    await meanwhile(() =>
        relay.last("/shownotes").line({ type: "text", index: 0, text: "這集聊" }),
    );
    expect(screen.getByText("這集聊")).toBeOnTheScreen();

    await meanwhile(() =>
        relay.last("/shownotes").answer({ body: "這集聊房租。", heldBack: [held] }),
    );
    expect(screen.getByText(held.line)).toBeOnTheScreen();
    expect(screen.getByText(held.reason)).toBeOnTheScreen();
    await tap(zh.common.copy);
    expect(setStringAsync).toHaveBeenLastCalledWith(`這集聊房租。\n\n${footer}`);
});

test("the Script screen opens notes that exist, and replaces nothing", async () => {
    await openScript({ showNotes: { body: "寫好的筆記", updatedAt: "2026-03-14T12:00:00.000Z" } });
    await tap(zh.work.open(zh.groups.showNotes));
    expect(screen.getByLabelText(zh.groups.showNotes)).toHaveDisplayValue("寫好的筆記");
    expect([relay.to("/shownotes"), generationsUsed()]).toEqual([[], 0]);
});
