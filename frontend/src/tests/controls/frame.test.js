import { act, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from "react-native";
import Icon from "../../components/ui/Icon";
import KeyboardRoom from "../../components/ui/KeyboardRoom";
import UndoBar from "../../components/ui/UndoBar";
import { offerUndo } from "../../context/useUndoStore";
import { tap, zh } from "../support/app";

test("room is made for Android's keyboard only while it shows", async () => {
    const endCoordinates = { screenY: 500, height: 300 };
    const emit = (name) => act(async () => DeviceEventEmitter.emit(name, { endCoordinates }));
    const makesRoom = () => screen.UNSAFE_getByType(KeyboardAvoidingView).props.enabled;
    render(<KeyboardRoom />);
    await emit("keyboardDidShow");
    expect(makesRoom()).toBe(Platform.OS === "android");
    await emit("keyboardDidHide");
    expect(makesRoom()).toBe(false);
});

test("an icon is hidden from a phone's screen reader", () => {
    render(<Icon name="mic" />);
    expect(screen.toJSON().props).toMatchObject({
        accessibilityElementsHidden: true,
        importantForAccessibility: "no-hide-descendants",
    });
});

test("the undo bar takes back one removal after another, newest first", async () => {
    const undone = [];
    render(<UndoBar />);
    act(() => ["甲", "乙", "丙"].forEach((name) => offerUndo(name, () => undone.push(name))));
    await tap(zh.list.undo);
    await tap(zh.list.undo);
    expect(screen.getByText("甲")).toBeTruthy();
    await tap(zh.list.closeUndo);
    expect(screen.toJSON()).toBeNull();
    expect(undone).toEqual(["丙", "乙"]);
});
