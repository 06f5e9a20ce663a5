import { fileURLToPath } from "node:url";
import { chromium } from "@playwright/test";
import { startApp } from "./support/app.js";
import { launchOptions, PHONE } from "./support/browser.js";
import { episodeOf, FLAGGED_SCRIPT, OUTLINE, scriptOf, seed, takesOf } from "./support/records.js";
import { button, field } from "./support/steps.js";

const FOLDER = fileURLToPath(new URL("../docs/screenshots/", import.meta.url));
const scripted = { outline: OUTLINE, script: scriptOf() };
const recorded = { ...scripted, recordings: takesOf(312_000) };

const OTHERS = [
    { title: "早餐店漲五塊，我少了三成客人？", ...scripted },
    { title: "一顆粽子 五個家：我問了五位長輩怎麼包", outline: OUTLINE },
    { title: "五種室友，一個冰箱" },
    { title: "30歲重學台語 阿嬤叫我講國語就好", ...recorded },
    { title: "那碗滷肉飯", ...recorded },
].map((episode, index) =>
    episodeOf({ ...episode, id: `other${index}`, at: `2026-03-0${9 - 2 * index}T12:00:00.000Z` }),
);

// A writer that is not the stand-in, so that no screen carries the demo's banner.
const app = await startApp({ writer: {} });
const browser = await chromium.launch(launchOptions());
try {
    const page = await browser.newPage({ ...PHONE, baseURL: app.url });
    await seed(page, Object.assign(episodeOf({ ...recorded, script: FLAGGED_SCRIPT }), ...OTHERS));
    for (const [name, path, sign] of [
        ["library", "/", button(page, "新增集數")],
        ["outline", "/outline?id=e1", field(page, "第 1 段標題")],
        ["script", "/script?id=e1", field(page, "第 1 段內文")],
        ["studio", "/studio?id=e1", button(page, "播放「錄音 1」")],
    ]) {
        await page.goto(path, { waitUntil: "networkidle" });
        await sign.waitFor();
        await page.screenshot({ path: `${FOLDER}${name}.png` });
    }
} finally {
    await Promise.all([browser.close(), app.close()]);
}
