const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** The Metro configuration of an Expo project root in this repository. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.join(__dirname, '..')];
  // A module is evaluated on first use instead of at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
