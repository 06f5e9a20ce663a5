jest.mock("expo-av", () => require("./expoAv"));
jest.mock("expo-file-system", () => require("./expoFileSystem"));
jest.mock("expo-keep-awake", () => {
    const { device } = require("./device");
    return {
        activateKeepAwakeAsync: async (tag) => device.awakeTags.add(tag),
        deactivateKeepAwake: async (tag) => device.awakeTags.delete(tag),
    };
});

globalThis.beforeEach?.(() => {
    require("./device").resetDevice();
});
