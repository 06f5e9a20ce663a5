/** `--- 3`, also as models dress it up: `**--- 第 3 段 ---**`. Text may follow on its line. */
const MARK = /^[\s*#]*[-－]{3,}\s*(?:第\s*)?(\p{Nd}{1,2})(?!\p{Nd})(?:\s*段)?[-－*：:.\s]*/u;
const MAY_BECOME_MARK = /^[\s*#]*(?:[-－]{0,2}$|[-－]{3})/;
const LONGEST_MARK_LINE = 120;

/**
 * Cuts a streamed reply at its section marks, the same way however it arrives. Only the start of
 * a line that may still become a mark is held back.
 *
 * @param {{onMark: (index: number) => void, onText: (text: string) => void}} listeners
 */
export const createMarkReader = ({ onMark, onText }) => {
    let lineStart = "";
    let isInLine = false;

    const release = () => {
        const mark = lineStart.slice(0, LONGEST_MARK_LINE).match(MARK);
        if (mark) onMark(Number(mark[1].normalize("NFKC")) - 1);
        const text = lineStart.slice(mark?.[0].length ?? 0);
        lineStart = "";
        if (text) onText(text);
    };

    return {
        push(chunk) {
            for (const piece of chunk.match(/[^\n]*\n|[^\n]+/g) ?? []) {
                const endsLine = piece.endsWith("\n");
                if (isInLine) onText(piece);
                else {
                    lineStart += piece;
                    const isUndecided =
                        lineStart.length < LONGEST_MARK_LINE && MAY_BECOME_MARK.test(lineStart);
                    if (isUndecided && !endsLine) return;
                    release();
                }
                isInLine = !endsLine;
            }
        },
        end: release,
    };
};
