const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** AsyncStorage's database stops at 6 MB on Android, which is about 10,000 shots. */
module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "AsyncStorage_db_size_in_MB",
      "256",
    );
    return mod;
  });
};
