import { act, fireEvent, renderRouter, screen, within } from "expo-router/testing-library";
import path from "node:path";
import { AppState } from "react-native";
import { disk } from "../mocks/disk";
import { STRINGS } from "../../constants/strings";
import { forgetProcess } from "./headless";

export const zh = STRINGS["zh-Hant"];

const ROUTES = path.join(__dirname, "../../../app");

/** Lets fake time pass, and everything that is ready to happen, happen. */
export const settle = (milliseconds = 0) =>
    act(async () => void (await jest.advanceTimersByTimeAsync(milliseconds)));

/** Opens the real app, with its router and stores, on whatever `disk` holds. */
export const openApp = async (initialUrl = "/") => {
    const now = Date.now();
    AppState.addEventListener.mockClear();
    renderRouter(ROUTES, { initialUrl });
    jest.setSystemTime(now);
    await settle();
    await settle();
};

/** Force-quits the app, so that nothing more is saved, and opens it again. */
export const relaunch = async (initialUrl) => {
    disk.isDead = true;
    screen.unmount();
    await settle();
    forgetProcess();
    await openApp(initialUrl);
};

/** Tells the app that it is now "active", "inactive" or in the "background". */
export const setAppState = async (state) => {
    AppState.currentState = state;
    await act(async () =>
        AppState.addEventListener.mock.calls
            .filter(([event]) => event === "change")
            .forEach(([, listener]) => listener(state)),
    );
    await settle();
};

export const press = async (element) => {
    fireEvent.press(element);
    await settle();
};

export const button = (name) => screen.getByRole("button", { name });
export const tap = (name) => press(button(name));
export const choose = (name) => press(screen.getByRole("radio", { name }));

export const tapInDialog = (name) =>
    press(within(screen.getByTestId("dialog")).getByRole("button", { name }));

/** Opens the first list of earlier versions on screen, and restores the one at this position. */
export const restoreVersion = async (position = 0) => {
    await press(screen.getAllByRole("button", { name: new RegExp(`^${zh.versions.earlier}`) })[0]);
    await press(screen.getAllByRole("button", { name: zh.versions.restore })[position]);
};

export const type = async (label, text) => {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await settle();
};

/** Opens Regenerate section for the script's section at this index, and starts it. */
export const regenerateSection = async (index) => {
    await press(screen.getAllByRole("button", { name: zh.script.regenerateSection })[index]);
    await tap(zh.rewrite.start);
};

/** Does something outside the app, such as answering a held request, and lets the app react. */
export const meanwhile = async (action) => {
    await act(async () => action());
    await settle();
};

/** Long enough for an autosave, and for the one automatic retry. */
export const waitASecond = () => settle(1000);
