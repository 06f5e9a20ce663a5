export const zhHant = {
    studio: {
        title: "錄音室",
        teleprompter: "提詞機",
        toStart: "回到開頭",
        noScript: { title: "這一集還沒有講稿", message: "可以直接開錄，或先回去產生講稿。" },

        fontSize: (size) => `字級 ${size}`,
        smaller: "縮小字級",
        larger: "放大字級",
        speed: (speed) => `速度 ${speed}`,
        rate: (rate) => (rate ? `${rate} 字/分` : "手動"),
        slower: "捲慢一點",
        faster: "捲快一點",

        rehearse: "試讀",
        endRehearsal: "結束試讀",
        record: "錄音",
        pause: "暫停",
        resume: "繼續",
        stop: "停止",
        inputLevel: "收音音量",
        phases: {
            idle: "可以開錄",
            starting: "準備中",
            recording: "錄音中",
            paused: "已暫停",
            saving: "儲存中",
        },

        takes: "錄音檔",
        takeName: (number) => `錄音 ${number}`,
        play: (name) => `播放「${name}」`,
        pausePlaying: (name) => `暫停播放「${name}」`,
        stopPlaying: "停止播放",
        position: "播放位置",
        skipBack: (seconds) => `倒退 ${seconds} 秒`,
        skipForward: (seconds) => `快轉 ${seconds} 秒`,
        rename: (name) => `重新命名「${name}」`,
        copyOut: (name) => `把「${name}」複製到資料夾`,
        remove: (name) => `刪除「${name}」`,

        renaming: { title: "重新命名", label: "名稱", confirmLabel: "儲存" },
        deleting: {
            title: (name) => `要刪除「${name}」嗎？`,
            message: "錄音檔會從手機移除，無法復原。",
        },
        leaving: {
            title: "還在錄音，要離開嗎？",
            message: "離開前會先停止並儲存這段錄音。",
            confirmLabel: "儲存離開",
            cancelLabel: "留下來",
        },
        lowSpace: {
            title: "儲存空間快滿了",
            message: ({ megabytes, minutes }) =>
                `只剩 ${megabytes} MB，大約還能錄 ${minutes} 分鐘。空間用完前會自動停止並儲存。`,
            confirmLabel: "開始錄音",
        },
        unfilled: {
            title: "講稿還有空沒填",
            message: (count) => `還有 ${count} 處〔　〕等你補上，唸到那裡得臨場發揮。`,
            confirmLabel: "照樣開錄",
        },
        recovery: {
            title: "已救回錄音",
            troubleTitle: "有一段錄音沒存好",
            playable: ({ episode, name, length }) =>
                `「${episode}」上次沒存完的錄音，已存成「${name}」，長 ${length}。`,
            damaged: ({ episode, name, length }) =>
                `「${episode}」上次沒存完的錄音約 ${length}，檔案不完整，無法播放。已原樣留在「${name}」，可以複製出去修復。`,
            left: "沒存好的錄音檔案還在。請清出一些空間，再打開那一集的錄音室。",
        },
        openSettings: "開啟系統設定",
        settingsByHand: {
            title: "請手動開啟麥克風",
            message:
                "這裡打不開設定。請到瀏覽器的網站設定或手機的「設定」允許麥克風，再按一次錄音。",
        },

        notices: {
            denied: "錄音需要麥克風權限，請到系統設定開啟。錄音只會存在這支手機，不會上傳。",
            microphoneBusy: "現在無法使用麥克風。請結束通話或其他正在錄音的 App，再試一次。",
            interrupted: "錄音被打斷，已經暫停。可以繼續錄，或按停止存檔。",
            silent: "麥克風完全收不到聲音，已經暫停。請確認沒有在通話、麥克風沒被靜音，再按繼續。",
            earphones: "現在是用耳機的麥克風收音，音質可能比較差。",
            noSpace: "儲存空間不足，無法錄音。請先清出一些空間。",
            timeLimit: "已達單次 3 小時的上限，錄音已停止並儲存。",
            spaceRanOut: "儲存空間快用完了，錄音已停止並儲存。",
            recorderFailed: "錄音發生問題，已停止並存下錄到的部分。請播放確認。",
            noAudio: "這次沒有錄到聲音，請再錄一次。",
            unsaved: "有一段錄音還沒存好，檔案還在。請清出一些空間後再試一次。",
            unplayable: "這段錄音無法播放，檔案可能已損壞或遺失。",
            copied: "已複製一份錄音檔。",
            notCopied: "複製失敗。請確認空間足夠，或換一個資料夾。",
            notDeleted: "刪除失敗，請再試一次。",
        },
    },
};

