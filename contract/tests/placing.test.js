import assert from "node:assert/strict";
import { test } from "node:test";
import { applyLineEdit, withFixedLines } from "../src/index.js";

test("fixed lines stand byte for byte around the sections, and blank ones are left out", () => {
    const sections = ["甲", "乙", "丙"].map((body) => ({ body }));
    const lines = { opening: " 开场（笑）\r\n", sponsor: "**廣告**", signOff: "　" };
    const read = (place) => withFixedLines(sections, lines, place).map(({ body }) => body);
    assert.deepEqual(read(), [lines.opening, "甲", lines.sponsor, "乙", "丙"]);
    assert.deepEqual(read(9), [lines.opening, "甲", "乙", "丙", lines.sponsor]);
});

for (const [body, quote, replacement, expected] of [
    ["甲。乙。丙。", "乙。", "$&丁。", "甲。$&丁。丙。"],
    ["甲。\n\n乙。\n\n丙。", "乙。", "", "甲。\n\n丙。"],
    ["甲。乙。\n\n丙。", "乙。", "", "甲。\n\n丙。"],
    ["甲。\n\n乙。", "乙。", "", "甲。"],
    ["甲。甲。", "甲。", "", "甲。甲。"],
    ["甲。", "乙。", "丙。", "甲。"],
    ["甲。", "甲。", undefined, "甲。"],
]) {
    test(`a line edit makes ${JSON.stringify(body)} into ${JSON.stringify(expected)}`, () =>
        assert.equal(applyLineEdit(body, { quote, replacement }), expected));
}
