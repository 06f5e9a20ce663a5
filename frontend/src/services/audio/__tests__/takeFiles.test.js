import { streamLasting } from "../../../tests/mocks/audio/audioBytes";
import { device } from "../../../tests/mocks/audio/device";

const loadFor = (build) => {
    jest.resetModules();
    jest.doMock("../../../constants/build", () => build);
    return { ...require("../takeFiles"), ...require("../takeJournal"), ...require("../keepAudio") };
};

test("the demo neither sees nor deletes real takes", async () => {
    const real = loadFor({ IS_DEMO: false });
    const demo = loadFor({ IS_DEMO: true });
    const entry = { id: "t1", episodeId: "e1", fileUri: "takes/e1/t1.m4a", cachePath: "t1.aac" };
    device.files.set("file:///cache/t1.aac", { bytes: streamLasting(1000) });
    await real.writeEntry(entry);
    await real.keepAudio(entry);

    expect(await demo.listEntries()).toEqual([]);
    expect(await demo.listAudio("e1")).toEqual([]);
    await demo.removeEpisodeAudio("e1");
    await demo.removeAllAudio();
    expect(await real.listEntries()).toEqual([entry]);
    expect(await real.listAudio("e1")).toEqual([entry.fileUri]);
});
