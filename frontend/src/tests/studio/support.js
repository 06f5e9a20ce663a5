import { act, screen, within } from "expo-router/testing-library";
import { router } from "expo-router";
import { audioFiles, device } from "../mocks/audio/device";
import { disk } from "../mocks/disk";
import { openApp, settle, tap, zh } from "../support/app";
import { OUTLINE, scriptOf, seedEpisode } from "../support/seeds";

export const { studio } = zh;
export const STUDIO = "/studio?id=e1";
export const FIRST = studio.takeName(1);

export const goToStudio = async () => {
    act(() => router.push(STUDIO));
    await settle();
};

/** Opens the Studio of a scripted episode, with the Library behind it. */
export const openStudio = async (groups) => {
    seedEpisode({ outline: OUTLINE, script: scriptOf(), ...groups });
    await openApp();
    await goToStudio();
};

export const recordFor = async (milliseconds) => {
    await tap(studio.record);
    await settle(milliseconds);
};

export const recordTake = async (milliseconds) => {
    await recordFor(milliseconds);
    await tap(studio.stop);
};

/** Makes these kinds of change to files fail, as on a full disk, and no others. */
export const refuse = (...operations) => {
    device.beforeWrite = (operation) => {
        if (operations.includes(operation)) throw new Error("No space left on device");
    };
};

export const storedTakes = () => disk.record("recordings/e1") ?? [];

/** A take is a whole number of 23 ms frames, so lengths are compared to a tenth of a second. */
export const toTenths = (milliseconds) => Math.round(milliseconds / 100) * 100;
export const storedLengths = () => storedTakes().map((take) => toTenths(take.durationMs));
export const expectClock = (clock) => expect(screen.getByRole("timer")).toHaveTextContent(clock);
export const takeList = () => within(screen.getByLabelText(studio.takes));

export const expectNotice = (name) =>
    expect(screen.getByText(studio.notices[name])).toBeOnTheScreen();

/** Every record has its file in the document folder, and there is no other audio anywhere. */
export const expectFilesToMatchRecords = () =>
    expect(audioFiles().sort()).toEqual(
        storedTakes()
            .map((take) => `file:///documents/${take.fileUri}`)
            .sort(),
    );
