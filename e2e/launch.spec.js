import { expect, test } from "./support/fixtures.js";

test("acceptance 1: a fresh install opens on the empty library, with no sign-up", async ({
    page,
    relay,
}) => {
    await page.goto("/");

    await expect(page.getByText("還沒有集數")).toBeVisible();
    await expect(page.getByText(/註冊|登入|sign.?(up|in)|log.?in/i)).toHaveCount(0);
    await expect(page.getByRole("textbox")).toHaveCount(0);
    expect(relay.calls).toEqual([]);
});
