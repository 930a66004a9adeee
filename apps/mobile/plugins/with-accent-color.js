const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const palette = require('../src/shared/theme/palette.json');

const COLOR_NAME = 'colorAccent';

function createColorAction(value) {
  return (config) => {
    config.modResults = Colors.assignColorValue(config.modResults, { name: COLOR_NAME, value });
    return config;
  };
}

function assignThemeColor(config) {
  config.modResults = Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return config;
}

/** Android's date and time dialogs use the theme's `colorAccent`, which is teal by default. */
module.exports = function withAccentColor(config) {
  return withPlugins(config, [
    [withAndroidColors, createColorAction(palette.light.primary)],
    [withAndroidColorsNight, createColorAction(palette.dark.primary)],
    [withAndroidStyles, assignThemeColor],
  ]);
};
