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
});

/** Which section a writing prompt asks for, counted from 0. */
export const sectionAsked = (prompt) => Number(prompt.match(/只.{0,8}?第 (\d) 段/)?.[1]) - 1;

/** The sections' bodies as a prompt shows them. */
export const bodiesIn = (prompt) =>
    Array.from(
        prompt.matchAll(/name="第 \d 段">\n.*\n([^]*?)\n<\/material>/g),
        (match) => match[1],
    );

/** A checklist that finds every section specific, with `changes[index]` laid over its answers. */
export const sampleChecklist = ({ prompt, schema }, changes = {}, coverage = {}) => {
    const bodies = bodiesIn(prompt);
    const answers = { faults: [], scene: true, number: false, method: true, movesOn: true };
    const told = { quote: bodies[0].slice(0, 10), section: 1, told: true, ...coverage };
    return JSON.stringify({
        sections: bodies.map((body, index) => ({
            best: body.slice(0, 14),
            ...answers,
            anyHost: false,
            ...changes[index],
        })),
        mustCover:
            schema.properties.mustCover && Array(schema.properties.mustCover.minItems).fill(told),
    });
};

/** A well-formed reply to any of the relay's prompts. */
export const sampleReply = (call) => {
    const count = call.schema?.properties.sections.minItems;
    if (call.kind === "outline") return JSON.stringify(sampleOutline(count));
    if (call.kind === "checklist") return sampleChecklist(call);
    if (call.kind === "running_order") {
        const entry = (_, index) => ({ material: `素材${index}`, closing: `收尾句${index}。` });
        return JSON.stringify({ sections: Array.from({ length: count }, entry) });
    }
    return `這是第${sectionAsked(call.prompt) + 1 || 1}段。我躲在公司廁所，按下全部賣出。`;
};
