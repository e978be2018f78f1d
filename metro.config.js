const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Packs ship as assets: as imported JSON they would all be compiled into the bytecode.
config.resolver.assetExts.push('pack');
// The web build inlines the app's configuration, and Metro's cache would not notice a change to it.
config.cacheVersion = JSON.stringify([require('./release.json'), require('./package.json').version]);
// A module runs when it is first used, not at start.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
