import { expect, test } from "./support/fixtures.js";
import { episodeOf, openWith, OUTLINE, stored } from "./support/records.js";
import { button, shown } from "./support/steps.js";

test("a script that was cut off by closing the app goes on from its whole sections", async ({
    page,
    relay,
}) => {
    relay.script({ scores: [8], delayMs: 8000 });
    await openWith(page, "/script?id=e1", episodeOf({ outline: OUTLINE }));
    await button(page, "產生講稿").click();
    await expect.poll(() => stored(page, "partialScript"), { intervals: [100] }).toBeDefined();
    await page.reload();

    await expect(shown(page, "講稿還沒寫完")).toBeVisible();
    const { written } = await stored(page, "partialScript");
    relay.script({ scores: [8] });
    await button(page, "再試一次").click();
    await expect(shown(page, /^通過$/)).toBeVisible();
    expect(relay.calls[1].body.written).toEqual(written);
    await expect.poll(() => stored(page, "quota")).toMatchObject({ generationsUsed: 1 });
});
