import { expect, test } from "./support/fixtures.js";
import { BACKGROUND, episodeOf, openWith, OUTLINE, stored } from "./support/records.js";
import { field } from "./support/steps.js";

/** Drags the second card by its handle with no pause, and lets go once the first has made way. */
const dragSecondToTop = async (page) => {
    const [first, second] = [0, 1].map((index) => page.getByTestId(`drag-${index}`));
    await first.evaluate((handle) => handle.scrollIntoView({ block: "center" }));
    await second.hover();
    const { x, y, width } = await first.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width / 2, y, { steps: 20 });
    await expect.poll(async () => (await first.boundingBox()).y).toBeGreaterThan(y + 44);
    await page.mouse.up();
};

test("must-cover points are reordered by dragging", async ({ page }) => {
    const [first, second] = BACKGROUND.mustCover;
    await openWith(page, "/background?id=e1", episodeOf());
    await dragSecondToTop(page);

    await expect(field(page, "重點 1")).toHaveValue(second);
    await expect(field(page, "重點 2")).toHaveValue(first);
    await expect
        .poll(() => stored(page, "background"))
        .toMatchObject({ mustCover: [second, first] });
});

test("outline sections are reordered by dragging, with their points", async ({ page }) => {
    const [first, second, ...rest] = OUTLINE.sections;
    await openWith(page, "/outline?id=e1", episodeOf({ outline: OUTLINE }));
    await dragSecondToTop(page);

    await expect(field(page, "第 1 段標題")).toHaveValue(second.heading);
    await expect(field(page, "第 2 段要點 1")).toHaveValue(first.points[0]);
    await expect
        .poll(() => stored(page, "outline"))
        .toMatchObject({ sections: [{ ...second, order: 0 }, { ...first, order: 1 }, ...rest] });
});

test.describe("by touch, on a small phone", () => {
    test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });

    test("a card held at the window's edge scrolls the page, down to the last place", async ({
        page,
    }) => {
        await openWith(page, "/outline?id=e1", episodeOf({ outline: OUTLINE }));
        const handle = page.getByTestId("drag-0");
        await handle.evaluate((element) => element.scrollIntoView({ block: "center" }));
        const box = await handle.boundingBox();
        const devtools = await page.context().newCDPSession(page);
        const touch = (type, y) =>
            devtools.send("Input.dispatchTouchEvent", {
                type,
                touchPoints: y ? [{ x: box.x + 22, y }] : [],
            });
        await touch("touchStart", box.y + 22);
        for (const y of [350, 400, 450]) await touch("touchMove", y);
        const topOf = async (card) => (await page.getByTestId(card).boundingBox()).y;
        await expect.poll(async () => (await topOf("drag-4")) < (await topOf("drag-0"))).toBe(true);
        await touch("touchEnd");

        await expect(field(page, "第 5 段標題")).toHaveValue(OUTLINE.sections[0].heading);
    });
});
