import { screen } from "expo-router/testing-library";
import { mp4Lasting } from "../mocks/audio/audioBytes";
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
    storedTakes,
    studio,
    takeList,
} from "./support";

const journal = () => [...device.files.keys()].filter((path) => path.includes("/notes/"));

const expectTold = (kind, name, length) => {
    const message = studio.recovery[kind]({ episode: "我在最低點全賣了", name, length });
    expect(screen.getByText(message)).toBeOnTheScreen();
};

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
    device.recorder?.kill();
    dieAfter(0);
    await relaunch();
    device.recorder = null;
};

/** Runs `attempt(writes)` on a new phone each time, until the app outlives it. */
const atEveryWrite = async (attempt) => {
    for (let writes = 0, hasDied = true; hasDied; writes += 1) {
        await openStudio();
        await attempt(writes, async () => {
            hasDied = disk.isDead;
            await restart();
        });
        expectFilesToMatchRecords();
        expect(journal()).toEqual([]);
        screen.unmount();
        await settle();
        wipeMemory();
        disk.rows.clear();
        resetDevice();
    }
};

test("killed at any write of Stop, the take is there once", async () => {
    await atEveryWrite(async (writes, reopen) => {
        await recordFor(5000);
        dieAfter(writes);
        await tap(studio.stop);
        await reopen();
        expect(storedLengths()).toEqual([5000]);
        expect(storedTakes()[0].fileUri).toMatch(/\.m4a$/);
    });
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

test("killed in a pause after twenty minutes, the take is there at launch, and the host is told", async () => {
    await openStudio();
    await recordTake(2000);
    await recordFor(1000);
    await tap(studio.pause);
    device.recorder.audioMs = 20 * 60_000 + 500;
    await restart();

    expect(storedLengths()).toEqual([2000, 1_200_500]);
    expect(audioFiles().join()).not.toContain(".aac");
    expectFilesToMatchRecords();
    expectTold("playable", studio.takeName(2), "20:00");
    await restart();
    expect(screen.queryByTestId("dialog")).toBeNull();
});

test("a disk that fills while the .m4a is written costs nothing, and says so at launch", async () => {
    await openStudio();
    refuse("append");
    await recordTake(5000);
    expectNotice("unsaved");
    expect(audioFiles()).toEqual([expect.stringMatching(/^file:\/\/\/documents.*\.aac$/)]);
    expect(device.openHandles).toBe(0);

    await relaunch();
    expect(screen.getByText(studio.recovery.left)).toBeOnTheScreen();
    refuse();
    await goToStudio();
    expectTold("playable", FIRST, "00:05");
    expectFilesToMatchRecords();
});

test("an .m4a that measures wrong never replaces the recording, which is listed as it is", async () => {
    device.measuringErrorMs = -2000;
    await openStudio();
    await recordTake(5000);
    expect(storedLengths()).toEqual([5000]);
    expect(audioFiles()).toEqual([expect.stringMatching(/\.aac$/)]);
    await tap(studio.copyOut(FIRST));
    expect(audioFiles().at(-1)).toMatch(/picked.*\.aac$/);
});

describe("where the platform records an MP4", () => {
    beforeEach(async () => {
        device.recordsMp4 = true;
        await openStudio();
        await recordFor(5000);
    });

    test("it is kept as it is", async () => {
        await tap(studio.stop);
        expect(audioFiles()).toEqual([expect.stringMatching(/\.m4a$/)]);
        expect(device.files.get(audioFiles()[0]).bytes.equals(mp4Lasting(5000))).toBe(true);
    });

    test("one that a kill left without its index is kept too, and called damaged", async () => {
        await restart();
        expectTold("damaged", FIRST, "00:05");
        expectFilesToMatchRecords();
        expect(storedLengths()).toEqual([5000]);
    });
});

test("what version 1.0 left in the cache, or half deleted, is finished", async () => {
    const leave = (path, content) => {
        path.replace(/\/(?=\w)/g, (_, at) => device.folders.add(path.slice(0, at)));
        device.files.set(path, content);
    };
    const createdAt = "2026-03-14T12:00:00.000Z";
    const takeOf = (id) => ({ id, episodeId: "e1", fileUri: `takes/e1/${id}.m4a`, createdAt });
    const listed = (id) => ({ ...takeOf(id), name: id, durationMs: 2000 });
    seedEpisode({ recordings: [listed("kept"), listed("deleted")] });
    for (const id of ["kept", "deleted"]) {
        leave(`file:///documents/takes/e1/${id}.m4a`, { bytes: mp4Lasting(2000) });
    }
    leave("file:///cache/AV/recording-1.m4a", { bytes: mp4Lasting(7000) });
    for (const entry of [
        { ...takeOf("stopped"), cachePath: "AV/recording-1.m4a" },
        { ...takeOf("deleted"), isDeleted: true },
    ]) {
        leave(`file:///documents/takes/notes/${entry.id}.json`, { text: JSON.stringify(entry) });
    }

    await openApp();
    await tapInDialog(zh.common.ok);
    expect(storedLengths()).toEqual([2000, 7000]);
    expectFilesToMatchRecords();
    expect(journal()).toEqual([]);
    await goToStudio();
    await tap(studio.play("kept"));
    expect(device.sounds).toMatchObject([{ isPlaying: true }]);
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
