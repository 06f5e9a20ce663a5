import { counted } from "./counted";

export const zhHant = {
    backup: {
        title: "備份",
        hint: "系統備份不包含這個 App，換手機前請先備份。所有文字會存成一個檔案；錄音不在裡面，請到錄音室另外複製。",
        backUp: "備份到檔案",
        restore: "從備份還原",
        saved: (episodes, unreadable) => ({
            title: `已備份 ${episodes} 集`,
            message: `錄音不在備份裡，請到錄音室另外複製。${unreadable ? `有 ${unreadable} 筆資料讀不出來，沒有放進去。` : ""}`,
        }),
        notSaved: {
            title: "備份沒有存成",
            message: "這個資料夾可能無法寫入或空間不夠，請換一個。",
        },
        restored: ({ added, updated, same, setAside }) => ({
            title: "還原完成",
            message: `新增 ${added} 集，更新 ${updated} 集，${same} 集不用更動。手機上比較新的內容都沒有被蓋掉。${setAside ? `被換掉的背景另存成 ${setAside} 集，標題以「還原前」開頭。` : ""}`,
        }),
        setAsideTitle: (title) => `還原前：${title}`,
        notRestored: {
            title: "還原沒有做完",
            message: "手機空間可能不夠。清出空間後再還原一次，就會補上其餘的。",
        },
        problems: {
            unopened: {
                title: "打不開這個檔案",
                message: "請確認它已經下載到手機。沒有更動任何內容。",
            },
            foreign: {
                title: "這不是有料講稿的備份",
                message: "備份的檔名以 youliao 開頭。沒有更動任何內容。",
            },
            damaged: {
                title: "這份備份損毀了",
                message: "檔案可能沒有傳完，請重新複製一次。沒有更動任何內容。",
            },
            newer: { title: "這份備份來自較新的版本", message: "請先更新 App。沒有更動任何內容。" },
        },
    },
};

export const en = {
    backup: {
        title: "Backup",
        hint: "System backups leave this app out, so back up before changing phones. All text goes into one file. Takes are not in it: copy them from the Studio.",
        backUp: "Back up",
        restore: "Restore a backup",
        saved: (episodes, unreadable) => ({
            title: `${counted(episodes, "episode")} backed up`,
            message: `Takes are not in the backup: copy them from the Studio.${unreadable ? ` Left out as unreadable: ${counted(unreadable, "record")}.` : ""}`,
        }),
        notSaved: {
            title: "The backup wasn't saved",
            message: "That folder may be full or read-only. Try another.",
        },
        restored: ({ added, updated, same, setAside }) => ({
            title: "Restored",
            message: `${counted(added, "episode")} added, ${updated} updated, ${same} unchanged. Nothing newer on this phone was overwritten.${setAside ? ` Background text that was replaced is kept in ${counted(setAside, "episode")} titled “Before restoring”.` : ""}`,
        }),
        setAsideTitle: (title) => `Before restoring: ${title}`,
        notRestored: {
            title: "Restoring didn't finish",
            message: "The phone may be full. Free some space and restore again to get the rest.",
        },
        problems: {
            unopened: {
                title: "That file can't be opened",
                message: "Check that it has been downloaded. Nothing was changed.",
            },
            foreign: {
                title: "That isn't a backup of this app",
                message: "A backup's name begins with youliao. Nothing was changed.",
            },
            damaged: {
                title: "That backup is damaged",
                message: "It may not have been copied in full. Nothing was changed.",
            },
            newer: {
                title: "That backup is from a newer version",
                message: "Update the app first. Nothing was changed.",
            },
        },
    },
};
