import { LIMITS } from "@youliao/contract";
import { askChecklist } from "./checklist.js";
import { gatherEvidence } from "./evidence.js";
import { findMissing, judgeSection } from "./findings.js";
import { notesFor } from "./notes.js";
import { scoreScript } from "./score.js";

const GRAVEST_FIRST = ["invented", "avoid", "missing", "generic", "repeated", "wording"];
const byGravity = (a, b) => GRAVEST_FIRST.indexOf(a.kind) - GRAVEST_FIRST.indexOf(b.kind);

const clip = (text) => Array.from(text).slice(0, LIMITS.passageText).join("");

/** Passages come back as `feedback`, so they have to fit that request's limits. */
const toSend = (passages) =>
    passages
        .toSorted(byGravity)
        .slice(0, LIMITS.passages)
        .toSorted((a, b) => a.sectionIndex - b.sectionIndex)
        .map((passage) => ({
            ...passage,
            quote: clip(passage.quote),
            reason: clip(passage.reason),
            question: clip(passage.question),
        }));

export const checkScript = async ({ script }, job) => {
    const { brief } = job;
    const evidence = gatherEvidence(script, brief);
    const notes = script.sections.flatMap((section, index) => notesFor(brief, section, index));
    const checklist = await askChecklist(script, evidence, notes, job);

    const verdicts = script.sections.map((section, index) =>
        judgeSection(section, checklist.sections[index], evidence[index], brief),
    );
    const passages = [
        ...verdicts.flatMap(({ faults }, sectionIndex) =>
            faults.map((fault) => ({ ...fault, sectionIndex })),
        ),
        ...findMissing(script, checklist.mustCover, brief),
    ];
    const credits = verdicts.map((verdict) => verdict.credits);
    return { score: scoreScript(credits, passages), passages: toSend(passages), notes };
};
