import { fireEvent, screen } from "expo-router/testing-library";
import { disk } from "../mocks/disk";
import { relay } from "../mocks/relay";
import {
    button,
    meanwhile,
    openApp,
    relaunch,
    tap,
    tapInDialog,
    type,
    waitASecond,
    zh,
} from "../support/app";
import { OUTLINE, scriptOf, seedEpisode } from "../support/seeds";

const episodeKeys = () => [...disk.rows.keys()].filter((key) => key.endsWith("/e1"));

test("acceptance 1: a fresh install shows the empty library and no sign-up", async () => {
    await openApp();
    expect(screen.getByText("還沒有集數")).toBeOnTheScreen();
    const labels = screen.getAllByRole("button").map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual([zh.profile.title, zh.settings.title, zh.library.newEpisode]);
});

test("acceptance 2: an episode saved with only a title is listed as a draft", async () => {
    await openApp();
    await tap(zh.library.newEpisode);
    await type(zh.groups.episode, "那碗滷肉飯");
    await tap(zh.common.save);
    expect(screen).toHavePathname("/episode");

    await tap(zh.common.back);
    expect(button(/^那碗滷肉飯/)).toHaveTextContent(/草稿/);
    await relaunch();
    expect(button(/^那碗滷肉飯/)).toHaveTextContent(/草稿/);
});

test("episodes are listed newest edit first, and an edit moves one to the top", async () => {
    seedEpisode({ title: "舊的", updatedAt: "2026-01-01T00:00:00.000Z", script: scriptOf() });
    seedEpisode({ id: "e2", title: "新的", outline: OUTLINE });
    const order = () => screen.getAllByText(/^[新舊]的$|^已有/).map(({ props }) => props.children);
    await openApp();
    expect(order()).toEqual(["新的", "已有大綱", "舊的", "已有講稿"]);

    await tap(/^舊的/);
    await tap(/^講稿/);
    await type(zh.script.body(1), "改了一句。");
    await tap(zh.common.back);
    await tap(zh.common.back);
    expect(order()).toEqual(["舊的", "已有講稿", "新的", "已有大綱"]);
});

test("a library of 500 reads only heads, and draws only the first rows", async () => {
    for (let n = 0; n < 500; n += 1)
        seedEpisode({ id: `n${n}`, outline: OUTLINE, script: scriptOf() });
    await openApp();
    expect(disk.reads.filter((key) => /\/n\d+$/.test(key) && !key.includes("/episode/"))).toEqual(
        [],
    );
    expect(screen.getAllByText(zh.stages.scripted).length).toBeLessThan(20);
});

test("deleting asks first, and a screen reader can reach it", async () => {
    seedEpisode({ title: "要刪的", outline: OUTLINE, script: scriptOf() });
    await openApp();
    const askByScreenReader = () =>
        meanwhile(() => {
            fireEvent(button(/^要刪的/), "accessibilityAction", {
                nativeEvent: { actionName: "delete" },
            });
        });

    await askByScreenReader();
    await tapInDialog(zh.common.cancel);
    expect(episodeKeys()).toHaveLength(4);

    await askByScreenReader();
    await tapInDialog(zh.common.delete);
    expect(screen.getByText("還沒有集數")).toBeOnTheScreen();
    expect(episodeKeys()).toEqual([]);
});

test("a reply that comes after its episode was deleted does not revive it", async () => {
    seedEpisode({ outline: OUTLINE });
    relay.hold("/bland");
    await openApp();
    await tap(/^我在最低點/);
    await tap(zh.script.generate);
    await tap(zh.common.back);
    await tap(zh.hub.delete);
    await tapInDialog(zh.common.delete);
    expect(relay.last("/bland").isAborted).toBe(true);

    await meanwhile(() => relay.last("/bland").answer());
    await waitASecond();
    expect(screen.getByText("還沒有集數")).toBeOnTheScreen();
    expect(episodeKeys()).toEqual([]);
    expect(disk.record("quota").generationsUsed).toBe(0);
});

test("deleting the script, then the outline, moves the stage back", async () => {
    seedEpisode({ outline: OUTLINE, script: scriptOf() });
    await openApp("/episode?id=e1");
    for (const [name, stage] of [
        ["講稿", "outlined"],
        ["大綱", "draft"],
    ]) {
        await tap(new RegExp(`^${name}`));
        await tap(zh.work.delete(name));
        await tapInDialog(zh.common.delete);
        await tap(zh.common.back);
        expect(screen.getByText(zh.stages[stage])).toBeOnTheScreen();
    }
    await relaunch();
    expect(screen.getByText(zh.stages.draft)).toBeOnTheScreen();
});

test("a link to an episode that is gone leads back to the Library", async () => {
    await openApp("/script?id=gone");
    await tap(zh.common.toLibrary);
    expect(screen.getByText("還沒有集數")).toBeOnTheScreen();
});
