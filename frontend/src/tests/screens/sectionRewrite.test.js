import { screen } from "expo-router/testing-library";
import { relay } from "../mocks/relay";
import {
    button,
    meanwhile,
    openApp,
    press,
    regenerateSection,
    relaunch,
    restoreVersion,
    tap,
    type,
    waitASecond,
    zh,
} from "../support/app";
import { generationsUsed, OUTLINE, scriptOf, seedEpisode, storedBodies } from "../support/seeds";

const OLD = "我怕的是房租。";
const NEW = "重寫的這一段，花了四十五天。";
const { wishes } = zh.rewrite;

const openForm = () =>
    press(screen.getAllByRole("button", { name: zh.script.regenerateSection })[1]);
const wish = (name) => press(screen.getByRole("checkbox", { name }));

beforeEach(async () => {
    seedEpisode({ outline: OUTLINE, script: scriptOf() });
    await openApp("/script?id=e1");
});

test("chips and typed words make the instruction, whose facts are the host's in the check", async () => {
    await openForm();
    for (const name of [wishes.longer, wishes.spoken, wishes.shorter]) await wish(name);
    await type(zh.rewrite.how, "房租是一萬八");
    await tap(zh.rewrite.start);

    const instruction = "更口語\n短一點\n房租是一萬八";
    expect(relay.last("/script/section").body).toMatchObject({ index: 1, instruction });
    expect(relay.last("/bland").body.script.sections[1]).toMatchObject({
        body: NEW,
        hostText: instruction,
    });
});

test("a typed instruction is still there after a restart", async () => {
    await openForm();
    await type(zh.rewrite.how, "房租是一萬八");
    await waitASecond();
    await relaunch("/script?id=e1");
    await openForm();
    expect(screen.getByLabelText(zh.rewrite.how)).toHaveDisplayValue("房租是一萬八");
});

test("the new text is checked, and waits beside the old through a restart", async () => {
    relay.hold("/bland");
    await regenerateSection(1);
    expect(screen.getByText(zh.rewrite.checking)).toBeOnTheScreen();
    const passage = {
        sectionIndex: 1,
        kind: "invented",
        quote: NEW,
        reason: "素材沒有",
        question: "",
    };
    await meanwhile(() => relay.last("/bland").answer({ score: 4, passages: [passage] }));
    await relaunch("/script?id=e1");

    expect(screen.getByLabelText(zh.script.body(2))).toHaveDisplayValue(OLD);
    expect(screen.getByText(NEW)).toBeOnTheScreen();
    expect(screen.getByText(zh.review.kinds.invented)).toBeOnTheScreen();
    expect(screen.getByText(zh.verdicts.passed)).toBeOnTheScreen();
    await tap(zh.rewrite.take);
    expect(screen.getByText(zh.verdicts.failed)).toBeOnTheScreen();
    expect(generationsUsed()).toBe(1);
});

test("a rewrite whose check was skipped can be checked for free", async () => {
    relay.hold("/bland");
    await regenerateSection(1);
    await tap(zh.generation.skipCheck);
    await tap(zh.review.finishCheck);
    expect(screen.getByText(zh.rewrite.clean)).toBeOnTheScreen();
    expect(button(zh.rewrite.take)).toBeOnTheScreen();
    expect(generationsUsed()).toBe(1);
});

test("a declined rewrite is in that section's history, which shows what would come back", async () => {
    await regenerateSection(1);
    await tap(zh.rewrite.decline);
    expect(screen.queryByText(NEW)).toBeNull();
    await type(zh.script.body(3), "別段打的字。");
    await restoreVersion();
    expect(storedBodies().slice(1)).toEqual([NEW, "別段打的字。"]);

    await tap(new RegExp(`^${zh.versions.earlier}`));
    expect(screen.getByText(new RegExp(OLD))).toBeOnTheScreen();
});
