/** Packages that publish only ES modules or untransformed React Native syntax. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@formatjs',
  '@shopify/flash-list',
  'lottie-react-native',
  'standard-navigation',
  'uuid',
  'yaml',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  transform: {
    '\\.(ttf|mp3|m4a|wav)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  // The first test of a file also pays for loading React Native's lazily required modules.
  testTimeout: 90_000,
  maxWorkers: '50%',
};
