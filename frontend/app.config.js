const { COLORS } = require("./src/constants/theme");
const { version } = require("./package.json");

const APP_ID = "tw.youliao.app";

/** The template and libraries ask for these, and the app has no use for them. */
const UNUSED_PERMISSIONS = [
    "READ_EXTERNAL_STORAGE",
    "WRITE_EXTERNAL_STORAGE",
    "SYSTEM_ALERT_WINDOW",
    "ACCESS_WIFI_STATE",
];

module.exports = {
    name: "有料講稿",
    slug: "youliao",
    scheme: "youliao",
    version,
    orientation: "portrait",
    userInterfaceStyle: "dark",
    backgroundColor: COLORS.page,
    icon: "./assets/icon.png",
    splash: { image: "./assets/adaptive-icon.png", backgroundColor: COLORS.page },
    ios: {
        bundleIdentifier: APP_ID,
        infoPlist: {
            CFBundleDevelopmentRegion: "zh-Hant",
            RCTAsyncStorageExcludeFromBackup: true,
        },
    },
    android: {
        package: APP_ID,
        adaptiveIcon: {
            foregroundImage: "./assets/adaptive-icon.png",
            backgroundColor: COLORS.page,
        },
        allowBackup: false,
        blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    web: { bundler: "metro", output: "single", lang: "zh-Hant", favicon: "./assets/favicon.png" },
    plugins: [
        "expo-router",
        [
            "expo-av",
            { microphonePermission: "錄製節目需要使用麥克風。錄音只會存在這支手機，不會上傳。" },
        ],
        "./plugins/withoutBackups",
        "./plugins/withoutCleartext",
        ["./plugins/withStorageSize", { megabytes: 512 }],
    ],
};
