const { withInfoPlist } = require('expo/config-plugins');

/**
 * Removes Info.plist entries that library plugins add without an option to disable them.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withoutUnusedIosCapabilities = (config) =>
  withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    // react-native-cloud-storage lists its container in iCloud Drive; without the key it is private.
    delete infoPlist.NSUbiquitousContainers;
    // expo-task-manager adds 'fetch'; expo-background-task uses only 'processing'.
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

module.exports = withoutUnusedIosCapabilities;
