import * as studio from "./studio";

export const zhHant = {
    common: {
        appName: "有料講稿",
        back: "返回",
        cancel: "取消",
        ok: "知道了",
        save: "儲存",
        delete: "刪除",
        retry: "再試一次",
        copy: "複製",
        copied: "已複製",
        copyFailed: "無法複製，請長按文字自行選取。",
        loading: "載入中",
        today: "今天",
        yesterday: "昨天",
        toLibrary: "回到集數列表",
        sampleText: "示範模式：產生的是範例文字，不是 AI 寫的",
        overLimit: (excess) => `超過 ${excess} 字。文字不會被截掉，精簡後才能繼續。`,
    },
    groups: {
        episode: "標題",
        background: "背景",
        outline: "大綱",
        script: "講稿",
        showNotes: "節目筆記",
        recordings: "錄音",
    },
    storage: {
        saveFailed: "儲存失敗，手機空間可能不夠。內容還在，會自動重試；存好之前請先別關閉 App。",
        saveAgain: "重新儲存",
        unreadableTitle: (name) => `讀不出這一集的${name}`,
        unreadableMessage:
            "這筆資料可能已損毀，或是由較新的版本存的。它會原樣保留，其他內容不受影響。",
        discard: "捨棄這筆資料",
        discardTitle: "捨棄讀不出來的資料？",
        discardMessage: "捨棄後無法復原，但這部分就可以重新開始。",
        discardConfirm: "捨棄",
    },
    notFound: { title: "找不到這一頁", message: "這一集可能已經刪除了。" },
    crash: { title: "這個畫面出了問題", message: "你存好的內容都還在。" },
    launchFailed: { title: "暫時讀不到資料", message: "沒有任何內容被更動，請再試一次。" },
    library: {
        emptyTitle: "還沒有集數",
        emptyMessage: "說說你的經歷，寫成只有你能講的一集。",
    },
    studio: studio.zhHant,
};
