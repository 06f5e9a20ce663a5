import { isDone } from "./trial.js";

const GROUPS = ["all", "weekly", "thin", "earlier"];
const ARMS = ["plain", "bare", "full"];
const COMPARISONS = {
    full: "full against plain",
    bare: "bare against plain",
    rewrite: "rewrite against draft",
    generic: "generic: rewrite against draft",
};

const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);
const mean = (items, valueOf) => Number((sum(items, valueOf) / items.length).toFixed(2));

export const percent = (share) => `${Math.round(share * 100)}%`;

/** A row for each key and each group of episodes. `rowOf` returns nothing for an empty one. */
const rowsFor = (episodes, keys, rowOf) =>
    keys.flatMap((key) =>
        GROUPS.flatMap((group) => {
            const members = episodes.filter((episode) => ["all", episode.group].includes(group));
            return rowOf(key, group, members) ?? [];
        }),
    );

export const tallyJudgments = (episodes) =>
    rowsFor(episodes, Object.keys(COMPARISONS), (comparison, group, members) => {
        const judgedIn = ({ judgments }) =>
            judgments.filter((judgment) => judgment.comparison === comparison && isDone(judgment));
        const judged = members.flatMap(judgedIn);
        if (judged.length === 0) return undefined;
        const won = judged.filter((judgment) => judgment.won).length;
        return {
            comparison: COMPARISONS[comparison],
            group,
            cases: `${members.filter((member) => judgedIn(member).length > 0).length} of ${members.length}`,
            won,
            lost: judged.length - won,
            share: percent(won / judged.length),
            invented: mean(judged, ({ invented }) => invented.ours),
            "their invented": mean(judged, ({ invented }) => invented.theirs),
            score: mean(judged, ({ score }) => score.ours),
            "their score": mean(judged, ({ score }) => score.theirs),
        };
    });

export const tallyArms = (episodes) =>
    rowsFor(episodes, ARMS, (name, group, members) => {
        const all = members.flatMap(({ arms }) => arms.filter((arm) => arm.name === name));
        const arms = all.filter(isDone);
        if (arms.length === 0) return undefined;
        const facts = sum(arms, (arm) => arm.facts);
        return {
            arm: name,
            group,
            scripts: `${arms.length} of ${all.length}`,
            "facts used": `${facts - sum(arms, (arm) => arm.factsUnused.length)} of ${facts}`,
            banned: sum(arms, (arm) => arm.banned.length),
            "length off by": percent(mean(arms, (arm) => Math.abs(arm.lengthError))),
            "tokens in": Math.round(mean(arms, (arm) => arm.tokensIn)),
            "tokens out": Math.round(mean(arms, (arm) => arm.tokensOut)),
        };
    });

/** A check that failed counts as wrong. One that waits for a reply is not counted yet. */
export const tallyChecks = (checks) => {
    const answered = checks.filter(({ waiting }) => !waiting);
    const wrong = answered.filter(({ right }) => !right);
    return { right: answered.length - wrong.length, answered: answered.length, wrong };
};
