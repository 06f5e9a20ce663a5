const joined = (...parts) => parts.filter(Boolean).join(" ");

export const zhHant = {
    list: {
        moveUp: (name) => `上移${name}`,
        moveDown: (name) => `下移${name}`,
        remove: (name) => `移除${name}`,
        removed: (name) => `已移除${name}`,
        undo: "復原",
        closeUndo: "不用復原",
        jump: "跳到段落",
    },
    field: {
        open: (name) => `展開${name}`,
        close: "收合",
        tooLong: "超過字數上限了",
        length: (count) => `${count} 字`,
    },
    duration: (minutes, seconds) => {
        if (!seconds) return minutes ? `${minutes} 分鐘` : "0 秒";
        return joined(minutes && `${minutes} 分`, `${seconds} 秒`);
    },
};

export const en = {
    list: {
        moveUp: (name) => `Move ${name} up`,
        moveDown: (name) => `Move ${name} down`,
        remove: (name) => `Remove ${name}`,
        removed: (name) => `Removed ${name}`,
        undo: "Undo",
        closeUndo: "Dismiss undo",
        jump: "Jump to a section",
    },
    field: {
        open: (name) => `Expand ${name}`,
        close: "Collapse",
        tooLong: "This is over the limit",
        length: (count) => `${count} characters`,
    },
    duration: (minutes, seconds) =>
        joined(minutes && `${minutes} min`, (seconds || !minutes) && `${seconds} s`),
};
