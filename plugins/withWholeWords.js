const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/**
 * Android 15 lays text out by its ink, but React Native measures it by its
 * advances, so handwriting loses its last word (facebook/react-native#53286).
 */
module.exports = config =>
  withAndroidStyles(config, mod => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    });
    return mod;
  });
