export const sampleOutline = (count = 3) => ({
    mode: "depth",
    modeReason: "只有一個決定，值得往下追。",
    forWhom: "還沒遇過大跌的上班族",
    takeaway: "先算預備金，再談扣款",
    claim: "恐慌賣出是因為沒留生活費",
    sections: Array.from({ length: count }, (_, index) => ({
        heading: `第${index + 1}層`,
        points: ["那天發生的事", "它說明了什麼"],
    })),
    questions: [],
});

/** The sections that a writing prompt asks for, counted from 1. */
export const sectionsAsked = (prompt) => {
    const [, from, to] = prompt.match(/寫第 (\d+) 到 (\d+) 段/) ?? [];
    if (from) return Array.from({ length: to - from + 1 }, (_, at) => Number(from) + at);
    return (
        prompt
            .match(/目前稿子的第 ([\d、]+) 段/)?.[1]
            .split("、")
            .map(Number) ?? []
    );
};

/** A section that is long enough not to be hollow, and has no number or markup. */
export const sampleBody = (number) =>
    `這是第${number}段。我躲在公司廁所，按下全部賣出。走回座位的時候，同事正在訂便當。` +
    "他賠得比我多，卻問我要不要加滷蛋。我說不用，其實我連午餐都不敢吃。";

/** The writer's reply to a prompt: each section that it asks for, under its mark. */
export const sampleScript = (prompt, bodyOf = sampleBody) =>
    sectionsAsked(prompt)
        .map((number) => `--- ${number}\n${bodyOf(number)}`)
        .join("\n\n");

/** The sections' bodies as a prompt shows them. */
export const bodiesIn = (prompt) =>
    Array.from(
        prompt.matchAll(/name="第 \d+ 段[^"]*">\n.*\n([^]*?)\n<\/material>/g),
        (match) => match[1],
    );

/**
 * An editor's reply that finds no fault. `answers[index]` is laid over a section's answers,
 * `coverage` over each must-cover point's, and the rest over the whole.
 */
export const sampleChecklist = ({ prompt }, { answers = {}, coverage, ...changes } = {}) => {
    const bodies = bodiesIn(prompt);
    const points = Number(prompt.match(/以及 (\d+) 條必講重點/)?.[1] ?? 0);
    const praise = { has: ["scene", "method"], anyHost: false, padding: "none" };
    const told = { section: 1, quote: bodies[0].slice(0, 8), ...coverage };
    return JSON.stringify({
        sections: bodies.map((body, at) => ({ best: body.slice(0, 8), ...praise, ...answers[at] })),
        mustCover: points > 0 ? Array(points).fill(told) : undefined,
        faults: [],
        cleared: undefined,
        edits: [],
        ...changes,
    });
};

/** A well-formed reply to any of the relay's prompts, with or without a schema. */
export const sampleReply = (call) => {
    const [, fewest] = call.prompt.match(/排 (\d) 到 \d 段/) ?? [];
    if (fewest) return JSON.stringify(sampleOutline(Number(fewest)));
    if (/檢查這 \d+ 段/.test(call.prompt)) return sampleChecklist(call);
    if (call.prompt.includes('{"breaches"')) return JSON.stringify({ breaches: [] });
    return sampleScript(call.prompt) || sampleBody(1);
};
