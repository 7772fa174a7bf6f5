// Expo's own `fetch` is a stub under Jest. This flag keeps Node's, so tests make real HTTP requests.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Prefixes of the packages that are published as untranspiled source. */
const UNTRANSPILED_PACKAGES = [
  '@expensify/react-native-wallet',
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  'd3-',
  'expo',
  'internmap',
  'nativewind',
  'react-native',
  'standard-navigation',
  'toggle-switch-react-native',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests'],
    testMatch: ['**/*.test.ts?(x)'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/support/empty-stylesheet.js',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/tests/support/setup-hermes-intl.ts',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/setup-native-modules.ts',
      '<rootDir>/tests/support/setup-test-isolation.ts',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/tests/support/global-setup.js',
  globalTeardown: '<rootDir>/tests/support/global-teardown.js',
  testTimeout: 90_000,
};
