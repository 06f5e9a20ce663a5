import { episodeOf, openWith, scriptOf } from "./records.js";

export const TITLE = "我在最低點全賣了";
const lineOf = (number) =>
    `第${number}段，那天我躲在公司廁所，把手上的股票全部賣掉。同事怡君問我，到底賠了多少？`;

/** Stores an episode with a script of 60 numbered paragraphs, and opens its Studio. */
export const openStudio = async (page, groups) => {
    const body = Array.from({ length: 60 }, (_, index) => lineOf(index + 1)).join("\n");
    const script = scriptOf([{ heading: "開場", body }]);
    await openWith(page, "/studio?id=e1", episodeOf({ title: TITLE, script, ...groups }));
};

export const prompter = (page) => page.getByRole("region", { name: "提詞機" });
