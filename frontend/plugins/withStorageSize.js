const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Raises Android's AsyncStorage ceiling, whose 6 MB would hold about a hundred episodes. */
module.exports = (config, { megabytes }) =>
    withGradleProperties(config, (mod) => {
        mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            mod.modResults,
            "AsyncStorage_db_size_in_MB",
            String(megabytes),
        );
        return mod;
    });
