import assert from "node:assert/strict";
import { test } from "node:test";
import { createStandIn, readConfig, serveRelay } from "@youliao/relay";
import { runBrief } from "../briefs.js";
import { runAvoid, runGeneric, runNumber } from "../checks.js";
import { createRelayClient } from "../relayClient.js";
import { tallyArms, tallyChecks, tallyJudgments } from "../tally.js";
import { createTrial } from "../trial.js";

const THIN = {
    id: "t1",
    title: "考駕照",
    background: { experience: "考了五次", opening: "我是阿凱。" },
    memory: "只有主持人記得",
    expect: { facts: [["後座"], ["不該送出的拼法"]], banned: ["廢話"] },
};
const ANSWER = "我坐進後座";
const EDIT = { sectionIndex: 0, quote: "廢話。", reason: "贅句", question: "", replacement: "" };

/** Writes the host's answers into its script, and fails any script that says 空泛. */
const writer = {
    ...createStandIn(),
    outline: async (request, job) => ({
        ...(await createStandIn().outline(request, job)),
        questions: [{ sectionIndex: 0, question: "第一次怎麼了？" }],
    }),
    script: async ({ background, feedback }) => ({
        sections: [
            { heading: "小標", body: `${feedback ? "重寫" : "甲稿"}。\n\n廢話。` },
            { heading: "小標", body: `${background?.answers?.[0].answer ?? "沒有答案"}。` },
        ],
    }),
    bland: async ({ script }) => ({
        score: script.sections[0].body.includes("空泛") ? 3 : 8,
        passages: [EDIT],
        notes: [],
    }),
};

/** The judges prefer a script with the answer, or a rewrite. Otherwise they prefer the plain one. */
const replyTo = (prompt) => {
    if (prompt.includes('{"answers"'))
        return JSON.stringify({ answers: [ANSWER.padEnd(99, "啊")] });
    if (!prompt.includes("Script V")) return "乙稿。\n\n第二行。\n---\n第二段。";
    const [, best] = prompt.match(/([VW]):\n.*(後座|重寫)/) ?? prompt.match(/([VW]):\n乙稿/);
    const other = best === "V" ? "W" : "V";
    const [score, invented] = [
        { [best]: 8, [other]: 5 },
        { [best]: 0, [other]: 2 },
    ];
    return JSON.stringify({ rank: [best, other], score, invented, why: "理由" });
};

const startTrial = async (t, reply = replyTo) => {
    const app = await serveRelay({ config: readConfig({ RELAY_PORT: "0" }), writer });
    t.after(() => app.close());
    const [prompts, requests] = [[], []];
    const model = {
        async *stream({ messages: [{ content }] }) {
            prompts.push(content);
            yield { text: reply(content) };
        },
    };
    const call = (name, body, onArrived) => {
        requests.push({ name, body });
        return createRelayClient(app.listeningOrigin).call(name, body, onArrived);
    };
    const measure = (work) => work().catch(({ message }) => ({ error: message }));
    const trial = createTrial({ relay: { model, call, measure }, seed: "1" });
    const judged = () => prompts.filter((prompt) => prompt.includes("Script V"));
    return { trial, prompts, requests, judged };
};

test("judges hear only the words, in both orders, and answers only where a script had them", async (t) => {
    const { trial, judged } = await startTrial(t);
    const { judgments } = await runBrief(trial, THIN);
    const [full, bare] = [judged().slice(0, 3), judged().slice(3)];

    assert.equal(new Set(judged()).size, 6);
    assert.deepEqual(new Set(judgments.map(({ ourLetter }) => ourLetter)), new Set("VW"));
    for (const prompt of judged()) {
        assert.match(prompt, /^乙稿。第二行。第二段。$/m);
        assert.doesNotMatch(prompt, /小標|---|plain|bare|full/);
    }
    for (const prompt of full) assert.match(prompt, /主持人答：[^]*^我是阿凱。甲稿。我坐進後座/m);
    for (const prompt of bare) {
        assert.match(prompt, /^我是阿凱。甲稿。廢話。沒有答案。$/m);
        assert.doesNotMatch(prompt, /後座/);
    }
});

test("only the played host sees the memory, and no model sees what is expected", async (t) => {
    const { trial, prompts, requests } = await startTrial(t);
    const { answers } = await runBrief(trial, THIN);
    const sent = [...prompts, JSON.stringify(requests)];

    assert.equal(sent.filter((text) => text.includes(THIN.memory)).length, 1);
    assert.doesNotMatch(sent.join(), /不該送出的拼法/);
    assert.equal(answers[0].answer.length, 70);
});

test("without answers, bare and full share one draft and one check", async (t) => {
    const { trial, requests } = await startTrial(t);
    await runBrief(trial, { ...THIN, memory: undefined });
    assert.deepEqual(
        requests.map(({ name }) => name),
        ["outline", "script", "bland"],
    );
});

test("the tally follows our script whichever letter it had", async (t) => {
    const { trial } = await startTrial(t);
    const weekly = { ...THIN, id: "w1", memory: undefined, background: { notes: ["筆記"] } };
    const episodes = [await runBrief(trial, THIN), await runBrief(trial, weekly)];

    assert.deepEqual(
        tallyJudgments(episodes).map((row) => [row.group, row.won, row.lost, row.invented]),
        [
            ["all", 3, 3, 1],
            ["weekly", 0, 3, 2],
            ["thin", 3, 0, 0],
            ["all", 0, 6, 2],
            ["weekly", 0, 3, 2],
            ["thin", 0, 3, 2],
        ],
    );
    assert.deepEqual(
        tallyArms(episodes)
            .filter(({ group }) => group === "all")
            .map((row) => [row.arm, row["facts used"], row.banned]),
        [
            ["plain", "0 of 4", 0],
            ["bare", "0 of 4", 2],
            ["full", "1 of 4", 0],
        ],
    );
});

test("an unreadable judgment is a reported failure, and neither a win nor a loss", async (t) => {
    const reply = (prompt) => (prompt.includes("commuter") ? '{"rank": ["X"]}' : replyTo(prompt));
    const { trial } = await startTrial(t, reply);
    const [{ won, lost }] = tallyJudgments([await runBrief(trial, THIN)]);

    assert.deepEqual([won, lost], [2, 0]);
    assert.equal(trial.problems.length, 2);
});

test("a failing script is rewritten, and the rewrite is judged against it", async (t) => {
    const { trial } = await startTrial(t);
    const sections = [{ heading: "", body: "空泛。廢話。" }];
    const result = await runGeneric(trial, { id: "s1", sections });

    assert.deepEqual(result.scores, [3, 8]);
    assert.equal(tallyJudgments([result])[0].won, 3);
});

test("a text case is right when the check's finding matches its label", async (t) => {
    const { trial } = await startTrial(t);
    const checks = [
        await runAvoid(trial, { id: "a", avoid: "鴻海", sentence: "廢話。", breaksRule: false }),
        await runAvoid(trial, { id: "b", avoid: "鴻海", sentence: "鴻海。", breaksRule: true }),
        await runNumber(trial, { id: "c", host: "5次", sentence: "五次。", listed: false }),
        await runNumber(trial, { id: "d", host: "5次", sentence: "六次。", listed: true }),
    ];
    assert.deepEqual(
        tallyChecks(checks).wrong.map(({ id }) => id),
        ["b", "d"],
    );
});
