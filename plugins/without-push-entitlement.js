const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications always adds. Mods run in reverse order of
 * registration, so app.json lists this plugin before expo-notifications.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

module.exports = withoutPushEntitlement;
