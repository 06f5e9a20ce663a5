const CUE_WORDS =
    "大笑|苦笑|輕笑|乾笑|微笑|冷笑|笑聲|笑|停頓|暫停|停|頓|沉默|靜默|留白|嘆氣|嘆息|嘆|深呼吸|深吸一口氣|" +
    "哽咽|咳嗽|清喉嚨|掌聲|音樂|配樂|音效|主題曲|片頭曲?|片尾曲?|開場白?|轉場|過場|間奏|結尾|結束|" +
    "輕聲|小聲|低聲|壓低聲音|放慢語速|放慢|加重語氣|自嘲|" +
    "bgm|sfx|music|pause|laughs?|laughter|intro|outro";
const CUE_MODIFIERS =
    "背景|輕快|輕柔|柔和|溫暖|短暫|稍微|稍作|略|長|小|的|一下|片刻|響起|起|進|下|出|淡入|淡出|漸入|漸出|" +
    "漸強|漸弱|[\\d一二兩三四五幾]+秒鐘?|[\\s，,、]";
const CUE = `(?:${CUE_MODIFIERS}){0,6}(?:${CUE_WORDS})(?:${CUE_WORDS}|${CUE_MODIFIERS}){0,6}`;
const DESCRIBED_CUE =
    "(?:音效|音樂|配樂|背景音樂|bgm|sfx)[：:][^）)\\]】〕]*|語氣[^）)\\]】〕]{1,8}";

const RULES = [
    [/[（([【]\s*(你的例子[^）)\]】]*)[）)\]】]/g, "〔$1〕"],
    [
        new RegExp(
            `[（([【〔](?:${CUE}|${DESCRIBED_CUE})[）)\\]】〕]|(?<!\\*)\\*${CUE}\\*(?!\\*)`,
            "gi",
        ),
        "",
    ],
    [/^\s*#{1,6}\s[^。！？!?]*$|^\s*(?:```.*|[-*_=—]{3,}\s*)$/, ""],
    [/<\/?(?:br|p|b|i|em|strong|material)\b[^>]*>/gi, ""],
    [/\[([^\]]+)\]\(https?:[^)]*\)/g, "$1"],
    [/^\s*(?:#{1,6}\s+|>\s*|[-*+]\s+|[•・●]\s*|\d{1,2}[.)](?!\d)\s*|【第.段[^】]*】)/, ""],
    [/(?<![\dA-Za-z])\*+|\*+(?![\dA-Za-z])|\*{2,}|__|~~|`/g, ""],
    [/^\s*(?:[【[](?:主持人|旁白)[】\]][：:]?|(?:主持人|旁白|host)\s*[：:])\s*/i, ""],
    [/(?![©®™])\p{Extended_Pictographic}|\p{Emoji_Modifier}|\u200d|\ufe0f|\u20e3|\r/gu, ""],
];

/** Takes out of one sentence what cannot be read aloud. Placeholders and real asides stay. */
export const stripMarkup = (sentence) => {
    const spoken = RULES.reduce((text, [pattern, by]) => text.replace(pattern, by), sentence);
    return spoken !== sentence && /^[\s。，]*$/.test(spoken) ? "" : spoken;
};
