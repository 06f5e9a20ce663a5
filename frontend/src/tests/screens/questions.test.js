import { screen } from "expo-router/testing-library";
import { outlineContent } from "../../rules/outline";
import { disk } from "../mocks/disk";
import { relay } from "../mocks/relay";
import { choose, meanwhile, openApp, relaunch, tap, type, waitASecond, zh } from "../support/app";
import { BACKGROUND, generationsUsed, OUTLINE, seedEpisode } from "../support/seeds";

const { questions: text } = zh.outline;
const [WHERE, WHO] = ["那天你在哪裡？", "誰先開口？"];
const SHORTFALL = "素材大約夠講 5 分鐘。";
const ASKING = { ...OUTLINE, questions: [{ question: WHERE, sectionId: "o1" }, { question: WHO }] };

const answer = (question, typed) => type(zh.review.answerTo(question), typed);
const invitation = () => screen.queryByRole("button", { name: text.invite(2) });

const openOutline = async (outline) => {
    seedEpisode({ outline });
    await openApp("/outline?id=e1");
};

test("an outline shows as it arrives: the approach, then each section with its minutes", async () => {
    relay.hold("/outline");
    await openOutline(OUTLINE);
    await tap(zh.outline.regenerate);
    const send = (outline) =>
        meanwhile(() => relay.last("/outline").line({ type: "outline", outline }));
    const start = { mode: "breadth", modeReason: "有五種人。", sections: [] };

    await send(start);
    expect(screen.getByText("這一集走廣度：有五種人。")).toBeOnTheScreen();
    expect(screen.queryByLabelText(zh.outline.claim)).toBeNull();

    const section = { heading: "第一種人", minutes: 2.5, points: ["房租"] };
    await send({ ...start, thread: "那通電話", sections: [section] });
    await waitASecond();
    for (const shown of ["那通電話", "第一種人", "房租", "約 2 分 30 秒"]) {
        expect(screen.getByText(shown)).toBeOnTheScreen();
    }

    await tap(zh.common.cancel);
    expect(screen.getByLabelText(zh.outline.claim)).toHaveDisplayValue(OUTLINE.claim);
});

test("the thread can be edited, and reaches the writer with the minutes", async () => {
    const sections = OUTLINE.sections.map((section, at) => ({ ...section, minutes: at + 1 }));
    await openOutline({ ...OUTLINE, thread: "那通電話", sections });
    expect(screen.getByText("約 3 分鐘")).toBeOnTheScreen();
    await type(zh.outline.thread, "那封信");
    await tap(zh.script.generate);
    expect(relay.last("/script").body.outline).toMatchObject({
        thread: "那封信",
        sections: [{ minutes: 1 }, { minutes: 2 }, { minutes: 3 }],
    });
});

test("the sections' minutes follow a length that was chosen afterwards", async () => {
    const sections = OUTLINE.sections.map((section) => ({ ...section, minutes: 6 }));
    await openOutline({ ...OUTLINE, sections, basis: { targetMinutes: 20, materialCount: 0 } });
    expect(BACKGROUND.targetMinutes).toBe(10);
    expect(screen.getAllByText("約 3 分鐘")).toHaveLength(3);
});

test("the questions are offered beside Generate script, which does not wait for them", async () => {
    await openOutline(ASKING);
    expect(invitation()).toBeOnTheScreen();
    await tap(zh.script.generate);
    expect(relay.last("/script").body.background.answers).toEqual([]);
});

test("an answer is free, is saved as typed in a record of its own, and reaches the writer", async () => {
    await openOutline(ASKING);
    await answer(WHERE, "公司廁所😭");
    await waitASecond();
    await relaunch("/outline?id=e1");
    expect(screen.getByText(text.answered(1, 2))).toBeOnTheScreen();
    expect(invitation()).toBeNull();
    expect(disk.record("answers/e1")).toEqual([
        { question: WHERE, answer: "公司廁所😭", about: "真正怕的事" },
    ]);
    expect(disk.record("background/e1").experience).toBe(BACKGROUND.experience);
    expect(disk.record("outline/e1").isEdited).toBeFalsy();
    expect(generationsUsed()).toBe(0);

    await answer(WHO, "主管");
    await tap(zh.script.generate);
    expect(relay.last("/script").body.background.answers).toEqual([
        { question: WHERE, answer: "公司廁所😭" },
        { question: WHO, answer: "主管" },
    ]);
});

test("thin material is said beside Generate script and at the questions", async () => {
    await openOutline({ ...ASKING, shortfall: SHORTFALL });
    await tap(text.inviteWhenShort(2));
    expect(screen.getByText(text.shortfall(SHORTFALL))).toBeOnTheScreen();
    await tap(text.addMaterial);
    expect(screen).toHavePathname("/background");
});

describe("an outline's shortfall", () => {
    const MATERIAL = "那天我躲在公司廁所按下賣出".repeat(20);
    const inBackground = (change) => async () => {
        await tap(text.addMaterial);
        await change();
        await tap(zh.common.back);
    };
    const adding = (more) =>
        inBackground(() => type(zh.background.experience.label, BACKGROUND.experience + more));
    const choosing = (minutes) => inBackground(() => choose(new RegExp(`^${minutes}`)));

    test.each([
        ["an answer", true, () => answer(WHERE, MATERIAL)],
        ["one more sentence", true, adding("後來我就哭了。")],
        ["a longer length", true, choosing(20)],
        ["much more material", false, adding(MATERIAL)],
        ["a shorter length", false, choosing(5)],
    ])("after %s, is shown and reaches the writer: %s", async (_, stands, change) => {
        relay.hold("/outline");
        await openOutline(OUTLINE);
        await tap(zh.outline.regenerate);
        const questions = [{ question: WHERE, sectionIndex: 0 }];
        const reply = { ...outlineContent(OUTLINE), questions, shortfall: SHORTFALL };
        await meanwhile(() => relay.last("/outline").answer(reply));
        await waitASecond();
        await relaunch("/outline?id=e1");
        await change();
        await waitASecond();

        expect(screen.queryAllByText(text.shortfall(SHORTFALL))).toHaveLength(Number(stands));
        await tap(zh.script.generate);
        expect(relay.last("/script").body.outline.shortfall).toBe(stands ? SHORTFALL : undefined);
    });
});

test("under Background an answer can be edited, removed and brought back", async () => {
    const answers = [
        { question: WHERE, answer: "廁所" },
        { question: WHO, answer: "主管" },
    ];
    seedEpisode({ answers });
    await openApp("/background?id=e1");
    await answer(WHERE, "三樓的廁所");
    await tap(zh.list.remove(zh.background.answers.item(1)));
    await waitASecond();
    expect(disk.record("answers/e1")).toEqual([answers[1]]);

    await tap(zh.list.undo);
    await waitASecond();
    expect(disk.record("answers/e1")).toEqual([
        { question: WHERE, answer: "三樓的廁所" },
        answers[1],
    ]);
});

test("an answer over its limit can move to the notes, under its question", async () => {
    const long = "長".repeat(2500);
    await openOutline(ASKING);
    await answer(WHERE, long);
    await waitASecond();
    await tap(zh.background.notes.move);
    await tap(zh.script.generate);
    expect(relay.last("/script").body.background).toMatchObject({
        notes: [`【${WHERE}】\n${long}`],
        answers: [],
    });
});
