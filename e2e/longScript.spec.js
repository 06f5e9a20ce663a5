import { expect, test } from "./support/fixtures.js";
import {
    BACKGROUND,
    episodeOf,
    FIXED_LINES,
    LINE_EDIT,
    openWith,
    OUTLINE,
    SAMPLE,
    scriptOf,
    stored,
} from "./support/records.js";
import { button, card, clipboardText, field, shown } from "./support/steps.js";

test.use({ viewport: { width: 320, height: 568 } });

const LONG = SAMPLE.bodies.join("\n\n");
const APPLY = /^套用：/;
const withEdit = { body: `${LONG}\n\n${LINE_EDIT.quote}\n\n${LONG}`, passages: [LINE_EDIT] };

const openLong = (page) =>
    openWith(
        page,
        "/script?id=e1",
        episodeOf({
            background: { ...BACKGROUND, ...FIXED_LINES },
            outline: OUTLINE,
            script: scriptOf([LONG, withEdit, LONG, withEdit, LONG]),
        }),
    );

const jumpTo = async (page, title) => {
    await button(page, "跳到段落").click();
    await button(page.getByRole("dialog"), title).click();
};

test("any part is two taps away, Show notes one, and the allowance shows once", async ({
    page,
}) => {
    await openLong(page);
    const { heading } = OUTLINE.sections[4];
    await jumpTo(page, heading);
    await expect(page.getByRole("heading", { name: heading })).toBeInViewport();
    await expect(button(page, "產生節目筆記")).toBeInViewport();
    await expect(shown(page, "本月還剩")).toHaveCount(1);
    await jumpTo(page, "整份講稿的選項");
    await expect(button(page, "全部重寫")).toBeInViewport();
});

test("the sponsor stays in view as it moves, and Copy has the fixed lines whole", async ({
    page,
}) => {
    await openLong(page);
    await jumpTo(page, "贊助口播");
    await button(page, "下移贊助口播").click();
    await expect.poll(() => stored(page, "script")).toMatchObject({ sponsorPlace: 3 });
    await expect(page.getByTestId("fixed-sponsor")).toBeInViewport();
    await button(page, "複製").click();
    await expect(button(page, "已複製")).toBeVisible();
    const parts = (await clipboardText(page)).split("\n\n\n");
    expect([parts[0], parts[4], parts[7]]).toEqual(Object.values(FIXED_LINES));
});

test("line edits are gone through one by one without scrolling, and undone", async ({ page }) => {
    await openLong(page);
    const apply = page.getByRole("button", { name: APPLY });
    await button(page, "看 2 個建議").click();
    await expect(shown(page, LINE_EDIT.replacement).first()).toBeInViewport();
    await apply.first().click();
    await button(page, "下一個").click();
    await expect(apply).toBeInViewport();
    await apply.click();
    await expect(field(page, "第 4 段內文")).toHaveValue(new RegExp(LINE_EDIT.replacement));
    await expect(button(page, "下一個")).toHaveCount(0);
    await expect(shown(page, /^通過$/)).toHaveCount(0);

    await button(page, "復原").click();
    await button(page, "復原").click();
    await expect(apply).toHaveCount(2);
    await expect(button(page, "通過")).toBeVisible();
});

test("a tap on text with suggestions turns to typing there", async ({ page }) => {
    await openLong(page);
    await shown(page, LINE_EDIT.replacement).first().click();
    await expect(field(page, "第 2 段內文")).toBeFocused();
    await page.keyboard.insertText("真的。");
    await expect(field(page, "第 2 段內文")).toHaveValue(new RegExp(`${LINE_EDIT.quote}真的。`));
});

test("a new episode takes a pasted script to a free check and the Studio", async ({
    page,
    relay,
}) => {
    await page.goto("/");
    await button(page, "新增集數").click();
    await field(page, "標題").fill(SAMPLE.title);
    await button(page, "儲存").click();
    await button(page, "貼上我自己的講稿").click();
    await field(page, "你的講稿").fill(`## 開場\r\n${SAMPLE.bodies[0]}\r\n## 收尾\r\n就這樣。`);
    await expect(shown(page, "會分成 2 段")).toBeVisible();
    await button(page, "存成講稿").click();
    await expect(field(page, "第 1 段內文")).toHaveValue(SAMPLE.bodies[0]);

    relay.script({ scores: [3] });
    await button(page, "檢查講稿").click();
    await expect(shown(page, "仍然空泛")).toBeVisible();
    await expect(shown(page, "本月還剩 5 次")).toBeVisible();
    expect(relay.calls.map(({ path }) => path)).toEqual(["/bland"]);

    await button(page, "進錄音室").click();
    await expect(shown(page, "就這樣。")).toBeVisible();
    await button(page, "返回").click();
    await button(page, "返回").click();
    await expect(card(page, "講稿，2 段")).toBeVisible();
});
