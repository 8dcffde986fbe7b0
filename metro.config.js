const { hash } = require('node:crypto');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// On two cores, the default is one worker.
config.maxWorkers = Math.max(2, config.maxWorkers);
config.resolver.assetExts.push('woff2');
config.transformer.babelTransformerPath = require.resolve('./metro.transformer');
// Evaluates a module when one of its exports is first used, instead of at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
// Metro's cache key leaves out the Babel options and the versions of the libraries that the transformer inlines.
config.cacheVersion = hash(
  'sha1',
  JSON.stringify([require('./babel.config'), require('./package-lock.json')]),
);

module.exports = config;
