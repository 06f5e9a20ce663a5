import { screen } from "expo-router/testing-library";
import { commandTestBilling } from "../../context/useBillingStore";
import { disk } from "../mocks/disk";
import { network } from "../mocks/network";
import { relay } from "../mocks/relay";
import {
    button,
    choose,
    meanwhile,
    openApp,
    relaunch,
    tap,
    tapInDialog,
    waitASecond,
    zh,
} from "../support/app";
import { OUTLINE, scriptOf, seedEpisode, seedQuota } from "../support/seeds";

test("the language changes at once and is remembered", async () => {
    await openApp("/settings");
    await choose("English");
    expect(button("Delete all data")).toBeOnTheScreen();
    await relaunch();
    expect(button("New episode")).toBeOnTheScreen();
});

test("Delete all data keeps only the entitlement, and leaves the demo's data alone", async () => {
    seedEpisode({ outline: OUTLINE, script: scriptOf() });
    seedQuota(3);
    disk.store("testPurchase", "paid");
    disk.store("settings", { fontSize: 40, scrollSpeed: 1, uiLanguage: "zh-Hant" });
    disk.rows.set("youliao/script/damaged", "{");
    disk.rows.set("youliao-demo/settings", "{}");
    await openApp();
    await tap(zh.settings.title);
    await tap(zh.settings.deleteAll);
    await tapInDialog(zh.common.delete);
    await waitASecond();

    expect(screen.getByText("還沒有集數")).toBeOnTheScreen();
    expect([...disk.rows.keys()].sort()).toEqual([
        "youliao-demo/settings",
        "youliao/quota",
        "youliao/testPurchase",
    ]);
    expect(disk.record("quota")).toMatchObject({ entitlement: "paid", generationsUsed: 0 });
});

test("Restore purchases says what it found, and a failing store changes nothing", async () => {
    await openApp("/settings");
    await tap(zh.paywall.restore);
    expect(screen.getByText(zh.paywall.nothingToRestore)).toBeOnTheScreen();

    disk.store("testPurchase", "paid");
    await tap(zh.paywall.restore);
    expect(screen.getByText(zh.paywall.restored)).toBeOnTheScreen();

    await meanwhile(() => commandTestBilling("fail"));
    await tap(zh.paywall.restore);
    expect(screen.getByText(zh.paywall.storeFailed)).toBeOnTheScreen();
    expect(disk.record("quota").entitlement).toBe("paid");
});

test("the network is watched without pinging an outside host", async () => {
    await openApp();
    expect(network.configuration.reachabilityShouldRun()).toBe(false);
});

test.each([true, false])(
    "the sample-text banner follows the relay's standIn: %s",
    async (isStandIn) => {
        relay.isStandIn = isStandIn;
        await openApp();
        expect(screen.queryAllByText(zh.common.sampleText)).toHaveLength(Number(isStandIn));
    },
);
