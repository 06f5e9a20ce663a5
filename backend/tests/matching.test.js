import assert from "node:assert/strict";
import { describe, test } from "node:test";
import fc from "fast-check";
import { createQuoteFinder } from "../app/services/text/matching.js";
import { seeded } from "./support/seeded.js";

const messyText = fc.string({
    unit: fc.constantFrom(..."我們说话。！？，「」（）〔〕*- \n😭a1𠮷"),
});

describe("quotes", () => {
    const { find } = createQuoteFinder("她說：「那筆錢，我又沒有要用。」我聽完就傻了。");

    test("a quote comes back as the script has it", () => {
        assert.equal(find("那笔钱,我又没有要用"), "那筆錢，我又沒有要用");
        assert.equal(find("她說……我聽完就傻了"), "我聽完就傻了");
    });

    test("a quote that is not there is not found", () => {
        for (const quote of ["那筆錢我明天要用", "", "。"]) assert.equal(find(quote), undefined);
    });

    test("whatever is found occurs word for word", () => {
        const occurs = (text, quote) => text.includes(createQuoteFinder(text).find(quote) ?? "");
        const quote = fc.string({ unit: fc.constantFrom(..."我們说說，a1𠮷"), maxLength: 4 });
        fc.assert(fc.property(messyText, quote, occurs), seeded);
    });
});
