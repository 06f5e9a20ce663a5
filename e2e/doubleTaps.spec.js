import { expect, test } from "./support/fixtures.js";
import {
    BACKGROUND,
    episodeOf,
    openWith,
    OUTLINE,
    SAMPLE,
    scriptOf,
    stored,
} from "./support/records.js";
import { button, card, field, fillNewEpisode, shown, untilSecond } from "./support/steps.js";

test.use({ hasTouch: true });

/** Two touches on one spot, 200 ms apart by their own clocks however busy the machine is. */
const doubleTap = async (control) => {
    const page = control.page();
    await control.tap({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
    const devtools = await page.context().newCDPSession(page);
    const start = Date.now();
    for (const at of [start, start + 200]) {
        await page.waitForTimeout(Math.max(0, at - Date.now()));
        const touch = (event) =>
            devtools.send("Input.dispatchTouchEvent", { timestamp: at / 1000, ...event });
        await touch({ type: "touchStart", touchPoints });
        await touch({ type: "touchEnd", touchPoints: [] });
    }
    await expect(page.getByTestId("tap-shield")).toHaveCount(0);
};

test("on Save, it opens the hub and sends nothing", async ({ page, relay }) => {
    await fillNewEpisode(page, { 標題: SAMPLE.title });
    await doubleTap(button(page, "儲存"));
    await expect(card(page, "背景")).toBeVisible();
    expect(relay.calls).toEqual([]);
});

test("on Cancel, it starts no new script", async ({ page, relay }) => {
    relay.hold("script");
    await openWith(page, "/outline?id=e1", episodeOf({ outline: OUTLINE }));
    await button(page, "產生講稿").tap();
    await doubleTap(button(page, "取消"));
    await expect(button(page, "取消")).toHaveCount(0);
    expect(relay.calls).toHaveLength(1);
});

test("on a bin, it takes one point and not the one that moves up", async ({ page }) => {
    await openWith(page, "/background?id=e1", episodeOf());
    await doubleTap(button(page, "移除重點 1"));
    await expect(field(page, "重點 1")).toHaveValue(BACKGROUND.mustCover[1]);
});

test("on Record it records, and on Stop it starts no rehearsal", async ({ page }) => {
    await openWith(page, "/studio?id=e1", episodeOf({ script: scriptOf() }));
    await doubleTap(button(page, "錄音"));
    await untilSecond(page, 2);
    await doubleTap(button(page, "停止"));
    await expect(button(page, "試讀")).toBeVisible();
    await expect.poll(() => stored(page, "recordings")).toHaveLength(1);
});

test("on a stepper, it steps twice", async ({ page }) => {
    const settings = { fontSize: 24, scrollSpeed: 3, uiLanguage: "zh-Hant" };
    await openWith(page, "/studio?id=e1", { ...episodeOf({ script: scriptOf() }), settings });
    await doubleTap(button(page, "放大字級"));
    await expect.poll(() => stored(page, "settings")).toMatchObject({ fontSize: 32 });
});

test("on Back, it goes back once", async ({ page }) => {
    await openWith(page, "/", episodeOf({ outline: OUTLINE }));
    await card(page, SAMPLE.title).tap();
    await card(page, "大綱").tap();
    await doubleTap(button(page, "返回"));
    await expect(card(page, "背景")).toBeVisible();
    await expect(shown(page, "新增集數")).toHaveCount(0);
});
