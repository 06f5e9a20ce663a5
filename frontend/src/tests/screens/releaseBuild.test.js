import { screen } from "expo-router/testing-library";
import { disk } from "../mocks/disk";
import { relay } from "../mocks/relay";
import { button, openApp, tap, zh } from "../support/app";
import { seedEpisode } from "../support/seeds";

jest.mock("../../constants/build", () => ({
    ...jest.requireActual("../../constants/build"),
    IS_RELEASE: true,
    RELAY_URL: "http://relay.test",
}));

test("a release sends nothing to a relay that is not HTTPS", async () => {
    seedEpisode();
    await openApp("/outline?id=e1");
    await tap(zh.outline.generate);
    expect(screen.getByText(zh.causes.insecure)).toBeOnTheScreen();
    expect(relay.exchanges).toEqual([]);
});

test("a release with no store adapter sells nothing and honours no test purchase", async () => {
    disk.store("testPurchase", "paid");
    await openApp("/paywall");
    expect(screen.getByText(zh.paywall.unavailable)).toBeOnTheScreen();
    expect(screen.queryByText(zh.paywall.testPurchase)).toBeNull();
    expect(button(zh.paywall.buy)).toBeDisabled();

    await tap(zh.paywall.restore);
    expect(disk.record("quota").entitlement).toBe("free");
});
