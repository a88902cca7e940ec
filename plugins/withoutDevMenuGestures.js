const { withMainApplication } = require('expo/config-plugins');

const ANCHOR = 'super.onCreate()';

const SWITCH_OFF = `
    if (BuildConfig.DEBUG) {
      getSharedPreferences("expo.modules.devmenu.sharedpreferences", MODE_PRIVATE)
        .edit()
        .putBoolean("motionGestureEnabled", false)
        .putBoolean("touchGestureEnabled", false)
        .apply()
    }`;

// To Expo's dev menu a swing is a shake, and a grip a three-finger hold. Its own plugin has no
// switch for either. Its floating button still opens it.
module.exports = (config) =>
  withMainApplication(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(ANCHOR)) throw new Error(`MainApplication has no ${ANCHOR}`);
    if (!contents.includes(SWITCH_OFF)) {
      modConfig.modResults.contents = contents.replace(ANCHOR, ANCHOR + SWITCH_OFF);
    }
    return modConfig;
  });
