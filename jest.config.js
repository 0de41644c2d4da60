const { readdirSync } = require('node:fs');
const { dirname, join } = require('node:path');

const MOCKS = join(dirname(require.resolve('./package.json')), 'test/phone/mocks');

const ES_MODULES = ['standard-navigation', 'stemmer', 'marked', 'yaml', 'd3-', '@shopify'];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/phone'],
  testMatch: ['**/*.jest.{ts,tsx}'],
  // The presets for one platform name no Babel preset of their own.
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        presets: [require.resolve('expo/internal/babel-preset')],
        plugins: [require.resolve('./test/phone/support/metroSyntax')],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!@?react-native|@?expo|@react-navigation|${ES_MODULES.join('|')})`,
  ],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Jest misreads the two wildcards in this package's exports.
    '^chrono-node/en$': require.resolve('chrono-node/en'),
  },
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/noLoggedErrors.js'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    ...readdirSync(MOCKS).map((name) => join(MOCKS, name)),
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 300_000,
  // The entry starts services that run for as long as the app does.
  forceExit: true,
};
