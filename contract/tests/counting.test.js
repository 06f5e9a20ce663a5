import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { countSpoken, countTyped, minutesToRead, splitPlaceholders } from "../src/index.js";

const seeded = { seed: 1, numRuns: 200 };
const mixedText = fc.string({ unit: fc.constantFrom(..."我們a1，。 \n〔〕😭𠮷") });

test("480 characters with no space count as 480, about 2 minutes", () => {
    const count = countSpoken("錄音".repeat(240));
    assert.equal(count, 480);
    assert.equal(minutesToRead(count), 2);
});

test("a Latin word, a number and a Zhuyin syllable each count as one", () => {
    assert.equal(countSpoken("用 password manager，花了３２０００元。😭"), 7);
    assert.equal(countSpoken("87,000和3.5"), 3);
    assert.equal(countSpoken("ㄔ ㄈㄢˋ"), 2);
    assert.equal(countSpoken("guá tsin siūnn lí"), 4);
});

test("typed length counts an emoji and a CRLF once each", () => {
    assert.equal(countTyped("😭\r\n𠮷"), 3);
});

test("the counts of two sentences add up", () => {
    const addsUp = (a, b) => countSpoken(`${a}。${b}`) === countSpoken(a) + countSpoken(b);
    fc.assert(fc.property(mixedText, mixedText, addsUp), seeded);
});

test("placeholder runs join back to the text, each at its offset", () => {
    fc.assert(
        fc.property(mixedText, (text) => {
            const runs = splitPlaceholders(text);
            assert.equal(runs.map((run) => run.text).join(""), text);
            for (const run of runs) {
                assert.ok(text.startsWith(run.text, run.start));
                assert.equal(run.isPlaceholder, /^〔[^〔〕]*〕$/.test(run.text));
            }
        }),
        seeded,
    );
});
