import { LIMITS } from "@youliao/contract";
import { screen } from "expo-router/testing-library";
import { disk } from "../mocks/disk";
import { relay } from "../mocks/relay";
import {
    openApp,
    regenerateSection,
    relaunch,
    tap,
    tapInDialog,
    type,
    waitASecond,
    zh,
} from "../support/app";
import {
    generationsUsed,
    OUTLINE,
    scriptOf,
    seedEpisode,
    seedQuota,
    storedBodies,
} from "../support/seeds";

const PASTED = "【開場】\r\n我在廁所賣光了😭\r\n\r\n【後來】\r\n这件事很重要。";
const BODIES = ["我在廁所賣光了😭", "这件事很重要。"];

const paste = async (text = PASTED) => {
    await type(zh.paste.label, text);
    await tap(zh.paste.adopt);
};

const openPasted = async () => {
    seedEpisode();
    await openApp("/episode?id=e1");
    await tap(zh.paste.open);
    await paste();
};

const inMenu = async (position, choice) => {
    await tap(zh.script.menu(zh.outline.section(position)));
    await tap(choice);
};

const saved = async () => {
    await waitASecond();
    return disk.record("script/e1").sections.map(({ heading, body }) => heading + body);
};

test("a script pasted from the hub needs no outline, allowance or request", async () => {
    seedQuota(5);
    await openPasted();
    expect(screen).toHavePathname("/script");
    expect(await saved()).toEqual([`【開場】${BODIES[0]}`, `【後來】${BODIES[1]}`]);
    expect(screen.getByText(zh.verdicts.unchecked)).toBeOnTheScreen();
    expect(disk.record("pastedScript/e1")).toBeFalsy();
    expect(relay.to("/bland")).toEqual([]);
});

test("its check takes it as true, is free, and rewrites nothing even when it fails", async () => {
    await openPasted();
    relay.scores = [3];
    await tap(zh.review.check);
    expect(relay.last("/bland").body.script.sections.map(({ hostText }) => hostText)).toEqual(
        BODIES,
    );
    expect(screen.getByText(zh.verdicts.failed)).toBeOnTheScreen();
    expect(relay.to("/script")).toEqual([]);
    expect([storedBodies(), generationsUsed()]).toEqual([BODIES, 0]);

    await regenerateSection(1);
    expect(relay.last("/script/section").body.outline).toBeUndefined();
    expect(screen.getByText(zh.rewrite.title)).toBeOnTheScreen();
});

test("a paste over the limit is kept, with a message that names it", async () => {
    seedEpisode();
    await openApp("/script?id=e1");
    await tap(zh.paste.open);
    const long = "字".repeat(LIMITS.script + 1);
    await paste(long);
    expect(screen.getByText(/超過 30,000 字/)).toBeOnTheScreen();
    await waitASecond();
    await relaunch("/paste-script?id=e1");
    expect(screen.getByLabelText(zh.paste.label)).toHaveDisplayValue(long);
    expect(storedBodies()).toBeUndefined();
});

test("a script that a paste replaced comes back", async () => {
    seedEpisode({ outline: OUTLINE, script: scriptOf(["一。", "二。", "三。"]) });
    await openApp("/script?id=e1");
    await tap(zh.script.pasteAnother);
    await paste();
    expect(storedBodies()).toEqual(BODIES);
    await tap(zh.work.restore);
    expect(storedBodies()).toEqual(["一。", "二。", "三。"]);
});

test("sections are added, renamed, moved and removed, and a removal is undone", async () => {
    await openPasted();
    await inMenu(1, zh.script.addBelow);
    await type(zh.script.body(2), "新的一段。");
    await inMenu(2, zh.script.rename);
    await type(zh.script.heading, "中場");
    await tapInDialog(zh.common.save);
    await inMenu(2, zh.script.moveUp);
    const arranged = ["中場新的一段。", `【開場】${BODIES[0]}`, `【後來】${BODIES[1]}`];
    expect(await saved()).toEqual(arranged);

    await inMenu(1, zh.script.remove);
    await inMenu(1, zh.script.remove);
    expect(await saved()).toEqual(arranged.slice(2));
    await tap(zh.list.undo);
    await tap(zh.list.undo);
    expect(await saved()).toEqual(arranged);
});
