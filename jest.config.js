const SHARED_OPTIONS = {
  modulePathIgnorePatterns: ['<rootDir>/scripts/tables/node_modules', '<rootDir>/build'],
  transformIgnorePatterns: [
    'node_modules/(?!(react-native[^/]*|@react-native[^/]*|@react-navigation|standard-navigation|@lodev09|gifted-charts-core|lucide-react-native|firebase|@firebase|@litertjs|uuid)/)',
  ],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...SHARED_OPTIONS,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/setUpEnvironment.ts'],
      transform: { '^.+\\.(ts|tsx|js|mjs)$': 'babel-jest' },
    },
    {
      ...SHARED_OPTIONS,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '<rootDir>/test/support/setUpEnvironment.ts',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.ts'],
      transform: { '^.+\\.mjs$': 'babel-jest' },
    },
  ],
};
