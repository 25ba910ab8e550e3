const projectConfig = {
  testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^@domain/(.*)$': '<rootDir>/backend/src/domain/$1',
  },
};

module.exports = {
  // The first render in a test file compiles every screen.
  testTimeout: 120_000,
  projects: [
    { preset: 'jest-expo/ios', ...projectConfig },
    { preset: 'jest-expo/android', ...projectConfig },
  ],
};
