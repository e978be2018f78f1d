const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Packs ship as assets: as imported JSON they would all be compiled into the bytecode.
config.resolver.assetExts.push('pack');

module.exports = config;
