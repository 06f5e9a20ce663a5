const UNTRANSPILED = [
    "(jest-)?react-native",
    "@react-native",
    "@react-navigation",
    "@?expo",
    "nativewind",
];

const project = (platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/src"],
    testMatch: ["**/*.test.js"],
    setupFilesAfterEnv: ["<rootDir>/src/tests/setup.js"],
    transform: {
        "\\.[jt]sx?$": [
            "babel-jest",
            { caller: { name: "metro", bundler: "metro", platform }, cwd: __dirname },
        ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join("|")})`],
    moduleNameMapper: {
        "\\.css$": "<rootDir>/src/tests/mocks/stylesheet.js",
        // Metro takes this from its source, where Babel can turn the gestures into worklets.
        "^react-native-gesture-handler/ReanimatedSwipeable$":
            "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
});

module.exports = {
    projects: ["ios", "android"].map(project),
    maxWorkers: 2,
    // With a cold cache, the first test to open the app also compiles it.
    testTimeout: 300_000,
};
