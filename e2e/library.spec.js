import { expect, test } from "./support/fixtures.js";
import { episodeOf, openWith, SAMPLE, scriptOf, stored, storedRecords } from "./support/records.js";
import { answerDialog, button, card, fillNewEpisode, swipeLeft } from "./support/steps.js";

test("acceptance 2: a title alone makes an episode with the Draft badge", async ({
    page,
    relay,
}) => {
    await fillNewEpisode(page, { 標題: "那碗滷肉飯" });
    await button(page, "儲存").click();
    await expect(card(page, "背景，還沒填寫")).toBeVisible();
    await button(page, "返回").click();

    await expect(card(page, "那碗滷肉飯").getByText("草稿")).toBeVisible();
    expect(await stored(page, "episode")).toMatchObject({ title: "那碗滷肉飯", stage: "draft" });
    expect(relay.calls).toEqual([]);
});

test("a swipe offers Delete without opening the episode, and deletes only once confirmed", async ({
    page,
}) => {
    const other = episodeOf({ id: "e2", title: "那碗滷肉飯" });
    await openWith(page, "/", { ...episodeOf({ script: scriptOf() }), ...other });
    const row = card(page, SAMPLE.title);
    const swipeAndAnswer = async (answer) => {
        await swipeLeft(row);
        await button(page, `刪除「${SAMPLE.title}」`).click();
        await expect(page).toHaveURL("/");
        await answerDialog(page, answer);
    };
    const { x } = await row.boundingBox();

    await swipeAndAnswer("取消");
    await expect.poll(async () => (await row.boundingBox()).x).toBe(x);
    expect(await stored(page, "script")).toBeDefined();

    await swipeAndAnswer("刪除");
    await expect(row).toHaveCount(0);
    const episodeKeys = async () =>
        Object.keys(await storedRecords(page)).filter((key) => key.includes("/"));
    await expect.poll(async () => (await episodeKeys()).sort()).toEqual(Object.keys(other).sort());
});
