import { screen } from "expo-router/testing-library";
import { disk } from "../mocks/disk";
import { relay } from "../mocks/relay";
import { button, openApp, tap, tapInDialog, type, waitASecond, zh } from "../support/app";
import { BACKGROUND, seedEpisode } from "../support/seeds";

const { avoid, experience, notes: text } = zh.background;
const CHAT = "21:03\t阿明\t后来赔了８７０００😭\r\n21:04\t我\t[貼圖]\r\n".repeat(190);

const sent = () => relay.last("/outline").body.background;
const storedNotes = () => disk.record("background/e1").notes.map((note) => note.text);

const openWithNotes = async (texts) => {
    const notes = texts.map((note, at) => ({ id: `n${at}`, text: note }));
    seedEpisode({ background: { ...BACKGROUND, notes } });
    await openApp("/background?id=e1");
};

const startEpisode = async () => {
    await openApp("/new-episode");
    await type(zh.groups.episode, "全賣了");
};

test("a pasted note folds, and reaches the outline as it was pasted", async () => {
    await startEpisode();
    await tap(text.add);
    await type(text.item(1), CHAT);
    expect(button(zh.field.open(text.item(1)))).toBeOnTheScreen();
    await tap(text.add);
    await tap(zh.outline.generate);
    expect(sent().notes).toEqual([CHAT]);
});

test("a paste over a field's limit can move to the notes, and what was typed stays", async () => {
    await startEpisode();
    await type(experience.label, "先講結論。");
    await type(experience.label, `先講結論。${CHAT}`);
    await waitASecond();
    await tap(text.move);
    expect(screen.getByLabelText(experience.label)).toHaveDisplayValue("先講結論。");
    await tap(zh.outline.generate);
    expect(sent()).toMatchObject({ experience: "先講結論。", notes: [CHAT] });
});

test("generating with a field over its limit offers the move, and then goes on", async () => {
    await startEpisode();
    await type(experience.label, CHAT);
    await tap(zh.outline.generate);
    await tapInDialog(text.move);
    expect(screen).toHavePathname("/outline");
    expect(sent()).toMatchObject({ experience: "", notes: [CHAT] });
});

test("the hub offers it too, and things to avoid keep their label in the notes", async () => {
    seedEpisode({ background: { ...BACKGROUND, avoid: CHAT } });
    await openApp("/episode?id=e1");
    await tap(zh.outline.generate);
    await tapInDialog(text.move);
    expect(screen).toHavePathname("/outline");
    expect(sent()).toMatchObject({ avoid: "", notes: [`【${avoid.label}】\n${CHAT}`] });
});

test("notes over their shared limit are kept whole, with a message that names it", async () => {
    const texts = ["甲".repeat(15_000), "😭".repeat(5001)];
    await openWithNotes(texts.slice(0, 1));
    await tap(text.add);
    await type(text.item(2), texts[1]);
    await waitASecond();
    expect(screen.getByText(text.over("1", "20,000"))).toBeOnTheScreen();
    expect(storedNotes()).toEqual(texts);

    await tap(zh.outline.generate);
    expect(screen.getByText("背景的「筆記」超過 20,000 字，請先精簡。")).toBeOnTheScreen();
    expect(relay.to("/outline")).toEqual([]);
});

test("with twenty notes there, moved text joins the last", async () => {
    await openWithNotes(Array(20).fill("短"));
    expect(button(text.full(20))).toBeDisabled();
    await type(experience.label, CHAT);
    await waitASecond();
    await tap(text.move);
    await waitASecond();
    expect(storedNotes()).toEqual([...Array(19).fill("短"), `短\n\n${CHAT}`]);
});

test("a removed note comes back in its place", async () => {
    await openWithNotes([CHAT, "第二則"]);
    await tap(zh.list.remove(text.item(1)));
    await waitASecond();
    expect(storedNotes()).toEqual(["第二則"]);
    await tap(zh.list.undo);
    await waitASecond();
    expect(storedNotes()).toEqual([CHAT, "第二則"]);
});
