const UNIT_TEST_DIRECTORIES = ['<rootDir>/src/domain', '<rootDir>/src/data'];
const TEST_MATCH = ['**/*.test.ts?(x)'];

const createPlatformProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: TEST_MATCH,
  testPathIgnorePatterns: UNIT_TEST_DIRECTORIES,
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|standard-navigation))',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/failOnConsoleError.ts'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      // These layers do not import React Native, so one run covers both platforms.
      displayName: 'unit',
      roots: UNIT_TEST_DIRECTORIES,
      testMatch: TEST_MATCH,
      setupFilesAfterEnv: ['<rootDir>/test/failOnConsoleError.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
