import { notesFor } from "../check/notes.js";
import { shareLength } from "./length.js";
import { writeSection } from "./section.js";

/** The outline may have been reordered since the script was written, so headings come first. */
const plannedSection = (outline, { sections }, index) => {
    const { heading } = sections[index];
    const inPlace = outline.sections[index];
    if (inPlace?.heading === heading) return inPlace;
    const namesake = outline.sections.find((section) => section.heading === heading);
    const isTaken = sections.some((section) => section.heading === inPlace?.heading);
    return namesake ?? (inPlace && !isTaken ? inPlace : { heading, points: [] });
};

const reviseSection = ({ outline, script, feedback = [] }, index, job) => {
    const planned = script.sections.map((_, at) => plannedSection(outline, script, at));
    const view = {
        outline,
        script,
        own: planned[index],
        passages: feedback.filter(({ sectionIndex }) => sectionIndex === index),
    };
    const place = {
        index,
        count: planned.length,
        heading: script.sections[index].heading,
        chars: shareLength(planned, job.brief.minutes)[index],
    };
    return writeSection("revise", view, place, job);
};

/** Rewrites the sections that have a passage. The rest come back untouched. */
export const rewriteScript = async (request, job) => {
    const flagged = new Set(request.feedback.map(({ sectionIndex }) => sectionIndex));
    const sections = request.script.sections.map((section, index) =>
        flagged.has(index) ? reviseSection(request, index, job) : section,
    );
    return { sections: await Promise.all(sections) };
};

export const regenerateSection = async (request, job) => {
    const section = await reviseSection(request, request.index, job);
    return { ...section, notes: notesFor(job.brief, section, request.index) };
};
