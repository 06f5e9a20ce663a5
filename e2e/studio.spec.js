import { readFile } from "node:fs/promises";
import { expect, test } from "./support/fixtures.js";
import { takesOf } from "./support/records.js";
import {
    answerDialog,
    button,
    card,
    recordTake,
    swipeLeft,
    takes,
    untilSecond,
} from "./support/steps.js";
import { openStudio, prompter, TITLE } from "./support/studio.js";

/** Copies the first take out, as a host would, and decodes the file. */
const decodeFirstTake = async (page) => {
    const [download] = await Promise.all([
        page.waitForEvent("download"),
        button(page, "把「錄音 1」複製到資料夾").click(),
    ]);
    const sound = await page.evaluate(
        async (base64) => {
            const bytes = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
            const audio = await new OfflineAudioContext(1, 1, 44_100).decodeAudioData(bytes.buffer);
            const isAudible = audio.getChannelData(0).some((sample) => Math.abs(sample) > 0.01);
            return { seconds: audio.duration, channels: audio.numberOfChannels, isAudible };
        },
        await readFile(await download.path(), "base64"),
    );
    return { ...sound, fileName: download.suggestedFilename() };
};

const storedAudio = (page) =>
    page.evaluate(async () => {
        const done = (request) => new Promise((resolve) => (request.onsuccess = resolve));
        const database = (await done(indexedDB.open("youliao-takes"))).target.result;
        const chunks = database.transaction("chunks").objectStore("chunks");
        const keys = (await done(chunks.getAllKeys())).target.result;
        database.close();
        return [...new Set(keys.map(([fileUri]) => fileUri))];
    });

test("acceptance 7: 10 s with a pause give one take of that length, which plays after a reload", async ({
    page,
    context,
}) => {
    await openStudio(page);
    await expect(prompter(page)).toBeVisible();
    await context.setOffline(true);
    await button(page, "錄音").click();
    await untilSecond(page, 6);
    await button(page, "暫停").click();
    await expect(page.getByText("已暫停")).toBeVisible();
    await page.waitForTimeout(4000);
    await button(page, "繼續").click();
    await untilSecond(page, 10);
    await button(page, "停止").click();
    await expect(takes(page)).toHaveCount(1);

    await context.setOffline(false);
    await page.reload();
    await expect(takes(page)).toHaveCount(1);
    const sound = await decodeFirstTake(page);
    expect(sound).toMatchObject({ channels: 1, isAudible: true, fileName: `錄音 1 ${TITLE}.webm` });
    expect(sound.seconds).toBeGreaterThan(9);
    expect(sound.seconds).toBeLessThan(13);
    const listed = Number((await takes(page).innerText()).match(/00:(\d\d)/)[1]);
    expect(Math.abs(listed + 0.5 - sound.seconds)).toBeLessThan(1);

    await page.evaluate(() => {
        const { play } = HTMLMediaElement.prototype;
        HTMLMediaElement.prototype.play = function () {
            window.player = this;
            return play.call(this);
        };
    });
    await button(page, "播放「錄音 1」").click();
    await expect(button(page, "暫停播放「錄音 1」")).toBeVisible();
    await page.waitForFunction(() => window.player?.ended && window.player.currentTime > 9);
    await expect(button(page, "播放「錄音 1」")).toBeVisible();
});

test("a reload in mid-take keeps what had been recorded", async ({ page }) => {
    page.on("dialog", (dialog) => dialog.accept());
    await openStudio(page);
    await button(page, "錄音").click();
    await untilSecond(page, 4);
    await page.reload();

    await expect(page.getByRole("dialog")).toContainText("已救回錄音");
    await answerDialog(page, "知道了");
    await expect(takes(page)).toHaveCount(1);
    expect((await decodeFirstTake(page)).seconds).toBeGreaterThan(2);
});

test("a reload in a pause keeps the part of a second before it too", async ({ page }) => {
    page.on("dialog", (dialog) => dialog.accept());
    await page.addInitScript(() => {
        // No whole second ever arrives, so all that is stored is what Pause flushes.
        const { start } = MediaRecorder.prototype;
        MediaRecorder.prototype.start = function () {
            start.call(this, 60_000);
        };
    });
    await openStudio(page);
    await button(page, "錄音").click();
    await untilSecond(page, 2);
    await button(page, "暫停").click();
    await expect.poll(() => storedAudio(page)).toHaveLength(1);
    await page.reload();
    await answerDialog(page, "知道了");
    expect((await decodeFirstTake(page)).seconds).toBeGreaterThan(1.5);
});

