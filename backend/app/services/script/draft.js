import { shareLength } from "./length.js";
import { planRunningOrder } from "./runningOrder.js";
import { writeSection } from "./section.js";

/** Writes all the outline's sections at the same time, held together by the running order. */
export const draftScript = async ({ outline }, job) => {
    const lengths = shareLength(outline.sections, job.brief.minutes);
    const { first, all } = planRunningOrder(outline, job);

    const write = async ({ heading }, index) => {
        const order = await (index === 0 ? first : all);
        const view = { outline, order, own: order[index], previous: order[index - 1] };
        const place = { index, count: lengths.length, heading, chars: lengths[index] };
        return writeSection("section", view, place, job);
    };
    return { sections: await Promise.all(outline.sections.map(write)) };
};
