const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Evaluates each module on first use, so startup skips the screens that are not open.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
