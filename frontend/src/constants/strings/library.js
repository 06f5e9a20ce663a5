import { counted } from "./counted";

export const zhHant = {
    library: {
        emptyTitle: "還沒有集數",
        emptyMessage: "寫一集只有你能講的節目。",
        newEpisode: "新增集數",
        unreadable: "讀不出標題的集數",
        delete: (title) => `刪除「${title}」`,
        deleteTitle: "刪除這一集？",
        deleteMessage: (title) => `「${title}」的背景、大綱、講稿和錄音都會刪除，無法復原。`,
    },
    hub: {
        title: "這一集",
        delete: "刪除這一集",
        working: "產生中…",
        failed: "產生失敗",
        unreadable: "資料讀不出來",
        notGenerated: "還沒產生",
        written: "已完成",
        fields: (filled, all) => `已填 ${filled} / ${all} 項`,
        withNotes: "有筆記",
        sections: (count) => `${count} 段`,
        takes: (count) => `${count} 個錄音`,
        empty: {
            background: "還沒填寫",
            recordings: "還沒錄音",
        },
    },
};

export const en = {
    library: {
        emptyTitle: "No episodes yet",
        emptyMessage: "Turn what happened to you into an episode only you could record.",
        newEpisode: "New episode",
        unreadable: "Episode with an unreadable title",
        delete: (title) => `Delete “${title}”`,
        deleteTitle: "Delete this episode?",
        deleteMessage: (title) =>
            `The background, outline, script and recordings of “${title}” will be gone for good.`,
    },
    hub: {
        title: "Episode",
        delete: "Delete this episode",
        working: "Generating…",
        failed: "Generation failed",
        unreadable: "Can't be read",
        notGenerated: "Not generated",
        written: "Written",
        fields: (filled, all) => `${filled} of ${all} filled`,
        withNotes: "With notes",
        sections: (count) => counted(count, "section"),
        takes: (count) => counted(count, "take"),
        empty: {
            background: "Not filled in",
            recordings: "No takes yet",
        },
    },
};
