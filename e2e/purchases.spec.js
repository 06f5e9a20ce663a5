import { expect, test } from "./support/fixtures.js";
import { episodeOf, openWith, quotaOf, stored } from "./support/records.js";
import { button, choice, shown } from "./support/steps.js";

const generateAfter = async (page, generationsUsed, records) => {
    await openWith(page, "/outline?id=e1", {
        ...episodeOf(),
        ...quotaOf(generationsUsed),
        ...records,
    });
    await button(page, "產生大綱").click();
};

test("acceptance 9: with 5 used, Generate opens the Paywall and goes on after a purchase", async ({
    page,
    relay,
}) => {
    await generateAfter(page, 5);
    await expect(shown(page, "本月 5 次免費額度用完了")).toBeVisible();
    await choice(page, "失敗").click();
    await button(page, "購買").click();
    await expect(page.getByRole("alert")).toContainText("商店沒有完成這個動作");
    expect(relay.calls).toEqual([]);

    await choice(page, "成功").click();
    await button(page, "購買").click();
    await expect(shown(page, "這一集走深度")).toBeVisible();
    await expect(page).toHaveURL("/outline?id=e1");
    expect(relay.calls).toMatchObject([{ path: "/outline" }]);
    await expect.poll(() => stored(page, "quota")).toMatchObject({ entitlement: "paid" });
});

test.describe("a release build", () => {
    test.use({ isRelease: true });

    test("sells nothing, and restores no test purchase", async ({ page }) => {
        await generateAfter(page, 5, { testPurchase: "paid" });

        await expect(shown(page, "這個版本目前無法購買。")).toBeVisible();
        await expect(button(page, "購買")).toBeDisabled();
        await button(page, "回復購買項目").click();
        await expect(shown(page, "沒有找到可以回復的購買項目。")).toBeVisible();
        expect(await stored(page, "quota")).toMatchObject({ entitlement: "free" });
    });

    test("sends nothing to a relay that is not HTTPS", async ({ page, relay }) => {
        const requests = [];
        page.on("request", (request) => requests.push(request.url()));
        await generateAfter(page, 0);

        await expect(page.getByRole("alert")).toContainText("不是 HTTPS");
        expect(requests.filter((url) => url.startsWith(relay.url))).toEqual([]);
        await expect(shown(page, "本月還剩 5 次")).toBeVisible();
    });
});
