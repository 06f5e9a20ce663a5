import { countTyped, isFilled, LIMITS } from "@youliao/contract";

const NUMBER = "[\\p{Nd}〇零一二三四五六七八九十壹貳參肆伍陸柒捌玖拾]{1,3}";

/** Lines that are plainly headings. The first group is the heading, less Markdown's marks. */
const MARKED_HEADINGS = [
    /^#{1,6}\s+\*\*([^*]+)\*\*$/,
    /^(?:#{1,6}\s+|#{2,6})([^#\s].*)$/,
    /^\*\*([^*。]*[^*。！!，,…」])\*\*$/,
    /^(【[^【】。]+】)$/,
];

/** Lines that are headings when they are short and stand alone, and else the items of a list. */
const NUMBERED_HEADINGS = [
    `第\\s*${NUMBER}\\s*(?:段|章|節|幕|部分|單元)(?:[\\s:：、.．|｜].*)?`,
    `(?:part|section|chapter)\\s*${NUMBER}(?:[\\s:：.].*)?`,
    `[（(]${NUMBER}[）)].+`,
    `${NUMBER}\\s*[、.．)）](?!\\p{Nd}).+`,
].map((pattern) => new RegExp(`^${pattern}$`, "iu"));
const LONGEST_NUMBERED = 30;

/** Without headings, a section is about this long, but a few paragraphs each stay their own. */
const USUAL_LENGTH = 600;
const FEW_PARAGRAPHS = 8;

/** Where to cut text that has no headings, from the best place to the last resort. */
const PARAGRAPH = /[^]*?(?:\n\s*\n|$)/g;
const SMALLER_PIECES = [
    /[^\n]*\n*/g,
    /[^。！？!?]*[。！？!?]*[」』”）]*/g,
    /[^，,；;\s]*[，,；;\s]*/g,
    /[^]{1,100}/gu,
];

const markedHeading = (line) => {
    const heading = MARKED_HEADINGS.map((pattern) => pattern.exec(line)?.[1]).find(Boolean);
    return heading && countTyped(heading) <= LIMITS.heading ? heading.trim() : undefined;
};

const numberStyle = (line = "") => NUMBERED_HEADINGS.findIndex((pattern) => pattern.test(line));

const numberedHeading = (line, at, lines) => {
    if (line.length > LONGEST_NUMBERED || /[。，,；;]$/.test(line)) return undefined;
    const style = numberStyle(line);
    const isInList = [lines[at - 1], lines[at + 1]].some((near) => numberStyle(near) === style);
    return style >= 0 && !isInList ? line : undefined;
};

/** The text as pieces `{heading, line, body}` that each begin at a heading's line, if it has any. */
const cutAtHeadings = (text) => {
    const found = [...text.matchAll(/^.*\S.*$/gm)];
    const lines = found.map(([line]) => line.trim());
    // The last line has nothing to head, so it is text to be said.
    const [marked, numbered] = [markedHeading, numberedHeading].map((headingOf) =>
        lines.map(headingOf).slice(0, -1),
    );
    const countOf = (headings) => headings.filter(Boolean).length;
    const headings =
        countOf(marked) < 2 && countOf(numbered) >= 2
            ? marked.map((heading, at) => heading ?? numbered[at])
            : marked;
    const starts = found
        .map(({ 0: line, index }, at) => ({ heading: headings[at], line, index }))
        .filter(({ heading }) => heading);
    return [{ heading: "", line: "", index: 0 }, ...starts]
        .map(({ heading, line, index }, at) => ({
            heading,
            line,
            body: text.slice(index + line.length, starts[at]?.index),
        }))
        .filter(({ line, body }) => isFilled(line + body));
};

/** A title that stands straight above the first heading shares its section. */
const joinBareHeadings = (pieces) =>
    pieces.reduce((joined, piece) => {
        const last = joined[joined.length - 1];
        const heading = `${last?.heading} ${piece.heading}`;
        if (last && !isFilled(last.body) && countTyped(heading) <= LIMITS.heading) {
            joined.pop();
            joined.push({ heading, line: last.line + last.body + piece.line, body: piece.body });
        } else joined.push(piece);
        return joined;
    }, []);

/** Joins neighbours into at most `count` pieces of similar length. Inner headings become text. */
const gather = (pieces, count) => {
    if (pieces.length <= count) return pieces;
    const total = pieces.reduce((sum, { line, body }) => sum + line.length + body.length, 0);
    const groups = new Map();
    let start = 0;
    for (const piece of pieces) {
        const text = piece.line + piece.body;
        const at = Math.min(count - 1, Math.floor(((start + text.length / 2) / total) * count));
        const group = groups.get(at);
        groups.set(at, group ? { ...group, body: group.body + text } : piece);
        start += text.length;
    }
    return [...groups.values()];
};

const plain = (body) => ({ heading: "", line: "", body });

const cutSmall = (text, [pattern, ...finer] = SMALLER_PIECES) =>
    text.length <= USUAL_LENGTH || !pattern
        ? [text]
        : text.match(pattern).flatMap((piece) => cutSmall(piece, finer));

const cutAtParagraphs = (text) => {
    const sectionsIn = ({ length }) => Math.round(length / USUAL_LENGTH);
    const pieces = text
        .match(PARAGRAPH)
        .flatMap((paragraph) =>
            sectionsIn(paragraph) > 2
                ? gather(cutSmall(paragraph).map(plain), sectionsIn(paragraph))
                : [plain(paragraph)],
        )
        .filter(({ body }) => isFilled(body));
    return gather(pieces, Math.max(FEW_PARAGRAPHS, sectionsIn(text)));
};

/**
 * A pasted script as at most `LIMITS.scriptSections` sections: at its headings, or else at its
 * paragraphs, which get an empty heading. Only Markdown's marks around a heading, and the space
 * between sections, are left out.
 *
 * @returns {{heading: string, body: string}[]}
 */
export const splitScript = (pasted) => {
    const text = pasted.replace(/\r\n?/g, "\n");
    const headed = joinBareHeadings(cutAtHeadings(text));
    const [only] = headed;
    const pieces =
        headed.length === 1 && isFilled(only.body)
            ? cutAtParagraphs(only.body).map((piece, at) =>
                  at ? piece : { ...only, body: piece.body },
              )
            : headed;
    return gather(pieces, LIMITS.scriptSections).map(({ heading, body }) => ({
        heading,
        body: body.trim(),
    }));
};
