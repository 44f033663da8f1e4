const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The Metro configuration of an Expo project that bundles the client. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.resolver.assetExts.push('tflite');
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    configPath: path.join(projectDirectory, 'tailwind.config.js'),
    // NativeWind's default of 14 would make every size smaller on phones than in browsers.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
