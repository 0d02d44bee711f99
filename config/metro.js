const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const REPOSITORY_ROOT = path.dirname(__dirname);

/** Builds the Metro configuration of the Expo project at `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]target[\\/]/].flat();
  // An export inlines the address, so transforms cached for another address are invalid.
  config.cacheVersion = process.env.EXPO_PUBLIC_API_URL;

  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, 'theme/global.css'),
    configPath: path.join(REPOSITORY_ROOT, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
