module.exports = {
  preset: 'jest-expo/ios',
  resolver: 'react-native-worklets/jest/resolver',
  testEnvironment: '<rootDir>/test/environment.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  testTimeout: 120_000,
  // Reading a global through Jest's sandbox costs more than most of the app's own work.
  sandboxInjectedGlobals: ['Array', 'Date', 'JSON', 'Math', 'Number', 'Object', 'String', 'Symbol'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Metro takes this one's source. Its CommonJS build has lost its worklets.
    '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
  },
};
