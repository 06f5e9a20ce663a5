import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { chromium } from "@playwright/test";
import { startApp } from "./support/app.js";
import { launchOptions, PHONE } from "./support/browser.js";
import {
    episodeOf,
    OUTLINE,
    outlineOf,
    profileOf,
    scriptOf,
    seed,
    takesOf,
} from "./support/records.js";
import { button, card, shown } from "./support/steps.js";

const FOLDER = fileURLToPath(new URL("../docs/screenshots/", import.meta.url));
const SCROLL_MS = 1000;

/** A fictional host's brief and answers, with the outline, script and edits that a model made. */
const { title, answers, bodies, passages, ...made } = JSON.parse(
    readFileSync(new URL("./support/picturedEpisode.json", import.meta.url)),
);

const SHOW = {
    audience: made.background.audience,
    hostPersona: made.background.hostPersona,
    avoid: "不要講公司名字",
    signOff: "我是阿凱，下禮拜一樣的時間，車上見！",
};
const NOTE = {
    id: "n1",
    text: "19:02 阿嬤 [貼圖]\n19:02 阿嬤 今天有過沒\n19:40 阿凱 沒有\n19:41 阿嬤 明天我去拜拜\n19:41 阿凱 不用啦阿嬤\n19:43 阿嬤 蔥買好了",
};

const drafted = { title, background: { ...made.background, ...SHOW, notes: [NOTE] } };
const outlined = { ...drafted, outline: outlineOf(made.outline) };
const written = {
    ...outlined,
    answers,
    script: scriptOf(
        bodies.map((body, index) => ({
            body,
            heading: made.outline.sections[index].heading,
            passages: passages.filter(({ sectionIndex }) => sectionIndex === index),
        })),
    ),
    recordings: takesOf(412_000),
};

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

/** Each picture's screen, its episode, and what to wait for or do there. */
const PICTURES = {
    library: ["", written, (page) => button(page, "新增集數").waitFor()],
    "my-show": ["my-show", drafted, (page) => button(page, "完成").waitFor()],
    background: ["background", drafted, (page) => button(page, "展開筆記 1").waitFor()],
    outline: ["outline", outlined, (page) => button(page, "產生講稿").waitFor()],
    questions: [
        "outline",
        outlined,
        async (page) => {
            await card(page, "素材還不太夠").click();
            await page.waitForTimeout(SCROLL_MS);
            await page.getByLabel(answers[0].question).fill(answers[0].answer);
            await shown(page, "已答 1 / 4").waitFor();
        },
    ],
    script: ["script", written, (page) => shown(page, "通過").waitFor()],
    edits: [
        "script",
        written,
        (page) =>
            card(page, "套用：")
                .last()
                .evaluate((last) => last.scrollIntoView({ block: "center" })),
    ],
    studio: ["studio", written, (page) => button(page, "播放「錄音 1」").waitFor()],
};

// A writer that is not the stand-in, so that no screen carries the demo's banner.
const app = await startApp({ writer: {} });
const browser = await chromium.launch(launchOptions());
try {
    for (const [name, [screen, episode, prepare]] of Object.entries(PICTURES)) {
        const page = await browser.newPage({ ...PHONE, baseURL: app.url });
        await seed(page, Object.assign(episodeOf(episode), profileOf(SHOW), ...OTHERS));
        await page.goto(`/${screen}?id=e1`, { waitUntil: "networkidle" });
        await prepare(page);
        await page.waitForTimeout(SCROLL_MS);
        await page.screenshot({ path: `${FOLDER}${name}.png` });
        await page.close();
    }
} finally {
    await Promise.all([browser.close(), app.close()]);
}
