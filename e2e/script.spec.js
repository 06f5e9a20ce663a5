import { expect, test } from "./support/fixtures.js";
import {
    episodeOf,
    FLAGGED_SCRIPT,
    NUMBER,
    openWith,
    OUTLINE,
    PASSAGE,
    PLACEHOLDER,
    SAMPLE,
    stored,
} from "./support/records.js";
import { button, card, clipboardText, field, shown } from "./support/steps.js";

const bodyOf = (page, position) => field(page, `第 ${position} 段內文`);
const storedBodies = async (page) =>
    (await stored(page, "script")).sections.map(({ body }) => body);

test.beforeEach(({ page }) =>
    openWith(page, "/script?id=e1", episodeOf({ outline: OUTLINE, script: FLAGGED_SCRIPT })),
);

test("acceptance 6: offline, generate buttons are off and say why, and the editor saves", async ({
    page,
    context,
    relay,
}) => {
    const generators = page.getByRole("button", { name: /^(重寫這一段|全部重寫|產生節目筆記)$/ });
    const count = FLAGGED_SCRIPT.sections.length + 2;
    await button(page, "返回").click();
    await context.setOffline(true);
    await card(page, SAMPLE.title).click();
    await card(page, "講稿").click();

    await expect(shown(page, "需要網路連線")).toHaveCount(1);
    await expect(generators.and(page.locator(":disabled"))).toHaveCount(count);
    await bodyOf(page, 1).fill("沒有網路也能改稿。");
    await expect.poll(() => storedBodies(page)).toContain("沒有網路也能改稿。");
    expect(relay.calls).toEqual([]);

    await context.setOffline(false);
    await expect(generators.and(page.locator(":enabled"))).toHaveCount(count);
});

test("acceptance 11: after a kill in mid-edit, the episode and its saved text are there", async ({
    page,
    context,
}) => {
    const saved = "打到一半，App 就被關掉了";
    await bodyOf(page, 3).fill(saved);
    await expect.poll(() => storedBodies(page)).toContain(saved);
    await page.keyboard.insertText("。");
    await expect(bodyOf(page, 3)).toBeFocused();

    // A crashed renderer gets no blur, visibilitychange or unload in which to save.
    const browser = await context.newCDPSession(page);
    browser.send("Page.crash").catch(() => {});
    await page.waitForEvent("crash");

    const reopened = await context.newPage();
    await reopened.goto("/");
    await card(reopened, `${SAMPLE.title}，已有講稿`).click();
    await card(reopened, "講稿").click();
    await expect(bodyOf(reopened, 3)).toHaveValue(new RegExp(`^${saved}。?$`));
    await expect(bodyOf(reopened, 4)).toHaveValue(SAMPLE.bodies[3]);
});

test("an answer to a passage's question joins the material, and rewrites only that section", async ({
    page,
    relay,
}) => {
    const answer = "我把桌上的仙人掌澆了水才走。";
    const before = await storedBodies(page);
    await button(page, "通過").click();
    await expect(shown(page, PASSAGE.question)).toBeInViewport();
    await field(page, `回答：${PASSAGE.question}`).fill(answer);
    await button(page, "照這個回答重寫").click();
    await expect(shown(page, "檢查過了")).toBeVisible();
    expect(await storedBodies(page)).toEqual(before);
    await button(page, "用新的").click();

    await expect(bodyOf(page, 2)).toHaveValue(/^這是重寫過的/);
    await expect(shown(page, PASSAGE.question)).toHaveCount(0);
    await expect
        .poll(() => storedBodies(page))
        .toEqual(before.with(1, await bodyOf(page, 2).inputValue()));
    const answers = [{ question: PASSAGE.question, answer }];
    expect(await stored(page, "answers")).toMatchObject(answers);
    expect(relay.calls).toMatchObject([
        { path: "/script/section", body: { index: 1, background: { answers } } },
        { path: "/bland" },
    ]);
});

test("each item before recording leads to its place, and goes when fixed", async ({ page }) => {
    const selection = (input) =>
        input.evaluate(({ value, selectionStart, selectionEnd }) =>
            value.slice(selectionStart, selectionEnd),
        );
    await expect(shown(page, "還有 2 項")).toBeVisible();
    await card(page, NUMBER).click();
    await expect(bodyOf(page, 5)).toBeInViewport();
    expect(await selection(bodyOf(page, 5))).toBe(NUMBER);

    await card(page, PLACEHOLDER).click();
    await page.keyboard.insertText("我先去茶水間洗了杯子。");
    await expect(bodyOf(page, 1)).toHaveValue(`${SAMPLE.bodies[0]}我先去茶水間洗了杯子。`);
    await expect(shown(page, "還有 1 項")).toBeVisible();

    await card(page, "沒錯").click();
    await expect(shown(page, "開錄之前")).toHaveCount(0);
});

test("Copy gives the script, and the show notes, as they now stand", async ({ page }) => {
    await bodyOf(page, 1).fill("剛改好的開場。");
    await button(page, "複製").click();
    await expect(button(page, "已複製")).toBeVisible();
    const script = await clipboardText(page);
    expect(script).toContain(`${OUTLINE.sections[0].heading}\n\n剛改好的開場。`);
    expect(script).toContain(SAMPLE.bodies[3]);

    await button(page, "產生節目筆記").click();
    await field(page, "節目筆記").fill("剛改好的節目筆記。");
    await button(page, "複製").click();
    await expect.poll(() => clipboardText(page)).toBe("剛改好的節目筆記。");
});
