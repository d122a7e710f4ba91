// A zone west of UTC exposes any calendar date that passes through UTC.
process.env.TZ = 'America/Los_Angeles';

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  clearMocks: true,
};

function createNativeProject(platform, testMatch) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    moduleNameMapper: {
      ...sharedOptions.moduleNameMapper,
      // Metro bundles these sources; the precompiled build has no worklets.
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setupNative.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|gifted-charts-core|lucide-react-native|uuid|intl-pluralrules))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts', '!**/*.platform.test.ts'],
    },
    createNativeProject('ios', ['**/*.test.tsx', '**/*.platform.test.ts']),
    createNativeProject('android', ['**/*.platform.test.{ts,tsx}']),
  ],
};
