import { readFileSync } from "node:fs";
import { countSpoken } from "@youliao/contract";

/** A fictional host's brief, with excerpts of the outline and script that a model made of it. */
export const SAMPLE = JSON.parse(readFileSync(new URL("./sampleEpisode.json", import.meta.url)));

const SAVED_AT = "2026-03-14T12:00:00.000Z";
const numbered = (sections) =>
    sections.map((section, order) => ({ id: `s${order}`, order, ...section }));

export const BACKGROUND = { ...SAMPLE.background, targetMinutes: 5, approach: "auto" };

/** The relay's outline as it is stored. */
export const outlineOf = ({ sections, questions = [], ...lines }) => ({
    ...lines,
    modeSource: "auto",
    generatedAt: SAVED_AT,
    sections: numbered(sections),
    questions: questions.map(({ question, sectionIndex }) => ({
        question,
        sectionId: `s${sectionIndex}`,
    })),
});

export const OUTLINE = outlineOf(SAMPLE.outline);

/** The show profile's record, by key. */
export const profileOf = (fields) => ({ profile: { fields, updatedAt: SAVED_AT } });

/** A script that has passed. Each section is its text, or `{body}` with any other of its fields. */
export const scriptOf = (given = SAMPLE.bodies) => {
    const sections = numbered(
        given
            .map((section) => (typeof section === "string" ? { body: section } : section))
            .map((section, index) => ({
                heading: OUTLINE.sections[index % OUTLINE.sections.length].heading,
                charCount: countSpoken(section.body),
                ...section,
            })),
    );
    const judged = sections.map(({ id, body }) => ({ id, body }));
    return { sections, judged, blandStatus: "passed", attempts: 1, generatedAt: SAVED_AT };
};

export const showNotesOf = (body) => ({ body, updatedAt: SAVED_AT });

/** A record's history: a version that the host typed in for each of `contents`. */
export const historyOf = (contents, sectionIdOf) =>
    contents.map((content, index) => ({
        id: index + 1,
        savedAt: SAVED_AT,
        isEdited: true,
        sectionId: sectionIdOf?.(content),
        content,
    }));

export const PLACEHOLDER = "〔你的例子：走出會議室先做了什麼〕";
export const NUMBER = "三十七封信";
export const PASSAGE = {
    kind: "generic",
    quote: "人生就是要往前看。",
    reason: "換成任何主持人都能講。",
    question: "帳號鎖了之後，你在座位上做了什麼？",
};

export const LINE_EDIT = {
    kind: "wording",
    quote: "我對此感到十分意外。",
    replacement: "我整個愣住。",
    reason: "唸起來像公文。",
    question: "",
};

export const FIXED_LINES = {
    opening: "哈囉（笑），這裡是《下班以後》。",
    sponsor: "本集由**好眠枕**贊助，折扣碼 SLEEP３５０。",
    signOff: "我们下週見👋",
};

/** The sample script with a placeholder, a passage to improve and a number to confirm. */
export const FLAGGED_SCRIPT = scriptOf(
    SAMPLE.bodies
        .with(0, SAMPLE.bodies[0] + PLACEHOLDER)
        .with(1, { body: SAMPLE.bodies[1] + PASSAGE.quote, passages: [PASSAGE] })
        .with(4, {
            body: `${SAMPLE.bodies[4]}那天我還有${NUMBER}沒回。`,
            unsourcedNumbers: [NUMBER],
        }),
);

/** The records of a take whose audio is not needed. */
export const takesOf = (...lengthsMs) =>
    lengthsMs.map((durationMs, index) => ({
        id: `t${index}`,
        name: `錄音 ${index + 1}`,
        fileUri: `takes/e1/t${index}.webm`,
        durationMs,
        createdAt: SAVED_AT,
    }));

/** An episode's records by key: its head, a background, and the other groups given. */
export const episodeOf = ({ id = "e1", title = SAMPLE.title, at = SAVED_AT, ...groups } = {}) => {
    const episode = { id, title, createdAt: at, updatedAt: at };
    return Object.fromEntries(
        Object.entries({ episode, background: BACKGROUND, ...groups }).map(([kind, data]) => [
            `${kind}/${id}`,
            data,
        ]),
    );
};

/** The free tier's record, with this many generations used in Taiwan's current month. */
export const quotaOf = (generationsUsed) => {
    const today = new Date().toLocaleDateString("sv", { timeZone: "Asia/Taipei" });
    const periodStart = `${today.slice(0, 7)}-01`;
    return { quota: { periodStart, generationsUsed, entitlement: "free", lastVerified: null } };
};

/** Stores `records`, by key, from a page of the app's origin on which the app is not running. */
export const seed = async (page, records) => {
    await page.goto("/metadata.json");
    await page.evaluate((entries) => {
        for (const [key, data] of entries) {
            localStorage.setItem(`youliao/${key}`, JSON.stringify({ format: 2, data }));
        }
    }, Object.entries(records));
};

export const openWith = async (page, path, records) => {
    await seed(page, records);
    await page.goto(path);
};

/** Every stored record, by key. */
export const storedRecords = (page) =>
    page.evaluate(() =>
        Object.fromEntries(
            Object.entries(localStorage)
                .filter(([key]) => key.startsWith("youliao/"))
                .map(([key, raw]) => [key.slice("youliao/".length), JSON.parse(raw).data]),
        ),
    );

/** The stored record of this kind, where there is at most one. */
export const stored = async (page, kind) =>
    Object.entries(await storedRecords(page)).find(([key]) => key.split("/")[0] === kind)?.[1];
