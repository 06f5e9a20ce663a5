import { screen } from "expo-router/testing-library";
import { array, record } from "fast-check";
import { openEpisode } from "../../actions/jobs";
import { typeInSection } from "../../actions/scriptEdits";
import { getWork } from "../../actions/work";
import { flushSaves } from "../../context/useSaveStore";
import { upgradeRecords } from "../../services/storage/recordFormat";
import heldDraft from "../fixtures/format1HeldDraft.json";
import { disk } from "../mocks/disk";
import { relay, rewrittenBody } from "../mocks/relay";
import { openApp, restoreVersion, tap, waitASecond, zh } from "../support/app";
import { killedAtEveryWrite, pass, restart } from "../support/headless";
import { holdsFor, hostText } from "../support/properties";
import { BACKGROUND, generationsUsed, storedBodies } from "../support/seeds";

// The fixture is what 1.0 stored after two answers were filed, and the second check of a
// regenerated script failed. Never edit it.
const ID = Object.keys(heldDraft)
    .find((key) => key.includes("/episode/"))
    .split("/")[2];
const EXPERIENCE = "大跌那週賠了八萬七。\n\n我躲在廁所按下賣出。";
const ANSWERS = [
    { about: "起因", question: "那時活存剩多少？", answer: "只剩三萬二\n房租還沒繳" },
    { about: "轉折", question: "同事說了什麼？", answer: "他說先去吃飯😭" },
];

const seed = () => {
    jest.setSystemTime(new Date("2026-03-20T12:00:00Z"));
    Object.entries(heldDraft).forEach(([key, row]) => disk.rows.set(key, JSON.stringify(row)));
};

const expectWhole = async () => {
    await openEpisode(ID);
    const { background, answers, outline, script } = getWork(ID);
    expect(background.experience).toBe(EXPERIENCE);
    expect(answers).toEqual(ANSWERS);
    expect(outline.history).toMatchObject([
        { isEdited: true, content: { claim: "我親手寫的主張" } },
    ]);
    expect(script.history[0]).toMatchObject({
        isEdited: true,
        content: { body: "我親手寫的開頭。" },
    });
};

test("a kill at any point of the migration loses nothing and doubles nothing", () =>
    killedAtEveryWrite({ seed, act: () => openEpisode(ID), verify: expectWhole }));

test("answers stay in the old record until storage has taken their new one", async () => {
    seed();
    await restart();
    disk.refuses = (key) => key.includes("/answers/");
    await openEpisode(ID);
    typeInSection(ID, getWork(ID).script.sections[0].id, "新的。");
    expect(await flushSaves()).toBe(false);
    await restart();
    await expectWhole();
});

test("opening an old episode is no edit of it", async () => {
    seed();
    await restart();
    const head = disk.rows.get(`youliao/episode/${ID}`);
    await openEpisode(ID);
    await pass(1000);
    expect(disk.rows.get(`youliao/episode/${ID}`)).toBe(head);
    expect(disk.record(`answers/${ID}`)).toEqual(ANSWERS);
});

test("a held draft holds nothing now, and is finished without a second rewrite", async () => {
    seed();
    await openApp(`/script?id=${ID}`);
    expect(screen.getAllByText(zh.generation.left(2))).not.toHaveLength(0);
    await tap(zh.review.finishCheck);
    expect(relay.to("/script")).toEqual([]);
    expect(storedBodies(ID)[1]).toBe(rewrittenBody("轉折"));
    expect(disk.record(`script/${ID}`)).toMatchObject({ blandStatus: "rewritten", attempts: 2 });
    expect(generationsUsed()).toBe(4);

    await restoreVersion();
    await waitASecond();
    expect(storedBodies(ID)[0]).toBe("我親手寫的開頭。");
});

test("whatever was typed around filed answers, every character of the host's is kept", () => {
    const filed = array(record({ answer: hostText, after: hostText }), { maxLength: 3 });
    const letters = (text) => [...text.replace(/\s/g, "")].sort().join("");
    holdsFor(hostText, filed, (start, entries) => {
        const experience = entries.reduce(
            (text, { answer, after }, at) =>
                `${text}\n\n（關於「起因」）問：第${at}題？\n答：${answer}\n\n${after}`,
            start,
        );
        const { background, answers = [] } = upgradeRecords({
            background: { format: 1, data: { ...BACKGROUND, experience } },
        }).records;
        expect(answers).toHaveLength(entries.length);
        expect(letters(background.experience + answers.map(({ answer }) => answer).join(""))).toBe(
            letters(start + entries.map(({ answer, after }) => answer + after).join("")),
        );
    });
});
