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
