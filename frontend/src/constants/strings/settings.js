export const zhHant = {
    paywall: {
        title: "付費版",
        benefit: "不限次數產生",
        usedUp: (count) =>
            `本月 ${count} 次免費額度用完了，下個月 1 日會補滿。編輯和錄音不受影響。`,
        freeTier: (count) =>
            `免費版每月可以產生 ${count} 次。付費後，大綱、講稿和節目筆記都可以盡情產生。`,
        buy: "購買",
        restore: "回復購買項目",
        restored: "已回復付費版。",
        nothingToRestore: "沒有找到可以回復的購買項目。",
        storeFailed: "商店沒有完成這個動作，你目前的方案不變。",
        unavailable: "這個版本目前無法購買。",
        testPrice: "測試購買，不會扣款",
        testPurchase: "這是測試用的商店，沒有連到 App Store 或 Google Play。",
        testOutcome: "測試商店的回應",
        testOutcomes: { succeed: "成功", fail: "失敗", hang: "沒回應" },
    },
    settings: {
        title: "設定",
        language: "介面語言",
        languageHint: "講稿一律是繁體中文。",
        freePlan: "免費版",
        testPlan: "付費版（測試購買）",
        upgrade: "升級",
        privacy: "隱私",
        privacyStatement: [
            "沒有帳號、沒有廣告、沒有追蹤。集數和錄音都只存在這支手機，錄音不會上傳。",
            "只有在你要求產生或檢查時，那一集的標題和背景（包括貼上的筆記、你的回答、開場白、贊助口播和結尾語），以及需要的大綱、講稿、改寫指示和你在講稿裡親手寫過的句子，才會送到本 App 的產生服務，再轉給營運者選用的 AI 模型供應商。筆記會整份送出，標明不要播的部分也在內。",
            "送出的內容不含裝置識別碼。產生服務不儲存也不記錄內容，只暫時用連線位址限制流量；模型供應商如何處理文字，依它自己的條款。",
            "備份只在你按下時產生，存到你選的資料夾，含所有文字和先前的版本，沒有加密。如果選了雲端硬碟的資料夾，檔案會由它同步。",
        ],
        deleteAll: "刪除所有資料",
        deleteAllTitle: "刪除所有資料？",
        deleteAllMessage: "所有集數、錄音和設定都會刪除，無法復原。已購買的付費版會保留。",
    },
};

export const en = {
    paywall: {
        title: "Paid tier",
        benefit: "Unlimited generations",
        usedUp: (count) =>
            `This month's ${count} free generations are used, and come back on the 1st. Editing and recording still work.`,
        freeTier: (count) =>
            `The free tier has ${count} generations a month. Paid, there is no limit on outlines, scripts or show notes.`,
        buy: "Buy",
        restore: "Restore purchases",
        restored: "The paid tier is restored.",
        nothingToRestore: "No purchase was found to restore.",
        storeFailed: "The store didn't complete that. Your plan is unchanged.",
        unavailable: "Purchases are unavailable in this version.",
        testPrice: "Test purchase: nothing is charged",
        testPurchase: "This is a test store, not the App Store or Google Play.",
        testOutcome: "How the test store answers",
        testOutcomes: { succeed: "Succeed", fail: "Fail", hang: "Hang" },
    },
    settings: {
        title: "Settings",
        language: "Language",
        languageHint: "Scripts are always in Traditional Chinese.",
        freePlan: "Free tier",
        testPlan: "Paid tier (test purchase)",
        upgrade: "Upgrade",
        privacy: "Privacy",
        privacyStatement: [
            "No account, no ads, no tracking. Episodes and recordings are kept on this phone, and recordings are never uploaded.",
            "Only when you ask to generate or check, that episode's title and background (with pasted notes, your answers, and the opening, sponsor copy and sign-off) go to this app's generation service, and as needed its outline, script, rewrite instructions and sentences that you typed in the script. The service passes them to the operator's model provider. Notes go whole, even parts marked as not for air.",
            "No device identifier is sent. The service neither stores nor logs content, and holds your network address only briefly, to limit traffic. What the model provider does with text is set by its own terms.",
            "A backup is made only when you ask, in the folder that you pick. It holds all text and earlier versions, and is not encrypted. A cloud drive's folder will sync it.",
        ],
        deleteAll: "Delete all data",
        deleteAllTitle: "Delete all data?",
        deleteAllMessage:
            "Every episode, recording and setting will be gone for good. Your purchase is kept.",
    },
};
