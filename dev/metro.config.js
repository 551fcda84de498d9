const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders = ['app', 'assets', 'dev', 'node_modules', 'test'].map(
  name => path.resolve(__dirname, '..', name),
);
// expo-sqlite runs SQLite as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
