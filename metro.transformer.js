/* global __dirname */
const { dirname, join, resolve } = require('node:path');
const { build } = require('esbuild');
const { getDefaultConfig } = require('expo/metro-config');

const expoTransformer = require(getDefaultConfig(__dirname).transformer.babelTransformerPath);

const TREE_SHAKEN_DIRECTORY = join(__dirname, 'tree-shaken');

/**
 * Metro bundles all of a library, such as zod's 60 locales, whatever the app imports from it. So each file
 * in `tree-shaken/` re-exports part of a library, and esbuild inlines only the code that this part needs.
 */
exports.transform = async (input) => {
  const filePath = resolve(input.options.projectRoot, input.filename);
  if (dirname(filePath) !== TREE_SHAKEN_DIRECTORY) return expoTransformer.transform(input);

  const { outputFiles } = await build({ entryPoints: [filePath], bundle: true, format: 'esm', write: false });
  return expoTransformer.transform({ ...input, src: outputFiles[0].text });
};
