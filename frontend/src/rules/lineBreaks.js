/*
 * Chinese may break between any two characters, so a text view splits names and words. Read aloud,
 * a line is better ended where the voice pauses. Widths are in ems of the app's font.
 */

const OPENING = "「『（〔《〈【“‘(\\[";
const PAUSES = "，。、；：！？…—～,;:!?";
const CLOSING = `${PAUSES}.」』）〕》〉】”’)\\]%％`;

const WORD = "[A-Za-z0-9０-９\\u00c0-\\u024f]+(?:[.,:'’/-][A-Za-z0-9０-９]+)*";
const FLAG = "[\\u{1F1E6}-\\u{1F1FF}]{2}";
const SKIN_TONE = "[\\u{1F3FB}-\\u{1F3FF}]";
const MARK = "[\\u0300-\\u036f\\ufe00-\\ufe0f\\u20e3\\u{E0020}-\\u{E01EF}]";
const CHARACTER = `${FLAG}|.(?:${MARK}|${SKIN_TONE}|\\u200d.)*`;

/** What is never split: a word, a number or a character, with the marks that cling to it. */
const UNIT = new RegExp(`[${OPENING}]*(?:${WORD}|${CHARACTER})[${CLOSING}\\s]*`, "gsu");
const ENDS_CLAUSE = new RegExp(`(?:[${PAUSES}]|\\.\\s)[${CLOSING}\\s]*$`, "u");

/** Inside a clause that is too long for a line, a word is likely to end beside one of these. */
const ENDS_WORD = /[的了著們嗎呢吧A-Za-z\s」』）〕》]$/;
const BEGINS_WORD = /^[我你他她這那在是把被跟和就都也還才又很不沒A-Za-z0-9０-９「『（〔《]/;

/** A Latin letter's width is an estimate, on the wide side. */
const characterWidth = (character) => {
    if (character > "\u024f") return character.length > 1 ? 1.3 : 1;
    if (/[mwMW%@]/.test(character)) return 0.96;
    if (/[A-Z]/.test(character)) return 0.72;
    return /[\sijl.,:;!']/.test(character) ? 0.35 : 0.62;
};

export const widthOf = (text) => {
    let width = 0;
    for (const character of text) width += characterWidth(character);
    return width;
};

const toClauses = (text) => {
    const clauses = [[]];
    for (const unit of text.match(UNIT) ?? []) {
        clauses[clauses.length - 1].push(unit);
        if (ENDS_CLAUSE.test(unit)) clauses.push([]);
    }
    return clauses.filter((units) => units.length > 0);
};

/** How many units to put on a line: about an even share of the clause, and whole words if it can. */
const bestCut = (units, total, lineWidth) => {
    const evenShare = total / Math.ceil(total / lineWidth);
    let best = { count: 1, cost: Infinity };
    let width = 0;
    for (let count = 1; count < units.length; count += 1) {
        width += widthOf(units[count - 1]);
        if (width > lineWidth) break;
        const isBetweenWords = ENDS_WORD.test(units[count - 1]) || BEGINS_WORD.test(units[count]);
        const cost = Math.abs(width - evenShare) + (isBetweenWords ? 0 : lineWidth / 3);
        if (cost < best.cost) best = { count, cost };
    }
    return best.count;
};

const splitClause = (clause, lineWidth) => {
    const units = [...clause];
    const pieces = [];
    let total = widthOf(units.join(""));
    while (total > lineWidth && units.length > 1) {
        const piece = units.splice(0, bestCut(units, total, lineWidth)).join("");
        pieces.push(piece);
        total -= widthOf(piece);
    }
    return [...pieces, units.join("")];
};

/** A paragraph as lines that join back to it. A clause that fits on a line is never split. */
export const breakLines = (text, lineWidth) => {
    const lines = [];
    let room = 0;
    for (const clause of toClauses(text)) {
        const pieces = splitClause(clause, lineWidth);
        if (pieces.length === 1 && widthOf(pieces[0]) <= room) lines[lines.length - 1] += pieces[0];
        else lines.push(...pieces);
        room = lineWidth - widthOf(lines[lines.length - 1]);
    }
    return lines;
};
