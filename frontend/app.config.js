const NAME = "有料講稿";
const APP_ID = "tw.youliao.app";

module.exports = {
    name: NAME,
    slug: "youliao",
    scheme: "youliao",
    version: "1.0.0",
    orientation: "portrait",
    userInterfaceStyle: "dark",
    ios: { bundleIdentifier: APP_ID },
    android: { package: APP_ID },
    web: { bundler: "metro", output: "single", lang: "zh-Hant" },
    plugins: ["expo-router"],
};
