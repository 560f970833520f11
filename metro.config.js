const { getDefaultConfig } = require('expo/metro-config');

// With live bindings, every export is a getter and default imports are never inlined. Without them,
// an import does not follow a reassigned export, or a cycle that is evaluated at load time.
process.env.EXPO_UNSTABLE_LIVE_BINDINGS = 'false';

const config = getDefaultConfig(__dirname);
// Evaluates each module on first use, so startup skips the screens that are not open.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
