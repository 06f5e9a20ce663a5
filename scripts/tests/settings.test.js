import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";
import { addSettingsFile } from "../../backend/app/settingsFile.js";
import { expoEnvironment } from "../launcher/expo.js";
import { readOptions } from "../launcher/settings.js";
import { temporaryFolder } from "./support.js";

test("with no settings the app keeps one port, and the demo scores 3, then 8", () => {
    const options = readOptions([], { APP_PORT: "" });
    assert.deepEqual(options, { demo: false, phone: false, appPort: 8081, scores: [3, 8] });
});

test("the flags, the port and the demo's scores can be set", () => {
    const options = readOptions(["--demo", "--phone"], { APP_PORT: "4000", DEMO_SCORES: "0, 10" });
    assert.deepEqual(options, { demo: true, phone: true, appPort: 4000, scores: [0, 10] });
});

test("a bad setting or flag is named", () => {
    assert.throws(() => readOptions([], { APP_PORT: "80a" }), /APP_PORT.*"80a"/);
    assert.throws(() => readOptions([], { DEMO_SCORES: "3,11" }), /DEMO_SCORES.*"11"/);
    assert.throws(() => readOptions([], { DEMO_SCORES: "3," }), /DEMO_SCORES/);
    assert.throws(() => readOptions(["--tunnel"], {}), /--tunnel/);
});

test("no setting is lost to stray spaces, a BOM or CRLF, and the environment wins", (t) => {
    const text =
        '\ufeffA=1\n   \nB=2\r\n\t\r\n  # C=0\nC=3 # note\n  D="x y"\nE=\n\u3000\nF=6\nG=7';
    const env = { G: "set" };
    addSettingsFile(path.join(temporaryFolder(t, { ".env": text }), ".env"), env);
    assert.deepEqual(env, { A: "1", B: "2", C: "3", D: "x y", E: "", F: "6", G: "set" });
});

test("Expo gets neither the model's key nor a leftover public setting", () => {
    const inherited = { PATH: "/bin", MODEL_API_KEY: "secret", EXPO_PUBLIC_TEST_BUILD: "1" };
    assert.deepEqual(expoEnvironment({ EXPO_PUBLIC_DEMO: "1" }, inherited), {
        PATH: "/bin",
        EXPO_NO_DOTENV: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_OFFLINE: "1",
        EXPO_PUBLIC_DEMO: "1",
    });
});
