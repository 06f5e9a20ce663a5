import { deleteEpisode } from "../../actions/deletion";
import { openEpisode } from "../../actions/jobs";
import { typeShowNotes } from "../../actions/showNotesEdits";
import { getEpisode } from "../../context/useLibraryStore";
import { changeRecord, getRecord } from "../../context/useRecordsStore";
import { flushSaves } from "../../context/useSaveStore";
import { bugs } from "../mocks/bugs";
import { disk } from "../mocks/disk";
import { killedAtEveryWrite, restart } from "../support/headless";
import { seedEpisode } from "../support/seeds";

const seed = () => seedEpisode({ showNotes: { body: "舊的", updatedAt: "2026-03-14T12:00:00Z" } });
const body = () => getRecord("e1", "showNotes").body;
const parts = () => [...disk.rows.keys()].filter((key) => key.includes("#"));

const open = async () => {
    await restart();
    await openEpisode("e1");
};

const save = (text) => {
    typeShowNotes("e1", text);
    return flushSaves();
};

test("writing a field that is not declared is reported as a bug", async () => {
    seed();
    await open();
    changeRecord("e1", "showNotes", (showNotes) => ({ ...showNotes, isPinned: true }));
    await flushSaves();
    expect(bugs.pop().message).toMatch("showNotes.isPinned");
});

test("a quiet record is no edit of its episode, and damage to it is written over", async () => {
    seed();
    disk.rows.set("youliao/prompterPlace/e1", "{");
    await open();
    const head = getEpisode("e1");
    changeRecord("e1", "prompterPlace", () => ({ sectionId: "s1", share: 0.5 }));
    await flushSaves();
    expect(getEpisode("e1")).toBe(head);
    expect(disk.record("prompterPlace/e1").share).toBe(0.5);
});

describe("a record too long for one of Android's rows", () => {
    const LONG = "稿😭".repeat(500_000);

    test("is read back whole, and leaves nothing behind", async () => {
        seed();
        await open();
        for (const text of [LONG, `一${LONG}`, `一二${LONG}`]) {
            expect(await save(text)).toBe(true);
            expect(parts().map((key) => disk.rows.get(key).isWellFormed())).toEqual([
                true,
                true,
                true,
            ]);
            await open();
            expect(body() === text).toBe(true);
        }
        await save("短的");
        expect(parts()).toEqual([]);

        await save(LONG);
        await deleteEpisode("e1");
        expect([...disk.rows.keys()]).toEqual(["youliao/quota"]);
    });

    test("is the old one or the new after a kill", () =>
        killedAtEveryWrite({
            seed,
            act: () => openEpisode("e1").then(() => save(LONG)),
            verify: async () => {
                await openEpisode("e1");
                expect(["舊的", LONG].includes(body())).toBe(true);
            },
        }));
});
