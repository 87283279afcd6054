const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  'immer',
  'react-redux',
  '@reduxjs',
  'p-limit',
  'yocto-queue',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/native-modules.js'],
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)': '<rootDir>/src/$1',
    '^@rules/(.*)': '<rootDir>/../rules/$1',
    // The tests talk to the real server, and Jest has no XMLHttpRequest.
    '^axios$': require.resolve('axios'),
  },
});

// With no cache, a worker's first test also compiles the whole app.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 600_000, maxWorkers: 2 };
