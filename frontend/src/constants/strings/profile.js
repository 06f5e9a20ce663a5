export const zhHant = {
    profile: {
        title: "我的節目",
        intro: "每集都一樣的寫在這裡，新增集數時會自動帶入。全部選填，改了也不會動到已經存好的集數。",
        length: "平常一集多長（分鐘）",
        done: "完成",
        applied: "已帶入「我的節目」的設定，貼上素材就能產生。在下面改設定，只會影響這一集。",
        offer: {
            title: "下一集也用這些設定嗎？",
            titleAfter: "要沿用上一集的設定嗎？",
            message: "把聽眾、風格、要避開的內容、長度和固定台詞存起來，以後就不用重打。",
            accept: "存成我的節目",
            decline: "不用了",
            made: "存好了，之後新增集數會自動帶入。只屬於這一集的內容，記得從裡面拿掉。",
            open: "查看我的節目",
        },
    },
};

export const en = {
    profile: {
        title: "My show",
        intro: "What is the same every week goes here, and each new episode starts with it. All of it is optional, and saved episodes never change with it.",
        length: "Usual length (minutes)",
        done: "Done",
        applied: "Filled in from My show. Changes here are for this episode only.",
        offer: {
            title: "Use these settings next time?",
            titleAfter: "Use the last episode's settings?",
            message:
                "Keep the audience, persona, things to avoid, length and fixed lines, and never type them again.",
            accept: "Save as My show",
            decline: "No thanks",
            made: "Saved. New episodes start with it, so take out whatever was for this one only.",
            open: "Open My show",
        },
    },
};
