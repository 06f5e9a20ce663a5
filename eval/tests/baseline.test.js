import assert from "node:assert/strict";
import { test } from "node:test";
import { plainPrompt } from "../baseline.js";

test("the plain prompt gets notes and fixed lines, and speaks of them only then", () => {
    const given = { notes: ["<甲>", "乙"], opening: "哈囉", sponsor: "窗簾", signOff: "晚安" };
    const prompt = plainPrompt({ title: "大夜班", background: given });

    for (const text of Object.values(given).flat()) assert.ok(prompt.includes(text), text);
    assert.doesNotMatch(plainPrompt({ title: "大夜班" }), /筆記|固定|贊助/);
});
