import { PASS_SCORE } from "@youliao/contract";
import { judgePair } from "./judge.js";

/** For a case with no brief. It gives the check no hint and no number. */
const NEUTRAL_TITLE = "未命名";

const episodeOf = ({ title = NEUTRAL_TITLE, background }) => ({ title, background });

const check = async (trial, step, item, isRight) => {
    const { id, sections, sentence } = item;
    const script = { sections: sections ?? [{ heading: "", body: sentence }] };
    const result = await trial.attempt(id, step, async () => {
        const verdict = await trial.call("bland", { ...episodeOf(item), script });
        return { ...verdict, right: isRight(verdict) };
    });
    return { id, ...result };
};

export const runLabelled = async (trial, item) => ({
    ...(await check(trial, "check-labelled", item, ({ score }) => {
        return (score >= PASS_SCORE ? "specific" : "generic") === item.label;
    })),
    label: item.label,
});

export const runAvoid = async (trial, item) => ({
    ...item,
    ...(await check(
        trial,
        "check-avoid",
        { ...item, background: { avoid: item.avoid } },
        ({ passages }) => passages.some(({ kind }) => kind === "avoid") === item.breaksRule,
    )),
});

export const runNumber = async (trial, item) => ({
    ...item,
    ...(await check(
        trial,
        "check-numbers",
        { ...item, background: { experience: item.host } },
        ({ notes }) => notes.length > 0 === item.listed,
    )),
});

/** Takes a script that is labelled generic through the check and the rewrite, and judges that. */
export const runGeneric = async (trial, item) => {
    // A name of its own, so that pruning this part or the labelled check spares the other's files.
    const id = `${item.id}g`;
    const episode = episodeOf(item);
    const { draft, rewrite, ...result } = await trial.draft(id, episode, { draft: item.sections });
    const { waiting, error, scores } = result;
    const entry = { id, group: "generic", ...episode, waiting, error, scores };
    if (!rewrite) return { ...entry, arms: [], judgments: [] };

    const pair = { comparison: "generic", episode, ours: rewrite, theirs: draft };
    return {
        ...entry,
        arms: [
            { name: "draft", sections: draft },
            { name: "rewrite", sections: rewrite },
        ],
        judgments: await judgePair(trial, id, pair),
    };
};
