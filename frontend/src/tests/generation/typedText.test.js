import { saveAnswer } from "../../actions/backgroundEdits";
import { requestGeneration } from "../../actions/generation";
import { openEpisode } from "../../actions/jobs";
import { editOutline } from "../../actions/outlineEdits";
import { takeRewrite, typeInSection } from "../../actions/scriptEdits";
import { listVersions, restorePreviousScript, restoreVersion } from "../../actions/versions";
import { getWork } from "../../actions/work";
import { answerDialog } from "../../context/useDialogStore";
import { getFailure } from "../../context/useJobsStore";
import { verdictOf } from "../../rules/verdict";
import { draftBody, relay, rewrittenBody } from "../mocks/relay";
import { pass, restart } from "../support/headless";
import { generationsUsed, OUTLINE, scriptOf, seedEpisode, storedBodies } from "../support/seeds";

const MINE = "我親手寫的。";
const HEADINGS = OUTLINE.sections.map(({ heading }) => heading);
const fail = (call) => call.refuse(502, "model_unavailable");
const work = () => getWork("e1");
const typeClaim = () => editOutline("e1", () => ({ claim: MINE }));

const open = async () => {
    await restart();
    await openEpisode("e1");
};

/** Asks for a task, agrees to any question, and lets the job and its retry run. */
const run = async (kind, details) => {
    requestGeneration({ episodeId: "e1", kind, ...details });
    await pass();
    answerDialog("");
    await pass(1000);
};

const finish = async (path) => {
    relay.last(path).answer();
    await pass(1000);
};

const regenerate = async (sectionId, instruction) => {
    await run("section", { sectionId, instruction });
    takeRewrite("e1", sectionId);
    await pass(1000);
};

/** After a restart, restores the one version that the host typed in. */
const restoreMine = async (group, sectionId) => {
    await open();
    const mine = listVersions(group, work()[group], sectionId).filter(({ isEdited }) => isEdited);
    expect(mine).toHaveLength(1);
    restoreVersion("e1", group, mine[0].id);
    await pass();
};

beforeEach(async () => {
    seedEpisode({ outline: OUTLINE, script: scriptOf() });
    await open();
});

describe("a version that the host typed in can be restored", () => {
    test.each([
        ["two regenerations", [undefined, undefined]],
        ["a switch to breadth and back", ["breadth", "depth"]],
    ])("in the outline, after %s", async (_name, modes) => {
        typeClaim();
        for (const mode of modes) await run("outline", { mode });
        await restoreMine("outline");
        expect(work().outline.claim).toBe(MINE);
    });

    test("after two Regenerate alls whose checks failed", async () => {
        typeInSection("e1", "s1", MINE);
        relay.plan("/bland", fail, fail, fail, fail);
        await run("script");
        await run("script");
        await restoreMine("script", "s1");
        expect(storedBodies()[1]).toBe(MINE);
        expect(generationsUsed()).toBe(0);
    });

    test("after its section and then another were regenerated, leaving other typing alone", async () => {
        typeInSection("e1", "s1", MINE);
        await regenerate("s1");
        await regenerate("s0");
        typeInSection("e1", "s2", "後來打的第三段。");
        await pass(1000);
        const [first] = storedBodies();
        await restoreMine("script", "s1");
        expect(storedBodies()).toEqual([first, MINE, "後來打的第三段。"]);
    });
});

test("undoing Regenerate all brings back the old text with its verdict", async () => {
    const old = storedBodies();
    relay.scores = [2, 3];
    await run("script");
    restorePreviousScript("e1");
    await pass();
    expect(storedBodies()).toEqual(old);
    expect(verdictOf(work().script)).toBe("passed");
});

test("answers typed while a section regenerates, or before Try again, are kept and sent", async () => {
    const answers = ["哪一天？", "多少錢？"].map((question) => ({ question, answer: MINE }));
    relay.plan("/script/section", () => {}, fail);
    await run("section", { sectionId: "s1" });
    saveAnswer("e1", answers[0]);
    fail(relay.last("/script/section"));
    await pass(1000);
    saveAnswer("e1", answers[1]);
    await run("section", getFailure("e1").task);
    expect(relay.last("/script/section").body.background.answers).toEqual(answers);
});

test("typing in the flagged section during the check gives no Rewritten once", async () => {
    relay.scores = [3, 8];
    relay.hold("/bland");
    await run("script");
    typeInSection("e1", "s1", `${draftBody(HEADINGS[1])}啊`);
    await finish("/bland");
    expect(verdictOf(work().script)).toBe("stale");
    expect(relay.to("/script")).toHaveLength(1);
});

test("a rewrite of a section that the host has typed in meanwhile waits beside it", async () => {
    relay.scores = [3, 8];
    relay.hold("/script", 1);
    await run("script");
    typeInSection("e1", "s1", MINE);
    await finish("/script");
    expect(verdictOf(work().script)).toBe("stale");
    expect(work().script.sections[1]).toMatchObject({
        body: MINE,
        rewrite: { body: rewrittenBody(HEADINGS[1]) },
    });
});

test("Check again is free, and rewrites nothing however low it scores", async () => {
    typeInSection("e1", "s0", `那天我躲在廁所。${MINE}`);
    relay.scores = [2];
    await run("check");
    expect(relay.last("/bland").body.script.sections.map(({ hostText }) => hostText)).toEqual([
        MINE,
        undefined,
        undefined,
    ]);
    expect(verdictOf(work().script)).toBe("failed");
    expect(relay.to("/script")).toEqual([]);
    expect(generationsUsed()).toBe(0);
});

test("an instruction, and typed text that a rewrite replaced, stay the host's word", async () => {
    typeInSection("e1", "s1", MINE);
    await regenerate("s1", "加上我等了四十五天");
    expect(verdictOf(work().script)).toBe("passed");
    await run("check");
    for (const { body } of relay.to("/bland")) {
        expect(body.script.sections[1].hostText).toBe(`${MINE}\n加上我等了四十五天`);
    }
    expect(generationsUsed()).toBe(1);
});

test("a section whose check fails is kept, and Try again only checks it", async () => {
    relay.plan("/bland", fail, fail);
    await run("section", { sectionId: "s1" });
    const { task } = getFailure("e1");
    await run(task.kind, task);
    expect(work().script.sections[1].rewrite.review.check.score).toBe(8);
    expect(relay.to("/script/section")).toHaveLength(1);
    expect(generationsUsed()).toBe(1);
});

test("after an edit during a switch, the script is written from the new outline", async () => {
    relay.hold("/outline");
    await run("outline", { mode: "breadth" });
    typeClaim();
    await finish("/outline");
    await run("script");
    expect(relay.last("/script").body.outline.mode).toBe("breadth");
    await restoreMine("outline");
    expect(work()).toMatchObject({ outline: { claim: MINE }, background: { approach: "breadth" } });
});

test("a failed switch keeps the host's approach", async () => {
    relay.plan("/outline", fail, fail);
    await run("outline", { mode: "breadth" });
    await open();
    await run("outline");
    expect(work().outline).toMatchObject({ mode: "breadth", modeSource: "user" });
});
