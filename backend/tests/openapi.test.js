import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { describeApi, OPENAPI_FILE } from "../tools/describeApi.js";

test("docs/openapi.json matches the schemas (npm run openapi rewrites it)", async () => {
    const described = JSON.parse(JSON.stringify(await describeApi()));
    assert.equal(Object.keys(described.paths).length, 6);
    assert.deepEqual(JSON.parse(readFileSync(OPENAPI_FILE, "utf8")), described);
});
