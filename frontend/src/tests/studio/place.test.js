import { screen, within } from "expo-router/testing-library";
import { requestGeneration } from "../../actions/generation";
import { changeRecord } from "../../context/useRecordsStore";
import { device } from "../mocks/audio/device";
import { disk } from "../mocks/disk";
import { relay } from "../mocks/relay";
import { button, meanwhile, openApp, press, relaunch, settle, tap, zh } from "../support/app";
import { BACKGROUND, scriptOf, seedEpisode, storedBodies } from "../support/seeds";
import { layOut, offset, openLaidOut, paragraphTexts, send } from "./prompterSupport";
import {
    goToStudio,
    openStudio,
    recordFor,
    recordTake,
    storedLengths,
    STUDIO,
    studio,
} from "./support";

const jumpTo = async (heading) => {
    await tap(zh.list.jump);
    await press(within(screen.getByTestId("sheet")).getByRole("button", { name: heading }));
};

const rehearseFor = async (milliseconds) => {
    await tap(studio.rehearse);
    await settle(milliseconds);
};

test("any section is two taps away, also in mid-take", async () => {
    await openLaidOut();
    await jumpTo("現在的規矩");
    expect(offset()).toBe(600);
    await recordFor(5000);
    await jumpTo("真正怕的事");
    await settle(5000);
    expect(offset()).toBeCloseTo(400, 0);
});

test("a rehearsal keeps the screen on, ends with the script, and Record then starts at the top", async () => {
    await openLaidOut();
    await jumpTo("真正怕的事");
    await rehearseFor(40_000);
    expect(device.awakeTags.size).toBe(1);
    await settle(6000);
    expect(offset()).toBe(1200);
    expect(button(studio.rehearse)).toBeOnTheScreen();
    expect(device.awakeTags.size).toBe(0);

    await recordFor(5000);
    expect(offset()).toBeCloseTo(100, 0);
});

test("after part of a rehearsal, Record starts where that did, unless the host has scrolled", async () => {
    await openLaidOut();
    await rehearseFor(20_000);
    await tap(studio.endRehearsal);
    await recordFor(5000);
    expect(offset()).toBeCloseTo(100, 0);
    await tap(studio.stop);

    await rehearseFor(20_000);
    await tap(studio.endRehearsal);
    send("scroll", 700);
    await settle(1000);
    await recordFor(5000);
    expect(offset()).toBeCloseTo(800, 0);
});

test("a script that lands in mid-take changes neither text nor place until Stop", async () => {
    relay.hold("/script");
    await openLaidOut();
    const before = paragraphTexts();
    await meanwhile(() => requestGeneration({ episodeId: "e1", kind: "script" }));
    await recordFor(20_000);
    await meanwhile(() => relay.last("/script").answer());
    await settle(5000);
    await tap(studio.pause);
    expect(storedBodies()).toHaveLength(3);
    expect(paragraphTexts()).toEqual(before);
    expect(offset()).toBeCloseTo(500, 0);

    await tap(studio.stop);
    expect(paragraphTexts()).toEqual(storedBodies());
});

test("when a section above grows, the same words stay on the reading line", async () => {
    await openLaidOut();
    await recordFor(37_500);
    await meanwhile(() =>
        changeRecord("e1", "script", (script) => ({
            ...script,
            sections: script.sections.with(0, { ...script.sections[0], body: "一。\n二。" }),
        })),
    );
    await tap(studio.stop);
    await layOut(100, 100, 300, 300, 300);
    expect(offset()).toBeCloseTo(650, 0);
});

test("the place is kept across a visit elsewhere and a kill, and is no edit of the episode", async () => {
    await openLaidOut();
    const { updatedAt } = disk.record("episode/e1");
    send("scroll", 750);
    await tap(zh.common.back);
    await goToStudio();
    await layOut(300, 300, 300, 300);
    expect(offset()).toBe(750);

    await rehearseFor(12_000);
    await relaunch(STUDIO);
    await layOut(300, 300, 300, 300);
    expect(offset()).toBeGreaterThan(840);
    expect(disk.record("episode/e1").updatedAt).toBe(updatedAt);
});

test("the show's fixed lines are in their places, and can be jumped to", async () => {
    const lines = { opening: "哈囉。", sponsor: "本集贊助。", signOff: "下週見。" };
    await openStudio({ background: { ...BACKGROUND, ...lines }, script: scriptOf(["一", "二"]) });
    expect(paragraphTexts()).toEqual(["哈囉。", "一", "本集贊助。", "二", "下週見。"]);
    await layOut(100, 100, 100, 100, 100);
    await jumpTo(zh.script.fixed.sponsor);
    expect(offset()).toBe(200);
});

test("a script with no outline and no headings can be recorded", async () => {
    const { sections } = scriptOf(["我自己寫的。", "第二段。"]);
    const script = { ...scriptOf(), outline: undefined };
    script.sections = sections.map((section) => ({ ...section, heading: "" }));
    seedEpisode({ script });
    await openApp(STUDIO);
    await layOut(100, 100);
    await jumpTo("第二段。");
    expect(offset()).toBe(100);
    await recordTake(2000);
    expect(storedLengths()).toEqual([2000]);
});
