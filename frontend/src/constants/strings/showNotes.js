export const zhHant = {
    showNotes: {
        generate: "產生節目筆記",
        regenerate: "重新產生節目筆記",
        emptyTitle: "還沒有節目筆記",
        emptyMessage: "從講稿整理出可以貼到 Podcast 平台的介紹。",
        workingTitle: "正在讀你的講稿",
    },
};

export const en = {
    showNotes: {
        generate: "Generate show notes",
        regenerate: "Regenerate show notes",
        emptyTitle: "No show notes yet",
        emptyMessage: "A description for podcast apps, made from the script.",
        workingTitle: "Reading your script",
    },
};
