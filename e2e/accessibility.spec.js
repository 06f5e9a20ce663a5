import { createRequire } from "node:module";
import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "./support/fixtures.js";
import { overflows, smallTargets } from "./support/layout.js";
import { walk, WALK_NAMES } from "./support/states.js";

// The app's modules are written for Metro; Playwright compiles them when they are required.
const { STRINGS } = createRequire(import.meta.url)("../frontend/src/constants/strings");

test.use({ viewport: { width: 320, height: 568 } });

const axeFaults = async (page) => {
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
};

for (const [uiLanguage, strings] of Object.entries(STRINGS)) {
    for (const name of WALK_NAMES) {
        test(`${name}, in ${uiLanguage}: axe, 44 pt targets and no overflow at 320×568`, async ({
            page,
            relay,
        }) => {
            const inspect = async (state) => {
                expect.soft(await axeFaults(page), `${state}: axe`).toEqual([]);
                expect.soft(await smallTargets(page), `${state}: targets`).toEqual([]);
                expect.soft(await overflows(page), `${state}: overflow`).toEqual([]);
            };
            await walk(name, { page, relay, uiLanguage, strings, inspect });
        });
    }
}
