// expo-notifications always adds the push entitlement, which local notifications do not need.
// Mods run in reverse order of registration, so list this plugin before expo-notifications.

const { withEntitlementsPlist } = require('expo/config-plugins');

module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
