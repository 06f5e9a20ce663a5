import { prepareRequest } from "../../actions/tasks";
import { STRINGS } from "../../constants/strings";
import { BACKGROUND, OUTLINE, scriptOf } from "../../tests/support/seeds";
import { formatClock, formatMoment } from "../formatting";
import { describeProblem } from "../messages";

const zh = STRINGS["zh-Hant"];
const WORK = { title: "標題", background: BACKGROUND, outline: OUTLINE, script: scriptOf() };
const long = (length) => "長".repeat(length);
const withPoints = (points) => ({
    outline: { ...OUTLINE, sections: [...OUTLINE.sections, { heading: "四", points }] },
});

test.each([
    ["outline", { title: long(81) }, "標題超過 80 字，請先精簡。"],
    [
        "outline",
        { background: { ...BACKGROUND, mustCover: ["", long(201)] } },
        "背景的「一定要講到的重點」第 2 項超過 200 字，請先精簡。",
    ],
    ["script", { outline: null }, "需要先有大綱。"],
    ["script", { outline: { ...OUTLINE, claim: "\u3000" } }, "大綱的「這一集的主張」不能空白。"],
    ["script", { outline: { ...OUTLINE, sections: [] } }, "大綱的「段落」至少要 3 項。"],
    ["script", withPoints(Array(21).fill("點")), "大綱的「第 4 段的要點」最多 20 項。"],
    ["script", withPoints(["", long(401)]), "大綱的「第 4 段要點 2」超過 400 字，請先精簡。"],
    ["showNotes", { script: scriptOf(["", " "]) }, "講稿不能空白。"],
    ["check", { script: scriptOf([long(30001)]) }, "講稿超過 30,000 字，請先精簡。"],
])("a %s request that can't be sent names its field (%#)", (kind, changes, message) => {
    const { problem } = prepareRequest({ kind }, { ...WORK, ...changes });
    expect(describeProblem(problem, zh)).toBe(message);
});

test("durations and edit times", () => {
    expect([0, 59_999, 3_847_000].map(formatClock)).toEqual(["00:00", "00:59", "1:04:07"]);
    const now = new Date(2026, 2, 1, 0, 5);
    const moments = [
        [2026, 2, 1, 0, 1],
        [2026, 1, 28, 23, 59],
        [2026, 0, 9, 8, 0],
        [2025, 2, 1],
    ];
    expect(moments.map((parts) => formatMoment(new Date(...parts).toISOString(), zh, now))).toEqual(
        ["今天 00:01", "昨天 23:59", "1/9 08:00", "2025/3/1"],
    );
});
