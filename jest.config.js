/** Packages that ship ES modules or untranspiled React Native code. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@legendapp',
  '@notifee',
  'emoji-regex',
  'get-east-asian-width',
  'markdown-it',
];

function createProject(platform) {
  // jest-expo's options, plus a plugin for `import()`, which Metro handles in the app.
  const babelOptions = {
    caller: { name: 'metro', bundler: 'metro', platform },
    plugins: ['dynamic-import-node'],
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFilesAfterEnv: [
      '<rootDir>/test/native/support/native-modules.ts',
      '<rootDir>/test/native/support/fake-api.ts',
    ],
    transform: { '\\.[jt]sx?$': ['babel-jest', babelOptions], '\\.mjs$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // One per platform, so that each compiles the app once. On two cores, the default is one worker.
  maxWorkers: 2,
  // With an empty cache, the first test that renders the app also compiles it.
  testTimeout: 300_000,
};
