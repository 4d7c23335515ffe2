const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// rules/ is shared with the server, so it lies outside this package.
config.watchFolders = [path.join(__dirname, '..', 'rules')];
config.resolver.nodeModulesPaths = [path.join(__dirname, 'node_modules')];

module.exports = config;
