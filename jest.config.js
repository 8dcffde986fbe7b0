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
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    testMatch: ['**/*.test.ts?(x)'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/native/support/native-modules.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
