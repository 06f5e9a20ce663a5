import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { BackHandler, Platform } from "react-native";
import { device } from "../mocks/audio/device";
import { settle, tap, tapInDialog, zh } from "../support/app";
import {
    expectNotice,
    FIRST,
    openStudio,
    recordFor,
    recordTake,
    refuse,
    storedLengths,
    studio,
} from "./support";

test("Back in mid-take asks: staying carries on, and leaving saves", async () => {
    await openStudio();
    await recordFor(3000);
    await tap(zh.common.back);
    await settle(5000);
    await tapInDialog(studio.leaving.cancelLabel);
    expect(screen).toHavePathname("/studio");
    await settle(2000);

    await tap(zh.common.back);
    await tapInDialog(studio.leaving.confirmLabel);
    expect(screen).toHavePathname("/");
    expect(storedLengths()).toEqual([5000]);
});

if (Platform.OS === "android") {
    test("the system's back button asks too", async () => {
        const listen = jest.spyOn(BackHandler, "addEventListener");
        await openStudio();
        await recordFor(3000);
        await act(async () => listen.mock.calls.findLast(([, onBack]) => onBack()));
        expect(screen).toHavePathname("/studio");
        await tapInDialog(studio.leaving.confirmLabel);
        expect(screen).toHavePathname("/");
        expect(storedLengths()).toEqual([3000]);
    });
} else {
    test("the back swipe is off for as long as a take is open", async () => {
        const canSwipe = () => screen.UNSAFE_getAllByType("RNSScreen").at(-1).props.gestureEnabled;
        await openStudio();
        await recordFor(3000);
        await tap(studio.pause);
        expect(canSwipe()).toBe(false);
        await tap(studio.stop);
        expect(canSwipe()).toBe(true);
    });
}

test("the host stays when the take could not be saved", async () => {
    await openStudio();
    await recordFor(3000);
    refuse("move");
    await tap(zh.common.back);
    await tapInDialog(studio.leaving.confirmLabel);
    expect(screen).toHavePathname("/studio");
    expectNotice("unsaved");
});

test("a screen that goes without asking still saves its take", async () => {
    await openStudio();
    await recordFor(3000);
    screen.unmount();
    await settle();
    expect(storedLengths()).toEqual([3000]);
});

test("a screen opened over the Studio saves the take, and the Studio records again after it", async () => {
    await openStudio();
    await recordFor(3000);
    await act(async () => router.push("/settings"));
    await settle(5000);
    await act(async () => router.back());
    await recordTake(2000);
    expect(storedLengths()).toEqual([3000, 2000]);
});

test("between takes, Back just leaves and ends playback", async () => {
    await openStudio();
    await recordTake(3000);
    await tap(studio.play(FIRST));
    await tap(zh.common.back);
    expect(screen).toHavePathname("/");
    expect(device.sounds).toEqual([]);
});
