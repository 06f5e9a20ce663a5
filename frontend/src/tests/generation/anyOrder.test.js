import { array, assert, asyncProperty, constantFrom, nat, record } from "fast-check";
import { requestGeneration } from "../../actions/generation";
import { cancelJob, openEpisode } from "../../actions/jobs";
import { editOutline } from "../../actions/outlineEdits";
import {
    declineRewrite,
    scriptAction,
    takeRewrite,
    typeInSection,
} from "../../actions/scriptEdits";
import { typeShowNotes } from "../../actions/showNotesEdits";
import { listVersions, restorePreviousScript, restoreVersion } from "../../actions/versions";
import { getWork } from "../../actions/work";
import { answerDialog } from "../../context/useDialogStore";
import { getFailure, getJob } from "../../context/useJobsStore";
import { useQuotaStore } from "../../context/useQuotaStore";
import { withoutSection } from "../../rules/scriptVersions";
import { disk } from "../mocks/disk";
import { relay } from "../mocks/relay";
import { pass, restart } from "../support/headless";
import { OUTLINE, scriptOf, seedEpisode } from "../support/seeds";

const work = () => getWork("e1");
const oneOf = (items, n) => items[n % items.length];
const sectionAt = (n) => oneOf(work().script.sections, n);

/** Every text of a group that is on screen, or that a list of versions offers. */
const TEXTS = {
    outline: { of: ({ claim }) => claim, current: (outline) => [outline] },
    showNotes: { of: ({ body }) => body, current: (showNotes) => [showNotes] },
    script: { of: ({ body }) => body, current: ({ sections }) => sections },
};

const versionsIn = (group) => {
    const data = work()[group];
    const ids = group === "script" ? data.sections.map(({ id }) => id) : [];
    return [undefined, ...ids].flatMap((id) => listVersions(group, data, id));
};

const reachable = (group) => {
    const { of, current } = TEXTS[group];
    return [...current(work()[group]), ...versionsIn(group).map(({ content }) => content)].map(of);
};

const start = async (task) => {
    requestGeneration({ episodeId: "e1", ...task });
    await pass();
    answerDialog("");
};

/** Each reply has text of its own, so that histories fill up. */
const replyTo = ({ path, body }, mark, score) => {
    const sections = (body.script ?? body.outline)?.sections;
    const passages = [{ sectionIndex: 0, quote: "", reason: "空泛。", question: "" }];
    return {
        "/outline": { ...OUTLINE, claim: mark, questions: [{ sectionIndex: 1, question: mark }] },
        "/shownotes": { body: mark },
        "/script/section": { heading: "", body: mark },
        "/script": { sections: sections?.map(({ heading }) => ({ heading, body: mark })) },
        "/bland": { score, passages },
    }[path];
};

