const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Expo's own module transform copies its interop helpers into every module: 0.2 MB of bytecode.
// Babel's, which React Native and Jest use, shares them and keeps the evaluation order.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
