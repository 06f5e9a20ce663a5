import { countSpoken } from "@youliao/contract";
import { freshQuota } from "../../rules/allowance";
import { EMPTY_BACKGROUND } from "../../rules/background";
import { disk } from "../mocks/disk";

const SAVED_AT = "2026-03-14T12:00:00.000Z";

export const BACKGROUND = {
    ...EMPTY_BACKGROUND,
    audience: "還沒遇過大跌的上班族",
    stance: "會恐慌賣出，是因為沒留生活費",
    experience: "大跌那週帳面賠了八萬七，我躲在公司廁所按下全部賣出。",
    mustCover: ["預備金怎麼抓"],
    avoid: "不要報明牌",
    hostPersona: "愛自嘲的行政",
    targetMinutes: 10,
    approach: "auto",
};

const HEADINGS = ["按下賣出", "真正怕的事", "現在的規矩"];

export const OUTLINE = {
    mode: "depth",
    modeSource: "auto",
    modeReason: "只有一個決定，值得往下追三層。",
    forWhom: "剛開始定期定額的人",
    takeaway: "先算出自己的預備金",
    claim: "抱不住不是心態問題",
    sections: HEADINGS.map((heading, order) => ({
        id: `o${order}`,
        order,
        heading,
        points: [`${heading}的重點`],
    })),
    generatedAt: SAVED_AT,
};

/** A script that has passed, with one section for each body. */
export const scriptOf = (
    bodies = ["那天我躲在廁所。", "我怕的是房租。", "現在我先留預備金。"],
) => ({
    sections: bodies.map((body, order) => ({
        id: `s${order}`,
        order,
        heading: HEADINGS[order] ?? `第${order + 1}段`,
        body,
        charCount: countSpoken(body),
        passages: [],
        hostSaid: [],
    })),
    judged: bodies.map((body, order) => ({ id: `s${order}`, body })),
    blandStatus: "passed",
    attempts: 1,
    outline: OUTLINE,
    generatedAt: SAVED_AT,
});

/** Stores an episode with a background and any other record groups given, before `openApp`. */
export const seedEpisode = ({
    id = "e1",
    title = "我在最低點全賣了",
    updatedAt = SAVED_AT,
    ...groups
} = {}) => {
    disk.store(`episode/${id}`, { id, title, createdAt: SAVED_AT, updatedAt });
    Object.entries({ background: BACKGROUND, ...groups }).forEach(([group, data]) =>
        disk.store(`${group}/${id}`, Array.isArray(data) ? data : { episodeId: id, ...data }),
    );
    return id;
};

/** Stores a free-tier Quota record with this many generations used in the current month. */
export const seedQuota = (generationsUsed) =>
    disk.store("quota", { ...freshQuota(new Date()), generationsUsed });

export const generationsUsed = () => disk.record("quota")?.generationsUsed ?? 0;

/** The text of each section of the stored script. */
export const storedBodies = (id = "e1") =>
    disk.record(`script/${id}`)?.sections.map(({ body }) => body);
