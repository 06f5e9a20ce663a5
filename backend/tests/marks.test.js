import assert from "node:assert/strict";
import { describe, test } from "node:test";
import fc from "fast-check";
import { createMarkReader } from "../app/services/script/marks.js";
import { seeded } from "./support/seeded.js";

describe("section marks", () => {
    const read = (chunks) => {
        let seen = "";
        const reader = createMarkReader({
            onMark: (index) => (seen += `<${index}>`),
            onText: (text) => (seen += text),
        });
        chunks.forEach(reader.push);
        reader.end();
        return seen;
    };

    test("they are read as models dress them, and speech is not one", () => {
        const reply = "**--- 第 1 段 ---**\r\n甲\n---１２：標題\n-5 度\n——3 個月後\n---\n## --- 3";
        assert.equal(read([reply]), "<0>甲\n<11>標題\n-5 度\n——3 個月後\n---\n<2>");
    });

    test("a year after a rule is not one", () => {
        assert.equal(read(["--- 2020 年"]), "--- 2020 年");
    });

    test("they are read the same however the stream is cut", () => {
        const piece = fc.constantFrom("---", "-", " ", "\n", "\r\n", "1", "2", "段", "*", "話。");
        fc.assert(
            fc.property(fc.array(piece, { maxLength: 40 }), (pieces) => {
                const reply = pieces.join("");
                return read(pieces) === read([reply]) && read([...reply]) === read([reply]);
            }),
            seeded,
        );
    });
});
