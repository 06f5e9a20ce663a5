import { countSpoken, isFilled } from "@youliao/contract";
import { renderPrompt } from "../../prompts/index.js";
import { findStrayNumbers, notesOn } from "../check/strayNumbers.js";
import { writeSections } from "./sections.js";

/** The script with the sections at `indexes` written again. The rest come back untouched. */
const revise = async ({ outline, script, feedback = [], instruction = "" }, indexes, job) => {
    const { sections } = script;
    const places = indexes.map((index) => ({
        index,
        number: index + 1,
        heading: sections[index].heading,
        chars:
            countSpoken(sections[index].body) ||
            Math.round(job.brief.charsToWrite / sections.length),
        plan: sections[index].body,
        mayShrink: isFilled(instruction),
        passages: feedback.filter(({ sectionIndex }) => sectionIndex === index),
    }));
    const scriptOf = (bodies) => ({
        sections: sections.map((section, index) => ({
            ...section,
            body: bodies[indexes.indexOf(index)] ?? section.body,
        })),
    });

    const promptFor = (asked, bodies) =>
        renderPrompt("revise", {
            brief: job.brief,
            outline,
            script: scriptOf(bodies),
            places: asked,
            from: asked[0].number,
            numbers: asked.map(({ number }) => number).join("、"),
            count: sections.length,
            instruction: isFilled(instruction) ? instruction : null,
            isFreeHand: !isFilled(instruction) && asked.every(({ passages }) => !passages.length),
        });
    return scriptOf(await writeSections(places, promptFor, job));
};

/** Rewrites the sections that have a passage. */
export const rewriteScript = (request, job) => {
    const isFlagged = (index) => request.feedback.some((item) => item.sectionIndex === index);
    return revise(request, [...request.script.sections.keys()].filter(isFlagged), job);
};

export const regenerateSection = async ({ index, ...request }, job) => {
    const { heading, body } = (await revise(request, [index], job)).sections[index];
    return { heading, body, notes: notesOn(findStrayNumbers([{ index, body }], job.brief)) };
};
