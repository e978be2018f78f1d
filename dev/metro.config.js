const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const repository = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = [repository];
config.resolver.nodeModulesPaths = [path.join(repository, 'node_modules')];
config.resolver.assetExts.push('pack');
// The web build inlines the app's configuration, and Metro's cache would not notice a change to it.
config.cacheVersion = JSON.stringify([require('../release.json'), require('../package.json').version]);
// A module runs when it is first used, not at start.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
