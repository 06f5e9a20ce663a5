import { fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { playableMs } from "../mocks/audio/audioBytes";
import { audioFiles, device } from "../mocks/audio/device";
import { disk } from "../mocks/disk";
import { button, relaunch, settle, tap, tapInDialog, type, zh } from "../support/app";
import {
    expectFilesToMatchRecords,
    expectNotice,
    FIRST,
    openStudio,
    recordTake,
    refuse,
    storedLengths,
    STUDIO,
    studio,
    takeList,
    toTenths,
} from "./support";

const SECOND = studio.takeName(2);

const deleteTake = async (name) => {
    await tap(studio.remove(name));
    await tapInDialog(zh.common.delete);
};

beforeEach(async () => {
    await openStudio();
    await recordTake(2000);
    await recordTake(3000);
});

test("acceptance 10: deleting an episode with 2 recordings removes it and both files", async () => {
    expect(audioFiles("file:///documents")).toHaveLength(2);
    await tap(zh.common.back);
    fireEvent(button(/^我在最低點全賣了.*已錄音/), "accessibilityAction");
    await settle();
    await tapInDialog(zh.common.delete);

    expect(screen.getByText(zh.library.emptyTitle)).toBeOnTheScreen();
    expect([...device.files.keys()]).toEqual([]);
    expect([...disk.rows.keys()].filter((key) => key.endsWith("/e1"))).toEqual([]);
});

test("Delete all data removes every take, even one that is still in the cache", async () => {
    refuse("move");
    await recordTake(2000);
    expect(audioFiles()).toHaveLength(3);
    await tap(zh.common.back);
    await tap(zh.settings.title);
    await tap(/刪除所有資料/);
    await tapInDialog(zh.common.delete);
    expect([...device.files.keys()]).toEqual([]);
});

test("a new name is kept", async () => {
    await tap(studio.rename(FIRST));
    await type(studio.renaming.label, "  開場重錄 ");
    await tapInDialog(studio.renaming.confirmLabel);
    await relaunch(STUDIO);
    expect(takeList().getByText("開場重錄")).toBeOnTheScreen();
    expect(takeList().getByText(SECOND)).toBeOnTheScreen();
});

test("deleting asks, removes the audio, and with the last take moves the stage back", async () => {
    await tap(studio.remove(FIRST));
    await tapInDialog(zh.common.cancel);
    expect(storedLengths()).toEqual([2000, 3000]);

    await tap(studio.play(FIRST));
    await deleteTake(FIRST);
    expect(device.sounds).toEqual([]);
    expect(storedLengths()).toEqual([3000]);
    expectFilesToMatchRecords();
    expect(disk.record("episode/e1").stage).toBe("recorded");

    await deleteTake(SECOND);
    expect(audioFiles()).toEqual([]);
    expect(disk.record("episode/e1").stage).toBe("scripted");
});

test("a take can be deleted on a disk too full to write to", async () => {
    refuse("mkdir", "create", "write");
    await deleteTake(FIRST);
    expect(storedLengths()).toEqual([3000]);
    expectFilesToMatchRecords();
});

test("one take plays at a time, and recording ends it", async () => {
    await tap(studio.play(FIRST));
    await tap(studio.play(SECOND));
    expect(device.sounds).toMatchObject([{ uri: audioFiles()[1] }]);
    await tap(studio.record);
    expect(device.sounds).toEqual([]);
    expect(device.recorder.isRunning).toBe(true);
});

test("a take whose file is gone says so, and can still be deleted", async () => {
    device.files.delete(audioFiles()[0]);
    await tap(studio.play(FIRST));
    expectNotice("unplayable");
    await deleteTake(FIRST);
    expect(storedLengths()).toEqual([3000]);
});

test("a notice leaves the list of takes mounted, and so where it was scrolled to", async () => {
    const list = screen.getByTestId("takes");
    await tap(studio.copyOut(FIRST));
    expectNotice("copied");
    expect(screen.getByTestId("takes")).toBe(list);
});

test("a name with [ ] is copied under a name that can be read", async () => {
    await tap(studio.rename(FIRST));
    await type(studio.renaming.label, "[EP3] 開場");
    await tapInDialog(studio.renaming.confirmLabel);
    await tap(studio.copyOut("[EP3] 開場"));
    expect(audioFiles().at(-1)).toMatch(/picked\/\(EP3\) 開場 我在最低點全賣了\.m4a$/);
});

test("a take is copied to the picked folder, and never over an earlier copy", async () => {
    const copies = () => audioFiles().filter((path) => path.includes("//picked/"));
    device.cancelsPicker = true;
    await tap(studio.copyOut(FIRST));
    expect(screen.queryByText(studio.notices.notCopied)).toBeNull();
    expect(copies()).toEqual([]);

    device.cancelsPicker = false;
    await tap(studio.copyOut(FIRST));
    await tap(studio.copyOut(FIRST));
    expectNotice("copied");
    expect(copies()[0]).toMatch(/\/錄音 1 我在最低點全賣了\.m4a$/);
    expect(copies().map((path) => toTenths(playableMs(device.files.get(path).bytes)))).toEqual([
        2000, 2000,
    ]);

    refuse("copy");
    await tap(studio.copyOut(FIRST));
    expectNotice("notCopied");
    expect(copies()).toHaveLength(2);
});

test("a copy does not pass through JavaScript's memory, except in Android's Expo Go", async () => {
    device.largestRead = 0;
    await tap(studio.copyOut(FIRST));
    expectNotice("copied");
    expect(device.largestRead).toBe(0);

    device.isExpoGo = true;
    await tap(studio.copyOut(FIRST));
    expectNotice("copied");
    expect(device.largestRead > 0).toBe(Platform.OS === "android");
});
