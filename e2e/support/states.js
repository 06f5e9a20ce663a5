import { LIMITS } from "@youliao/contract";
import {
    BACKGROUND,
    episodeOf,
    FIXED_LINES,
    FLAGGED_SCRIPT,
    historyOf,
    LINE_EDIT,
    openWith,
    OUTLINE,
    PASSAGE,
    PLACEHOLDER,
    quotaOf,
    SAMPLE,
    scriptOf,
    showNotesOf,
    takesOf,
} from "./records.js";
import { answerDialog, button, card, choice, field, shown, untilSecond } from "./steps.js";

const LONG_TITLE = SAMPLE.title.repeat(8).slice(0, LIMITS.title);
const FULL = {
    outline: { ...OUTLINE, history: historyOf([{ ...OUTLINE, claim: SAMPLE.title }]) },
    script: { ...FLAGGED_SCRIPT, blandStatus: "failed", attempts: 2 },
    showNotes: {
        ...showNotesOf(SAMPLE.bodies[0]),
        heldBack: [
            {
                line: "https://example.com/a-long-address-that-nobody-gave",
                reason: "講稿裡沒有這個網址。",
            },
        ],
    },
    recordings: takesOf(312_000, 4_000_000),
};

/** Runs in the page: makes a built-in method throw, always or only on a text with `onlyOn` in it. */
const breakMethod = ([owner, method, onlyOn = ""]) => {
    const original = window[owner].prototype[method];
    window[owner].prototype[method] = function (...values) {
        if (String(this).includes(onlyOn)) throw new Error("Broken by the test");
        return original.apply(this, values);
    };
};

/**
 * Walks through every screen and dialog, by screen. A walk gets `open(screen, groups, others)`,
 * the string table `t`, and `see(state, sign)` to call in each state with a locator that shows it.
 */
