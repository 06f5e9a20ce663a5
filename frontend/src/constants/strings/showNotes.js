import { counted } from "./counted";

export const zhHant = {
    groups: { showNotes: "節目筆記" },
    generation: { doing: { showNotes: "正在整理節目筆記…" } },
    showNotes: {
        generate: "產生節目筆記",
        regenerate: "重新產生節目筆記",
        emptyTitle: "還沒有節目筆記",
        emptyMessage: "從講稿整理出可以貼到 Podcast 平台的介紹。",
        heldBack: (count) => `有 ${count} 行沒有放進去`,
        heldBackHint: "確定沒問題的話，可以自己補回上面。",
    },
};

export const en = {
    groups: { showNotes: "Show Notes" },
    generation: { doing: { showNotes: "Writing show notes…" } },
    showNotes: {
        generate: "Generate show notes",
        regenerate: "Regenerate show notes",
        emptyTitle: "No show notes yet",
        emptyMessage: "A description for podcast apps, made from the script.",
        heldBack: (count) => `${counted(count, "line")} left out`,
        heldBackHint: "If one is right, add it above yourself.",
    },
};
