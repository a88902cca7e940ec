const CHARCOAL = '#171C21';

// Sentry's plugin uploads source maps, and fails the build if it has no token to do so.
const sentryPlugins = process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : [];

module.exports = {
  name: 'Thwock',
  slug: 'thwock',
  scheme: 'thwock',
  version: require('./package.json').version,
  platforms: ['android'],
  orientation: 'portrait',
  icon: './assets/icons/icon.png',
  android: {
    package: 'app.thwock',
    versionCode: 2,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive.png',
      monochromeImage: './assets/icons/adaptive.png',
      backgroundColor: CHARCOAL,
    },
    // Without this, expo-sensors gets about 5 samples a second on Android 12 and later.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    // Libraries and the template ask for these, and Thwock uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-audio', { enableBackgroundPlayback: false }],
    [
      'expo-splash-screen',
      { image: './assets/icons/adaptive.png', imageWidth: 240, backgroundColor: CHARCOAL },
    ],
    [
      'expo-build-properties',
      // Notifee adds this folder itself, but too late for Expo's on-demand Gradle set-up.
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    // Or three-button navigation would put a pale bar under the charcoal screens.
    ['expo-navigation-bar', { enforceContrast: false }],
    './plugins/withNotificationIcon',
    './plugins/withSteadyActivity',
    './plugins/withoutDevMenuGestures',
    ...sentryPlugins,
  ],
  extra: { sentryDsn: process.env.SENTRY_DSN },
};
