import { z } from "zod";
import { renderPrompt } from "../../prompts/index.js";
import { parseObject } from "../model/ask.js";

const entry = z.object({ material: z.string(), closing: z.string() });

/**
 * Plans, for each section, the material that only it may tell and the sentence that it ends on.
 * `first` resolves as soon as the first entry has arrived, so that writing can start before `all`.
 */
export const planRunningOrder = (outline, { ask, brief, signal }) => {
    const count = outline.sections.length;
    let arrived = "";
    let onFirst;
    const early = new Promise((resolve) => (onFirst = resolve));

    const onChunk = (chunk) => {
        if (!onFirst) return;
        arrived += chunk;
        if (!chunk.includes("}")) return;
        const { data } = entry.safeParse(parseObject(arrived)?.sections?.[0]);
        if (!data) return;
        onFirst([data]);
        onFirst = undefined;
    };

    const all = ask
        .json({
            name: "running_order",
            messages: renderPrompt("runningOrder", { brief, outline, count }),
            asked: z.object({ sections: z.array(entry).length(count) }),
            maxTokens: 300 * count,
            signal,
            onChunk,
        })
        .then(({ sections }) => sections);

    return { first: Promise.race([early, all]), all };
};
