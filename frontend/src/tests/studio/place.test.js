import { screen, within } from "expo-router/testing-library";
import { device } from "../mocks/audio/device";
import { button, press, settle, tap, zh } from "../support/app";
import { offset, openLaidOut, send } from "./prompterSupport";
import { recordFor, studio } from "./support";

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
