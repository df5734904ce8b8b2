const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@noble',
  'gifted-charts-core',
  'htmlparser2',
  'dom(-serializer|elementtype|handler|utils)',
  'entities',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts', '<rootDir>/agent'],
  // A global is slow to look up in Jest's sandbox, which dominates loops over pixels and samples.
  sandboxInjectedGlobals: ['Math'],
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};

module.exports = {
  // The first screen test of a run also transforms React Native.
  testTimeout: 300_000,
  maxWorkers: '100%',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: ['./dev/testing/setup-node.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['./dev/testing/setup-screens.tsx', './dev/testing/setup-node.ts'],
    },
  ],
};