/** What the test knows by itself: the typed texts, and whether a draft has yet to be counted. */
const createRun = () => {
    const typed = [];
    let marks = 0;
    let hasUncountedDraft = false;
    const mark = () => `第${(marks += 1)}號。`;
    const request = () =>
        relay.exchanges.findLast((call) => call.body && call.isOpen !== false && !call.isAborted);
    const close = (call) => Object.assign(call, { isOpen: false });

    const typing = (group, text, write) => {
        const next = text + mark();
        write(next);
        return { typed: { group, text: next } };
    };

    const atVerdict = (score) =>
        getJob("e1").task.kind === "script" && score >= 6 ? Number(hasUncountedDraft) : "draft";

    /** Each says how many generations it must count, or that it may count a waiting draft. */
    const steps = {
        typeClaim: () =>
            typing("outline", work().outline.claim, (claim) =>
                editOutline("e1", () => ({ claim })),
            ),
        typeShowNotes: () =>
            typing("showNotes", work().showNotes.body, (body) => typeShowNotes("e1", body)),
        typeSection: (n) =>
            typing("script", sectionAt(n).body, (body) =>
                typeInSection("e1", sectionAt(n).id, body),
            ),
        generate: (n) =>
            start({ kind: oneOf(["outline", "script", "script", "check", "showNotes"], n) }),
        switchApproach: (n) => start({ kind: "outline", mode: oneOf(["depth", "breadth"], n) }),
        regenerateSection: (n) => start({ kind: "section", sectionId: sectionAt(n).id }),
        tryAgain: () => getFailure("e1") && start(getFailure("e1").task),
        stream: () => {
            const call = request();
            if (!call || call.responseText) return;
            if (call.path === "/bland") {
                call.line({ type: "verdict", check: { score: 8, passages: [] } });
                return { counts: atVerdict(8) };
            }
            if (call.path !== "/script" || call.body.feedback) return;
            call.section(Math.min(call.body.written?.length ?? 0, 2), mark());
        },
        answer: (n) => {
            const call = request();
            if (!call) return;
            const score = call.responseText ? 8 : oneOf([3, 8], n);
            const counts = atVerdict(score);
            close(call).answer(replyTo(call, mark(), score));
            if (call.path === "/bland") return { counts };
            if (call.path !== "/script") return { counts: 1, isOwn: true };
            if (!call.body.feedback) hasUncountedDraft = true;
        },
        fail: (n) => {
            const call = request();
            if (!call) return;
            if (n % 2) close(call).drop();
            else close(call).refuse(413, "too_large");
        },
        cancel: () => {
            const step = getJob("e1")?.step;
            const kind = getJob("e1")?.task.kind;
            cancelJob("e1");
            if (kind === "script" && step !== "write") return { counts: Number(hasUncountedDraft) };
            return kind === "check" && { counts: "draft" };
        },
        choose: (n) => void oneOf([takeRewrite, declineRewrite], n >> 2)("e1", sectionAt(n).id),
        removeSection: (n) =>
            void (
                work().script.sections.length > 1 &&
                scriptAction(withoutSection)("e1", sectionAt(n).id)
            ),
        restore: (n) => {
            const group = oneOf(Object.keys(TEXTS), n);
            restoreVersion("e1", group, oneOf(versionsIn(group), n >> 2)?.id);
        },
        restoreScript: () => void (getJob("e1") || restorePreviousScript("e1")),
    };

    const take = async ({ name, n, writesBeforeKill }) => {
        useQuotaStore.setState({ generationsUsed: 0 });
        const countedBefore = disk.record("quota").countedIds.length;
        disk.writesLeft = writesBeforeKill;
        const expected = (await steps[name](n)) || {};
        await pass(1000);

        const wasCutShort = disk.isDead;
        const used = useQuotaStore.getState().generationsUsed;
        if (writesBeforeKill < Infinity) {
            relay.exchanges.forEach(close);
            await restart();
            await openEpisode("e1");
        }
        if (expected.typed && !wasCutShort) typed.push(expected.typed);

        const allowed =
            expected.counts === "draft" ? [0, Number(hasUncountedDraft)] : [expected.counts ?? 0];
        expect(allowed).toContain(used);
        expect(disk.record("quota").countedIds.length - countedBefore).toBeLessThanOrEqual(used);
        if (used && !expected.isOwn) hasUncountedDraft = false;

        for (const { group, text } of typed) {
            // Typing on at the end of a text is no loss of it.
            expect(reachable(group).filter((kept) => kept.startsWith(text))).not.toEqual([]);
        }
    };
    return { take, names: Object.keys(steps) };
};

test("in any order of edits, jobs, failures, cancels, restores and kills, no typed version is lost and only results count, once", async () => {
    const step = record({
        name: constantFrom(
            ...createRun().names,
            ...Array(5).fill("answer"),
            "generate",
            "stream",
            "typeSection",
        ),
        n: nat(59),
        writesBeforeKill: constantFrom(...Array(40).fill(Infinity), 0, 1, 2, 3),
    });
    const property = asyncProperty(array(step, { minLength: 40, maxLength: 80 }), async (steps) => {
        disk.rows.clear();
        relay.reset();
        ["/outline", "/script", "/script/section", "/bland", "/shownotes"].forEach((path) =>
            relay.plan(path, ...Array(200).fill(() => {})),
        );
        const showNotes = { body: "筆記", updatedAt: OUTLINE.generatedAt };
        seedEpisode({ outline: OUTLINE, script: scriptOf(), showNotes });
        await restart();
        await openEpisode("e1");
        const { take } = createRun();
        for (const next of steps) await take(next);
    });
    await assert(property, { seed: 20260314, numRuns: 60 });
});
