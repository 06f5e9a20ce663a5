import { expect, test } from "./support/fixtures.js";
import { episodeOf, openWith, OUTLINE, SAMPLE, scriptOf, stored } from "./support/records.js";
import { answerDialog, button, card, field } from "./support/steps.js";

const restore = async (page, file) => {
    const choosing = page.waitForEvent("filechooser");
    await button(page, "從備份還原").click();
    await (await choosing).setFiles(file);
};

test("a backup brings an episode back after Delete all data", async ({ page, relay }) => {
    const typed = "我親手寫的開頭😭";
    await openWith(page, "/script?id=e1", episodeOf({ outline: OUTLINE, script: scriptOf() }));
    await field(page, "第 1 段內文").fill(typed);
    await expect.poll(async () => (await stored(page, "script")).sections[0].body).toBe(typed);

    await page.goto("/settings");
    const downloading = page.waitForEvent("download");
    await button(page, "備份到檔案").click();
    const download = await downloading;
    expect(download.suggestedFilename()).toMatch(/^youliao-[\d-]{10}\.json$/);
    await answerDialog(page, "知道了");
    await button(page, "刪除所有資料").click();
    await answerDialog(page, "刪除");
    await button(page, "設定").click();

    await restore(page, { name: "a.json", mimeType: "text/plain", buffer: Buffer.from("{}") });
    await expect(page.getByRole("dialog")).toContainText("這不是有料講稿的備份");
    await answerDialog(page, "知道了");
    await restore(page, await download.path());
    await expect(page.getByRole("dialog")).toContainText("新增 1 集");
    await answerDialog(page, "知道了");

    await button(page, "返回").click();
    await card(page, SAMPLE.title).click();
    await card(page, "講稿").click();
    await expect(field(page, "第 1 段內文")).toHaveValue(typed);
    expect(relay.calls).toEqual([]);
});
