const path = require('node:path');

// Tests assert local times. Berlin has daylight saving time, which the schedule tests need.
process.env.TZ = 'Europe/Berlin';

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
];

const sharedOptions = {
  rootDir: path.join(__dirname, '..'),
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};

/** Runs tests that render nothing: the domain, the database, services and the server. */
function createNodeProject(testMatch) {
  return {
    ...sharedOptions,
    displayName: 'node',
    testEnvironment: 'node',
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/test/failOnConsoleOutput.ts'],
  };
}

/** Runs screen and component tests under one platform's Expo preset. */
function createPlatformProject(platform, testMatch) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transform: { '\\.mjs$': 'babel-jest' },
    setupFilesAfterEnv: [
      '<rootDir>/test/failOnConsoleOutput.ts',
      '<rootDir>/test/mockNativeModules.ts',
    ],
  };
}

module.exports = { createNodeProject, createPlatformProject };
