import { fireEvent, screen } from "expo-router/testing-library";
import { TextInput } from "react-native";
import { disk } from "../mocks/disk";
import { relay } from "../mocks/relay";
import {
    button,
    choose,
    meanwhile,
    openApp,
    relaunch,
    tap,
    tapInDialog,
    type,
    waitASecond,
    zh,
} from "../support/app";
import { BACKGROUND, OUTLINE, seedEpisode } from "../support/seeds";

const { mustCover, experience } = zh.background;
const heads = () => [...disk.rows.keys()].filter((key) => key.includes("/episode/"));

test("a blank title is refused beside its field, and what was typed stays", async () => {
    await openApp("/new-episode");
    await type(zh.groups.episode, " \u3000");
    await type(experience.label, "滷了23鍋");
    await tap(zh.common.save);
    expect(screen.getByText(zh.background.titleRequired)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("滷了23鍋")).toBeOnTheScreen();
    expect(heads()).toEqual([]);
});

test("every field reaches the relay as typed, and no id does", async () => {
    const typed = {
        audience: "ㄊㄞˊㄨㄢ的上班族",
        stance: "先留錢",
        experience: "21:03 阿明\r\n賠了８７０００😭\r\n21:04 我\r\n[貼圖]",
        avoid: "明牌",
        hostPersona: "愛自嘲",
    };
    await openApp("/new-episode");
    await type(zh.groups.episode, "全賣了");
    for (const [name, text] of Object.entries(typed)) await type(zh.background[name].label, text);
    await tap(mustCover.add);
    await type(mustCover.item(1), "預備金");
    await choose(zh.background.minutes(20));
    await choose(zh.modes.breadth);
    await tap(zh.outline.generate);

    expect(screen).toHavePathname("/outline");
    const unused = { notes: [], answers: [], opening: "", sponsor: "", signOff: "" };
    expect(relay.last("/outline").body).toEqual({
        title: "全賣了",
        background: { ...typed, ...unused, mustCover: ["預備金"], targetMinutes: 20 },
        mode: "breadth",
    });
    expect(Object.keys(relay.last("/outline").headers).sort()).toEqual(["Accept", "Content-Type"]);
    expect(screen.getByText(zh.outline.modeSources.user)).toBeOnTheScreen();
});

test("a form left unsaved is there on coming back, even after a force-quit", async () => {
    await openApp();
    await tap(zh.library.newEpisode);
    await type(experience.label, "還沒想到標題");
    await tap(zh.common.back);
    await relaunch();
    await tap(zh.library.newEpisode);
    expect(screen.getByDisplayValue("還沒想到標題")).toBeOnTheScreen();

    await tap(zh.background.clear);
    await tapInDialog(zh.background.clearQuestion.confirmLabel);
    await waitASecond();
    expect(screen.queryByDisplayValue("還沒想到標題")).toBeNull();
    expect(disk.record("newEpisode")).toBeUndefined();
});

test("a double tap on Save makes one episode", async () => {
    await openApp("/new-episode");
    await type(zh.groups.episode, "只要一集");
    const save = button(zh.common.save);
    await meanwhile(() => [save, save].forEach((target) => fireEvent.press(target)));
    expect(heads()).toHaveLength(1);
});

test("text over a limit is saved whole, and only generating waits for it", async () => {
    const long = "😭".repeat(2003);
    seedEpisode();
    await openApp("/background?id=e1");
    await type(experience.label, long);
    await waitASecond();
    expect(screen.getByText("2,003 / 2,000")).toBeOnTheScreen();
    expect(screen.getByText(zh.common.overLimit(3))).toBeOnTheScreen();
    expect(disk.record("background/e1").experience).toBe(long);

    await tap(zh.outline.generate);
    expect(screen.getByText(/^「親身經驗與素材」最多 2,000 字/)).toBeOnTheScreen();
    expect(relay.to("/outline")).toEqual([]);

    await tapInDialog("我自己刪");
    await type(experience.label, "😭".repeat(2000));
    await tap(zh.outline.generate);
    expect(relay.to("/outline")).toHaveLength(1);
});

test("must-cover points can be moved and removed, and stop at ten", async () => {
    const points = [..."一二三四五六七八九十"];
    seedEpisode({ background: { ...BACKGROUND, mustCover: points } });
    await openApp("/background?id=e1");
    expect(button(mustCover.full(10))).toBeDisabled();

    await tap(zh.list.moveDown(mustCover.item(1)));
    await tap(zh.list.remove(mustCover.item(3)));
    await waitASecond();
    expect(disk.record("background/e1").mustCover).toEqual([..."二一四五六七八九十"]);
    expect(screen.getByLabelText(mustCover.item(1))).toHaveDisplayValue("二");
    expect(button(mustCover.add)).toBeEnabled();
});

