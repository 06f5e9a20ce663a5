import { screen, within } from "expo-router/testing-library";
import { disk } from "../mocks/disk";
import { relay } from "../mocks/relay";
import {
    button,
    meanwhile,
    openApp,
    relaunch,
    restoreVersion,
    tap,
    type,
    waitASecond,
    zh,
} from "../support/app";
import {
    generationsUsed,
    OUTLINE,
    scriptOf,
    seedEpisode,
    seedQuota,
    storedBodies,
} from "../support/seeds";

const BODIES = [
    "那天我躲在廁所。我進行了賣出的動作。手在抖。",
    "我怕的是房租。總之心態很重要。",
    "先留錢。",
];
const edit = (sectionIndex, quote, replacement) => ({
    sectionIndex,
    quote,
    replacement,
    reason: `${quote}的理由`,
    question: "",
});
const REWORD = edit(0, "我進行了賣出的動作。", "我按了賣出。");
const CUT = edit(1, "總之心態很重要。", "");
const EDITED = ["那天我躲在廁所。我按了賣出。手在抖。", "我怕的是房租。", "先留錢。"];

const applyLabel = ({ quote, replacement }) => zh.review.applyWhat(quote, replacement);
const checkOf = (...passages) => ({ score: 8, passages, notes: [] });
const sendVerdict = async (...passages) => {
    await meanwhile(() =>
        relay.last("/bland").line({ type: "verdict", check: checkOf(...passages) }),
    );
    await waitASecond();
};

const startCheck = async () => {
    relay.hold("/bland");
    seedEpisode({ outline: OUTLINE, script: { ...scriptOf(BODIES), judged: [] } });
    await openApp("/script?id=e1");
    await tap(zh.review.checkAgain);
};

const openChecked = async () => {
    await startCheck();
    await meanwhile(() => relay.last("/bland").answer(checkOf(REWORD, CUT)));
};

const savedBodies = async () => {
    await waitASecond();
    return storedBodies();
};

test("the verdict shows first, and each edit joins its sentence as it arrives", async () => {
    await startCheck();
    expect(screen.getByText(zh.verdicts.checking)).toBeOnTheScreen();
    await sendVerdict();
    expect(screen.getByText(zh.verdicts.passed)).toBeOnTheScreen();
    expect(screen.queryByText(REWORD.reason)).toBeNull();

    await sendVerdict(REWORD);
    const first = within(screen.getByTestId("review-1"));
    expect(first.getByText(REWORD.quote)).toHaveStyle({ textDecorationLine: "line-through" });
    expect(screen.getByTestId("review-1")).toHaveTextContent(
        /^那天我躲在廁所。我進行了賣出的動作。我按了賣出。.*的理由.*手在抖。$/,
    );

    await tap(applyLabel(REWORD));
    await sendVerdict(REWORD, CUT);
    expect(screen.queryByText(REWORD.reason)).toBeNull();
    expect(screen.getByText(CUT.reason)).toBeOnTheScreen();
    expect(await savedBodies()).toEqual([EDITED[0], ...BODIES.slice(1)]);
});

test("applying all is free, outdates the verdict, and is undone in one tap", async () => {
    seedQuota(5);
    await openChecked();
    await tap(zh.review.applyAll(2));
    expect(await savedBodies()).toEqual(EDITED);
    expect(screen.queryByText(zh.verdicts.passed)).toBeNull();
    expect(button(zh.review.checkAgain)).toBeEnabled();

    await tap(zh.list.undo);
    expect(await savedBodies()).toEqual(BODIES);
    expect(screen.getByText(zh.verdicts.passed)).toBeOnTheScreen();
    expect(button(zh.review.applyAll(2))).toBeOnTheScreen();
    expect(generationsUsed()).toBe(5);
});

