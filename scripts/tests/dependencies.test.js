import assert from "node:assert/strict";
import { test } from "node:test";
import { isInstalled } from "../launcher/dependencies.js";
import { temporaryFolder } from "./support.js";

const INSTALLED = {
    "node_modules/zod": { version: "4.7.3" },
    "node_modules/@youliao/contract": { link: true },
};
const LOCKED = { "": {}, ...INSTALLED, "node_modules/fsevents": { version: "2", optional: true } };

const isInstalledWith = (t, packages) =>
    isInstalled(
        temporaryFolder(t, {
            "package-lock.json": { packages: LOCKED },
            "node_modules/zod/package.json": {},
            ...(packages && { "node_modules/.package-lock.json": { packages } }),
        }),
    );

test("nothing is installed again when only another platform's packages are absent", (t) => {
    assert.equal(isInstalledWith(t, INSTALLED), true);
});

test("an install that was interrupted is done again", (t) => {
    assert.equal(isInstalledWith(t, undefined), false);
});

test("a changed version or a missing workspace calls for an install", (t) => {
    assert.equal(isInstalledWith(t, { ...INSTALLED, "node_modules/zod": { version: "3" } }), false);
    assert.equal(isInstalledWith(t, { "node_modules/zod": { version: "4.7.3" } }), false);
});
