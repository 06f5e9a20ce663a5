import { screen } from "expo-router/testing-library";
import { AccessibilityInfo, Platform } from "react-native";
import { device } from "../mocks/audio/device";
import { settle, tap } from "../support/app";
import { expectClock, expectNotice, openStudio, recordFor, storedLengths, studio } from "./support";

const level = () => screen.getByLabelText(studio.inputLevel).props["aria-valuenow"];
const saysEarphones = () => screen.queryByText(studio.notices.earphones) !== null;

const hear = async (amplitude, milliseconds) => {
    device.amplitude = amplitude;
    await settle(milliseconds);
};

beforeEach(async () => {
    await openStudio();
    await recordFor(2000);
});

test("the meter shows the same level on either platform", async () => {
    await hear(32_767, 250);
    expect(level()).toBe(100);
    await hear(1036, 250);
    expect(level()).toBe(50);
    await hear(0, 250);
    expect(level()).toBe(0);
});

test("five seconds with no signal pause the take, aloud, and it can go on", async () => {
    await hear(0, 60_000);
    expectNotice("silent");
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(studio.notices.silent);
    expectClock("00:07");

    await tap(studio.resume);
    await hear(0, 1000);
    await hear(3000, 10_000);
    expect(screen.queryByText(studio.notices.silent)).toBeNull();
    await tap(studio.stop);
    expect(storedLengths()).toEqual([18_000]);
});

test("neither the quietest room nor short dropouts pause it", async () => {
    for (const amplitude of [1, 10, 11, 12]) {
        await hear(amplitude, 6000);
        await hear(0, 4000);
    }
    expect(device.recorder.isRunning).toBe(true);
});

test("earphones are named for as long as they are the microphone", async () => {
    expect(saysEarphones()).toBe(false);
    device.inputs = ["MicrophoneBuiltIn", "MicrophoneWired"];
    await settle(1000);
    expect(saysEarphones()).toBe(true);
    device.inputs = [];
    await settle(1000);
    expect(saysEarphones()).toBe(false);
    expect(device.recorder.isRunning).toBe(true);
    expect(device.recorder.preferredInput).toBeUndefined();
});

test("Bluetooth earphones become the microphone on iOS only", async () => {
    const isIos = Platform.OS === "ios";
    device.inputs = ["MicrophoneBuiltIn", isIos ? "BluetoothHFP" : "BluetoothSCO"];
    await settle(1000);
    expect(saysEarphones()).toBe(isIos);
});
