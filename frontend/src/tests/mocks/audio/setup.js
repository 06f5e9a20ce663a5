jest.mock("expo-av", () => require("./expoAv"));
jest.mock("expo-file-system", () => require("./expoFileSystem"));
jest.mock("react-native-file-access", () => require("./fileAccess"), { virtual: true });
jest.mock("expo/src/environment/ExpoGo", () => ({
    ...jest.requireActual("expo/src/environment/ExpoGo"),
    isRunningInExpoGo: () => require("./device").device.isExpoGo,
}));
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
