const OPEN = "[〔（([【]";
const CLOSE = "[〕）)\\]】]";
const PLAIN = "[^〔（([【〕）)\\]】]";
const NESTED = `(?:${PLAIN}|${OPEN}(?:${PLAIN}|${OPEN}${PLAIN}*${CLOSE})*${CLOSE})*`;

const PLACEHOLDER = new RegExp(
    `(?:〔|${OPEN} ?(?=你的例子(?:[：:]|${CLOSE})))(${NESTED})${CLOSE}`,
    "g",
);
const BRACKETED = new RegExp(`${OPEN}(${PLAIN}{1,40})${CLOSE}`, "g");
const STARRED = /(?<!\*)\*(\p{L}{1,8})\*(?!\*)/gu;

/** Nothing but a laugh, a sigh or a pause: a direction wherever it stands. */
const GESTURE =
    /^(?:[大苦輕乾微冷]?(?:笑|嘆|停頓|[停頓](?=.)|沉默|深[呼吸]+)[了一下口氣息聲著片刻秒鐘\d二兩三四五幾 ]*|laugh(?:s|ter)?|pause)$/i;
/** A direction only when it hangs on no word: 科系（音樂系） is speech. */
const CUE =
    /[笑嘆咳]|停頓|[沉靜]默|留白|[呼吸].{0,3}[吸氣]|哽咽|喉嚨|[掌輕小低]聲|語[氣速]|自嘲|[音配]樂|音效|主題曲|片[頭尾]|[開轉過]場|間奏|^(.)了(?:\1|一[下口聲]).{0,2}$|\b(?:bgm|sfx|music|intro|outro)\b/i;
/** In square brackets within a line, these name a key or a button. */
const CUE_OR_KEY = /^(?:暫?停|(?:第.{1,2}|本)段完|.{0,3}結[束尾])[\d一二兩三五下秒 ]*$/i;
const STATEMENT = /[我你妳他她是不沒很也都還就嗎吧啦死。！？]/;

const isDirection = (content, open, before, after) => {
    const isSquare = "[【".includes(open);
    const isNamed = (isSquare ? /^[跟和與或的鍵]/ : /^[的鍵]/).test(after);
    if (isNamed || /[「『]$/.test(before)) return false;
    if (GESTURE.test(content)) return true;
    if (/[\p{L}\p{N}」』》]$/u.test(before.trimEnd()) || STATEMENT.test(content)) return false;
    if (open === "〔" && content.length > 4) return false;
    const isKey = isSquare && (before + after).trim() !== "";
    return CUE.test(content) || (CUE_OR_KEY.test(content) && !isKey);
};

/** Takes stage directions out of a sentence. Asides, placeholders and named keys stay. */
export const dropDirections = (sentence) =>
    sentence.replace(BRACKETED, (whole, content, at) => {
        const [before, after] = [sentence.slice(0, at), sentence.slice(at + whole.length)];
        return isDirection(content.trim(), whole[0], before, after) ? "" : whole;
    });

export const dropStarredDirections = (sentence) =>
    sentence.replace(STARRED, (whole, content) => (GESTURE.test(content) ? "" : whole));

/** Gives a placeholder its own brackets, once: the app finds it by 〔…〕 with none inside. */
export const mendPlaceholders = (sentence) =>
    sentence.replace(
        PLACEHOLDER,
        (_, gap) => `〔${gap.replaceAll("〔", "（").replaceAll("〕", "）")}〕`,
    );
