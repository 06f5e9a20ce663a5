import { defineConfig } from "@playwright/test";
import { launchOptions, PHONE } from "./e2e/support/browser.js";

// Playwright empties its output folder at the start, so each run has its own. Workers inherit this.
process.env.E2E_RUN ??= String(process.pid);

export default defineConfig({
    testDir: "e2e",
    testMatch: "*.spec.js",
    globalSetup: "./e2e/support/globalSetup.js",
    outputDir: `test-results/${process.env.E2E_RUN}`,
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: "list",
    timeout: 60_000,
    expect: { timeout: 10_000 },
    use: { ...PHONE, launchOptions: launchOptions(), screenshot: "only-on-failure" },
});
