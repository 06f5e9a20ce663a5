import { existsSync } from "node:fs";
import path from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

const findChromium = ({ CHROMIUM_PATH, PATH = "" }) => {
    const candidates = CHROMIUM_PATH
        ? [CHROMIUM_PATH]
        : NAMES.flatMap((name) => PATH.split(path.delimiter).map((dir) => path.join(dir, name)));
    const found = candidates.find((file) => existsSync(file));
    if (found) return found;
    throw new Error("Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its file.");
};

/**
 * For `chromium.launch`. The microphone is a fake that beeps; whether a page may use it is left to
 * the context's permissions, so that a refusal can be tested too.
 */
export const launchOptions = () => ({
    executablePath: findChromium(process.env),
    args: [
        "--use-fake-device-for-media-stream",
        "--autoplay-policy=no-user-gesture-required",
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-sync",
        "--disable-quic",
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
    ],
});

/** For `browser.newContext`: a phone in Taiwan, with the microphone and the clipboard allowed. */
export const PHONE = {
    viewport: { width: 390, height: 844 },
    locale: "zh-TW",
    timezoneId: "Asia/Taipei",
    permissions: ["microphone", "clipboard-read", "clipboard-write"],
};
