import debounce from "lodash.debounce";

const TYPING_PAUSE_MS = 300;
const LONGEST_LAG_MS = 2000;

const watchers = new Set();
const tellWatchers = debounce(() => watchers.forEach((watcher) => watcher()), TYPING_PAUSE_MS, {
    maxWait: LONGEST_LAG_MS,
});

/** Calls `watcher` after changes to the host's work. Returns a function that stops it. */
export const watchChanges = (watcher) => {
    watchers.add(watcher);
    return () => watchers.delete(watcher);
};

let isTyping = false;

/** Runs a change that its input shows already. */
export const whileTyping = (change) => {
    isTyping = true;
    try {
        change();
    } finally {
        isTyping = false;
    }
};

/** Redraws at once or, after a keystroke, at the next pause, so that counts never slow typing. */
export const announceChange = () => {
    tellWatchers();
    if (!isTyping) tellWatchers.flush();
};
