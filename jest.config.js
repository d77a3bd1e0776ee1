const { transformIgnorePatterns } = require('jest-expo/ios/jest-preset');

const shared = {
  testEnvironment: '<rootDir>/test/environment.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...shared, displayName: 'logic', testMatch: ['<rootDir>/test/**/*.test.ts'] },
    {
      ...shared,
      displayName: 'screens',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      preset: 'jest-expo/ios',
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/screens-setup.js'],
      transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', '(?!(@shopify/flash-list|'),
      ),
    },
  ],
};
