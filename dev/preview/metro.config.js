const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const appConfig = require('../../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
config.watchFolders = ['src', 'assets', 'node_modules'].map((name) =>
  path.resolve(__dirname, '../..', name),
);

module.exports = config;
