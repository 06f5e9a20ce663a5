import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createAnswerReader } from "../app/services/model/reasoning.js";
import { seeded } from "./support/seeded.js";

/** What was passed on, with a bar for each restart, and the answer. */
const read = (chunks) => {
    let heard = "";
    const reader = createAnswerReader({
        onChunk: (text) => (heard += text),
        onRestart: () => (heard += "|"),
    });
    for (const chunk of chunks) reader.push(chunk);
    const answer = reader.end();
    return { heard, answer };
};

for (const [reply, heard, answer] of [
    ["\n<think>想。</think>\n\n說。", "說。", "說。"],
    ["<thinking>想</thinking><think>再想</think>說。", "說。", "說。"],
    ["想。</think>說。", "想。|說。", "說。"],
    ["<think>想。", "", ""],
    ["1 < 2，<think> 是標籤 <", "1 < 2，<think> 是標籤 <", "1 < 2，<think> 是標籤 <"],
]) {
    test(`${JSON.stringify(reply)} is read alike whole and by the character`, () => {
        assert.deepEqual(read([reply]), { heard, answer });
        assert.deepEqual(read([...reply]), { heard, answer });
    });
}

test("however a reply is cut, the same is passed on, and it ends with the answer", () => {
    const piece = fc.constantFrom(..."<think>,</think>,<,</,think,ing,>, ,\n,字".split(","));
    fc.assert(
        fc.property(fc.array(piece, { size: "medium" }), (pieces) => {
            const whole = read([pieces.join("")]);
            assert.deepEqual(read(pieces), whole);
            assert.deepEqual(read([...pieces.join("")]), whole);
            assert.equal(whole.heard.split("|").at(-1), whole.answer);
        }),
        seeded,
    );
});
