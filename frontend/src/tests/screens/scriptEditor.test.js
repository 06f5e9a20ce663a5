import { setStringAsync } from "expo-clipboard";
import { fireEvent, screen } from "expo-router/testing-library";
import * as sectionHeader from "../../components/script/SectionHeader";
import { disk } from "../mocks/disk";
import { network } from "../mocks/network";
import { relay } from "../mocks/relay";
import {
    button,
    meanwhile,
    openApp,
    regenerateSection,
    relaunch,
    restoreVersion,
    setAppState,
    settle,
    tap,
    type,
    waitASecond,
    zh,
} from "../support/app";
import { generationsUsed, OUTLINE, scriptOf, seedEpisode, storedBodies } from "../support/seeds";

const PASSAGE = { quote: "心態很重要。", reason: "誰都能講。", question: "那時活存剩多少？" };
const GAP = "〔你的例子：同事說了什麼〕";
const REGENERATED = "重寫的這一段，花了四十五天。";

const flaggedScript = () => {
    const script = scriptOf([
        `那天我躲在廁所。${GAP}`,
        "心態很重要。我等了30天。",
        "現在我先留錢。",
    ]);
    script.sections[1].passages = [PASSAGE];
    script.sections[1].unsourcedNumbers = ["30"];
    return script;
};

const openEditor = async (groups) => {
    seedEpisode({ outline: OUTLINE, script: flaggedScript(), ...groups });
    await openApp("/script?id=e1");
};

const answerQuestion = (text) => type(zh.review.answerTo(PASSAGE.question), text);

test("acceptance 6: offline, generating is off and says why, and the editor still saves", async () => {
    network.isConnected = false;
    await openEditor();
    const generating = screen.getAllByRole("button", { name: /重寫|產生/ });
    expect(generating).toHaveLength(5);
    generating.forEach((control) => expect(control).toBeDisabled());
    expect(screen.getByText("需要網路連線")).toBeOnTheScreen();

    await type(zh.script.body(3), "在飛機上改的。");
    await waitASecond();
    expect(storedBodies()[2]).toBe("在飛機上改的。");

    await meanwhile(() => network.setConnected(true));
    expect(button(zh.script.regenerateAll)).toBeEnabled();
});

test("acceptance 11: after a force-quit in mid-edit, the episode and its text are there", async () => {
    await openEditor();
    for (const text of ["我", "我打", "我打到", "我打到一", "我打到一半"]) {
        await type(zh.script.body(1), text);
        await settle(200);
    }
    await relaunch();
    await tap(/^我在最低點全賣了/);
    await tap(/^講稿/);
    expect(screen.getByLabelText(zh.script.body(1))).toHaveDisplayValue("我打到一半");
});

test("going to the background saves at once", async () => {
    await openEditor();
    await type(zh.script.body(1), "剛打完。");
    await setAppState("background");
    expect(storedBodies()[0]).toBe("剛打完。");
});

test("a keystroke redraws only its section and saves only its episode", async () => {
    seedEpisode({ id: "other", script: scriptOf() });
    await openEditor();
    const drawn = jest.spyOn(sectionHeader, "default");
    disk.writes = [];
    await type(zh.script.body(3), "現在我先留錢。再");
    expect(drawn).not.toHaveBeenCalled();
    await waitASecond();
    expect([...new Set(drawn.mock.calls.map(([{ order }]) => order))]).toEqual([2]);
    expect(disk.writes.sort()).toEqual(["youliao/episode/e1", "youliao/script/e1"]);
    drawn.mockRestore();
});

test("480 characters with no space count as 480, about 2 minutes", async () => {
    await openEditor({ script: scriptOf(["一。", "二。", "三。"]) });
    await type(zh.script.body(1), "字".repeat(480));
    await waitASecond();
    expect(screen.getByText("480 字 · 2 分鐘")).toBeOnTheScreen();
    expect(screen.getByText("482 字 · 目標 10 分鐘")).toBeOnTheScreen();
    expect(screen.getByText(zh.verdicts.stale)).toBeOnTheScreen();
});

