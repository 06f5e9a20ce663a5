import { screen } from "expo-router/testing-library";
import { ScrollView } from "react-native";
import { COLORS } from "../../constants/theme";
import { button, meanwhile, relaunch, settle, tap, tapInDialog, zh } from "../support/app";
import { device } from "../mocks/audio/device";
import { scriptOf } from "../support/seeds";
import { layOut, offset, openLaidOut, paragraphTexts, script, send } from "./prompterSupport";
import { expectClock, goToStudio, openStudio, recordFor, STUDIO, studio } from "./support";

const tapTimes = async (name, times) => {
    for (let count = 0; count < times; count += 1) await tap(name);
};

test("the script moves only while recording or rehearsing, and never at speed 0", async () => {
    await openLaidOut();
    await settle(5000);
    expect(offset()).toBe(0);

    await tap(studio.rehearse);
    await settle(5000);
    expect(offset()).toBeCloseTo(100, 0);
    await tap(studio.toStart);
    await recordFor(10_000);
    await tap(studio.pause);
    await settle(5000);
    expect(offset()).toBeCloseTo(200, 0);

    await tapTimes(studio.slower, 3);
    await tap(studio.resume);
    await settle(5000);
    await tap(studio.stop);
    await tap(studio.faster);
    await settle(5000);
    expect(offset()).toBeCloseTo(200, 0);
});

test.each([
    [24, studio.smaller, 2, 200],
    [48, studio.larger, 4, 800],
])("at %i pt, half of a one-minute script takes 30 s", async (size, name, steps, height) => {
    await openStudio({ script });
    await tapTimes(name, steps);
    expect(screen.getAllByText(/^話話/)[0]).toHaveStyle({ fontSize: size });
    expect(button(name)).toBeDisabled();
    await layOut(height, height, height, height);
    await recordFor(30_000);
    expect(offset() / (4 * height)).toBeCloseTo(0.5, 2);
});

test("a drag wins over auto-scroll, which goes on from where the fling ends", async () => {
    await openLaidOut();
    await recordFor(5000);
    send("scrollBeginDrag");
    send("scroll", 600);
    ScrollView.prototype.scrollTo.mockClear();
    await settle(3000);
    send("scrollEndDrag");
    for (const y of [680, 740, 780, 800]) {
        await settle(150);
        send("scroll", y);
    }
    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
    await settle(2300);
    expect(offset()).toBeCloseTo(840, -1);
});

test("late reports of its own scrolling do not slow it", async () => {
    await openLaidOut();
    await recordFor(100);
    for (let frame = 0; frame < 49; frame += 1) {
        const reported = Math.round(offset());
        await settle(100);
        send("scroll", reported);
    }
    expect(offset()).toBeCloseTo(100, 0);
});

test("a change of font size keeps the reading place", async () => {
    await openLaidOut();
    send("scroll", 1050);
    await settle(1000);
    await tap(studio.smaller);
    send("scroll", 900);
    await layOut(260, 200, 240, 200);
    expect(offset()).toBe(800);
});

test("font size and speed are remembered", async () => {
    await openStudio();
    await tap(studio.larger);
    await tapTimes(studio.faster, 2);
    await relaunch(STUDIO);
    expect(screen.getByText(studio.fontSize(36))).toBeOnTheScreen();
    expect(screen.getByText(studio.speed(5))).toBeOnTheScreen();
    expect(button(studio.faster)).toBeDisabled();
});

test("placeholders stand out", async () => {
    await openStudio({ script: scriptOf(["那天〔你的例子：在哪裡〕我全賣了。"]) });
    expect(screen.getByText("〔你的例子：在哪裡〕")).toHaveStyle({ color: COLORS.warning });
});

test("lines end at punctuation, so a name is not split", async () => {
    await openStudio({ script: scriptOf(["那天早上九點半，同事怡君傳訊息來。"]) });
    await meanwhile(() => screen.getByTestId("teleprompter").props.onContentSizeChange(390, 900));
    expect(paragraphTexts()).toEqual(["那天早上九點半，\n同事怡君傳訊息來。"]);
});

test("Record warns of unfilled placeholders, once", async () => {
    await openStudio({ script: scriptOf(["那天〔在哪裡〕我全賣了。", "賠了〔多少〕。"]) });
    await tap(studio.record);
    expect(screen.getByText(studio.unfilled.message(2))).toBeOnTheScreen();
    expect(device.recorder).toBeNull();
    await tapInDialog(studio.unfilled.confirmLabel);
    await settle(1000);
    await tap(studio.stop);

    await tap(zh.common.back);
    await goToStudio();
    await tap(studio.record);
    expect(device.recorder.isRunning).toBe(true);
});

test("neither scrolling nor the timer draws the script again", async () => {
    await openLaidOut();
    await recordFor(1000);
    const drawn = () => [screen.getByTestId("teleprompter"), ...screen.getAllByTestId("paragraph")];
    const before = drawn().map((view) => view.props);
    await settle(5000);
    expectClock("00:06");
    drawn().forEach((view, index) => expect(view.props).toBe(before[index]));
});
