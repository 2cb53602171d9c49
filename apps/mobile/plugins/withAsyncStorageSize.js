const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android's default of 6 MB is less than ten years of journal entries.
const DATABASE_SIZE_MB = 512;

module.exports = function withAsyncStorageSize(expoConfig) {
  return withGradleProperties(expoConfig, (config) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return config;
  });
};