test("a passage's answer becomes material for that section", async () => {
    await openEditor();
    await answerQuestion("只剩三萬二");
    expect(screen.getByText(PASSAGE.reason)).toBeOnTheScreen();
    const answers = [{ question: PASSAGE.question, answer: "只剩三萬二" }];

    await type(zh.script.body(1), "我改過的開頭。");
    await waitASecond();
    await tap(zh.review.rewriteWithAnswer);
    expect(relay.last("/script/section").body).toMatchObject({
        index: 1,
        background: { answers },
        feedback: [{ ...PASSAGE, sectionIndex: 1 }],
        script: { sections: [{ body: "我改過的開頭。" }, {}, {}] },
    });
    await tap(zh.rewrite.take);
    await waitASecond();
    expect(storedBodies()).toEqual(["我改過的開頭。", REGENERATED, "現在我先留錢。"]);
    expect(screen.queryByText(PASSAGE.reason)).toBeNull();
    expect(generationsUsed()).toBe(1);
});

test("an answer is used by Regenerate all", async () => {
    await openEditor();
    await answerQuestion("只剩三萬二");
    await tap(zh.script.regenerateAll);
    expect(relay.last("/script").body.background.answers).toMatchObject([{ answer: "只剩三萬二" }]);
});

test("each item to settle before recording leads to its place, and goes when fixed", async () => {
    await openEditor();
    expect(screen.getByText(zh.review.itemsLeft(2))).toBeOnTheScreen();
    const field = screen.getByLabelText(zh.script.body(1)).parent.instance;
    field.setSelection = jest.fn();
    await tap(new RegExp(`^${GAP}`));
    expect(field.setSelection).toHaveBeenCalledWith(8, 8 + GAP.length);

    await type(zh.script.body(1), "那天我躲在廁所。同事照樣去吃飯。");
    await waitASecond();
    expect(screen.getByText(zh.review.itemsLeft(1))).toBeOnTheScreen();
    await tap(`${zh.review.isRight}: 30`);
    expect(screen.queryByText(zh.review.beforeRecording)).toBeNull();
});

test("a late section leaves typing elsewhere alone, and can be undone", async () => {
    relay.hold("/script/section");
    await openEditor();
    await regenerateSection(2);
    await meanwhile(() =>
        relay.last("/script/section").line({ type: "text", index: 2, text: "寫到一半。" }),
    );
    expect(screen.getByText("寫到一半。")).toBeOnTheScreen();
    await type(zh.script.body(1), "同時改開頭。");
    await meanwhile(() => relay.last("/script/section").answer());
    await tap(zh.rewrite.take);
    await waitASecond();
    expect(storedBodies()).toEqual(["同時改開頭。", expect.any(String), REGENERATED]);

    await restoreVersion();
    expect(storedBodies()).toEqual(["同時改開頭。", expect.any(String), "現在我先留錢。"]);
});

test("a late section waits behind what the host typed in that section", async () => {
    relay.hold("/script/section");
    await openEditor();
    fireEvent(screen.getByLabelText(zh.script.body(3)), "focus");
    await regenerateSection(2);
    await type(zh.script.body(3), "我還在打。");
    await meanwhile(() => relay.last("/script/section").answer());
    expect(storedBodies()[2]).toBe("我還在打。");

    await tap(zh.rewrite.take);
    expect(screen.getByLabelText(zh.script.body(3))).toHaveDisplayValue(REGENERATED);
});

test("the screen says when the outline has changed since the script", async () => {
    await openEditor();
    expect(screen.queryByText(zh.script.outlineChanged)).toBeNull();
    await relaunch("/outline?id=e1");
    await type(zh.outline.claim, "換了主張");
    await waitASecond();
    await relaunch("/script?id=e1");
    expect(screen.getByText(zh.script.outlineChanged)).toBeOnTheScreen();
});

test("Copy gives the script as it stands", async () => {
    await openEditor({ script: scriptOf(["一。", "二。"]) });
    await type(zh.script.body(2), "改過。");
    await tap(zh.common.copy);
    expect(setStringAsync).toHaveBeenLastCalledWith("按下賣出\n\n一。\n\n\n真正怕的事\n\n改過。");
    expect(button(zh.common.copied)).toBeOnTheScreen();
});
