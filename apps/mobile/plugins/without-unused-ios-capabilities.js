const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** expo-notifications adds remote push and expo-task-manager adds background fetch. The app uses neither. */
module.exports = function withoutUnusedIosCapabilities(config) {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withInfoPlist(configWithoutPush, (modConfig) => {
    delete modConfig.modResults.UIBackgroundModes;
    return modConfig;
  });
};