test("the meter moves with the input, and a muted microphone pauses the take", async ({ page }) => {
    await page.addInitScript(() => {
        const { start } = MediaRecorder.prototype;
        MediaRecorder.prototype.start = function (...options) {
            window.microphone = this.stream.getTracks()[0];
            start.apply(this, options);
        };
    });
    await openStudio(page);
    await button(page, "錄音").click();
    const meter = page.getByRole("meter", { name: "收音音量" });
    await expect(meter).toHaveAttribute("aria-valuenow", /^[1-9]\d+/);
    await page.evaluate(() => (window.microphone.enabled = false));
    await expect(page.getByRole("alert")).toContainText("完全收不到聲音");
    await expect(button(page, "繼續")).toBeVisible();
});

test("a take that is paused can be moved through by a tap on its bar", async ({ page }) => {
    await openStudio(page);
    await recordTake(page, 8);
    await button(page, "播放「錄音 1」").click();
    const bar = page.getByRole("slider", { name: "播放位置" });
    await expect(bar).toHaveAttribute("aria-valuenow", "1");
    await button(page, "暫停播放「錄音 1」").click();
    const seconds = Number(await bar.getAttribute("aria-valuemax"));
    const { width } = await bar.boundingBox();
    await bar.click({ position: { x: (width * 5.5) / seconds, y: 30 } });
    await button(page, "播放「錄音 1」").click();
    await expect(bar).toHaveText(/^00:0[56] /, { timeout: 2000 });
    await expect(bar).toHaveCount(0);
});

test.describe("on the smallest phone, with six takes", () => {
    test.use({ viewport: { width: 320, height: 568 } });

    const openWithTakes = (page) =>
        openStudio(page, { recordings: takesOf(...Array(6).fill(5000)) });

    test("three lines of script are in sight", async ({ page }) => {
        await openWithTakes(page);
        const view = await prompter(page).boundingBox();
        const text = await page.getByText(/^第1段/).boundingBox();
        expect(view.y + view.height - text.y).toBeGreaterThan(3 * 48);
    });

    test("a notice moves no take under the finger", async ({ page }) => {
        await openWithTakes(page);
        const bin = button(page, "刪除「錄音 2」");
        await bin.scrollIntoViewIfNeeded();
        const before = await bin.boundingBox();
        await button(page, "把「錄音 2」複製到資料夾").click();
        await expect(page.getByRole("alert")).toBeVisible();
        expect(await bin.boundingBox()).toEqual(before);
    });

    test("the microphone notice shows its whole button", async ({ page, context }) => {
        await context.clearPermissions();
        await context.grantPermissions([]);
        await openWithTakes(page);
        await button(page, "錄音").click();
        await expect(button(page, "開啟系統設定")).toBeInViewport({ ratio: 1 });
        await button(page, "知道了").click();
        await expect(takes(page)).toHaveCount(6);
    });
});

test.describe("with the microphone refused", () => {
    test.use({ permissions: [] });

    test("acceptance 8: Record explains, offers the settings and makes no take", async ({
        page,
    }) => {
        await openStudio(page);
        await button(page, "錄音").click();

        await expect(page.getByRole("alert")).toContainText("錄音需要麥克風權限");
        await expect(takes(page)).toHaveCount(0);
        expect(await storedAudio(page)).toEqual([]);
        await button(page, "開啟系統設定").click();
        await expect(page.getByRole("dialog")).toContainText("網站設定");
    });
});

test("acceptance 10: deleting an episode with 2 recordings removes it and both files", async ({
    page,
}) => {
    await openStudio(page);
    await recordTake(page, 1);
    await recordTake(page, 2);
    expect(await storedAudio(page)).toHaveLength(2);

    await button(page, "返回").click();
    await swipeLeft(card(page, `${TITLE}，已錄音`));
    await button(page, `刪除「${TITLE}」`).click();
    await answerDialog(page, "刪除");

    await expect(page.getByText("還沒有集數")).toBeVisible();
    await expect.poll(() => storedAudio(page)).toEqual([]);
    await page.reload();
    await expect(page.getByText("還沒有集數")).toBeVisible();
});

test("the browser's Back in mid-take asks, and saves the take", async ({ page }) => {
    await openStudio(page);
    await button(page, "返回").click();
    await card(page, TITLE).click();
    await card(page, "錄音，").click();
    await button(page, "錄音").click();
    await untilSecond(page, 2);
    await page.goBack();
    await button(page, "儲存離開").click();

    await expect(page.getByRole("timer")).toHaveCount(0);
    await expect(page).toHaveURL(/\/episode\?id=e1/);
    await page.goto("/studio?id=e1");
    await expect(takes(page)).toHaveCount(1);
});
