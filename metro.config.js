const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Cargo creates and deletes thousands of files there while Metro is watching.
config.resolver.blockList.push(/[\\/]server[\\/]target([\\/]|$)/);

module.exports = config;
