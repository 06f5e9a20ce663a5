const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/** Android 7 and 8 allow HTTP unless told not to. The debug manifest overrides this for Metro. */
module.exports = (config) =>
    withAndroidManifest(config, (mod) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
        application.$["android:usesCleartextTraffic"] = "false";
        return mod;
    });
