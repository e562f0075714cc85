const SHARED_OPTIONS = {
  roots: ['<rootDir>/__tests__'],
  clearMocks: true,
};

/** Tests of screens, components, hooks and native adapters run once per platform. */
function createNativeProject(platform) {
  return {
    ...SHARED_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    // Metro also bundles the source. The prebuilt files use an outdated JSX transform.
    moduleNameMapper: {
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
    },
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpNativeMocks.ts'],
    testMatch: ['**/*.test.tsx', '**/services/device/**/*.test.ts'],
  };
}

module.exports = {
  // The first screen test in a worker also transforms the app's dependencies.
  testTimeout: 240_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...SHARED_OPTIONS,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts', '!**/services/device/**'],
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
