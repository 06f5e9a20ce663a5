import { array, constantFrom, integer, string } from "fast-check";
import { holdsFor, hostText } from "../../tests/support/properties";
import { breakLines, widthOf } from "../lineBreaks";

const lineWidth = integer({ min: 5, max: 26 });

test.each([
    ["那天早上九點半，同事怡君傳訊息來。", 11, ["那天早上九點半，", "同事怡君傳訊息來。"]],
    ["對，就是我。她說：「你賣了？」我沒回。", 11, ["對，就是我。她說：", "「你賣了？」我沒回。"]],
    ["坐在我隔壁的同事怡君，", 10, ["坐在我隔壁的", "同事怡君，"]],
    ["帳面賠了87,000.5元", 7, ["帳面賠了", "87,000.5元"]],
    ["Well, it was my first ETF.", 12, ["Well, ", "it was my first ETF."]],
])("%s in lines of %i", (text, width, lines) => {
    expect(breakLines(text, width)).toEqual(lines);
});

test("no character is lost, added or moved", () => {
    for (const anyText of [hostText, string({ unit: "binary" })]) {
        holdsFor(anyText, lineWidth, (text, width) => breakLines(text, width).join("") === text);
    }
});

test("clauses that fit are never split, and no line is too wide or begins with a mark", () => {
    const clauses = array(integer({ min: 1, max: 30 }), { minLength: 1 });
    holdsFor(clauses, lineWidth, (lengths, width) => {
        const text = lengths.map((length) => `${"話".repeat(length)}，`).join("");
        const lines = breakLines(text, width);
        const lineEnds = lines.map((_, index) => lines.slice(0, index + 1).join("").length);
        let start = 0;
        for (const length of lengths) {
            const cuts = lineEnds.filter((end) => end > start && end <= start + length);
            expect(cuts.length > 0).toBe(length + 1 > width);
            start += length + 1;
        }
        expect(lines.filter((line) => widthOf(line) > width || line.startsWith("，"))).toEqual([]);
    });
});

test("an emoji is never cut in two", () => {
    holdsFor(constantFrom("👨‍👩‍👧", "👍🏽", "🇹🇼", "❤️"), lineWidth, (emoji, width) =>
        breakLines(emoji.repeat(20), width).every((line) => line.split(emoji).join("") === ""),
    );
});
