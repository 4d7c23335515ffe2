const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// rules/ is shared with the server, so it lies outside this package.
config.watchFolders = [path.join(__dirname, '..', 'rules')];
config.resolver.nodeModulesPaths = [path.join(__dirname, 'node_modules')];

// A module runs when it is first used, so launch skips most of each library.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
