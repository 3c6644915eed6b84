// Raises AsyncStorage's 6 MB limit on Android, which days of offline work would exceed.

const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return gradleConfig;
  });
};
