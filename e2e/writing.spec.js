import { expect, test } from "./support/fixtures.js";
import { episodeOf, openWith, OUTLINE, SAMPLE, scriptOf, stored } from "./support/records.js";
import { button, field, shown } from "./support/steps.js";

const generateScript = async (page) => {
    await openWith(page, "/outline?id=e1", episodeOf({ outline: OUTLINE }));
    await button(page, "產生講稿").click();
};

const pathsOf = (relay) => relay.calls.map(({ path }) => path);

test("acceptance 5: scores of 3 then 8 give Rewritten once, with two attempts", async ({
    page,
    relay,
}) => {
    relay.script({ scores: [3, 8] });
    await generateScript(page);

    await expect(shown(page, "已改寫一次")).toBeVisible();
    await expect(field(page, "第 1 段內文")).toHaveValue(/^這是重寫過的/);
    await expect
        .poll(() => stored(page, "script"))
        .toMatchObject({ blandStatus: "rewritten", attempts: 2 });
    expect(pathsOf(relay)).toEqual(["/script", "/bland", "/script", "/bland"]);
    await expect.poll(() => stored(page, "quota")).toMatchObject({ generationsUsed: 1 });
});

test("text shows while the script is still being written", async ({ page, relay }) => {
    relay.script({ scores: [8] });
    const finishWriting = relay.hold("script");
    await generateScript(page);

    await expect(shown(page, "這是示範文字")).toHaveCount(OUTLINE.sections.length);
    await expect(shown(page, "正在寫講稿…")).toBeVisible();
    expect(await stored(page, "script")).toBeUndefined();

    finishWriting();
    await expect(shown(page, /^通過$/)).toBeVisible();
    await expect(field(page, "第 5 段內文")).toHaveValue(/^這是示範文字/);
});

const regenerateAll = async (page, relay, heldStep) => {
    relay.hold(heldStep);
    await openWith(page, "/script?id=e1", episodeOf({ outline: OUTLINE, script: scriptOf() }));
    await button(page, "全部重寫").click();
    await expect.poll(() => pathsOf(relay)).toContain(`/${heldStep}`);
};

test("Cancel while writing hangs up, keeps the old script and costs nothing", async ({
    page,
    relay,
}) => {
    await regenerateAll(page, relay, "script");
    await button(page, "取消").click();

    await expect(field(page, "第 1 段內文")).toHaveValue(SAMPLE.bodies[0]);
    await expect(shown(page, "本月還剩 5 次")).toBeVisible();
    await expect.poll(() => relay.cancelled).toEqual(["script"]);
    await expect.poll(() => stored(page, "script")).toMatchObject(scriptOf());
});

test("Skip the check hangs up, keeps the new draft unchecked and counts it", async ({
    page,
    relay,
}) => {
    await regenerateAll(page, relay, "bland");
    await button(page, "跳過檢查").click();

    await expect(field(page, "第 1 段內文")).toHaveValue(/^這是示範文字/);
    await expect(shown(page, "尚未檢查")).toBeVisible();
    await expect(shown(page, "本月還剩 4 次")).toBeVisible();
    await expect.poll(() => relay.cancelled).toEqual(["bland"]);
});
