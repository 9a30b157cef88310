const { AndroidConfig, withAndroidColors, withAndroidStyles } = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = 'colorAccent';

/** Sets the Android theme's accent, which colours the date and time dialogs and text selection. Its default is teal. */
module.exports = function withAccentColor(config, { color }) {
  const configWithColor = withAndroidColors(config, (modConfig) => ({
    ...modConfig,
    modResults: Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value: color }),
  }));

  return withAndroidStyles(configWithColor, (modConfig) => ({
    ...modConfig,
    modResults: Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    }),
  }));
};
