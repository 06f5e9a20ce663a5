import { screen } from "expo-router/testing-library";
import { disk } from "../mocks/disk";
import { draftBody, relay, rewrittenBody } from "../mocks/relay";
import { openApp, relaunch, tap, tapInDialog, type, waitASecond, zh } from "../support/app";
import { generationsUsed, OUTLINE, scriptOf, seedEpisode, storedBodies } from "../support/seeds";

const episodeKinds = () =>
    [...disk.rows.keys()]
        .map((key) => key.split("/"))
        .filter((parts) => parts.length === 3)
        .map(([, kind]) => kind)
        .sort();

/** Runs `act` again and again, killing the app before its first write, its second, and so on. */
const killAtEveryWrite = async ({ url, seed = () => {}, prepare, act, verify }) => {
    await openApp();
    for (let writes = 0; ; writes += 1) {
        disk.rows.clear();
        relay.reset();
        seed();
        await relaunch(url);
        await prepare?.();
        disk.writesLeft = writes;
        await act();
        await waitASecond();
        const wasKilled = disk.isDead;
        await relaunch();
        await verify();
        if (!wasKilled) return expect(writes).toBeGreaterThan(1);
    }
};

test("a kill while saving a new episode leaves it whole, or still in the form", () =>
    killAtEveryWrite({
        url: "/new-episode",
        prepare: async () => {
            await type(zh.groups.episode, "那碗滷肉飯");
            await type(zh.background.experience.label, "滷了23鍋");
            await waitASecond();
        },
        act: () => tap(zh.common.save),
        verify: async () => {
            const isSaved = screen.queryByText("那碗滷肉飯") !== null;
            expect(episodeKinds()).toEqual(isSaved ? ["background", "episode"] : []);
            await tap(zh.library.newEpisode);
            if (isSaved) {
                expect(screen.queryByText(zh.background.resumed)).toBeNull();
                await tap(zh.common.back);
                await tap(/^那碗滷肉飯/);
                await tap(/^背景/);
            }
            expect(screen.getByDisplayValue("滷了23鍋")).toBeOnTheScreen();
        },
    }));

test("a kill while saving an edit leaves the old text or the new", () =>
    killAtEveryWrite({
        url: "/script?id=e1",
        seed: () => seedEpisode({ script: scriptOf(["舊的。"]) }),
        act: () => type(zh.script.body(1), "新的。"),
        verify: () => {
            expect(screen.getByText(zh.stages.scripted)).toBeOnTheScreen();
            expect([["舊的。"], ["新的。"]]).toContainEqual(storedBodies());
        },
    }));

test("a kill while generating loses no script and counts nothing twice", () =>
    killAtEveryWrite({
        url: "/script?id=e1",
        seed: () => {
            seedEpisode({ outline: OUTLINE, script: scriptOf(["一。", "我的舊稿。", "三。"]) });
            relay.scores = [3, 8];
        },
        act: () => tap(zh.script.regenerateAll),
        verify: async () => {
            await tap(/^我在最低點/);
            await tap(/^講稿/);
            if (screen.queryByText(zh.review.finishCheck)) await tap(zh.review.finishCheck);
            await waitASecond();
            const script = disk.record("script/e1");
            const { heading } = OUTLINE.sections[1];
            expect(JSON.stringify(script)).toContain("我的舊稿。");
            expect(["我的舊稿。", draftBody(heading), rewrittenBody(heading)]).toContain(
                storedBodies()[1],
            );
            expect(generationsUsed()).toBeLessThanOrEqual(script.previous ? 1 : 0);
            expect(screen.getAllByText(zh.generation.left(5 - generationsUsed()))).not.toHaveLength(
                0,
            );
        },
    }));

test.each([
    ["an episode", "/episode?id=e1", zh.hub.delete],
    ["all data", "/settings", zh.settings.deleteAll],
])("a kill while deleting %s leaves the episode whole or gone", (_name, url, label) =>
    killAtEveryWrite({
        url,
        seed: () => seedEpisode({ outline: OUTLINE, script: scriptOf() }),
        prepare: () => tap(label),
        act: () => tapInDialog(zh.common.delete),
        verify: () =>
            expect(episodeKinds()).toEqual(
                screen.queryByText("還沒有集數")
                    ? []
                    : ["background", "episode", "outline", "script"],
            ),
    }),
);