const WALKS = {
    library: async ({ page, t, open, see }) => {
        await open("", null);
        await see("empty", shown(page, t.library.emptyTitle));
        await open("", FULL, episodeOf({ id: "e2", title: LONG_TITLE }));
        await see("full", card(page, LONG_TITLE));
    },

    background: async ({ page, t, open, see }) => {
        await open("new-episode", null);
        await button(page, t.common.save).click();
        await see("no title", shown(page, t.background.titleRequired));
        await open("background", {
            background: { ...BACKGROUND, avoid: "避".repeat(LIMITS.field + 1) },
        });
        await see("over a limit", shown(page, t.common.overLimit(1)));
        await button(page, t.outline.generate).click();
        await see("refused", page.getByRole("dialog"));
    },

    "notes and answers": async ({ page, t, open, see }) => {
        const notes = [SAMPLE.bodies[0], "長".repeat(LIMITS.notes)].map((text, id) => ({
            id: `n${id}`,
            text,
        }));
        const answers = [{ question: PASSAGE.question, answer: "澆了仙人掌" }];
        await open("background", { background: { ...BACKGROUND, notes }, answers });
        await button(page, t.field.open(t.background.notes.item(1))).click();
        await see("over their limit", button(page, t.field.close));
        await button(page, t.list.remove(t.background.notes.item(2))).click();
        await button(page, t.background.fixedLines.add).click();
        await see("removed", button(page, t.list.undo));
    },

    "my show": async ({ page, t, open, see }) => {
        await open("new-episode", {});
        await see("offered", button(page, t.profile.offer.accept));
        await open("episode", {});
        await button(page, t.profile.offer.accept).click();
        await see("made", button(page, t.profile.offer.open));
        await button(page, t.profile.offer.open).click();
        await see("form", button(page, t.profile.done));
    },

    "outline arriving": async ({ page, relay, t, open, see }) => {
        await open("outline", { background: { ...BACKGROUND, experience: "" } });
        const release = relay.hold("outline");
        await button(page, t.outline.generate).click();
        await see("arriving", shown(page, t.outline.section(2)));
        release();
        await see("asking", button(page, t.outline.questions.inviteWhenShort(2)));
    },

    hub: async ({ page, t, open, see }) => {
        await open("episode", { ...FULL, title: LONG_TITLE });
        await see("full", button(page, t.script.openStudio));
        await button(page, t.hub.delete).click();
        await see("deleting", page.getByRole("dialog"));
        await open("outline", { outline: "damaged" });
        await see("unreadable", button(page, t.storage.discard));
        await page.goto("/episode?id=gone");
        await see("not found", shown(page, t.notFound.title));
    },

    outline: async ({ page, relay, t, open, see }) => {
        await open("outline", FULL);
        await see("full", field(page, t.outline.heading(5)));
        await choice(page, t.modes.breadth).click();
        await see("switching", page.getByRole("dialog"));
        relay.hold("outline");
        await answerDialog(page, t.generation.regenerate);
        await see("busy", shown(page, t.generation.doing.outline));
    },

    script: async ({ page, t, open, see }) => {
        await open("script", FULL);
        await button(page, t.verdicts.failed).click();
        await field(page, t.review.answerTo(PASSAGE.question)).fill("澆了仙人掌");
        await see("passages", button(page, t.review.rewriteWithAnswer));
        await button(page, t.list.jump).click();
        await see("jump list", page.getByRole("dialog"));
        await page.keyboard.press("Escape");
        await button(page, t.script.menu(t.outline.section(1))).click();
        await see("section menu", page.getByRole("dialog"));
    },

    "script being edited": async ({ page, t, open, see }) => {
        const edited = { body: SAMPLE.bodies[0] + LINE_EDIT.quote, passages: [LINE_EDIT] };
        await open("script", {
            background: { ...BACKGROUND, ...FIXED_LINES },
            script: scriptOf([edited, edited]),
        });
        await see("line edits", button(page, t.review.applyAll(2)));
        await button(page, t.review.dismissWhat(LINE_EDIT.quote)).first().click();
        await see("undo", button(page, t.review.next));
        await button(page, t.script.regenerateSection).first().click();
        await page.getByRole("checkbox").first().click();
        await see("instruction", field(page, t.rewrite.how));
        await button(page, t.rewrite.start).click();
        await see("choosing", shown(page, t.rewrite.flagged(1)));
        await button(page, t.rewrite.take).click();
        await button(page, t.versions.counted(t.versions.earlier, 1)).click();
        await see("history", button(page, t.versions.restore));
    },

    "pasting a script": async ({ page, t, open, see }) => {
        await open("paste-script", FULL);
        await field(page, t.paste.label).fill(SAMPLE.bodies[0]);
        await see("pasted", shown(page, t.paste.later));
    },

    "script being written": async ({ page, relay, t, open, see }) => {
        await open("script", { outline: OUTLINE });
        await see("empty", shown(page, t.script.emptyTitle));
        relay.hold("script");
        await button(page, t.script.generate).click();
        await see("busy", shown(page, "這是示範文字").first());
        await relay.close();
        await see("failed", shown(page, t.generation.failed));
    },

    versions: async ({ page, t, open, see }) => {
        await open("outline", FULL);
        await button(page, t.versions.counted(t.versions.earlier, 1)).click();
        await see("folded", button(page, t.versions.restore));
        await button(page, t.versions.showAll).click();
        await see("whole", button(page, t.versions.showLess));
    },

    "show notes": async ({ page, context, t, open, see }) => {
        await open("show-notes", FULL);
        await see("full", button(page, t.common.copy));
        await context.setOffline(true);
        await see("offline", shown(page, t.generation.offline));
    },

    studio: async ({ page, t, open, see }) => {
        await open("studio", FULL);
        await see("takes", page.getByRole("listitem").first());
        await button(page, t.studio.rename("錄音 2")).click();
        await see("renaming", page.getByRole("dialog"));
        await answerDialog(page, t.common.cancel);
        await button(page, t.studio.record).click();
        await answerDialog(page, t.studio.unfilled.confirmLabel);
        await untilSecond(page, 1);
        await button(page, t.studio.pause).click();
        await see("paused", button(page, t.studio.resume));
        await button(page, t.common.back).click();
        await see("leaving", page.getByRole("dialog"));
        await answerDialog(page, t.studio.leaving.cancelLabel);
        await button(page, t.studio.resume).click();
        await see("recording", page.getByRole("meter"));
        await untilSecond(page, 4);
        await button(page, t.studio.stop).click();
        await button(page, t.studio.play(t.studio.takeName(3))).click();
        await button(page, t.studio.pausePlaying(t.studio.takeName(3))).click();
        await see("playing", page.getByRole("slider"));
    },

    "studio with no script or microphone": async ({ page, context, t, open, see }) => {
        await context.clearPermissions();
        await context.grantPermissions([]);
        await open("studio", {});
        await button(page, t.studio.record).click();
        await see("denied", button(page, t.studio.openSettings));
    },

    faults: async ({ page, t, open, see }) => {
        await open("background", FULL);
        await field(page, t.background.avoid.label).waitFor();
        await page.evaluate(breakMethod, ["Storage", "setItem"]);
        await field(page, t.background.avoid.label).fill("不提公司");
        await see("save failed", button(page, t.storage.saveAgain));

        await open("episode", FULL);
        await card(page, t.groups.script).waitFor();
        await page.evaluate(breakMethod, ["String", "split", PLACEHOLDER]);
        await card(page, t.groups.script).click();
        await see("crashed", shown(page, t.crash.title));

        await page.addInitScript(breakMethod, ["Storage", "key"]);
        await page.goto("/");
        await see("launch failed", shown(page, t.launchFailed.title));
    },

    "settings and paywall": async ({ page, t, open, see }) => {
        await open("settings", null, quotaOf(5));
        await button(page, t.paywall.restore).click();
        await see("settings", shown(page, t.paywall.nothingToRestore));
        await button(page, t.settings.upgrade).click();
        await choice(page, t.paywall.testOutcomes.fail).click();
        await button(page, t.paywall.buy).click();
        await see("purchase failed", shown(page, t.paywall.storeFailed));
    },
};

export const WALK_NAMES = Object.keys(WALKS);

/** Takes one of the walks in a language, and awaits `inspect(state)` in each of its states. */
export const walk = (name, { page, relay, uiLanguage, strings, inspect }) =>
    WALKS[name]({
        page,
        context: page.context(),
        relay,
        t: strings,
        open: (screen, groups, others) =>
            openWith(page, `/${screen}?id=e1`, {
                ...(groups && episodeOf(groups)),
                ...others,
                settings: { fontSize: 32, scrollSpeed: 3, uiLanguage },
            }),
        see: async (state, sign) => {
            await sign.waitFor();
            await inspect(state);
        },
    });
