const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app itself is one folder up.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
