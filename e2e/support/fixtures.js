import { test as base, expect } from "@playwright/test";
import { startApp } from "./app.js";

/**
 * Gives each test its own origin, and so its own storage, and its own stand-in relay.
 * `page.goto("/")` opens the app, and an uncaught error in the page fails the test.
 */
export const test = base.extend({
    /** `test.use({ standIn: { scores, delayMs } })`; mid-test, `relay.script` does the same. */
    standIn: [{}, { option: true }],

    /** `test.use({ isRelease: true })` serves the build that a store would get. */
    isRelease: [false, { option: true }],

    app: async ({ standIn, isRelease }, use) => {
        const build = isRelease ? process.env.E2E_RELEASE_BUILD : process.env.E2E_BUILD;
        const app = await startApp({ build, standIn });
        await use(app);
        await app.close();
    },
    baseURL: ({ app }, use) => use(app.url),
    relay: ({ app }, use) => use(app.relay),

    /** A test that provokes an error on purpose takes it out of this list. */
    pageErrors: [
        async ({ context }, use) => {
            const errors = [];
            context.on("weberror", (event) => errors.push(event.error()));
            await use(errors);
            expect(errors, "uncaught errors in the page").toEqual([]);
        },
        { auto: true },
    ],
});

export { expect };
