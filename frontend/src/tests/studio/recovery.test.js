import { screen } from "expo-router/testing-library";
import { audioFiles, device, resetDevice } from "../mocks/audio/device";
import { disk } from "../mocks/disk";
import { wipeMemory } from "../mocks/memory";
import { openApp, relaunch, settle, tap, tapInDialog, zh } from "../support/app";
import { seedEpisode } from "../support/seeds";
import {
    expectFilesToMatchRecords,
    expectNotice,
    FIRST,
    goToStudio,
    openStudio,
    recordFor,
    recordTake,
    refuse,
    storedLengths,
    studio,
    takeList,
} from "./support";

const notes = () => [...device.files.keys()].filter((path) => path.includes("/notes/"));

/** Lets `writes` more changes land, to files and records together, and then kills the app. */
const dieAfter = (writes) => {
    disk.writesLeft = writes;
    device.beforeWrite = () => {
        if (disk.writesLeft-- <= 0) disk.isDead = true;
        if (disk.isDead) throw new Error("The app is dead");
    };
};

/** Kills the app if it is still alive, and opens it on the Library. */
const restart = async () => {
    dieAfter(0);
    await relaunch();
    device.recorder = null;
};

/** Runs `attempt(writes)` on a new phone each time, until the app outlives it. */
const atEveryWrite = async (attempt, firstWrite = 0) => {
    for (let writes = firstWrite, hasDied = true; hasDied; writes += 1) {
        await openStudio();
        await attempt(writes, async () => {
            hasDied = disk.isDead;
            await restart();
        });
        expectFilesToMatchRecords();
        expect(notes()).toEqual([]);
        screen.unmount();
        await settle();
        wipeMemory();
        disk.rows.clear();
        resetDevice();
    }
};

test("killed at any write after Stop has closed the file, the take is there once", async () => {
    await atEveryWrite(async (writes, reopen) => {
        await recordFor(5000);
        dieAfter(writes);
        await tap(studio.stop);
        await reopen();
        expect(storedLengths()).toEqual([5000]);
    }, 1);
});

test("killed at any write of a deletion, the take is whole or gone, and never comes back", async () => {
    const takesLeft = [];
    await atEveryWrite(async (writes, reopen) => {
        await recordTake(5000);
        await tap(studio.remove(FIRST));
        dieAfter(writes);
        await tapInDialog(zh.common.delete);
        await reopen();
        await goToStudio();
        takesLeft.push(storedLengths().length);
    });
    expect(takesLeft.join("")).toMatch(/^1+0{3,}$/);
});

test("killed in mid-take, no broken take is listed and earlier takes are untouched", async () => {
    await openStudio();
    await recordTake(2000);
    await recordFor(5000);
    await restart();
    expect(storedLengths()).toEqual([2000]);
    expectFilesToMatchRecords();
});

test("a take that the system closed as it ended the app is recovered", async () => {
    await openStudio();
    await recordFor(5000);
    device.recorder.fail();
    await restart();
    expect(storedLengths()).toEqual([5000]);
});

test("a failed move is shown, and trying again saves the take", async () => {
    await openStudio();
    refuse("move");
    await recordTake(5000);
    await tap(zh.common.retry);
    expectNotice("unsaved");

    refuse();
    await tap(zh.common.retry);
    expect(takeList().getByText("00:05")).toBeOnTheScreen();
    expect(screen.queryByText(studio.notices.unsaved)).toBeNull();
    expectFilesToMatchRecords();
});

test("a refused record is shown, and the take is there at the next launch", async () => {
    await openStudio();
    disk.refuses = () => true;
    await recordTake(5000);
    expect(screen.getByText(zh.storage.saveFailed)).toBeOnTheScreen();
    await restart();
    expect(storedLengths()).toEqual([5000]);
    expectFilesToMatchRecords();
});

test("an unsaved take does not bring back its deleted episode", async () => {
    await openStudio();
    refuse("move");
    await recordTake(5000);
    disk.rows.clear();
    await restart();
    expect([...disk.rows.keys()].filter((key) => key.includes("e1"))).toEqual([]);
    expect(audioFiles()).toEqual([]);
});

test("an unreadable list costs no audio, and its takes return once it is given up", async () => {
    await openStudio();
    await recordTake(2000);
    refuse("move");
    await recordTake(5000);
    disk.rows.set("youliao/recordings/e1", "{broken");
    await restart();
    expect(disk.rows.get("youliao/recordings/e1")).toBe("{broken");
    expect(audioFiles("file:///documents")).toHaveLength(2);

    await goToStudio();
    await tap(zh.storage.discard);
    await tapInDialog(zh.storage.discardConfirm);
    expect(storedLengths().sort()).toEqual([2000, 5000]);
    expectFilesToMatchRecords();
});

test("with nothing to recover, launching reads no episode's recordings", async () => {
    const take = { id: "t", name: FIRST, fileUri: "t.m4a", durationMs: 1, createdAt: "2026-03-14" };
    for (let index = 0; index < 500; index += 1)
        seedEpisode({ id: `e${index}`, recordings: [take] });
    await openApp();
    expect(disk.reads.filter((key) => key.includes("recordings"))).toEqual([]);
});
