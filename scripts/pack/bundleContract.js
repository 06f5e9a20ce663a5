// The relay's prepack and postpack step. The contract is unpublished, so it travels inside the
// tarball, and npm bundles only what lies in the packed workspace's own node_modules.
import { cpSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { ROOT } from "../launcher/paths.js";

const { values } = parseArgs({ options: { remove: { type: "boolean" } } });
const source = path.join(ROOT, "contract");
const scope = path.join(ROOT, "backend/node_modules/@youliao");

rmSync(scope, { recursive: true, force: true });

if (!values.remove) {
    const copy = path.join(scope, "contract");
    const manifest = JSON.parse(readFileSync(path.join(source, "package.json"), "utf8"));
    for (const entry of manifest.files) {
        cpSync(path.join(source, entry), path.join(copy, entry), { recursive: true });
    }
    // npm expects a bundled package's dependencies in the tarball too. The relay lists them itself.
    const bundled = { ...manifest, dependencies: undefined };
    writeFileSync(path.join(copy, "package.json"), JSON.stringify(bundled));
}
