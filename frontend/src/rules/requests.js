import { CALLS, outlineSchema } from "@youliao/contract";
import { backgroundToSend } from "./background";
import { outlineContent } from "./outline";

// `work` is an episode's `title` and its record groups, each by its name.

/** What every request about the episode's material starts from. */
export const briefOf = ({ title, background, answers }) => ({
    title,
    background: backgroundToSend(background, answers ?? []),
});

/** The first of these outlines that still has the sections' headings, in their order. */
export const outlineFor = (sections, ...outlines) =>
    outlines
        .filter(Boolean)
        .map(outlineContent)
        .find(
            (outline) =>
                outline.sections.length === sections.length &&
                outline.sections.every(({ heading }, at) => heading === sections[at].heading) &&
                outlineSchema.safeParse(outline).success,
        );

const problemOf = ({ path, params, code, maximum, minimum }) => {
    if (params?.rule) return { path, rule: params.rule, limit: params.max };
    if (code === "too_big") return { path, rule: "tooMany", limit: maximum };
    if (code === "too_small") return { path, rule: "tooFew", limit: minimum };
    return { path, rule: "missing" };
};

/**
 * A request for one of `CALLS`, holding only what the contract names and so no id, or else the
 * first thing that is wrong with it.
 *
 * @returns {{request: object} | {problem: {path: Array, rule: string, limit?: number}}}
 */
export const checkRequest = (call, request) => {
    const { data, error } = CALLS[call].request.safeParse(request);
    if (error) return { problem: problemOf(error.issues[0]) };
    if (!data.outline) return { request: data };
    // Empty points go only now, so that a problem numbers points as the host sees them.
    const outline = { ...outlineContent(data.outline), shortfall: data.outline.shortfall };
    return { request: { ...data, outline } };
};
