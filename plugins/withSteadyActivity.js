const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const CHANGES = ['density', 'fontScale', 'fontWeightAdjustment', 'layoutDirection', 'locale'];

// Android would rebuild the activity for these changes, and expo-speech never outlives that.
module.exports = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const handled = new Set([...activity['android:configChanges'].split('|'), ...CHANGES]);
    activity['android:configChanges'] = [...handled].join('|');
    return modConfig;
  });
