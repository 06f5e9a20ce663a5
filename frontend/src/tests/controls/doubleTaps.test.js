import { fireEvent, screen, within } from "expo-router/testing-library";
import { disk } from "../mocks/disk";
import { relay } from "../mocks/relay";
import { button, openApp, settle, type, waitASecond, zh } from "../support/app";
import { OUTLINE, scriptOf, seedEpisode } from "../support/seeds";

const SPOT = { pageX: 200, pageY: 780 };

const touch = async (element, place = SPOT) => {
    fireEvent.press(element, { nativeEvent: { ...place, timestamp: Date.now() } });
    await settle();
};

const saveNewEpisode = async () => {
    await openApp("/new-episode");
    await type(zh.groups.episode, "我在最低點全賣了");
    await touch(button(zh.common.save));
    await settle(200);
    return button(zh.outline.generate);
};

test("the second half of a double tap on Save does not generate on the next screen", async () => {
    await touch(await saveNewEpisode(), { pageX: 210, pageY: 770 });
    expect(relay.to("/outline")).toEqual([]);
});

test.each([
    [
        "a moment later",
        async (control) => {
            await settle(300);
            await touch(control);
        },
    ],
    ["somewhere else", (control) => touch(control, { pageX: 60, pageY: 780 })],
    ["from a screen reader", (control) => touch(control, {})],
    ["from a keyboard", (control) => touch(control, { ...SPOT, detail: 0 })],
])("a press %s is taken", async (_, press) => {
    await press(await saveNewEpisode());
    expect(relay.to("/outline")).toHaveLength(1);
});

test("a double tap can't answer the dialog that it opened", async () => {
    seedEpisode({ outline: OUTLINE, script: scriptOf() });
    await openApp("/outline?id=e1");
    await touch(button(zh.work.delete(zh.groups.outline)));
    await settle(200);
    await touch(
        within(screen.getByTestId("dialog")).getByRole("button", { name: zh.common.delete }),
    );
    await waitASecond();
    expect(screen.getByTestId("dialog")).toBeTruthy();
    expect(disk.record("outline/e1")).toBeTruthy();
});
