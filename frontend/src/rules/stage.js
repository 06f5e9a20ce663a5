/** @param {string[]} groups The record groups that an episode has. */
export const stageOf = (groups) => {
    if (groups.includes("recordings")) return "recorded";
    if (groups.includes("script")) return "scripted";
    return groups.includes("outline") ? "outlined" : "draft";
};
