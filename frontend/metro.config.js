const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// EXPO_PUBLIC_ values are compiled into cached modules, so each set of them gets its own cache.
config.cacheVersion = JSON.stringify(
    Object.entries(process.env)
        .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
        .sort(),
);

module.exports = withNativeWind(config, {
    input: path.join(__dirname, "global.css"),
    configPath: path.join(__dirname, "tailwind.config.js"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
});
