import { countTyped, LIMITS } from "@youliao/contract";
import { array, constantFrom, oneof } from "fast-check";
import { holdsFor, hostText } from "../../tests/support/properties";
import { splitScript } from "../splitScript";

const SENTENCE = "那天我躲在公司廁所，按下全部賣出。";
const headingsOf = (text) => splitScript(text).map(({ heading }) => heading);
const withBodies = (headings) => headings.map((line) => `${line}\r\n${SENTENCE}`).join("\r\n\r\n");

test.each([
    [
        ["# 開場", "## **那一天**", "**收尾**"],
        ["開場", "那一天", "收尾"],
    ],
    [["【開場】", "【那一天】"]],
    [["一、開場", "二、我為什麼賣？"]],
    [["１．開場", "２．那一天"]],
    [["1. Intro", "2) 那一天"]],
    [["（一）開場", "（二）那一天"]],
    [["第一段：開場", "第 2 段"]],
    [["Part 1: 開場", "Part 2"]],
])("splits at %j", (lines, headings = lines) => {
    expect(splitScript(withBodies(lines))).toEqual(
        headings.map((heading) => ({ heading, body: SENTENCE })),
    );
});

test("text before the first heading is a section, and a bare title joins the next", () => {
    expect(headingsOf(`哈囉。\n${withBodies(["【一】", "【二】"])}`)).toEqual([
        "",
        "【一】",
        "【二】",
    ]);
    expect(headingsOf(`# EP12\n\n${withBodies(["## 開場", "## 收尾"])}`)).toEqual([
        "EP12 開場",
        "收尾",
    ]);
});

test.each([
    "我有三個規矩：\n1. 先留預備金\n2. 不看盤\n3. 不借錢\n就這樣。",
    "3.5 萬就這樣沒了\n我很難過。\n2.8 萬是房租\n還沒繳。",
    "#存股 #ETF\n大家好。",
    "我跟他說：\n**我真的不想再這樣了！**\n然後就走了。",
    "今天就到這裡。\n**謝謝大家**",
    "今天就到這裡。\n【片尾音樂】",
    "第一段婚姻很短\n我不後悔。\n第二段感情很長\n也不後悔。",
])("what is to be said stays in the text: %j", (text) => {
    expect(splitScript(text)).toEqual([{ heading: "", body: text }]);
});

test("a few paragraphs are a section each, and many short ones are gathered", () => {
    expect(splitScript("一。\n\n二。\n　\n三。").map(({ body }) => body)).toEqual([
        "一。",
        "二。",
        "三。",
    ]);
    expect(splitScript(`${SENTENCE}\n\n`.repeat(100))).toHaveLength(8);
});

test.each([SENTENCE, `${SENTENCE}\n`, "然後我就賣了 ", "😭"])(
    "one giant paragraph of %j is cut evenly, between its pieces",
    (piece) => {
        const bodies = splitScript(piece.repeat(4800 / piece.length)).map(({ body }) => body);
        expect(bodies).toHaveLength(8);
        for (const body of bodies) {
            expect(Math.abs(body.length - 600)).toBeLessThanOrEqual(200);
            expect(body.startsWith(piece.trim()) && body.endsWith(piece.trim())).toBe(true);
        }
    },
);

test("any paste keeps every character in order, within the limits", () => {
    const line = oneof(
        hostText,
        constantFrom("", "## 開場", "**重點**", "【廣告】", "一、起點", "2. 轉折", "第三段"),
        constantFrom(SENTENCE.repeat(120), `## ${"長".repeat(79)}`, `【${"長".repeat(90)}】`),
    );
    const characters = (text) => text.replace(/[\s#*]/g, "");
    holdsFor(
        array(line, { maxLength: 90, size: "max" }),
        constantFrom("\n", "\r\n", "\n\n"),
        (lines, gap) => {
            const sections = splitScript(lines.join(gap));
            const joined = sections.map(({ heading, body }) => heading + body).join("");
            expect(characters(joined)).toBe(characters(lines.join("")));
            expect(sections.length).toBeLessThanOrEqual(LIMITS.scriptSections);
            expect(sections.every(({ heading }) => countTyped(heading) <= LIMITS.heading)).toBe(
                true,
            );
        },
    );
});

test("marks inside a heading, and any in the text, stay", () => {
    const body = "**真的** 5*3 是 #1";
    const headings = ["C# 和 5*3 #", "**甲** 和 **乙**"];
    expect(splitScript(headings.map((heading) => `## ${heading}\n${body}`).join("\n"))).toEqual(
        headings.map((heading) => ({ heading, body })),
    );
});

test("a paste without headings keeps every character in order", () => {
    holdsFor(array(oneof(hostText, constantFrom(SENTENCE.repeat(120)))), (parts) => {
        const joined = splitScript(parts.join(""))
            .map(({ body }) => body)
            .join("");
        expect(joined.replace(/\s/g, "")).toBe(parts.join("").replace(/\s/g, ""));
    });
});
