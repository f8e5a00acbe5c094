// Static checks of the Android project and the release bundle. They need no Android SDK.
module.exports = {
  testEnvironment: 'node',
  testMatch: ['<rootDir>/__tests__/android/**/*.test.ts'],
  testTimeout: 600_000,
};
