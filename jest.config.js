const preset = require('jest-expo/android/jest-preset');

// These ship only as ES modules, so Babel has to compile them for Jest.
const ES_MODULES = 'three|d3-|internmap';
const [ignoredPackages, ...otherIgnored] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo/android',
  testEnvironment: './test/support/environment.js',
  testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/support/setup.js'],
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [ignoredPackages.replace('(?!(', `(?!(${ES_MODULES}|`), ...otherIgnored],
  testTimeout: 120_000,
};