test("changes to several points with no pause between them all stay", async () => {
    seedEpisode({ background: { ...BACKGROUND, mustCover: ["一", "二"] } });
    await openApp("/background?id=e1");
    await type(mustCover.item(1), "甲");
    await type(mustCover.item(2), "乙");
    await tap(zh.list.moveDown(mustCover.item(1)));
    await waitASecond();
    expect(disk.record("background/e1").mustCover).toEqual(["乙", "甲"]);
    expect(screen.getByLabelText(mustCover.item(2))).toHaveDisplayValue("甲");
});

test("a saved episode keeps its title while the field is blank", async () => {
    seedEpisode({ title: "原本的標題" });
    await openApp("/background?id=e1");
    await type(zh.groups.episode, "原");
    await type(zh.groups.episode, "");
    await waitASecond();
    expect(disk.record("episode/e1").title).toBe("原本的標題");
});

test("a removed must-cover point comes back in its place", async () => {
    seedEpisode({ background: { ...BACKGROUND, mustCover: ["一", "二", "三"] } });
    await openApp("/background?id=e1");
    await type(mustCover.item(2), "二改");
    await tap(zh.list.remove(mustCover.item(2)));
    await tap(zh.list.remove(mustCover.item(1)));
    expect(screen.getByLabelText(mustCover.item(1))).toHaveDisplayValue("三");

    await tap(zh.list.undo);
    await tap(zh.list.undo);
    await waitASecond();
    expect(disk.record("background/e1").mustCover).toEqual(["一", "二改", "三"]);
    expect(screen.getByLabelText(mustCover.item(2))).toHaveDisplayValue("二改");
});

test("Save refuses a new episode's title of 120 characters, and keeps it in the field", async () => {
    await openApp("/new-episode");
    await type(zh.groups.episode, "長".repeat(120));
    await tap(zh.common.save);
    await waitASecond();
    expect(screen).toHavePathname("/new-episode");
    expect(screen.getByText(zh.background.titleTooLong(80))).toBeOnTheScreen();
    expect(disk.record("newEpisode").title).toHaveLength(120);
    expect(heads()).toEqual([]);

    await type(zh.groups.episode, ` ${"😭".repeat(80)} `);
    await tap(zh.common.save);
    expect(heads()).toHaveLength(1);
});

test("a saved episode does not take a title of 120 characters", async () => {
    seedEpisode({ title: "原本的標題" });
    await openApp("/background?id=e1");
    await type(zh.groups.episode, "長".repeat(120));
    await tap(zh.common.save);
    await waitASecond();
    expect(screen).toHavePathname("/background");
    expect(disk.record("episode/e1").title).toBe("原本的標題");
});

test("Back asks before it drops a title that is too long to save", async () => {
    const { confirmLabel, cancelLabel } = zh.background.dropTitleQuestion(80);
    seedEpisode({ title: "原本的標題" });
    await openApp("/episode?id=e1");
    await tap(new RegExp(`^${zh.groups.background}`));
    await type(zh.groups.episode, "長".repeat(120));
    await tap(zh.common.back);
    await tap(cancelLabel);
    expect(screen.getByLabelText(zh.groups.episode)).toHaveDisplayValue("長".repeat(120));

    await tap(zh.common.back);
    await tap(confirmLabel);
    expect(screen).toHavePathname("/episode");
});

test("the material comes first", async () => {
    await openApp("/new-episode");
    const inputs = screen.UNSAFE_getAllByType(TextInput).map(({ props }) => props["aria-label"]);
    expect(inputs.slice(0, 2)).toEqual([zh.groups.episode, experience.label]);
});

test("with an outline there, the form's button opens it and spends nothing", async () => {
    seedEpisode({ outline: OUTLINE });
    await openApp("/background?id=e1");
    await tap(zh.work.open(zh.groups.outline));
    expect(screen.getByLabelText(zh.outline.claim)).toHaveDisplayValue(OUTLINE.claim);
    expect(relay.to("/outline")).toEqual([]);
});

test("Save returns to the hub with the changes showing", async () => {
    seedEpisode();
    await openApp("/episode?id=e1");
    await tap(/^背景/);
    await type(zh.groups.episode, "新標題");
    await type(experience.label, "");
    await tap(zh.common.save);
    expect(screen).toHavePathname("/episode");
    expect(screen.getByText("新標題")).toBeOnTheScreen();
    expect(screen.getByText(zh.hub.fields(5, 6))).toBeOnTheScreen();
    expect(disk.record("background/e1").experience).toBe("");
});
