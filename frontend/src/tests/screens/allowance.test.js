import { router } from "expo-router";
import { screen } from "expo-router/testing-library";
import { disk } from "../mocks/disk";
import { relay } from "../mocks/relay";
import {
    choose,
    meanwhile,
    openApp,
    relaunch,
    setAppState,
    settle,
    tap,
    waitASecond,
    zh,
} from "../support/app";
import { generationsUsed, OUTLINE, scriptOf, seedEpisode, seedQuota } from "../support/seeds";

const entitlement = () => disk.record("quota").entitlement;

const reachPaywall = async () => {
    seedEpisode();
    seedQuota(5);
    await openApp("/background?id=e1");
    await tap(zh.outline.generate);
};

test("acceptance 9: with five used, Generate opens the Paywall and goes on after a purchase", async () => {
    await reachPaywall();
    expect(screen).toHavePathname("/paywall");
    expect(screen.getByText(zh.paywall.testPurchase)).toBeOnTheScreen();
    expect(relay.to("/outline")).toEqual([]);

    await tap(zh.paywall.buy);
    expect(screen).toHavePathname("/outline");
    expect(screen.getByDisplayValue("先留錢再投資")).toBeOnTheScreen();
    expect(screen.getAllByText(zh.generation.unlimited)).not.toHaveLength(0);
    await waitASecond();
    await tap(zh.common.back);
    expect(screen).toHavePathname("/background");
    await relaunch();
    expect(entitlement()).toBe("paid");
});

test.each(["fail", "hang"])(
    "a store told to %s grants nothing and offers a retry",
    async (outcome) => {
        await reachPaywall();
        await choose(zh.paywall.testOutcomes[outcome]);
        await tap(zh.paywall.buy);
        await settle(15_000);
        expect(screen.getByText(zh.paywall.storeFailed)).toBeOnTheScreen();
        expect(entitlement()).toBe("free");

        await choose(zh.paywall.testOutcomes.succeed);
        await tap(zh.common.retry);
        expect(relay.to("/outline")).toHaveLength(1);
    },
);

test("leaving the Paywall drops the task that opened it", async () => {
    await reachPaywall();
    await tap(zh.common.back);
    await meanwhile(() => router.navigate("/paywall"));
    await tap(zh.paywall.buy);
    expect(entitlement()).toBe("paid");
    expect(relay.to("/outline")).toEqual([]);
});

test("the allowance comes back when the phone's month turns", async () => {
    jest.setSystemTime(new Date(2026, 11, 31, 23, 59));
    seedEpisode();
    seedQuota(5);
    await openApp("/outline?id=e1");
    expect(screen.getByText(zh.generation.left(0))).toBeOnTheScreen();

    jest.setSystemTime(new Date(2027, 0, 1, 0, 1));
    await setAppState("active");
    expect(screen.getByText(zh.generation.left(5))).toBeOnTheScreen();
    await tap(zh.outline.generate);
    expect(disk.record("quota")).toMatchObject({ periodStart: "2027-01-01", generationsUsed: 1 });
});

describe("with one generation left", () => {
    const startScript = async () => {
        seedEpisode({ outline: OUTLINE });
        seedEpisode({ id: "e2" });
        seedQuota(4);
        await openApp("/script?id=e1");
        await tap(zh.script.generate);
    };

    test("a running job holds it", async () => {
        relay.hold("/script");
        await startScript();
        await meanwhile(() => router.navigate("/outline?id=e2"));
        await tap(zh.outline.generate);
        expect(screen).toHavePathname("/paywall");
    });
});

test("a failed check holds nothing, now or next month, and can be finished with none left", async () => {
    jest.setSystemTime(new Date(2026, 2, 31, 12));
    const fail = (call) => call.refuse(502, "model_unavailable");
    relay.plan("/bland", fail, fail);
    seedEpisode({ outline: OUTLINE });
    seedEpisode({ id: "e2" });
    seedQuota(4);
    await openApp("/script?id=e1");
    await tap(zh.script.generate);
    await waitASecond();
    await relaunch("/outline?id=e2");
    await tap(zh.outline.generate);
    expect(screen).toHavePathname("/outline");
    expect(generationsUsed()).toBe(5);

    await relaunch("/script?id=e1");
    await tap(zh.review.finishCheck);
    expect(screen.getByText(zh.verdicts.passed)).toBeOnTheScreen();
    jest.setSystemTime(new Date(2026, 3, 1, 12));
    await relaunch("/settings");
    expect(screen.getByText(zh.generation.left(5))).toBeOnTheScreen();
});

test.each([
    ["/background", "outline"],
    ["/outline", "script"],
])("from %s, the way to an existing %s opens it and spends nothing", async (from, group) => {
    seedEpisode({ outline: OUTLINE, script: scriptOf() });
    await openApp(`${from}?id=e1`);
    await tap(zh.work.open(zh.groups[group]));
    expect(screen).toHavePathname(`/${group}`);
    expect(relay.to(`/${group}`)).toEqual([]);
    expect(generationsUsed()).toBe(0);
});

test("今天 and the allowance follow midnight while the app stays open", async () => {
    jest.setSystemTime(new Date(2026, 11, 31, 23, 58));
    seedEpisode({ updatedAt: new Date().toISOString() });
    seedQuota(5);
    await openApp("/episode?id=e1");
    expect(screen.getByText("今天 23:58")).toBeOnTheScreen();
    await settle(121_000);
    expect(screen.getByText("昨天 23:58")).toBeOnTheScreen();
    expect(screen.getByText(zh.generation.left(5))).toBeOnTheScreen();
});

test("that no purchase was found is no longer said after buying", async () => {
    await openApp("/settings");
    await tap(zh.paywall.restore);
    await tap(zh.settings.upgrade);
    await tap(zh.paywall.buy);
    expect(screen.getByText(zh.settings.testPlan)).toBeOnTheScreen();
    expect(screen.queryByText(zh.paywall.nothingToRestore)).toBeNull();
});
