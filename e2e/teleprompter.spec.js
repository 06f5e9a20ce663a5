import { expect, test } from "./support/fixtures.js";
import { episodeOf, openWith, scriptOf } from "./support/records.js";
import { button, card } from "./support/steps.js";
import { openStudio, prompter } from "./support/studio.js";

const offsetOf = (page) => prompter(page).evaluate((view) => view.scrollTop);

test("the browser adds no line break of its own, at any font size", async ({ page }) => {
    await openStudio(page);
    for (let step = 0; step < 2; step += 1) await button(page, "縮小字級").click();
    for (let size = 24; size <= 48; size += 4) {
        const text = page.getByText(/^第55段/);
        await expect(text).toHaveCSS("font-size", `${size}px`);
        const lines = (await text.textContent()).split("\n");
        expect(lines.join("|")).toContain("同事怡君");
        expect((await text.boundingBox()).height).toBeCloseTo(lines.length * size * 1.5, -1);
        if (size < 48) await button(page, "放大字級").click();
    }
});

test("a drag wins over auto-scroll, which goes on from there", async ({ page, context }) => {
    await openStudio(page);
    await button(page, "錄音").click();
    await expect.poll(() => offsetOf(page)).toBeGreaterThan(10);

    const browser = await context.newCDPSession(page);
    await browser.send("Emulation.setTouchEmulationEnabled", { enabled: true });
    const touch = (type, y) =>
        browser.send("Input.dispatchTouchEvent", { type, touchPoints: y ? [{ x: 200, y }] : [] });
    await touch("touchStart", 600);
    for (let y = 580; y >= 150; y -= 20) await touch("touchMove", y);
    await page.waitForTimeout(500);
    const held = await offsetOf(page);
    expect(held).toBeGreaterThan(400);
    await page.waitForTimeout(1000);
    expect(await offsetOf(page)).toBe(held);

    await touch("touchEnd");
    expect(await offsetOf(page)).toBeGreaterThanOrEqual(held);
    await expect.poll(() => offsetOf(page)).toBeGreaterThan(held + 20);

    await page.mouse.move(200, 300);
    await page.mouse.wheel(0, -400);
    await expect.poll(() => offsetOf(page)).toBeLessThan(held - 100);
});

test("the same words stay on the reading line as the font size changes, and the size is kept", async ({
    page,
}) => {
    await openStudio(page);
    const topOf = async (text) => (await page.getByText(text).boundingBox()).y;
    const readingLine = await topOf("開場");
    const distanceToLine = async () => (await topOf(/^第55段/)) - readingLine;
    await prompter(page).hover();
    await page.mouse.wheel(0, await distanceToLine());
    await expect.poll(async () => Math.abs(await distanceToLine())).toBeLessThan(3);

    for (const [name, steps, size] of [
        ["放大字級", 4, 48],
        ["縮小字級", 6, 24],
    ]) {
        for (let step = 0; step < steps; step += 1) await button(page, name).click();
        await expect(page.getByText(/^第55段/)).toHaveCSS("font-size", `${size}px`);
        await expect(button(page, name)).toBeDisabled();
        await expect.poll(async () => Math.abs(await distanceToLine())).toBeLessThan(size);
    }
    await page.reload();
    await expect(page.getByText("字級 24")).toBeVisible();
});

test("a section is two taps away, and the place is kept across a visit and a reload", async ({
    page,
}) => {
    await openWith(page, "/episode?id=e1", episodeOf({ script: scriptOf() }));
    const { heading } = scriptOf().sections[3];
    const distanceToLine = async (line) =>
        Math.abs((await prompter(page).getByText(heading).boundingBox()).y - line);
    await card(page, "錄音，").click();
    const line = (await prompter(page).getByTestId("paragraph").first().boundingBox()).y;
    await button(page, "跳到段落").click();
    await button(page, heading).click();
    await expect.poll(() => distanceToLine(line)).toBeLessThan(3);

    await button(page, "返回").click();
    await card(page, "錄音，").click();
    await expect.poll(() => distanceToLine(line)).toBeLessThan(3);
    await page.reload();
    await expect.poll(() => distanceToLine(line)).toBeLessThan(3);
});
