import { screen } from "expo-router/testing-library";
import { backUp } from "../../actions/backup";
import { restoreBackup } from "../../actions/restoreBackup";
import { changeBackground, saveAnswer } from "../../actions/backgroundEdits";
import { openEpisode } from "../../actions/jobs";
import { editOutline } from "../../actions/outlineEdits";
import { typeInSection } from "../../actions/scriptEdits";
import { listVersions } from "../../actions/versions";
import { getWork } from "../../actions/work";
import { useDialogStore } from "../../context/useDialogStore";
import { getEpisode, useLibraryStore } from "../../context/useLibraryStore";
import { changeProfile, getProfile, getProfileFields } from "../../context/useProfileStore";
import { byField, EMPTY_BACKGROUND, PROFILE_FIELDS } from "../../rules/background";
import formatOne from "../fixtures/format1.json";
import { device } from "../mocks/audio/device";
import { disk } from "../mocks/disk";
import { openApp, relaunch, tap, tapInDialog, zh } from "../support/app";
import { killedAtEveryWrite, pass, restart } from "../support/headless";
import { OUTLINE, scriptOf, seedEpisode, storedBodies } from "../support/seeds";

const { backup: text } = zh;
const HOUR = 3_600_000;
const told = () => useDialogStore.getState().dialog;
const lastFile = () => [...device.files].at(-1)[1].text;

const pick = (content) => {
    device.pickedFile = "file:///cache/picked.json";
    device.files.set(device.pickedFile, { text: content });
};

/** A phone that has e1, after `edit` at this many hours into the day. */
const phoneWhere = async (...edits) => {
    disk.rows.clear();
    seedEpisode({ outline: OUTLINE, script: scriptOf() });
    await restart();
    await openEpisode("e1");
    for (const [hour, edit] of edits) {
        jest.setSystemTime(Date.UTC(2026, 3, 1) + hour * HOUR);
        edit();
    }
    await pass(1000);
};

const backupOf = async (...edits) => {
    await phoneWhere(...edits);
    await backUp();
    return lastFile();
};

test("a new phone gets every text record, but no takes and no entitlement", async () => {
    Object.entries(formatOne).forEach(([key, row]) => disk.rows.set(key, JSON.stringify(row)));
    disk.store("testPurchase", "paid");
    await openApp("/settings");
    await tap(text.backUp);
    expect(screen.getByText(text.saved(1, 0).message)).toBeOnTheScreen();
    const file = lastFile();
    expect([...device.files.keys()]).toEqual([
        expect.stringMatching(/picked\/youliao-[\d-]+\.json$/),
    ]);
    expect(file).not.toMatch(/paid|entitlement|generationsUsed|fileUri/);

    disk.rows.clear();
    pick(file.replace('"app":{', '"app":{"quota":{"entitlement":"paid"},"testPurchase":"paid",'));
    await relaunch("/settings");
    await tap(text.restore);
    await tapInDialog(zh.common.ok);
    await relaunch();
    await tap(/^那碗滷肉飯，已有講稿/);
    const [{ id }] = useLibraryStore.getState().episodes;
    expect(getWork(id)).toMatchObject({
        background: { experience: "阿母走了以後，我滷了23鍋。" },
        answers: [{ answer: "他添了第二碗" }],
        outline: { claim: "那張單子不是食譜" },
        script: { history: [{ content: { body: "第一版的開頭。" } }, {}, {}] },
        showNotes: { isEdited: true },
        recordings: null,
    });
    expect(disk.record("newEpisode").title).toBe("還沒存的下一集");
    expect(disk.record("quota").entitlement).toBe("free");
});

test("of each record the newer stands, and text typed in the older can be restored", async () => {
    const claim = (value) => () => editOutline("e1", () => ({ claim: value }));
    const answer = (question) => () => saveAnswer("e1", { question, answer: "有" });
    const file = await backupOf(
        [1, () => typeInSection("e1", "s0", "舊手機上的開頭。")],
        [1, answer("舊手機的問題？")],
        [1, () => changeBackground("e1", { stance: "舊手機的立場" })],
        [4, claim("舊手機的主張")],
    );
    await phoneWhere(
        [2, () => typeInSection("e1", "s0", "新手機上的開頭。")],
        [2, answer("新手機的問題？")],
        [2, () => changeBackground("e1", { stance: "新手機的立場" })],
        [3, claim("新手機的主張")],
    );
    pick(file);
    await restoreBackup();
    expect(told()).toMatchObject(text.restored({ added: 0, updated: 1, same: 0 }));

    await restart();
    await openEpisode("e1");
    const { background, answers, outline, script } = getWork("e1");
    expect(background.stance).toBe("新手機的立場");
    expect(answers).toHaveLength(2);
    expect(outline.claim).toBe("舊手機的主張");
    expect(listVersions("outline", outline)).toMatchObject([
        { content: { claim: "新手機的主張" } },
    ]);
    expect(script.sections[0].body).toBe("新手機上的開頭。");
    expect(listVersions("script", script, "s0")).toMatchObject([
        { content: { body: "舊手機上的開頭。" } },
    ]);

    disk.writes = [];
    await restoreBackup();
    expect(told()).toMatchObject(text.restored({ added: 0, updated: 0, same: 1 }));
    expect(disk.writes).toEqual([]);
});

