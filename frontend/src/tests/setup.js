import { AppState } from "react-native";
import "react-native-gesture-handler/jestSetup";
import "./mocks/audio/setup";
import { bugs } from "./mocks/bugs";
import { disk } from "./mocks/disk";
import { wipeMemory } from "./mocks/memory";
import { network } from "./mocks/network";
import { relay } from "./mocks/relay";

process.env.EXPO_PUBLIC_RELAY_URL = "https://relay.test";

jest.mock("zustand", () => ({
    ...jest.requireActual("zustand"),
    create: require("./mocks/memory").create,
}));
jest.mock("@react-native-async-storage/async-storage", () => require("./mocks/disk").asyncStorage);
jest.mock("@react-native-community/netinfo", () => require("./mocks/network").netInfo);
jest.mock("../services/bugs", () => require("./mocks/bugs"));
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-font", () => ({
    useFonts: () => [true, null],
    isLoaded: () => true,
}));

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllTimers();
    wipeMemory();
    disk.rows.clear();
    disk.revive();
    network.isConnected = true;
    relay.reset();
    AppState.currentState = "active";
});

afterEach(() => {
    if (bugs.length) throw bugs.splice(0)[0];
});
