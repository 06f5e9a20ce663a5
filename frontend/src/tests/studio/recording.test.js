import { openSettings } from "expo-linking";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AppState, Platform } from "react-native";
import { audioFiles, device } from "../mocks/audio/device";
import { disk } from "../mocks/disk";
import { network } from "../mocks/network";
import { button, openApp, setAppState, settle, tap, tapInDialog, zh } from "../support/app";
import { seedEpisode } from "../support/seeds";
import {
    expectClock,
    expectFilesToMatchRecords,
    expectNotice,
    FIRST,
    openStudio,
    recordFor,
    recordTake,
    storedLengths,
    STUDIO,
    studio,
    takeList,
} from "./support";

jest.mock("expo-linking", () => ({
    ...jest.requireActual("expo-linking"),
    openSettings: jest.fn(),
}));

const HOUR = 3_600_000;

/** Like `settle`, running the timers of the last second only. */
const skipAhead = async (milliseconds) => {
    const now = performance.now.bind(performance);
    const skipped = milliseconds - 1000;
    performance.now = () => now() + skipped;
    jest.setSystemTime(Date.now() + skipped);
    await settle(1000);
};

/** iOS pauses the recorder and says nothing. Android records on, and the app only loses focus. */
const receiveCall = async () => {
    device.recorder.interrupt();
    const blurs = AppState.addEventListener.mock.calls.filter(([event]) => event === "blur");
    await act(async () => blurs.forEach(([, listener]) => listener()));
};

test("acceptance 7: 10 s with a pause give one take of that length, which plays back", async () => {
    await openStudio();
    await recordFor(6000);
    expect(device.recorder.options).toMatchObject({
        extension: ".aac",
        sampleRate: 44_100,
        numberOfChannels: 1,
        ...(Platform.OS === "ios"
            ? { outputFormat: "aac " }
            : { outputFormat: 6, audioEncoder: 3 }),
    });
    expect(device.awakeTags.size).toBe(1);
    await tap(studio.pause);
    await settle(30_000);
    expectClock("00:06");
    await tap(studio.resume);
    await settle(4000);
    await tap(studio.stop);

    expect(takeList().getByText("00:10")).toBeOnTheScreen();
    expect(storedLengths()).toEqual([10_000]);
    expect(audioFiles()).toEqual([expect.stringMatching(/\.m4a$/)]);
    expectFilesToMatchRecords();
    expect(disk.record("episode/e1").stage).toBe("recorded");
    expect(device.awakeTags.size).toBe(0);

    await tap(studio.play(FIRST));
    expect(device.sounds).toMatchObject([{ uri: audioFiles()[0], throughEarpiece: false }]);
    await settle(10_100);
    expect(device.sounds).toEqual([]);
    expect(button(studio.play(FIRST))).toBeOnTheScreen();
});

test("acceptance 8: a denied microphone is explained, with a settings button and no take", async () => {
    device.microphoneGranted = false;
    await openStudio();
    await recordFor(2000);

    expectNotice("denied");
    await tap(studio.openSettings);
    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(storedLengths()).toEqual([]);
    expect(audioFiles()).toEqual([]);

    device.microphoneGranted = true;
    await recordTake(2000);
    expect(storedLengths()).toEqual([2000]);
    expect(screen.queryByText(studio.notices.denied)).toBeNull();
});

test("it records offline and with no script, and a double tap makes one take", async () => {
    network.isConnected = false;
    seedEpisode();
    await openApp(STUDIO);
    expect(screen.getByText(studio.noScript.title)).toBeOnTheScreen();
    for (const element of [studio.record, studio.stop]) {
        const { onClick } = button(element).props;
        await act(async () => [1, 2].forEach(() => onClick({ nativeEvent: {} })));
        await settle(3000);
    }
    expect(storedLengths()).toEqual([3000]);
});

