import { expect, test } from "./support/fixtures.js";
import { SAMPLE, storedRecords } from "./support/records.js";
import {
    answerDialog,
    button,
    field,
    fillNewEpisode,
    shown,
    untilSecond,
} from "./support/steps.js";

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi;
const BROWSERS_OWN_HEADER =
    /^(accept(-encoding|-language)?|connection|content-(length|type)|host|if-none-match|origin|referer|sec-.*|upgrade-insecure-requests|user-agent)$/;

/** Every field that the host's text travels in. Anything else in a request could identify them. */
const CONTENT_FIELDS = [
    ...["title", "background", "outline", "script", "feedback", "index"],
    ...["audience", "stance", "experience", "mustCover", "avoid", "hostPersona", "targetMinutes"],
    ...["mode", "modeReason", "forWhom", "takeaway", "claim", "sections", "heading", "points"],
    ...["body", "kind", "sectionIndex", "quote", "reason", "question", "replacement"],
    ...["notes", "answers", "answer", "opening", "sponsor", "signOff"],
    ...["thread", "minutes", "hostText", "instruction"],
];

const fieldsIn = (value) => {
    if (Array.isArray(value)) return value.flatMap(fieldsIn);
    if (typeof value !== "object") return [];
    return Object.entries(value).flatMap(([name, inner]) => [name, ...fieldsIn(inner)]);
};

const makeWholeEpisode = async (page) => {
    await fillNewEpisode(page, {
        標題: SAMPLE.title,
        親身經驗與素材: SAMPLE.background.experience,
    });
    await button(page, "產生大綱").click();
    await button(page, "產生講稿").click();
    await expect(shown(page, "已改寫一次")).toBeVisible();
    await button(page, "重寫這一段").last().click();
    await page.getByRole("checkbox", { name: "更口語" }).click();
    await button(page, "開始重寫").click();
    await expect(shown(page, "檢查過了")).toBeVisible();
    await button(page, "用新的").click();
    await button(page, "進錄音室").click();
    await button(page, "錄音").click();
    await answerDialog(page, "照樣開錄");
    await untilSecond(page, 2);
    await button(page, "停止").click();
    await button(page, "播放「錄音 1」").click();
    await expect(button(page, "暫停播放「錄音 1」")).toBeVisible();
    await button(page, "返回").click();
    await button(page, "產生節目筆記").click();
    await expect(field(page, "節目筆記")).toHaveValue(/示範節目筆記/);
};

test("a whole episode's work contacts only the app and the relay, with no audio or identifier", async ({
    page,
    context,
    app,
    relay,
}) => {
    const requests = [];
    const sockets = [];
    context.on("request", (request) => requests.push(request));
    page.on("websocket", (socket) => sockets.push(socket.url()));
    await makeWholeEpisode(page);

    const sent = await Promise.all(
        requests
            .filter((request) => !/^(blob|data):/.test(request.url()))
            .map(async (request) => ({
                url: new URL(request.url()),
                method: request.method(),
                headers: await request.allHeaders(),
                body: request.postData(),
            })),
    );
    expect(new Set(sent.map(({ url }) => url.origin))).toEqual(new Set([app.url, relay.url]));
    expect(sockets).toEqual([]);
    expect(await context.cookies()).toEqual([]);
    const headerNames = sent.flatMap(({ headers }) => Object.keys(headers));
    expect(headerNames.filter((name) => !BROWSERS_OWN_HEADER.test(name))).toEqual([]);

    const uploads = sent.filter(({ method }) => method !== "GET");
    const paths = [
        "outline",
        "script",
        "bland",
        "script",
        "bland",
        "script/section",
        "bland",
        "shownotes",
    ];
    expect(uploads.map(({ url }) => url.href)).toEqual(paths.map((path) => `${relay.url}/${path}`));
    const fields = uploads.flatMap(({ body }) => fieldsIn(JSON.parse(body)));
    expect(fields.filter((name) => !CONTENT_FIELDS.includes(name))).toEqual([]);
    // Audio could travel in a text field only as a long run of ASCII.
    for (const { body } of uploads) expect(body).not.toMatch(/[\w+/=-]{64}/);

    expect(JSON.stringify(await storedRecords(page))).toMatch(UUID);
    expect(JSON.stringify(sent.filter(({ url }) => url.origin === relay.url))).not.toMatch(UUID);
});
