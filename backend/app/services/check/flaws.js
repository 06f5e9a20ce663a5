const flaw = (kind, cost, reason, question = "") => ({ kind, cost, reason, question });

/**
 * What the editor listens for, gravest first. `kind` is the passage's kind, and `cost` the points
 * that one costs a ten-minute script. The words stand until the model's line edit brings its own.
 */
export const FLAWS = {
    avoid: flaw("avoid", 0, "這是你說過要避開的內容。", "不提這個的話，你想怎麼帶過？"),
    invented: flaw("invented", 0, "這件事不在你給的背景裡。", "實際上發生了什麼事？"),
    feeling: flaw("invented", 0.4, "你沒說過當時是這樣。", "你那時候實際上在想什麼？"),
    generic: flaw(
        "generic",
        0.3,
        "這些話換成任何主持人都能講，聽不到只屬於你的東西。",
        "這件事你自己遇過嗎？當時在哪裡、誰說了什麼？",
    ),
    reargued: flaw("repeated", 0.4, "前面已經講過了。", "這裡有沒有另一件事可以講？"),
    explained: flaw("repeated", 0.2, "這一幕已經到位了，不用再解釋。"),
    ending: flaw("repeated", 0.3, "前面已經收尾了，這是第二個結尾。"),
    advice: flaw("wording", 0.2, "故事還在走，這句建議打斷了它。"),
    tic: flaw("wording", 0.2, "這個說法用了太多次。"),
    unclear: flaw("wording", 0.1, "這裡用聽的不容易懂。"),
    unused: flaw("missing", 0, "你的素材裡有一個好細節還沒用到。"),
};

/** Nothing that the host wrote can have these. */
export const UNTRUE = ["invented", "feeling"];

/** Without a background there is nothing to hold the script against. */
const NEED_BACKGROUND = [...UNTRUE, "avoid", "unused"];

export const flawsFor = ({ isSourced }) =>
    Object.keys(FLAWS).filter((name) => isSourced || !NEED_BACKGROUND.includes(name));

export const byGravity = (a, b) =>
    Object.keys(FLAWS).indexOf(a.flaw) - Object.keys(FLAWS).indexOf(b.flaw);
