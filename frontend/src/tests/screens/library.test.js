import { screen } from "expo-router/testing-library";
import { openApp, relaunch } from "../support/app";

test("acceptance 1: a fresh install shows the empty library and no sign-up", async () => {
    await openApp();
    expect(screen.getByText("還沒有集數")).toBeOnTheScreen();
    await relaunch();
    expect(screen.getByText("還沒有集數")).toBeOnTheScreen();
});