test("a double tap on Record does not pause, and one on Stop starts no rehearsal", async () => {
    const touch = async (name, pageX, thenMs) => {
        fireEvent.press(button(name), {
            nativeEvent: { pageX, pageY: 780, timestamp: Date.now() },
        });
        await settle(thenMs);
    };
    await openStudio();
    await touch(studio.record, 195, 200);
    await touch(studio.pause, 195, 2800);
    await touch(studio.stop, 310, 200);
    await touch(studio.rehearse, 310, 1000);
    expect(storedLengths()).toEqual([3000]);
    expect(button(studio.rehearse)).toBeOnTheScreen();
});

test("a call pauses the take, resets nothing, and Stop keeps its true length", async () => {
    await openStudio();
    await recordFor(8000);
    await receiveCall();
    device.microphoneBusy = true;
    await settle(60_000);
    expectNotice("interrupted");
    expectClock("00:08");

    await tap(studio.resume);
    expectNotice("microphoneBusy");
    device.microphoneBusy = false;
    await tap(studio.resume);
    await settle(3000);
    expectClock("00:11");
    await receiveCall();
    await settle(5000);
    await tap(studio.stop);
    expect(storedLengths()).toEqual([11_000]);
});

test("going to the background pauses the take until the host resumes it", async () => {
    await openStudio();
    await recordFor(5000);
    await setAppState("background");
    await settle(60_000);
    await setAppState("active");
    expect(button(studio.resume)).toBeOnTheScreen();
    await tap(studio.stop);
    expect(storedLengths()).toEqual([5000]);
});

test("a take stops and is saved at 3 hours of recording, pauses aside", async () => {
    await openStudio();
    await tap(studio.record);
    await skipAhead(HOUR);
    await tap(studio.pause);
    await skipAhead(HOUR);
    await tap(studio.resume);
    await skipAhead(2 * HOUR - 1000);
    expectClock("2:59:59");
    await settle(10_000);
    expectNotice("timeLimit");
    expect(storedLengths()).toEqual([3 * HOUR]);
});

describe("low storage", () => {
    test("under 200 MB the host is warned first, and may decline", async () => {
        device.freeBytes = 199_000_000;
        await openStudio();
        await tap(studio.record);
        expect(screen.getByText(/只剩 199 MB/)).toBeOnTheScreen();
        await tapInDialog(zh.common.cancel);
        expect(device.recorder).toBeNull();

        await tap(studio.record);
        await tapInDialog(studio.lowSpace.confirmLabel);
        expect(device.recorder.isRunning).toBe(true);
    });

    test("a take stops and is saved before the disk fills, and no new one starts", async () => {
        await openStudio();
        await recordFor(7000);
        device.freeBytes = 15_000_000;
        await settle(60_000);
        expectNotice("spaceRanOut");
        expect(storedLengths()).toEqual([10_000]);

        await tap(studio.record);
        expectNotice("noSpace");
        expect(device.recorder).toBeNull();
    });

    test("a long take stops while there is still room for its .m4a beside it", async () => {
        await openStudio();
        await tap(studio.record);
        device.freeBytes = 100_000_000;
        await skipAhead(HOUR);
        expect(device.recorder.isRunning).toBe(true);
        await skipAhead(HOUR / 3);
        expectNotice("spaceRanOut");
        expect(device.freeBytes).toBeGreaterThan(storedLengths()[0] * 16);
    });
});

test("when the recorder fails, what it wrote is saved and the host is told", async () => {
    await openStudio();
    await recordFor(4000);
    device.recorder.fail();
    await settle(1000);
    expectNotice("recorderFailed");
    expect(storedLengths()).toEqual([4000]);
    expect(device.awakeTags.size).toBe(0);
});

test("a busy microphone, or a Stop before any sound, leaves no take", async () => {
    await openStudio();
    device.microphoneBusy = true;
    await tap(studio.record);
    expectNotice("microphoneBusy");

    device.microphoneBusy = false;
    await recordTake(0);
    expectNotice("noAudio");
    expect(storedLengths()).toEqual([]);
    expect(audioFiles()).toEqual([]);
});
