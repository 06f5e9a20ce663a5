import { expect, test } from "./support/fixtures.js";
import { episodeOf, openWith, profileOf, SAMPLE } from "./support/records.js";
import { answerDialog, button, clipboardText, field, shown } from "./support/steps.js";

test.use({ hasTouch: true });

/** Each has something that the clean-up of a model's text would change. */
const LINES = {
    opening: "欢迎收听《夜班》🌙\n\n主持人：我是阿哲（笑）",
    sponsor: "本集由 **巷口咖啡** 贊助，折扣碼 ＮＩＧＨＴ50。  https://example.com/a?b=1&c=<2>",
    signOff: " 我們下週見～[音樂]",
};
const CHAT = "21:03\t阿明\t后来赔了８７０００😭\n21:04\t我\t[貼圖]\n".repeat(190);

/** Each way in begins on the form with a title typed, and ends as the outline is asked for. */
const WAYS = {
    "a note": async (page, paste) => {
        await button(page, "新增筆記").tap();
        await paste();
        await button(page, "產生大綱").tap();
    },
    "a field too small for it": async (page, paste) => {
        await field(page, "親身經驗與素材").tap();
        await paste();
        await button(page, "產生大綱").tap();
        await answerDialog(page, "移到筆記");
    },
};

for (const [way, askForOutline] of Object.entries(WAYS)) {
    test(`a returning host pastes into ${way}: five taps at most, and their lines word for word`, async ({
        page,
        relay,
    }) => {
        await page.addInitScript(() => {
            window.taps = 0;
            window.addEventListener("pointerdown", () => window.taps++, true);
        });
        await openWith(page, "/", {
            ...episodeOf(),
            ...profileOf({ audience: "輪班的人", targetMinutes: 20, ...LINES }),
        });
        await page.evaluate((text) => navigator.clipboard.writeText(text), CHAT);

        await button(page, "新增集數").tap();
        await field(page, "標題").tap();
        await page.keyboard.insertText(SAMPLE.title);
        await askForOutline(page, () => page.keyboard.press("ControlOrMeta+V"));

        await expect(shown(page, "這一集走深度")).toBeVisible();
        expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(5);
        expect(relay.calls[0].body).toMatchObject({
            title: SAMPLE.title,
            background: { audience: "輪班的人", targetMinutes: 20, notes: [CHAT], ...LINES },
        });

        await button(page, "產生講稿").tap();
        await expect(shown(page, "已改寫一次")).toBeVisible();
        await button(page, "複製").tap();
        const copied = await clipboardText(page);
        for (const [name, line] of Object.entries(LINES)) {
            expect(await page.getByTestId(`fixed-${name}`).textContent()).toBe(line);
            expect(copied).toContain(line);
        }
    });
}

test("on a small phone, a paste shows its way to the notes, and then where it went", async ({
    page,
}) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openWith(page, "/new-episode", {});
    await field(page, "親身經驗與素材").fill(CHAT);
    await expect(button(page, "移到筆記")).toBeInViewport();
    await button(page, "移到筆記").tap();
    await expect(button(page, "展開筆記 1")).toBeInViewport();
    await expect(field(page, "親身經驗與素材")).toHaveValue("");
});
