import { screen } from "expo-router/testing-library";
import { disk } from "../mocks/disk";
import { relay } from "../mocks/relay";
import { choose, openApp, relaunch, tap, type, waitASecond, zh } from "../support/app";
import { BACKGROUND, seedEpisode } from "../support/seeds";

const { background: text, profile } = zh;
const SHOW = {
    audience: "輪班的人",
    hostPersona: "慢慢講",
    avoid: "機構名字",
    opening: "欢迎收听\r\n《夜班》🌙 ",
    sponsor: "本集由**巷口咖啡**贊助（笑）",
    signOff: "下週見～",
    footer: "https://example.com/夜班",
};

const field = (name) => screen.getByLabelText(text[name].label);
const offer = () => screen.queryByRole("button", { name: profile.offer.accept });
const backgrounds = () =>
    [...disk.rows.keys()]
        .filter((key) => key.includes("/background/"))
        .map((key) => disk.record(key.slice(key.indexOf("background/"))));

const fillProfile = async (fields) => {
    await tap(profile.title);
    for (const [name, typed] of Object.entries(fields)) await type(text[name].label, typed);
    await choose(text.minutes(20));
    await tap(profile.done);
};

const saveEpisode = async () => {
    await type(zh.groups.episode, "第二集");
    await tap(zh.common.save);
};

test("a new episode starts from the profile, even after a restart", async () => {
    await openApp();
    await fillProfile(SHOW);
    await relaunch();
    await tap(zh.library.newEpisode);
    expect(screen.getByText(profile.applied)).toBeOnTheScreen();
    await type(zh.groups.episode, "第 41 集");
    await tap(zh.outline.generate);

    const { footer, ...said } = SHOW;
    expect(relay.last("/outline").body.background).toMatchObject({ ...said, targetMinutes: 20 });
    expect(JSON.stringify(relay.last("/outline").body)).not.toContain(footer);
    expect(backgrounds()).toMatchObject([SHOW]);
});

test("the profile and an episode's copy of it change apart", async () => {
    await openApp();
    await fillProfile(SHOW);
    await tap(zh.library.newEpisode);
    await type(text.sponsor.label, "這週沒有贊助");
    await saveEpisode();
    await tap(zh.common.back);
    await fillProfile({ opening: "新的開場" });
    await waitASecond();
    expect(backgrounds()).toMatchObject([{ opening: SHOW.opening, sponsor: "這週沒有贊助" }]);
    expect(disk.record("profile").fields).toMatchObject({
        opening: "新的開場",
        sponsor: SHOW.sponsor,
    });
});

test("an unsaved form follows the profile, but for what the host changed in it", async () => {
    await openApp();
    await tap(zh.library.newEpisode);
    await type(text.audience.label, "這一集的聽眾");
    await tap(zh.common.back);
    await fillProfile(SHOW);
    await tap(zh.library.newEpisode);
    expect(field("audience")).toHaveDisplayValue("這一集的聽眾");
    expect(field("signOff")).toHaveDisplayValue(SHOW.signOff);
});

test("a form that holds only the profile is not kept as unsaved work", async () => {
    await openApp();
    await fillProfile(SHOW);
    await tap(zh.library.newEpisode);
    await type(zh.groups.episode, "打錯");
    await type(zh.groups.episode, "");
    await tap(zh.common.back);
    expect(disk.record("newEpisode")).toBeUndefined();
});

test("the first episode's hub offers to make the profile, of the show's fields only", async () => {
    seedEpisode();
    await openApp("/episode?id=e1");
    await tap(profile.offer.accept);
    await tap(profile.offer.open);
    expect(field("audience")).toHaveDisplayValue(BACKGROUND.audience);
    await relaunch("/new-episode");
    expect(field("hostPersona")).toHaveDisplayValue(BACKGROUND.hostPersona);
    expect(field("experience")).toHaveDisplayValue("");
    expect(offer()).toBeNull();
});

test("taken on the next episode's form, the offer fills what is still empty", async () => {
    seedEpisode();
    await openApp("/new-episode");
    await type(text.avoid.label, "前女友");
    await tap(profile.offer.accept);
    expect(field("audience")).toHaveDisplayValue(BACKGROUND.audience);
    await saveEpisode();
    expect(backgrounds()[1]).toMatchObject({ avoid: "前女友", audience: BACKGROUND.audience });
});

test.each([
    ["declined", () => tap(profile.offer.decline)],
    ["passed by", saveEpisode],
])("an offer that was %s is not made again", async (_name, refuse) => {
    seedEpisode();
    await openApp("/new-episode");
    expect(offer()).toBeOnTheScreen();
    await refuse();
    await waitASecond();
    await relaunch("/episode?id=e1");
    expect(offer()).toBeNull();
    expect(disk.record("profile").fields).toBeNull();
});

test("an episode with nothing to give the profile makes no offer", async () => {
    await openApp("/new-episode");
    await saveEpisode();
    expect(screen).toHavePathname("/episode");
    expect(offer()).toBeNull();
});
