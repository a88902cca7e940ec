const { cpSync } = require('node:fs');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

// Notifee takes its small icon by resource name, and has no plugin of its own to add one.
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      cpSync(
        path.join(projectRoot, 'assets/icons/notification.png'),
        path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/ic_notification.png'),
      );
      return modConfig;
    },
  ]);
