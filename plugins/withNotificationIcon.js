const fs = require('node:fs');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const ICON_PATH = path.join(__dirname, '../assets/images/notification-icon.png');

/**
 * Adds the Android drawable `notification_icon`. The image is 24 dp at the highest density, and
 * Android scales it down for the others.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withNotificationIcon = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const outputPath = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/res/drawable-xxxhdpi/notification_icon.png',
      );
      fs.cpSync(ICON_PATH, outputPath);
      return modConfig;
    },
  ]);

module.exports = withNotificationIcon;
