import assert from "node:assert/strict";
import { PASS_SCORE, scriptRequest } from "@youliao/contract";
import { brief, scriptJob, scriptOf, startRelay } from "./relay.js";
import { sampleChecklist } from "./sampleReplies.js";

export const SCENES = [
    "我爸繞著車子走，踢踢輪胎，叫我打開後車廂。",
    "絲瓜底下有一張超市的標價貼紙，撕得不乾淨。",
    "他靠著車門，從薑絲講到蛤蜊，講到引擎都熱了。",
    "這禮拜回去，他還故意在菜葉上抹了點土。",
];

/** Checks `bodies` with an editor that finds no fault except those in `said`. */
export const check = async (t, bodies, { request = brief, hostTexts = [], ...said } = {}) => {
    const relay = await startRelay(t, { reply: (call) => sampleChecklist(call, said) });
    const script = scriptOf(...bodies);
    hostTexts.forEach((hostText, index) => (script.sections[index].hostText = hostText));
    const { body } = await relay.post("/bland", { ...request, script });

    for (const { sectionIndex, quote } of [...body.passages, ...body.notes]) {
        assert.ok(bodies[sectionIndex].includes(quote), `${quote} is word for word`);
    }
    assert.ok(body.score >= PASS_SCORE || body.passages.length > 0, "a failure has a passage");
    assert.ok(scriptRequest.safeParse({ ...scriptJob, script, feedback: body.passages }).success);
    return {
        ...body,
        found: body.passages.map(({ kind, sectionIndex }) => `${kind} ${sectionIndex}`),
        listed: body.notes.map(({ quote }) => quote),
        passes: body.score >= PASS_SCORE,
        prompt: relay.calls[0].prompt,
    };
};