describe("typed text that a newer backup replaces, where there is no history", () => {
    const stance = (value) => () => changeBackground("e1", { stance: value });
    const note = (value) => () => changeBackground("e1", { notes: [{ id: "n", text: value }] });
    const answer = (value) => () => saveAnswer("e1", { question: "後來呢？", answer: value });
    const opening = (value) => () =>
        changeProfile({ fields: { ...getProfileFields(), opening: value } });
    const copies = () => useLibraryStore.getState().episodes.filter(({ id }) => id !== "e1");
    const storedUnder = ({ id }) =>
        JSON.stringify([disk.record(`background/${id}`), disk.record(`answers/${id}`)]);

    test.each([
        ["a field", stance, "我在最低點全賣了"],
        ["a note", note, "我在最低點全賣了"],
        ["an answer", answer, "我在最低點全賣了"],
        ["the profile", opening, zh.profile.title],
    ])("is set aside from %s, once", async (_name, type, title) => {
        const file = await backupOf([2, type("備份裡的")]);
        await phoneWhere([1, type("手機上的")]);
        pick(file);
        await restoreBackup();
        expect(told().message).toContain("另存成 1 集");
        await restoreBackup();
        await restart();

        expect(copies()).toMatchObject([{ title: text.setAsideTitle(title) }]);
        expect(storedUnder(copies()[0])).toContain("手機上的");
        expect(storedUnder({ id: "e1" })).not.toContain("手機上的");
    });

    test("needs no copy when the backup only adds to it", async () => {
        const file = await backupOf([2, stance("先留生活費，再定期定額")]);
        await phoneWhere([1, stance("先留生活費")]);
        pick(file);
        await restoreBackup();
        expect(disk.record("background/e1").stance).toBe("先留生活費，再定期定額");
        expect(copies()).toEqual([]);
    });

    test("survives a kill at any write", async () => {
        pick(await backupOf([2, stance("備份裡的")]));
        await killedAtEveryWrite({
            seed: () => seedEpisode({ background: { ...EMPTY_BACKGROUND, stance: "手機上的" } }),
            act: restoreBackup,
            verify: () => {
                const { episodes } = useLibraryStore.getState();
                expect(episodes.map(storedUnder).join()).toContain("手機上的");
            },
        });
    });
});

test("the show profile comes back unless the phone's is newer", async () => {
    const fields = byField(PROFILE_FIELDS, (name) => EMPTY_BACKGROUND[name]);
    const opening = (value) => () => changeProfile({ fields: { ...fields, opening: value } });
    const file = await backupOf([2, opening("備份裡的")]);
    for (const [hour, expected] of [
        [1, "備份裡的"],
        [3, "手機上的"],
    ]) {
        await phoneWhere([hour, opening("手機上的")]);
        pick(file);
        await restoreBackup();
        expect(getProfile().fields.opening).toBe(expected);
    }
});

test.each([
    ["foreign", "someone else's JSON", () => '{"episodes":[]}'],
    ["foreign", "a picture", () => "\u0089PNG\r\n"],
    ["foreign", "nothing", () => ""],
    ["damaged", "half a backup", (file) => file.slice(0, file.length / 2)],
    ["damaged", "one bad record", (file) => file.replace('"attempts":1', '"attempts":"x"')],
    ["damaged", "an id that is a path", (file) => file.replace('"id":"e1"', '"id":"../e1"')],
    ["newer", "a later format", (file) => file.replace('"format":2', '"format":3')],
])("a %s file (%s) says so and changes nothing", async (problem, _name, spoil) => {
    pick(spoil(await backupOf()));
    disk.rows.clear();
    await restart();
    disk.writes = [];
    await restoreBackup();
    await pass(1000);
    expect(told()).toMatchObject(text.problems[problem]);
    expect(disk.writes).toEqual([]);
});

test("a cancelled picker says nothing, and a folder that is full keeps no half a file", async () => {
    await phoneWhere();
    device.cancelsPicker = true;
    await backUp();
    await restoreBackup();
    expect(told()).toBeNull();

    device.cancelsPicker = false;
    device.beforeWrite = (operation) => {
        if (operation === "write") throw new Error("No space left on device");
    };
    await backUp();
    expect(told()).toMatchObject(text.notSaved);
    expect(device.files.size).toBe(0);
});

test("a backup has edits that storage refused, and names what it can't read", async () => {
    await phoneWhere();
    disk.rows.set("youliao/outline/e1", "{");
    await restart();
    await openEpisode("e1");
    disk.refuses = () => true;
    typeInSection("e1", "s0", "存不進去的。");
    await backUp();
    expect(lastFile()).toContain("存不進去的。");
    expect(told()).toMatchObject(text.saved(1, 1));
});

test("a kill while restoring leaves an episode whole or absent, and restoring again finishes", async () => {
    pick(await backupOf([1, () => typeInSection("e1", "s0", "我的開頭。")]));
    await killedAtEveryWrite({
        seed: () => {},
        act: restoreBackup,
        verify: async () => {
            expect([undefined, "scripted"]).toContain(getEpisode("e1")?.stage);
            await restoreBackup();
            expect(storedBodies()[0]).toBe("我的開頭。");
        },
    });
});
