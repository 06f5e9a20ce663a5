export const zhHant = {
    background: {
        titleExample: "這一集想聊什麼？",
        titleRequired: "請先輸入標題。",
        intro: "以下都是選填。講稿只會用你給的素材；沒給的地方會留空讓你補，不會替你編。",
        audience: { label: "目標聽眾", example: "例：還沒遇過大跌的上班族" },
        stance: { label: "你的立場或主張", example: "例：抱不住是因為沒留生活費" },
        experience: {
            label: "親身經驗與素材",
            hint: "這一欄最重要：真實的案例、數字、對話。隨手記就好。",
            example: "例：大跌那週帳面賠了八萬七，我躲在公司廁所按下全部賣出。",
        },
        mustCover: {
            label: "一定要講到的重點",
            hint: "每一點都會排進大綱。",
            example: "例：預備金怎麼抓",
            item: (position) => `重點 ${position}`,
            add: "新增重點",
            full: (max) => `最多 ${max} 個重點`,
        },
        avoid: { label: "要避開的內容", example: "例：不報明牌，不提公司名字" },
        hostPersona: { label: "主持人風格", example: "例：愛自嘲，不說教" },
        length: "長度（分鐘）",
        minutes: (minutes) => `${minutes} 分鐘`,
        approachHints: {
            auto: "依主題判斷，並告訴你理由。",
            depth: "一個問題，往下追三層。",
            breadth: "一套方法，套用到五種左右的人或情境。",
        },
        resumed: "這是你上次還沒儲存的內容。",
        clear: "清空重填",
        clearQuestion: {
            title: "清空這些內容？",
            message: "它們還沒存成一集，清空後無法復原。",
            confirmLabel: "清空",
        },
    },
};

export const en = {
    background: {
        titleExample: "What is this episode about?",
        titleRequired: "Enter a title first.",
        intro: "The rest is optional. The script uses only what you give; where something is missing, it leaves a gap for you instead of making it up.",
        audience: { label: "Target audience", example: "e.g. People new to investing" },
        stance: { label: "Your stance or main claim", example: "e.g. Panic means no cash buffer" },
        experience: {
            label: "Personal experience and material",
            hint: "This matters most: real cases, numbers, conversations. Rough notes will do.",
            example: "e.g. I was down 87,000 that week and sold everything from the office toilet.",
        },
        mustCover: {
            label: "Points that must be covered",
            hint: "Each gets a place in the outline.",
            example: "e.g. How big a buffer to keep",
            item: (position) => `Point ${position}`,
            add: "Add a point",
            full: (max) => `At most ${max} points`,
        },
        avoid: { label: "Things to avoid", example: "e.g. Stock tips, my employer" },
        hostPersona: { label: "Host persona", example: "e.g. Dry, never preachy" },
        length: "Length (minutes)",
        minutes: (minutes) => `${minutes} minutes`,
        approachHints: {
            auto: "Chosen from the topic, with the reason.",
            depth: "One question, pursued three levels down.",
            breadth: "One framework, across about five groups or scenarios.",
        },
        resumed: "This is what you left unsaved last time.",
        clear: "Start over",
        clearQuestion: {
            title: "Clear this form?",
            message: "It isn't saved as an episode, so this can't be undone.",
            confirmLabel: "Clear",
        },
    },
};
