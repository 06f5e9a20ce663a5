import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { Platform } from "react-native";

const FRONTEND = path.join(__dirname, "../..");
const EXPO = path.dirname(require.resolve("expo/package.json"));
const SOURCES = ["app.config.js", "package.json", "plugins", "assets", "src/constants/theme.js"];

let copy;
const read = (file) => fs.readFileSync(path.join(copy, Platform.OS, file), "utf8");

// Prebuild edits package.json, so it runs on a copy. It needs no SDK and no network.
beforeAll(() => {
    copy = fs.mkdtempSync(path.join(os.tmpdir(), "youliao-prebuild-"));
    for (const source of SOURCES) {
        fs.cpSync(path.join(FRONTEND, source), path.join(copy, source), { recursive: true });
    }
    fs.symlinkSync(path.dirname(EXPO), path.join(copy, "node_modules"), "junction");
    const options = ["--platform", Platform.OS, "--template", path.join(EXPO, "template.tgz")];
    execFileSync(
        process.execPath,
        [path.join(EXPO, "bin/cli"), "prebuild", "--no-install", ...options],
        {
            cwd: copy,
            env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
            stdio: "pipe",
        },
    );
});

afterAll(() => fs.rmSync(copy, { recursive: true, force: true }));

const describeAndroid = () => {
    const manifest = () => read("app/src/main/AndroidManifest.xml");
    const permissionsIn = (xml) =>
        [...xml.matchAll(/<uses-permission[^>]*permission\.(\w+)"[^>]*>/g)].map(([tag, name]) => ({
            name,
            isRemoved: tag.includes('tools:node="remove"'),
        }));

    test("nothing is backed up or transferred", () => {
        expect(manifest()).toContain('android:allowBackup="false"');
        const [, name] = manifest().match(/android:dataExtractionRules="@xml\/(\w+)"/);
        const rules = read(`app/src/main/res/xml/${name}.xml`);
        for (const way of ["cloud-backup", "device-transfer"]) {
            const [section] = rules.match(new RegExp(`<${way}>.*</${way}>`, "s"));
            expect(section).toContain('<exclude domain="file" path="." />');
            expect(section).toContain('<exclude domain="database" path="." />');
        }
    });

    test("only needed permissions remain once the libraries' manifests are merged in", () => {
        const { dependencies } = JSON.parse(read("../package.json"));
        const libraries = Object.keys(dependencies)
            .map((name) => `../node_modules/${name}/android/src/main/AndroidManifest.xml`)
            .filter((file) => fs.existsSync(path.join(copy, "android", file)))
            .map(read);
        const all = [manifest(), ...libraries].flatMap(permissionsIn);
        const asked = new Set(all.map(({ name }) => name));
        all.filter(({ isRemoved }) => isRemoved).forEach(({ name }) => asked.delete(name));
        expect([...asked].sort()).toEqual([
            "ACCESS_NETWORK_STATE",
            "INTERNET",
            "MODIFY_AUDIO_SETTINGS",
            "RECORD_AUDIO",
            "VIBRATE",
        ]);
    });

    test("a release refuses cleartext and fetches no updates", () => {
        expect(manifest()).toContain('android:usesCleartextTraffic="false"');
        expect(manifest()).toContain('updates.ENABLED" android:value="false"');
        expect(read("app/src/debug/AndroidManifest.xml")).toContain(
            'tools:replace="android:usesCleartextTraffic"',
        );
    });

    test("AsyncStorage may grow past its 6 MB", () => {
        expect(read("gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=512$/m);
    });
};

const describeIos = () => {
    const plist = () => read("app/Info.plist").replace(/>\s+</g, "><");

    test("the document folder and the records are kept out of backups", () => {
        expect(read("app/AppDelegate.swift")).toMatch(
            /didFinishLaunching.*\.documentDirectory.*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
        );
        expect(plist()).toContain("<key>RCTAsyncStorageExcludeFromBackup</key><true/>");
        expect(plist()).not.toContain("UIFileSharingEnabled");
    });

    test("only the microphone is asked for, in Chinese", () => {
        expect(plist().match(/\w+UsageDescription/g)).toEqual(["NSMicrophoneUsageDescription"]);
        expect(plist()).toMatch(/UsageDescription<\/key><string>[^<a-z]*麥克風/);
        expect(plist()).not.toContain("UIBackgroundModes");
    });

    test("cleartext to the internet is refused", () => {
        expect(plist()).toContain("<key>NSAllowsArbitraryLoads</key><false/>");
        expect(plist()).not.toContain("NSExceptionDomains");
    });
};

describe("the generated native project", Platform.OS === "ios" ? describeIos : describeAndroid);
