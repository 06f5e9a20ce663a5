import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import importPlugin from "eslint-plugin-import";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

/** Each folder may import only the ones after it. */
const oneWay = (root, layers) =>
    layers.slice(1).map((layer, index) => ({
        target: `${root}/${layer}`,
        from: layers.slice(0, index + 1).map((above) => `${root}/${above}`),
    }));

const zones = [
    ...oneWay("frontend", [
        "app",
        "src/components",
        "src/hooks",
        "src/actions",
        "src/context",
        "src/services",
        "src/rules",
        "src/constants",
    ]),
    { target: ["frontend/app", "frontend/src/components"], from: "frontend/src/services" },
    ...oneWay("backend/app", ["routers", "services", "prompts"]),
    { target: "contract", from: ["frontend", "backend"] },
    { target: "backend/app", from: "frontend" },
    { target: ["frontend/app", "frontend/src"], from: "backend" },
];

export default defineConfig([
    globalIgnores(["**/dist", "**/.expo", "**/.cache", "frontend/android", "frontend/ios"]),
    js.configs.recommended,
    { files: ["frontend/**"], extends: [expo] },
    {
        // Expo's settings would resolve a module to its .web.js twin, which may export less.
        files: ["frontend/**"],
        settings: { "import/resolver": { node: { extensions: [".js", ".ts", ".tsx"] } } },
    },
    { ignores: ["frontend/**"], plugins: { import: importPlugin } },
    {
        ignores: ["frontend/app/**", "frontend/src/**", "contract/src/**"],
        languageOptions: { globals: globals.node },
    },
    { files: ["e2e/**", "bench/**"], languageOptions: { globals: globals.browser } },
    {
        rules: {
            "import/named": "error",
            "import/no-cycle": ["error", { ignoreExternal: true }],
            "import/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones }],
            "no-irregular-whitespace": ["error", { skipRegExps: true, skipTemplates: true }],
            "no-unused-vars": ["error", { ignoreRestSiblings: true }],
        },
    },
    {
        files: ["frontend/**/__tests__/**", "frontend/src/tests/**"],
        languageOptions: { globals: { ...globals.jest, ...globals.node } },
        rules: { "import/no-restricted-paths": "off" },
    },
]);
