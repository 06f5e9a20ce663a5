import { fireEvent, screen } from "expo-router/testing-library";
import { device } from "../mocks/audio/device";
import { button, meanwhile, settle, tap } from "../support/app";
import { expectNotice, FIRST, openStudio, recordFor, studio } from "./support";

const MINUTE = 60_000;

const bar = () => screen.getByLabelText(studio.position);
const expectPosition = (clock) => expect(screen.getByText(`${clock} / 20:00`)).toBeOnTheScreen();

/** The bar is 200 wide, and begins 60 from the screen's edge. */
const touch = (event, locationX) =>
    meanwhile(() => bar().props[event]({ nativeEvent: { locationX, pageX: locationX + 60 } }));

beforeEach(async () => {
    await openStudio();
    await recordFor(0);
    device.recorder.audioMs = 20 * MINUTE;
    await tap(studio.stop);
    await tap(studio.play(FIRST));
    fireEvent(bar(), "layout", { nativeEvent: { layout: { width: 200 } } });
});

test("playback shows its position, pauses, and goes on from there", async () => {
    await settle(3000);
    expectPosition("00:03");
    await tap(studio.pausePlaying(FIRST));
    await settle(MINUTE);
    expectPosition("00:03");
    await tap(studio.play(FIRST));
    await settle(2000);
    expectPosition("00:05");
    await tap(studio.stopPlaying);
    expect(device.sounds).toEqual([]);
    expect(button(studio.faster)).toBeOnTheScreen();
});

test("minute 18 is one touch away, and the bar follows the finger until it lifts", async () => {
    await touch("onResponderGrant", 20);
    await touch("onResponderMove", 180);
    await settle(1000);
    expectPosition("18:00");
    expect(device.sounds[0].positionMillis).toBeLessThan(2000);

    await touch("onResponderRelease", 180);
    await settle(2000);
    expectPosition("18:02");
    expect(device.sounds).toMatchObject([{ isPlaying: true }]);
});

test("the skip buttons and a screen reader's swipe move 15 s, never before the start", async () => {
    await tap(studio.skipForward(15));
    await meanwhile(() =>
        fireEvent(bar(), "accessibilityAction", { nativeEvent: { actionName: "increment" } }),
    );
    expectPosition("00:30");
    for (let count = 0; count < 3; count += 1) await tap(studio.skipBack(15));
    expect(device.sounds).toMatchObject([{ positionMillis: 0 }]);
});

test("a pause by the system, as for a call, shows as a pause", async () => {
    await meanwhile(() => device.sounds[0].pauseAsync());
    expect(button(studio.play(FIRST))).toBeOnTheScreen();
});

test("an error in mid-playback is told", async () => {
    await meanwhile(() => device.sounds[0].onStatus({ isLoaded: false, error: "Decoder failed" }));
    expectNotice("unplayable");
    expect(device.sounds).toEqual([]);
});

test("a rehearsal ends playback", async () => {
    await tap(studio.rehearse);
    expect(device.sounds).toEqual([]);
});
