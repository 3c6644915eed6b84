// expo-task-manager always adds iOS's `fetch` background mode, which a location task does not need.

const { withInfoPlist } = require('expo/config-plugins');

module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (infoPlistConfig) => {
    const infoPlist = infoPlistConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return infoPlistConfig;
  });
};
