const reanimated = jest.requireActual("react-native-reanimated");

// Views have no native tags here, which Reanimated would warn about for every scrolling list.
reanimated.configureReanimatedLogger({ level: reanimated.ReanimatedLogLevel.error });

module.exports = reanimated;
