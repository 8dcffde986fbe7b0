const { readdirSync } = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import only the layers after it. */
const APP_LAYERS = ['app', 'features', 'components', 'theme', 'lib', 'services', 'api'];
const APP_FILES = `{${APP_LAYERS.join(',')},contract}/**/*.{ts,tsx}`;
const PRODUCT_PATHS = [
  ...APP_LAYERS,
  'contract',
  'tree-shaken',
  'server',
  'plugins',
  'service-worker',
  'index.ts',
];

const layerZones = [...APP_LAYERS.slice(1), 'contract'].map((layer, index) => ({
  target: layer,
  from: APP_LAYERS.slice(0, index + 1),
  message: `Imports run one way: ${APP_LAYERS.join(' > ')} > contract.`,
}));

const featureNames = readdirSync('features');
const featureZones = featureNames.map((featureName) => ({
  target: ['app', ...featureNames.filter((name) => name !== featureName).map((name) => `features/${name}`)],
  from: `features/${featureName}`,
  except: ['./index.ts', './deferred.ts'],
  message: 'Import another feature through its index.ts or deferred.ts.',
}));

const packageZones = [
  { target: 'server', from: APP_LAYERS, message: 'The server imports only the contract.' },
  { target: [...APP_LAYERS, 'contract'], from: 'server', message: 'The app never imports the server.' },
  { target: PRODUCT_PATHS, from: ['dev', 'test', 'bench'], message: 'The product imports no tooling.' },
];

const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'location', 'localStorage', 'crypto'];
const MISSING_INTL_PROPERTIES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

/** Jest runs on Node, so no test notices a feature that Hermes lacks or gets wrong. */
const hermesRestrictions = [
  ...MISSING_INTL_PROPERTIES.map((property) => ({ object: 'Intl', property })),
  ...['formatRange', 'formatToParts', 'toSorted'].map((property) => ({ property })),
].map((restriction) => ({ ...restriction, message: 'It is missing or unreliable in Hermes.' }));

const treeShakenLibraries = ['es-toolkit', 'uuid', 'zod', 'zustand/middleware'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import it through tree-shaken/, or the bundle holds the whole library.',
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', '.data', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones, ...packageZones] }],
      // The compiler checks these, and the rules parse every dependency to repeat it.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: [APP_FILES], rules: { 'no-restricted-imports': ['error', { paths: treeShakenLibraries }] } },
  {
    // The code that runs on a phone.
    files: [APP_FILES],
    ignores: ['**/*.web.*'],
    rules: {
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
      'no-restricted-properties': ['error', ...hermesRestrictions],
    },
  },
  {
    // These run in Node, where `process.env` is a real object and Metro inlines nothing.
    files: ['{server,dev/server,scripts,bench,test}/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
]);
