import * as studio from "./studio";

export const en = {
    common: {
        appName: "Youliao",
        back: "Back",
        cancel: "Cancel",
        ok: "OK",
        save: "Save",
        delete: "Delete",
        retry: "Try again",
        copy: "Copy",
        copied: "Copied",
        copyFailed: "Couldn't copy. Press and hold the text to select it.",
        loading: "Loading",
        today: "Today",
        yesterday: "Yesterday",
        toLibrary: "Back to the Library",
        sampleText: "Demo: drafts are sample text, not a model's",
        overLimit: (excess) => `${excess} over the limit. Nothing is cut; shorten it to go on.`,
    },
    groups: {
        episode: "Title",
        background: "Background",
        outline: "Outline",
        script: "Script",
        showNotes: "Show Notes",
        recordings: "Recordings",
    },
    storage: {
        saveFailed:
            "Saving failed; the phone may be full. Your work is still here and saving will be retried, so keep the app open.",
        saveAgain: "Save again",
        unreadableTitle: (name) => `This episode's ${name} can't be read`,
        unreadableMessage:
            "The record is damaged, or a newer version wrote it. It is kept as it is, and nothing else is affected.",
        discard: "Discard this record",
        discardTitle: "Discard the unreadable record?",
        discardMessage: "This can't be undone, but it lets you start this part again.",
        discardConfirm: "Discard",
    },
    notFound: { title: "Nothing here", message: "This episode may have been deleted." },
    crash: { title: "This screen ran into a problem", message: "Your saved work is safe." },
    launchFailed: { title: "Your data can't be read right now", message: "Nothing was changed." },
    library: {
        emptyTitle: "No episodes yet",
        emptyMessage: "Turn what happened to you into an episode only you could record.",
    },
    studio: studio.en,
};