test("undoing an edit keeps what was typed since", async () => {
    await openChecked();
    await tap(applyLabel(REWORD));
    await type(zh.script.body(1), `${EDITED[0]}沒人知道。`);
    await tap(zh.list.undo);
    expect((await savedBodies())[0]).toBe(`${BODIES[0]}沒人知道。`);
});

test("the text before an edit can be restored after a restart", async () => {
    await openChecked();
    await tap(applyLabel(CUT));
    await waitASecond();
    await relaunch("/script?id=e1");
    await restoreVersion();
    expect(storedBodies()).toEqual(BODIES);
});

test("a dismissed edit is left out of Apply all, and undo brings it back", async () => {
    await openChecked();
    await tap(zh.review.dismissWhat(CUT.quote));
    await tap(zh.review.applyAll(1));
    expect(await savedBodies()).toEqual([EDITED[0], ...BODIES.slice(1)]);
    await tap(zh.list.undo);
    await tap(zh.list.undo);
    expect(button(applyLabel(CUT))).toBeOnTheScreen();
});

test("a remark on words that an edit rewrites is no second suggestion", async () => {
    await startCheck();
    const remark = edit(0, "賣出的動作");
    await meanwhile(() => relay.last("/bland").answer(checkOf(remark, REWORD)));
    expect(button(zh.review.seeAll(1))).toBeOnTheScreen();
    expect(screen.queryByText(remark.reason)).toBeNull();
});

test("an editor's words are not sent as the host's own", async () => {
    await openChecked();
    await tap(applyLabel(CUT));
    await tap(zh.review.editMyself);
    await type(zh.script.body(1), `${BODIES[0]}我媽打來。`);
    await tap(zh.review.applyAll(1));
    await tap(zh.review.checkAgain);
    const { sections } = relay.last("/bland").body.script;
    expect(sections.map(({ hostText }) => hostText)).toEqual(["我媽打來。", undefined, undefined]);
});

test("an edit that arrives leaves the field that the host is typing in alone", async () => {
    await startCheck();
    const field = screen.getByLabelText(zh.script.body(1));
    await meanwhile(() => field.props.onFocus());
    await sendVerdict(REWORD);
    expect(screen.getByLabelText(zh.script.body(1)) === field).toBe(true);
    await tap(zh.review.seePassages(1));
    expect(button(applyLabel(REWORD))).toBeOnTheScreen();
});

test("an answer typed while its section is rewritten is kept", async () => {
    const question = "那時活存剩多少？";
    await startCheck();
    const asked = { ...CUT, replacement: undefined, question };
    await meanwhile(() => relay.last("/bland").answer(checkOf(asked)));
    await type(zh.review.answerTo(question), "三萬");
    await waitASecond();
    relay.hold("/script/section");
    await tap(zh.review.rewriteWithAnswer);
    await type(zh.review.answerTo(question), "三萬二");
    await meanwhile(() => relay.last("/script/section").answer());
    await tap(zh.rewrite.take);
    await waitASecond();
    expect(disk.record("answers/e1")).toEqual([
        { question, answer: "三萬二", about: "真正怕的事" },
    ]);
});

test("what the host never said is to be settled before recording, until confirmed", async () => {
    const script = scriptOf(BODIES);
    const passage = { kind: "invented", quote: "手在抖。", reason: "沒提過。", question: "" };
    script.sections[0].passages = [{ ...passage, state: "open" }];
    seedEpisode({ outline: OUTLINE, script });
    await openApp("/script?id=e1");
    expect(screen.getByText(zh.review.itemsLeft(1))).toBeOnTheScreen();
    await tap(new RegExp(zh.review.looseEnds.invented));
    expect(button(zh.review.dismissWhat(passage.quote))).toBeOnTheScreen();

    await tap(`${zh.review.isRight}: ${passage.quote}`);
    expect(screen.queryByText(zh.review.beforeRecording)).toBeNull();
    await tap(zh.list.undo);
    expect(screen.getByText(zh.review.beforeRecording)).toBeOnTheScreen();
});
