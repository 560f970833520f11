const { getDefaultConfig } = require('expo/metro-config');

const phoneConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [phoneConfig.projectRoot];
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;
// expo-sqlite loads SQLite as a WebAssembly asset in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
