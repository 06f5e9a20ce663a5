import { expect, test } from "./support/fixtures.js";
import { BACKGROUND, episodeOf, openWith, OUTLINE, SAMPLE, stored } from "./support/records.js";
import { answerDialog, button, choice, field, fillNewEpisode, shown } from "./support/steps.js";

test("acceptance 3: the outline opens with the approach and its reason, then the three lines", async ({
    page,
    relay,
}) => {
    const { audience, stance, experience } = SAMPLE.background;
    await fillNewEpisode(page, {
        標題: SAMPLE.title,
        目標聽眾: audience,
        你的立場或主張: stance,
        親身經驗與素材: experience,
    });
    await button(page, "產生大綱").click();

    await expect.poll(() => stored(page, "outline")).toMatchObject({ modeSource: "auto" });
    const { modeReason, forWhom, takeaway, claim } = await stored(page, "outline");
    const lines = [shown(page, `這一集走深度：${modeReason}`)];
    const texts = { 講給誰聽: forWhom, 聽完帶走什麼: takeaway, 這一集的主張: claim };
    for (const [label, text] of Object.entries(texts)) {
        await expect(field(page, label)).toHaveValue(text);
        lines.push(field(page, label));
    }
    lines.push(field(page, "第 1 段標題"));
    const tops = await Promise.all(lines.map(async (line) => (await line.boundingBox()).y));
    expect(tops).toEqual(tops.toSorted((a, b) => a - b));
    expect([modeReason, forWhom, takeaway, claim]).not.toContain("");
    expect(relay.calls).toMatchObject([
        { path: "/outline", body: { background: { audience, stance, experience } } },
    ]);
});

test("acceptance 4: switching to Breadth and confirming regenerates as the host's choice", async ({
    page,
    relay,
}) => {
    await openWith(page, "/outline?id=e1", episodeOf({ outline: OUTLINE }));
    await choice(page, "廣度").click();
    await answerDialog(page, "取消");
    await expect(choice(page, "深度")).toBeChecked();
    expect(relay.calls).toEqual([]);

    await choice(page, "廣度").click();
    await expect(page.getByRole("dialog")).toContainText("要用這個切入方式重新產生嗎？");
    await answerDialog(page, "重新產生");

    await expect(shown(page, "這一集走廣度")).toBeVisible();
    await expect(shown(page, "由你指定")).toBeVisible();
    await expect
        .poll(() => stored(page, "outline"))
        .toMatchObject({ mode: "breadth", modeSource: "user" });
    expect(relay.calls).toMatchObject([{ path: "/outline", body: { mode: "breadth" } }]);
});

test("a refusal scrolls to the first field that is over its limit", async ({ page }) => {
    const over = (excess) => "長".repeat(2000 + excess);
    const background = { ...BACKGROUND, hostPersona: over(1), avoid: over(2) };
    await openWith(page, "/background?id=e1", episodeOf({ background }));
    await expect(shown(page, "超過 1 字")).not.toBeInViewport();

    await button(page, "產生大綱").click();
    await answerDialog(page, "我自己刪");
    await expect(shown(page, "超過 1 字")).toBeInViewport();
});

test("a new outline, and a restored one, are shown from their top", async ({ page, relay }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    const release = relay.hold("outline");
    await openWith(page, "/outline?id=e1", episodeOf({ outline: OUTLINE }));
    await button(page, "重新產生大綱").click();
    await shown(page, "真正的原因").evaluate((heading) => heading.scrollIntoView());
    await expect(shown(page, "這一集走深度")).not.toBeInViewport();
    release();
    await expect(field(page, "這一集的主張")).toHaveValue(/示範/);
    await expect(shown(page, "這一集走深度")).toBeInViewport();

    await button(page, "先前的版本（1）").click();
    await button(page, "還原").click();
    await expect(shown(page, OUTLINE.modeReason)).toBeInViewport();
});

test("one tap beside Generate script leads to the questions, whose answers reach the writer", async ({
    page,
    relay,
}) => {
    await openWith(page, "/background?id=e1", episodeOf());
    await button(page, "產生大綱").click();
    await button(page, "先回答 2 個問題，講稿會更像你").click();
    const question = "（示範）那天你在哪裡，誰先開口？";
    await expect(field(page, `回答：${question}`)).toBeInViewport();
    await field(page, `回答：${question}`).fill("小會議室，主管先開口");
    await button(page, "產生講稿").click();
    await expect
        .poll(() => relay.calls[1]?.body.background.answers)
        .toEqual([{ question, answer: "小會議室，主管先開口" }]);
});

test("text typed in a point that is removed at once does not show in its neighbour", async ({
    page,
}) => {
    const sections = OUTLINE.sections.map((section) => ({ ...section, points: ["", ""] }));
    await openWith(page, "/outline?id=e1", episodeOf({ outline: { ...OUTLINE, sections } }));
    await field(page, "第 1 段要點 1").focus();
    await button(page, "移除第 1 段要點 1").evaluate((remove) => {
        document.execCommand("insertText", false, "剛打的字");
        remove.click();
    });
    await expect(field(page, "第 1 段要點 2")).toHaveCount(0);
    await expect(field(page, "第 1 段要點 1")).toHaveValue("");
});
