import { device } from "../../../tests/mocks/audio/device";

const loadFor = (build) => {
    jest.resetModules();
    jest.doMock("../../../constants/build", () => build);
    return require("../takeFiles");
};

test("the demo neither sees nor deletes real takes", async () => {
    const real = loadFor({ IS_DEMO: false });
    const demo = loadFor({ IS_DEMO: true });
    const note = { id: "t1", episodeId: "e1", fileUri: "takes/e1/t1.m4a", cachePath: "t1.m4a" };
    device.files.set("file:///cache/t1.m4a", { audioMs: 1000, finished: true });
    await real.writeNote(note);
    await real.keepAudio(note);

    expect(await demo.listNotes()).toEqual([]);
    expect(await demo.listAudio("e1")).toEqual([]);
    await demo.removeEpisodeAudio("e1");
    await demo.removeAllAudio();
    expect(await real.listNotes()).toEqual([note]);
    expect(await real.listAudio("e1")).toEqual([note.fileUri]);
});
