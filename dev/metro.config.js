const { dirname } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const rootConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [dirname(__dirname)];
config.resolver.assetExts = rootConfig.resolver.assetExts;
config.transformer.babelTransformerPath = rootConfig.transformer.babelTransformerPath;
config.transformer.getTransformOptions = rootConfig.transformer.getTransformOptions;
config.cacheVersion = rootConfig.cacheVersion;

module.exports = config;
