import { setStringAsync } from "expo-clipboard";
import { screen, within } from "expo-router/testing-library";
import { relay } from "../mocks/relay";
import { button, meanwhile, openApp, relaunch, tap, waitASecond, zh } from "../support/app";
import { BACKGROUND, OUTLINE, scriptOf, seedEpisode } from "../support/seeds";

const LINES = { opening: " 大家好（笑）\r\n", sponsor: "**本集赞助**", signOff: "下週見👋" };
const background = { ...BACKGROUND, ...LINES };

const openScript = async (script) => {
    seedEpisode({ background, outline: OUTLINE, ...(script && { script }) });
    await openApp("/script?id=e1");
};

const headings = () =>
    screen
        .getAllByRole("heading")
        .slice(1)
        .map(({ props }) => props.children);

test("fixed lines stand in place byte for byte, and count in the length and in Copy", async () => {
    await openScript(scriptOf(["一。", "二。"]));
    for (const [name, line] of Object.entries(LINES)) {
        expect(screen.getByTestId(`fixed-${name}`).props.children).toBe(line);
    }
    expect(screen.getByText("13 字 · 目標 10 分鐘")).toBeOnTheScreen();
    await tap(zh.common.copy);
    const parts = [
        LINES.opening,
        "按下賣出\n\n一。",
        LINES.sponsor,
        "真正怕的事\n\n二。",
        LINES.signOff,
    ];
    expect(setStringAsync).toHaveBeenLastCalledWith(parts.join("\n\n\n"));
});

test("the sponsor moves without outdating the verdict, and stays there", async () => {
    await openScript(scriptOf());
    await tap(zh.list.moveDown(zh.script.fixed.sponsor));
    await tap(zh.list.moveDown(zh.script.fixed.sponsor));
    expect(button(zh.list.moveDown(zh.script.fixed.sponsor))).toBeDisabled();
    await waitASecond();
    await relaunch("/script?id=e1");
    expect(headings()).toEqual([
        "開場白",
        "按下賣出",
        "真正怕的事",
        "現在的規矩",
        "贊助口播",
        "結尾語",
    ]);
    expect(screen.getByText(zh.verdicts.passed)).toBeOnTheScreen();
});

test("the jump list has every part in reading order", async () => {
    await openScript(scriptOf(["一。", "二。"]));
    await tap(zh.list.jump);
    const rows = within(screen.getByTestId("sheet")).getAllByRole("button");
    expect(rows.slice(2, -1).map(({ props }) => props.accessibilityLabel)).toEqual([
        "開場白",
        "按下賣出",
        "贊助口播",
        "真正怕的事",
        "結尾語",
    ]);
});

test("a live draft shows among them, and a broken one keeps its finished sections", async () => {
    relay.hold("/script");
    await openScript();
    await tap(zh.script.generate);
    const exchange = relay.last("/script");
    await meanwhile(() => exchange.section(0, "寫完的第一段。"));
    await meanwhile(() => exchange.line({ type: "text", index: 1, text: "寫到一半" }));
    await waitASecond();
    expect(headings()).toEqual([
        "開場白",
        "按下賣出",
        "贊助口播",
        "真正怕的事",
        "現在的規矩",
        "結尾語",
    ]);
    expect(screen.getByText("寫到一半")).toBeOnTheScreen();

    await relaunch("/script?id=e1");
    expect(screen.getByText(zh.script.broken(1))).toBeOnTheScreen();
    expect(screen.getByText("寫完的第一段。")).toBeOnTheScreen();
    expect(screen.queryByText("寫到一半")).toBeNull();
});

test("when Regenerate all breaks off, the old script stays and the new sections can be read", async () => {
    relay.hold("/script");
    await openScript(scriptOf(["一。", "二。", "三。"]));
    await tap(zh.script.regenerateAll);
    await meanwhile(() => relay.last("/script").section(0, "寫完的第一段。"));
    await waitASecond();
    await relaunch("/script?id=e1");
    expect(screen.getByLabelText(zh.script.body(1))).toHaveDisplayValue("一。");
    await tap(zh.script.seeWritten);
    expect(screen.getByText("寫完的第一段。")).toBeOnTheScreen();
});
