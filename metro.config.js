const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('woff2');
// Metro's cache key leaves out the Babel options, so a change to them would reuse stale output.
config.cacheVersion = JSON.stringify(require('./babel.config'));

module.exports = config;
