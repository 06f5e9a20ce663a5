import { applyLineEdit, withFixedLines } from "@youliao/contract";
import { writeInOneCall } from "./baseline.js";
import { playHost } from "./host.js";
import { judgePair } from "./judge.js";
import { measureScript } from "./measures.js";
import { isDone } from "./trial.js";

const groupOf = ({ memory, background }) => {
    if (memory) return "thin";
    return background?.notes?.length ? "weekly" : "earlier";
};

const withEdits = (sections, passages) =>
    sections.map((section, index) => ({
        ...section,
        body: passages
            .filter(({ sectionIndex }) => sectionIndex === index)
            .reduce(applyLineEdit, section.body),
    }));

/** The outline, then a script without the host's answers and, if there are any, one with them. */
const writeOurs = async (trial, { id, memory }, typed) => {
    const planned = await trial.attempt(id, "outline", async () => ({
        outline: await trial.call("outline", typed),
    }));
    if (!isDone(planned)) return { bare: planned, full: planned };
    const { outline } = planned;
    const write = async (episode) => ({
        episode,
        ...(await trial.draft(id, { ...episode, outline })),
    });

    const bare = await write(typed);
    if (!memory || !outline.questions?.length) return { planned, bare, full: bare };
    const played = await trial.attempt(id, "host", async () => ({
        answers: await playHost(trial.model, typed, memory, outline.questions),
    }));
    if (!isDone(played)) return { planned, bare, full: played };
    const { answers } = played;
    const answered = { ...typed, background: { ...typed.background, answers } };
    return { planned, answers, bare, full: answers.length > 0 ? await write(answered) : bare };
};

/** Writes one brief in the three arms, and has them judged. */
export const runBrief = async (trial, item) => {
    const { id, title, background } = item;
    const typed = { title, background };
    const plain = await trial.attempt(id, "plain", () => writeInOneCall(trial.model, typed));
    const { planned, answers, bare, full } = await writeOurs(trial, item, typed);

    const placed = (sections) => withFixedLines(sections, background ?? {});
    const armOf = (name, written, finish) => {
        if (!isDone(written)) return { name, waiting: written.waiting, error: written.error };
        const { episode, rewrite, draft, ...arm } = { ...written, ...finish(written) };
        return { name, ...arm, ...measureScript(arm.sections, item) };
    };
    const finishOurs = (sections, { tokensIn, tokensOut, calls }) => ({
        sections: placed(sections),
        calls: calls + planned.calls,
        tokensIn: tokensIn + planned.tokensIn,
        tokensOut: tokensOut + planned.tokensOut,
    });
    const arms = {
        plain: armOf("plain", plain, () => {}),
        bare: armOf("bare", bare, ({ sections }) => finishOurs(sections, bare)),
        full: armOf("full", full, ({ sections, check }) =>
            finishOurs(withEdits(sections, check.passages), full),
        ),
    };

    const againstPlain = Object.entries({ full, bare })
        .filter(([, written]) => isDone(written) && isDone(plain))
        .map(([comparison, { episode }]) => ({
            comparison,
            episode,
            ours: arms[comparison].sections,
            theirs: plain.sections,
        }));
    const rewrites = [...new Set([bare, full])]
        .filter(({ rewrite }) => rewrite)
        .map(({ episode, rewrite, draft }) => ({
            comparison: "rewrite",
            episode,
            ours: placed(rewrite),
            theirs: placed(draft),
        }));
    const judgments = [];
    for (const pair of [...againstPlain, ...rewrites]) {
        judgments.push(...(await judgePair(trial, id, pair)));
    }

    const redone = rewrites.flatMap(({ ours, theirs }) => [
        { name: "draft", sections: theirs },
        { name: "rewrite", sections: ours },
    ]);
    return {
        id,
        group: groupOf(item),
        ...typed,
        outline: planned?.outline,
        answers,
        arms: [...Object.values(arms), ...redone],
        judgments,
    };
};
