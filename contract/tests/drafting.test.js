import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { CALLS, NOTHING_ARRIVED, outcomeOf, readEvent, runDrafting } from "../src/index.js";

const outline = {
    mode: "depth",
    modeReason: "理由",
    forWhom: "聽眾",
    takeaway: "收穫",
    claim: "主張",
    sections: ["甲", "乙", "丙"].map((heading) => ({ heading, points: [] })),
};
const episode = { title: "題目", outline };
const passage = (sectionIndex) => ({ sectionIndex, quote: "", reason: "空泛", question: "" });

/** A relay that notes all that it finishes in `bought`, and breaks where `breaksAfter` says. */
const relayWith = ([draftScore, rewriteScore], breaksAfter = []) => {
    const bought = [];
    const replyTo = (name, { script, feedback, written = [] }) => {
        if (name === "bland") {
            const isRewrite = script.sections.some(({ body }) => body.startsWith("改"));
            const score = isRewrite ? rewriteScore : draftScore;
            const check = { score, passages: [passage(0), passage(2)], notes: [] };
            return [[{ type: "verdict", check, label: `檢${isRewrite}` }], check];
        }
        const indexes = feedback?.map((p) => p.sectionIndex) ?? [0, 1, 2].slice(written.length);
        const sections = outline.sections.map(({ heading }, at) =>
            indexes.includes(at)
                ? { heading, body: (feedback ? "改" : "稿") + heading }
                : (script?.sections ?? written)[at],
        );
        const events = indexes.flatMap((index) => [
            { type: "text", index, text: sections[index].body },
            { type: "whole", index, label: sections[index].body },
        ]);
        return [events, { sections }];
    };
    const call = async (name, request, onArrived) => {
        const [events, reply] = replyTo(name, CALLS[name].request.parse(request));
        const limit = breaksAfter.shift() ?? Infinity;
        let arrived = NOTHING_ARRIVED;
        for (const event of events.slice(0, limit)) {
            if (event.label) bought.push(event.label);
            onArrived((arrived = readEvent(arrived, event)));
        }
        if (limit <= events.length) throw new Error("broken");
        return reply;
    };
    return { call, bought };
};

const summary = (drafting) => {
    const { sections, check, blandStatus, attempts } = outcomeOf(drafting);
    return [sections.map(({ body }) => body).join(""), check.score, blandStatus, attempts];
};

for (const [scores, expected, mayRewrite] of [
    [[8], ["稿甲稿乙稿丙", 8, "passed", 1]],
    [
        [3, 8],
        ["改甲稿乙改丙", 8, "rewritten", 2],
    ],
    [
        [3, 4],
        ["改甲稿乙改丙", 4, "failed", 2],
    ],
    [
        [5, 2],
        ["稿甲稿乙稿丙", 5, "failed", 2],
    ],
    [[3, 8], ["稿甲稿乙改丙", 8, "rewritten", 2], (index) => index > 0],
    [[3], ["稿甲稿乙稿丙", 3, "failed", 1], () => false],
]) {
    test(`scores ${scores} give ${expected}`, async () => {
        const drafting = await runDrafting(episode, { ...relayWith(scores), mayRewrite });
        assert.deepEqual(summary(drafting), expected);
    });
}

test("wherever streams break, going on from the stored state buys nothing twice", () =>
    fc.assert(
        fc.asyncProperty(fc.array(fc.nat(7), { maxLength: 12 }), async (breaks) => {
            const { call, bought } = relayWith([3, 8], [...breaks]);
            let stored = "{}";
            const onChange = ({ drafting }) => (stored = JSON.stringify(drafting));
            const run = () =>
                runDrafting(episode, { call, onChange, from: JSON.parse(stored) }).catch((error) =>
                    error.message === "broken" ? run() : Promise.reject(error),
                );
            assert.deepEqual(summary(await run()), ["改甲稿乙改丙", 8, "rewritten", 2]);
            assert.deepEqual(bought, ["稿甲", "稿乙", "稿丙", "檢false", "改甲", "改丙", "檢true"]);
        }),
        { seed: 20270106, numRuns: 200 },
    ));
