const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The gazetteer ships as a file, which keeps it out of the bytecode.
config.resolver.assetExts.push('tsv');

module.exports = config;