export const en = {
    studio: {
        title: "Studio",
        teleprompter: "Teleprompter",
        toStart: "To the start",
        noScript: {
            title: "No script yet",
            message: "Record without one, or go back to generate it.",
        },

        fontSize: (size) => `Size ${size}`,
        smaller: "Smaller text",
        larger: "Larger text",
        speed: (speed) => `Speed ${speed}`,
        rate: (rate) => (rate ? `${rate}/min` : "Manual"),
        slower: "Scroll slower",
        faster: "Scroll faster",

        rehearse: "Rehearse",
        endRehearsal: "End rehearsal",
        record: "Record",
        pause: "Pause",
        resume: "Resume",
        stop: "Stop",
        inputLevel: "Input level",
        phases: {
            idle: "Ready",
            starting: "Starting",
            recording: "Recording",
            paused: "Paused",
            saving: "Saving",
        },

        takes: "Takes",
        takeName: (number) => `Take ${number}`,
        play: (name) => `Play ${name}`,
        pausePlaying: (name) => `Pause ${name}`,
        stopPlaying: "Stop playing",
        position: "Playback position",
        skipBack: (seconds) => `Back ${seconds} seconds`,
        skipForward: (seconds) => `Forward ${seconds} seconds`,
        rename: (name) => `Rename ${name}`,
        copyOut: (name) => `Copy ${name} to a folder`,
        remove: (name) => `Delete ${name}`,

        renaming: { title: "Rename take", label: "Name", confirmLabel: "Save" },
        deleting: {
            title: (name) => `Delete “${name}”?`,
            message: "Its audio is removed from this phone. This can't be undone.",
        },
        leaving: {
            title: "Leave in mid-take?",
            message: "The take is stopped and saved first.",
            confirmLabel: "Save and leave",
            cancelLabel: "Stay",
        },
        lowSpace: {
            title: "Storage is nearly full",
            message: ({ megabytes, minutes }) =>
                `${megabytes} MB is left, enough for about ${minutes} min. The take stops and is saved before it runs out.`,
            confirmLabel: "Record",
        },
        unfilled: {
            title: "The script still has gaps",
            message: (count) =>
                `Placeholders left to fill: ${count}. You will have to ad-lib there.`,
            confirmLabel: "Record anyway",
        },
        recovery: {
            title: "Take recovered",
            troubleTitle: "A take wasn't fully saved",
            playable: ({ episode, name, length }) =>
                `An unfinished take of “${episode}” is now saved as “${name}”, ${length} long.`,
            damaged: ({ episode, name, length }) =>
                `An unfinished take of “${episode}”, about ${length} long, can't be played. It is kept as “${name}”, so you can copy it out for repair.`,
            left: "The unsaved audio is still here. Free some storage, then open that episode's Studio.",
        },
        openSettings: "Open system settings",
        settingsByHand: {
            title: "Allow the microphone by hand",
            message:
                "Settings can't be opened from here. Allow the microphone in the browser's site settings or the phone's Settings, then tap Record again.",
        },

        notices: {
            denied: "Recording needs the microphone. Allow it in system settings. Takes stay on this phone and are never uploaded.",
            microphoneBusy:
                "The microphone isn't available. End any call or other recording, and try again.",
            interrupted: "The take was interrupted and is paused. Resume it, or stop to save it.",
            silent: "The microphone gives no signal, so the take is paused. End any call, check that it isn't muted, and resume.",
            earphones: "Your earphones are the microphone, and may sound worse.",
            noSpace: "There is no room to record. Free some storage first.",
            timeLimit: "The take reached the 3-hour limit, and was stopped and saved.",
            spaceRanOut: "Storage was about to run out, so the take was stopped and saved.",
            recorderFailed: "The recorder failed. What it had recorded is saved: play it to check.",
            noAudio: "No sound was recorded. Please record again.",
            unsaved:
                "A take isn't saved yet, but its audio is here. Free some storage and try again.",
            unplayable: "This take can't be played. Its file may be damaged or missing.",
            copied: "A copy of the take was made.",
            notCopied: "The copy failed. Check that there is room, or pick another folder.",
            notDeleted: "The take couldn't be deleted. Please try again.",
        },
    },
};
