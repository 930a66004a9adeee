const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/**
 * The production entry and the dev entry are separate Expo projects with the same bundler setup.
 * Unless `projectDirectory` is the working directory, NativeWind gives a phone bundle no styles.
 */
module.exports = function createMetroConfig(projectDirectory) {
  return withNativeWind(getDefaultConfig(projectDirectory), {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
