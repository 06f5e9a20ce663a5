import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { AccessibilityInfo, Dimensions } from "react-native";
import FoldingField from "../../components/ui/FoldingField";
import TextField from "../../components/ui/TextField";
import { button, tap, type, zh } from "../support/app";

const LABEL = "素材";
const LONG = "那天我躲在廁所按下賣出。".repeat(40);

/** A field whose value follows every change at once. */
const Bound = ({ field: Field = TextField, first = "", ...props }) => {
    const [value, setValue] = useState(first);
    return <Field label={LABEL} value={value} onChangeText={setValue} {...props} />;
};

const input = () => screen.getByLabelText(LABEL);

const setFontScale = (fontScale) =>
    act(() => Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } }));

test("typing neither remounts a field nor hands it text, so Zhuyin composition holds", async () => {
    render(<Bound first="原本" max={10} />);
    const mounted = input();
    for (const text of ["原本ㄨ", "原本ㄨㄛ", "原本ㄨㄛˇ", "原本我"]) {
        await type(LABEL, text);
        expect(input() === mounted).toBe(true);
        expect(input().props.defaultValue).toBe("原本");
        expect(input().props.value).toBeUndefined();
        expect(input().props.maxLength).toBeUndefined();
    }
});

test("when the system's text size changes, a field starts again from what was typed", async () => {
    render(<TextField label={LABEL} value="原本" onChangeText={() => {}} />);
    await type(LABEL, "原本，加上剛打的");
    setFontScale(3);
    expect(input().props.defaultValue).toBe("原本，加上剛打的");
});

test("a screen reader hears once that a field is over its limit, and finds why on it", async () => {
    render(<Bound max={3} />);
    AccessibilityInfo.announceForAccessibility.mockClear();
    fireEvent(input(), "focus");
    await type(LABEL, "一二三四");
    await type(LABEL, "一二三四五");
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([[zh.field.tooLong]]);
    expect(input().props.accessibilityHint).toBe(zh.common.overLimit("2"));
});

test.each([
    ["a paste, and leaves what was typed", ["前後", `前${LONG}後`], { moved: LONG, kept: "前後" }],
    ["a paste that was typed after", [LONG, `${LONG}再補`], { moved: LONG, kept: "再補" }],
    ["all of a paste that was edited", [LONG, LONG.slice(1)], { moved: LONG.slice(1), kept: "" }],
])("text over the limit is offered a move: %s", async (_, changes, split) => {
    const onMove = jest.fn();
    render(<Bound max={100} overflow={{ label: "移走", onMove }} />);
    expect(screen.queryByRole("button")).toBeNull();
    for (const text of changes) await type(LABEL, text);
    await tap("移走");
    expect(onMove).toHaveBeenCalledWith(split);
});

test("a long paste folds to a preview with no input, and opens whole", async () => {
    render(<Bound field={FoldingField} />);
    await type(LABEL, LONG);
    expect(screen.queryByLabelText(LABEL)).toBeNull();
    expect(button(zh.field.open(LABEL))).toHaveTextContent(/480 字/);

    await tap(zh.field.open(LABEL));
    expect(input().props.defaultValue).toBe(LONG);
    await type(LABEL, `${LONG}！`);
    await tap(zh.field.close);
    expect(button(zh.field.open(LABEL))).toHaveTextContent(/481 字/);
});
